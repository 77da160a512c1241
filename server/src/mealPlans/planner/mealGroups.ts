import type { MealPlan } from '@hoopfed/core';
import { groupBy } from 'es-toolkit';

import type { Dish } from './catalog';
import { fitsSlotAndEffort, hasTimeToCook, isWeekend } from './mealRules';
import type { MealTime } from './timetable';

/** Meals that always share one dish. */
export interface MealGroup {
  times: MealTime[];
  candidates: Dish[];
}

/** The ids of meals that come from one batch, so that no weekday lunch needs cooking. */
const BATCH_MEAL_IDS = [
  ['0-breakfast', '2-breakfast'],
  ['0-lunch', '2-lunch'],
  ['0-dinner', '1-lunch'],
  ['3-lunch', '4-dinner'],
  ['3-dinner', '4-lunch'],
  ['5-lunch', '6-dinner'],
];

type CookingLimits = Pick<MealPlan, 'cookEffort' | 'shoppingDay'>;

function canFillGroup(dish: Dish, times: MealTime[], { cookEffort, shoppingDay }: CookingLimits): boolean {
  const [firstTime] = times;
  const isBatch = times.length > 1;
  const isOnShoppingDay = firstTime.day === shoppingDay;
  if (isBatch && !dish.definition.makeAhead) return false;
  if (isOnShoppingDay && dish.definition.makeAhead === 'overnight') return false;
  // To keep the prep sessions short, they take no weekend batch, and a slow breakfast only at the highest effort.
  const canUsePrepSession =
    isBatch &&
    !isOnShoppingDay &&
    !isWeekend(firstTime) &&
    (firstTime.slot !== 'breakfast' || cookEffort === 'loves_cooking');
  return (
    times.every((time) => fitsSlotAndEffort(dish, time, cookEffort)) &&
    (canUsePrepSession || hasTimeToCook(dish, firstTime))
  );
}

/** A breakfast on `shoppingDay` starts no batch, because batch breakfasts are made the day before. */
function getGroupId({ id, day, slot }: MealTime, shoppingDay: number): string {
  if (day === shoppingDay && slot === 'breakfast') return id;
  return BATCH_MEAL_IDS.find((ids) => ids.includes(id))?.join() ?? id;
}

export function buildMealGroups(weekTimes: MealTime[], dishes: Dish[], limits: CookingLimits): MealGroup[] {
  const timesByGroupId = groupBy(weekTimes, (time) => getGroupId(time, limits.shoppingDay));
  return Object.values(timesByGroupId).map((times) => ({
    times,
    candidates: dishes.filter((dish) => canFillGroup(dish, times, limits)),
  }));
}
