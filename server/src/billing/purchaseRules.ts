import { DomainError, type Instant } from '@hoopfed/core';

import type { PurchaseVerifier, VerifiedPurchase } from './purchaseVerifier';

/** Throws `purchase_refused` when `verifier` is null or does not recognize `proof`. */
export async function verifyPurchase(verifier: PurchaseVerifier | null, proof: string): Promise<VerifiedPurchase> {
  if (!verifier) throw new DomainError('purchase_refused', 'Purchases aren’t available yet.');
  const purchase = await verifier.verifyProof(proof);
  if (!purchase) throw new DomainError('purchase_refused', 'The store didn’t recognize that purchase.');
  return purchase;
}

export function createPurchaseOwnerError(): DomainError {
  return new DomainError(
    'purchase_refused',
    'That subscription belongs to another Hoopfed account. Sign in with that account to use it.',
  );
}

/** Returns the later of the two instants. */
export function extendProUntil(proUntil: Instant | null, candidate: Instant): Instant {
  return proUntil !== null && proUntil > candidate ? proUntil : candidate;
}
