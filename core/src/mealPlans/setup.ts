import { round, uniq, uniqBy } from 'es-toolkit';
import { z } from 'zod';

import { LIMITS, textSchema } from '../common';
import { dietaryNeedSchema } from '../foods';

export const CURRENCIES = ['USD', 'CAD', 'GBP', 'EUR', 'AUD'] as const;
export type Currency = (typeof CURRENCIES)[number];

export const COOK_EFFORTS = ['minimal', 'some', 'loves_cooking'] as const;
export type CookEffort = (typeof COOK_EFFORTS)[number];

const BUDGET_MESSAGE = 'Enter a weekly budget from 1 to 10,000.';

/** Drops empty entries and case-insensitive duplicates. */
const textListSchema = z.array(textSchema).overwrite((entries) =>
  uniqBy(
    entries.filter((entry) => entry !== ''),
    (entry) => entry.toLowerCase(),
  ),
);

export const mealPlanSetupSchema = z.object({
  stores: textListSchema.max(LIMITS.storeCount, `Add up to ${LIMITS.storeCount} supermarkets.`),
  budget: z
    .number(BUDGET_MESSAGE)
    .min(1, BUDGET_MESSAGE)
    .max(LIMITS.weeklyBudget, BUDGET_MESSAGE)
    .overwrite((budget) => round(budget, 2)),
  currency: z.enum(CURRENCIES, 'Pick USD, CAD, GBP, EUR or AUD.'),
  cookEffort: z.enum(COOK_EFFORTS, 'Pick how much you want to cook.'),
  likes: textListSchema.max(LIMITS.likedFoodCount, `Add up to ${LIMITS.likedFoodCount} foods you like.`),
  dietary: z.array(dietaryNeedSchema).overwrite(uniq),
});
export type MealPlanSetup = z.infer<typeof mealPlanSetupSchema>;
