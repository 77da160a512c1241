import {
  GRAMS_PER_OUNCE,
  mealItemInputSchema,
  parseDecimal,
  type Portion,
  portionSchema,
  type Units,
} from '@hoopfed/core';
import { round, uniqBy } from 'es-toolkit';
import { z } from 'zod';

export const WEIGHT_PORTIONS: Record<Units, Portion> = {
  metric: { unit: 'g', unitPlural: 'grams', grams: 1 },
  imperial: { unit: 'oz', unitPlural: 'ounces', grams: GRAMS_PER_OUNCE },
};

/** Converts a typed amount of `portion` to whole grams. */
export const amountFormSchema = z
  .object({ amountText: z.string(), portion: portionSchema })
  .transform(({ amountText, portion }, context) => {
    const amount = parseDecimal(amountText);
    const result = mealItemInputSchema.shape.grams.safeParse(Math.max(Math.round((amount ?? 0) * portion.grams), 1));
    if (amount && result.success) return { grams: result.data };
    const message = result.error?.issues[0].message ?? 'Enter a number above zero, like 150 or 1.5.';
    context.addIssue({ code: 'custom', path: ['amountText'], message });
    return z.NEVER;
  });

/** Returns grams and ounces, followed by the household measures. */
export function listAmountUnits(householdPortions: readonly Portion[]): Portion[] {
  return uniqBy([...Object.values(WEIGHT_PORTIONS), ...householdPortions], (portion) => portion.unit);
}

export function formatAmountInput(grams: number, portion: Portion): string {
  const amount = grams / portion.grams;
  return String(round(amount, amount < 1 ? 2 : 1));
}
