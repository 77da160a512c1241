import { z } from 'zod';

import type { PurchaseVerifier } from '../../server/src/billing/purchaseVerifier';

const proofSchema = z.object({ purchaseId: z.string(), proUntil: z.iso.datetime() });

/** Accepts the unsigned proofs of the fake Billing: a `VerifiedPurchase` encoded as a query string. */
export const fakePurchaseVerifier: PurchaseVerifier = {
  async verifyProof(proof) {
    return proofSchema.safeParse(Object.fromEntries(new URLSearchParams(proof))).data ?? null;
  },
};
