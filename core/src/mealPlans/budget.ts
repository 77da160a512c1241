import { DAYS_PER_WEEK } from '../common';
import type { MealPlan } from './schema';

/** Returns the number of days that the plan's shopping list covers. */
export function countCoveredDays({ shoppingDay }: Pick<MealPlan, 'shoppingDay'>): number {
  return DAYS_PER_WEEK - Math.max(0, shoppingDay);
}

/** Returns the weekly `budget` prorated to the covered days. A prorated value is rounded up to an integer. */
export function getProratedBudget(plan: Pick<MealPlan, 'budget' | 'shoppingDay'>): number {
  return Math.min(plan.budget, Math.ceil((plan.budget * countCoveredDays(plan)) / DAYS_PER_WEEK));
}
