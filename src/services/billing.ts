import type { Instant } from '@hoopfed/core';

export interface BillingPlan {
  id: string;
  period: 'month' | 'year';
  /** Formatted by the store in the player's currency. */
  localizedPrice: string;
}

export interface Entitlement {
  /** Opaque to the app. The server's `PurchaseVerifier` checks it. */
  proof: string;
  expiresAt: Instant;
}

export type PurchaseResult = { status: 'purchased'; entitlement: Entitlement } | { status: 'cancelled' };

/** The app store's billing. Each method rejects when the store reports a failure. */
export interface Billing {
  getPlans(): Promise<BillingPlan[]>;
  purchase(planId: string): Promise<PurchaseResult>;
  restore(): Promise<Entitlement | null>;
  getEntitlement(): Promise<Entitlement | null>;
}
