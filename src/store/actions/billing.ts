import type { Profile } from '@hoopfed/core';

import { ApiError } from '../../services/api';
import type { Billing, Entitlement } from '../../services/billing';
import { requiresPro } from '../outbox';
import type { PlayerStore } from '../playerStore';

/** `unconfirmed` means that the app store holds an entitlement but the server could not be reached. */
export type BillingOutcome = 'active' | 'cancelled' | 'failed' | 'unconfirmed' | 'no_subscription';

/** Rejects with an `ApiError` when the server refuses the proof. */
async function submitEntitlement(store: PlayerStore, { proof }: Entitlement): Promise<BillingOutcome> {
  try {
    const profile = await store.sendAndSync<Profile>({ method: 'POST', path: '/purchases', body: { proof } });
    return profile.isPro ? 'active' : 'no_subscription';
  } catch (error) {
    if (error instanceof ApiError && error.isRetryable) return 'unconfirmed';
    throw error;
  }
}

export function purchasePlan(store: PlayerStore, billing: Billing, planId: string): Promise<BillingOutcome> {
  return billing.purchase(planId).then(
    (result) => (result.status === 'purchased' ? submitEntitlement(store, result.entitlement) : 'cancelled'),
    () => 'failed',
  );
}

export function restorePurchase(store: PlayerStore, billing: Billing): Promise<BillingOutcome> {
  return billing.restore().then(
    (entitlement) => (entitlement ? submitEntitlement(store, entitlement) : 'no_subscription'),
    () => 'failed',
  );
}

/** Submits the app store's entitlement if it outlasts `proUntil`, as after a renewal or an unconfirmed purchase. */
export async function checkEntitlement(store: PlayerStore, billing: Billing): Promise<void> {
  const entitlement = await billing.getEntitlement();
  const { proUntil } = store.getProfile();
  if (entitlement && (proUntil === null || entitlement.expiresAt > proUntil)) {
    await submitEntitlement(store, entitlement);
  }
}

/** Queues the writes that the server rejected because the player was not Pro. */
export async function retryProEntries(store: PlayerStore): Promise<void> {
  for (const entry of store.state.getState().outbox.filter(requiresPro)) await store.retryEntry(entry);
}
