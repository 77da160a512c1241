import { getDayIndex, getLocalDate, getLocalTime, HOUR_MS, type Instant } from '../common';
import type { DietaryNeed } from '../foods';
import type { MealSlot } from '../meals';
import type { MealContext } from '../schedule';
import { getMainMealSlot, isUsualMealTime } from './mealSlot';
import { getMealTargets } from './mealTargets';
import { formatClockTime, planNextMeal } from './nextMeal';
import { findTipFoods, formatServings } from './tipFoods';

export interface NextMealAdviceInput {
  now: Instant;
  timeZone: string;
  /** The meal context at `now`. */
  context: MealContext;
  dietaryNeeds: readonly DietaryNeed[];
  lastMealAt: Instant | null;
}

export function createNextMealAdvice({
  now,
  timeZone,
  context,
  dietaryNeeds,
  lastMealAt,
}: NextMealAdviceInput): string {
  const lastMealTime = getLocalTime(lastMealAt ?? now, timeZone);
  const slot: MealSlot = isUsualMealTime(lastMealTime) ? getMainMealSlot(lastMealTime) : 'snack';
  const lastMeal = lastMealAt ? { hoursAgo: (Date.parse(now) - Date.parse(lastMealAt)) / HOUR_MS, slot } : null;
  const { menu, hoursFromNow } = planNextMeal({ now, timeZone, context, lastMeal });
  const foods = findTipFoods('carbs', menu, dietaryNeeds);
  const food = foods[getDayIndex(getLocalDate(now, timeZone)) % foods.length];
  return `Next: ${formatServings(food, getMealTargets('lunch', context).carbsG)} at ${formatClockTime(now, hoursFromNow, timeZone)}.`;
}
