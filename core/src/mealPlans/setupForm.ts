import { z } from 'zod';

import { parseDecimal } from '../common';
import type { DietaryNeed } from '../foods';
import { formatMoneyAmount } from './labels';
import { CURRENCIES, type Currency, type MealPlanSetup, mealPlanSetupSchema } from './setup';

const LIST_SEPARATOR_PATTERN = /[,;\n]/;

/** ISO 3166-1 codes. A region that is not listed defaults to USD. */
const CURRENCY_REGION_CODES: Record<Currency, string[]> = {
  USD: ['US'],
  CAD: ['CA'],
  GBP: ['GB', 'GG', 'IM', 'JE'],
  EUR: 'AD AT BE BG CY DE EE ES FI FR GR HR IE IT LT LU LV MC ME MT NL PT SI SK SM XK'.split(' '),
  AUD: ['AU'],
};

/** Slightly above the median estimate of a week at average prices. */
const DEFAULT_BUDGETS: Record<Currency, number> = { USD: 130, CAD: 180, GBP: 85, EUR: 110, AUD: 195 };

/** Splits `text` at commas, semicolons and line breaks, and drops empty entries. */
export function parseListText(text: string): string[] {
  return text
    .split(LIST_SEPARATOR_PATTERN)
    .map((entry) => entry.trim())
    .filter((entry) => entry !== '');
}

const { stores, budget, likes } = mealPlanSetupSchema.shape;

/** Reports an invalid entry on the text field itself, because the form has no field per entry. */
function buildListTextSchema(listSchema: z.ZodType<string[]>): z.ZodType<string[], string> {
  return z.string().transform((text, context) => {
    const result = listSchema.safeParse(parseListText(text));
    if (result.success) return result.data;
    context.addIssue(result.error.issues[0].message);
    return z.NEVER;
  });
}

/** Converts the setup form's text to a `MealPlanSetup`. */
export const mealPlanFormSchema = mealPlanSetupSchema.extend({
  stores: buildListTextSchema(stores),
  budget: z.string().transform(parseDecimal).pipe(budget),
  likes: buildListTextSchema(likes),
});
export type MealPlanFormValues = z.input<typeof mealPlanFormSchema>;

export function getDefaultMealPlanSetup(regionCode: string | null): MealPlanSetup {
  const currency = CURRENCIES.find((code) => CURRENCY_REGION_CODES[code].includes(regionCode ?? '')) ?? 'USD';
  return { stores: [], budget: DEFAULT_BUDGETS[currency], currency, cookEffort: 'some', likes: [], dietary: [] };
}

/** `profileNeeds` replaces `setup.dietary`, because the profile may have changed since `setup` was stored. */
export function buildMealPlanFormValues(setup: MealPlanSetup, profileNeeds: DietaryNeed[]): MealPlanFormValues {
  return {
    stores: setup.stores.join(', '),
    budget: formatMoneyAmount(setup.budget),
    currency: setup.currency,
    cookEffort: setup.cookEffort,
    likes: setup.likes.join(', '),
    dietary: profileNeeds,
  };
}
