import { countDaysBetween, DAYS_PER_WEEK, getLocalDate, getLocalTime, type LocalDate } from '../common';
import { type MealPlan, PREVIOUS_SUNDAY_INDEX } from './schema';

const NEXT_DAY_CUTOFF_TIME = '20:00';

/** Returns the `shoppingDay` of a plan built at `now`. From Tuesday to Saturday, a build after dinner starts tomorrow. */
export function getShoppingDay(weekStart: LocalDate, now: Date, timeZone: string): number {
  const todayIndex = countDaysBetween(weekStart, getLocalDate(now, timeZone));
  if (todayIndex < 0) return PREVIOUS_SUNDAY_INDEX;
  const isMidweek = todayIndex > 0 && todayIndex < DAYS_PER_WEEK - 1;
  return isMidweek && getLocalTime(now, timeZone) >= NEXT_DAY_CUTOFF_TIME ? todayIndex + 1 : todayIndex;
}

/** Returns the number of days that the plan's shopping list covers. */
export function countCoveredDays({ shoppingDay }: Pick<MealPlan, 'shoppingDay'>): number {
  return DAYS_PER_WEEK - Math.max(0, shoppingDay);
}

/** Returns the weekly `budget` prorated to the covered days. A prorated value is rounded up to an integer. */
export function getProratedBudget(plan: Pick<MealPlan, 'budget' | 'shoppingDay'>): number {
  return Math.min(plan.budget, Math.ceil((plan.budget * countCoveredDays(plan)) / DAYS_PER_WEEK));
}
