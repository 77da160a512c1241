import type { Instant } from '@hoopfed/core';

export interface VerifiedPurchase {
  /** Stable across renewals of one subscription. */
  purchaseId: string;
  proUntil: Instant;
}

/** Checks a purchase proof with the app store that issued it. */
export interface PurchaseVerifier {
  /** Returns null for a proof that the store does not recognize. */
  verifyProof(proof: string): Promise<VerifiedPurchase | null>;
}
