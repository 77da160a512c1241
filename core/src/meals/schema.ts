import { z } from 'zod';

import { idSchema, instantSchema, LIMITS, localDateSchema, textSchema, timeZoneSchema } from '../common';
import { foodCategorySchema, foodIdSchema, nutrientsSchema, portionSchema } from '../foods';
import { type MealContext, mealContextSchema } from '../schedule';

export const UNREADABLE_PLATE_MESSAGE = "Couldn't read this plate — try again or add items manually";
export const MAX_ALTERNATIVE_COUNT = 4;

export const MEAL_SLOTS = ['breakfast', 'lunch', 'dinner', 'snack'] as const;
export const mealSlotSchema = z.enum(MEAL_SLOTS);
export type MealSlot = z.infer<typeof mealSlotSchema>;

export const MEAL_SLOT_LABELS: Record<MealSlot, string> = {
  breakfast: 'Breakfast',
  lunch: 'Lunch',
  dinner: 'Dinner',
  snack: 'Snack',
};

const GRAMS_MESSAGE = 'Enter an amount up to 5,000 g (176 oz).';
const fractionSchema = z.number().min(0).max(1);

/** An item as the plate reader or the player states it. Macros always come from the food table. */
export const mealItemInputSchema = z.object({
  foodId: foodIdSchema,
  grams: z.int(GRAMS_MESSAGE).min(1, GRAMS_MESSAGE).max(LIMITS.itemGrams, GRAMS_MESSAGE),
  alternativeFoodIds: z.array(foodIdSchema).max(MAX_ALTERNATIVE_COUNT).default([]),
  /** Fractions of the upright photo's width and height, from its top left corner. */
  labelPosition: z.object({ x: fractionSchema, y: fractionSchema }).nullable().default(null),
  /** True until the player confirms or replaces a low-confidence detection. */
  isUncertain: z.boolean().default(false),
});
export type MealItemInput = z.infer<typeof mealItemInputSchema>;

export const macrosSchema = z.object({ kcal: z.int(), proteinG: z.number(), carbsG: z.number(), fatG: z.number() });
export type Macros = z.infer<typeof macrosSchema>;

/** Carries a copy of its food's values, so that the phone can re-score it without the food table. */
export const mealItemSchema = mealItemInputSchema.extend({
  ...macrosSchema.shape,
  name: z.string(),
  category: foodCategorySchema,
  per100g: nutrientsSchema,
  portion: portionSchema,
});
export type MealItem = z.infer<typeof mealItemSchema>;

const itemListSchema = z
  .array(mealItemInputSchema)
  .min(1, 'Add at least one item.')
  .max(LIMITS.mealItemCount, `A meal holds up to ${LIMITS.mealItemCount} items.`);

export const scanInputSchema = z.object({ id: idSchema, takenAt: instantSchema, timeZone: timeZoneSchema });
export type ScanInput = z.infer<typeof scanInputSchema>;

export const manualMealInputSchema = scanInputSchema.extend({
  items: itemListSchema,
  slot: mealSlotSchema.optional(),
  title: textSchema.nullable().default(null),
});
export type ManualMealInput = z.infer<typeof manualMealInputSchema>;

export const mealUpdateSchema = z
  .object({ items: itemListSchema, slot: mealSlotSchema, takenAt: instantSchema })
  .partial();
export type MealUpdate = z.infer<typeof mealUpdateSchema>;

export const mealSchema = scanInputSchema.extend({
  ...macrosSchema.shape,
  profileId: idSchema,
  localDate: localDateSchema,
  status: z.enum(['pending', 'scored', 'failed']),
  photoKey: z.string().nullable(),
  /** The recipe title of a meal logged from the meal plan. */
  title: z.string().nullable(),
  items: z.array(mealItemSchema),
  // The remaining fields are null until the meal is scored.
  slot: mealSlotSchema.nullable(),
  context: mealContextSchema.nullable(),
  fuelScore: z.int().min(0).max(100).nullable(),
  tip: z.string().max(LIMITS.tipLength).nullable(),
});
export type Meal = z.infer<typeof mealSchema>;
export type ScoredMeal = Meal & {
  status: 'scored';
  slot: MealSlot;
  context: MealContext;
  fuelScore: number;
  tip: string;
};

export function isScoredMeal(meal: Meal): meal is ScoredMeal {
  return meal.status === 'scored';
}

/** One use of the daily scan allowance. `id` is the meal's id, and the record outlives the meal. */
export const scanChargeSchema = z.object({ id: idSchema, profileId: idSchema, localDate: localDateSchema });

export const photoQuerySchema = z.object({ size: z.enum(['full', 'thumbnail']).default('full') });
export type PhotoSize = z.infer<typeof photoQuerySchema>['size'];
