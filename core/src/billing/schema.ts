import { z } from 'zod';

/** `proof` is opaque. Only the server's `PurchaseVerifier` interprets it. */
export const purchaseInputSchema = z.object({ proof: z.string().min(1) });
