import type { PlannedMealStatus } from './schema';
import type { CookEffort, Currency } from './setup';

export const COOK_EFFORT_LABELS: Record<CookEffort, string> = {
  minimal: 'Minimal',
  some: 'Some',
  loves_cooking: 'Loves cooking',
};

export const COOK_EFFORT_DESCRIPTIONS: Record<CookEffort, string> = {
  minimal: 'Nothing over 15 minutes',
  some: 'Up to 35 minutes, with leftovers',
  loves_cooking: 'Roasts, bakes and slow simmers too',
};

export const CURRENCY_SYMBOLS: Record<Currency, string> = { USD: '$', CAD: 'CA$', GBP: '£', EUR: '€', AUD: 'A$' };

export const PLANNED_MEAL_STATUS_LABELS: Record<PlannedMealStatus, string> = {
  planned: 'As planned',
  team_meal: 'Team meal',
  eaten_out: 'Eating out',
};

/** Shows two decimals unless `amount` is an integer: "84", "60.50". */
export function formatMoneyAmount(amount: number): string {
  return amount.toFixed(Number.isInteger(amount) ? 0 : 2);
}

export function formatMoney(amount: number, currency: Currency): string {
  return CURRENCY_SYMBOLS[currency] + formatMoneyAmount(amount);
}
