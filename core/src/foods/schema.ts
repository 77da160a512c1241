import { z } from 'zod';

import { dietTagSchema } from './diet';

const FOOD_CATEGORIES = [
  'grain',
  'starchy_vegetable',
  'vegetable',
  'fruit',
  'legume',
  'protein',
  'dairy',
  'nut_seed',
  'fat',
  'sauce',
  'dish',
  'snack',
  'sweet',
  'drink',
  'sports_drink',
  'soft_drink',
  'alcohol',
] as const;
export const foodCategorySchema = z.enum(FOOD_CATEGORIES);
export type FoodCategory = z.infer<typeof foodCategorySchema>;

/** A kebab-case slug for an everyday food, or `sr28-<NDB number>` for a USDA reference row. */
export const foodIdSchema = z.string().regex(/^[a-z0-9-]{1,80}$/);

export const nutrientsSchema = z.object({
  kcal: z.number(),
  proteinG: z.number(),
  carbsG: z.number(),
  fatG: z.number(),
  fiberG: z.number(),
  sugarG: z.number(),
});
export type Nutrients = z.infer<typeof nutrientsSchema>;

/** One household measure, such as `{ unit: 'cup', unitPlural: 'cups', grams: 158 }`. */
export const portionSchema = z.object({ unit: z.string(), unitPlural: z.string(), grams: z.number().positive() });
export type Portion = z.infer<typeof portionSchema>;

export const foodSchema = z.object({
  id: foodIdSchema,
  name: z.string(),
  aliases: z.array(z.string()),
  category: foodCategorySchema,
  per100g: nutrientsSchema,
  /** The first portion is the default measure. */
  portions: z.array(portionSchema).min(1),
  usualGrams: z.int().positive(),
  /** Null when the contents are unknown, as for USDA reference rows. */
  dietTags: z.array(dietTagSchema).nullable(),
});
export type Food = z.infer<typeof foodSchema>;
