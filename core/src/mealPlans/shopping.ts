import { z } from 'zod';

import { idSchema, localDateSchema } from '../common';
import { amountSchema, type Purchase, purchaseSchema } from './amounts';

/** User-facing aisle names in display order. */
export const AISLES = [
  'Produce',
  'Bakery',
  'Meat and fish',
  'Chilled',
  'Frozen',
  'Grains and cereal',
  'Cans and jars',
  'Snacks and drinks',
  'Pantry staples',
] as const;
export type Aisle = (typeof AISLES)[number];

const shoppingLineSchema = z.object({
  /** Unique within one plan and stable across swaps and rebuilds. */
  ingredientKey: z.string(),
  name: z.string(),
  /** `purchase` in metric units. `formatPurchase` gives either unit system. */
  qty: z.string(),
  purchase: purchaseSchema,
  /** The amount that the week's meals use. */
  required: amountSchema,
  aisle: z.enum(AISLES),
  /** Pantry staples last for many weeks, so the plan's `estCost` excludes them. */
  isPantry: z.boolean(),
  /** In the plan's currency. Null for pantry staples. */
  estCost: z.number().nullable(),
});
/** The planner's part of a `ShoppingItem`. */
export type ShoppingLine = z.infer<typeof shoppingLineSchema>;

export const shoppingItemSchema = shoppingLineSchema.extend({
  id: idSchema,
  planId: idSchema,
  profileId: idSchema,
  weekStart: localDateSchema,
  checked: z.boolean(),
  /** The packs that the player had checked off before a change of the plan raised `purchase.packCount`. */
  ownedPackCount: z.int(),
});
export type ShoppingItem = z.infer<typeof shoppingItemSchema>;

export function getRemainingPurchase({ purchase, ownedPackCount }: ShoppingItem): Purchase {
  return { ...purchase, packCount: purchase.packCount - ownedPackCount };
}
