import type { CookEffort } from '@hoopfed/core';
import { groupBy } from 'es-toolkit';

import type { Dish } from './catalog';
import { fitsSlotAndEffort, hasTimeToCook } from './mealRules';
import type { MealTime } from './timetable';

/** Meals that always share one dish. */
export interface MealGroup {
  times: MealTime[];
  candidates: Dish[];
}

/** The ids of meals that come from one batch, so that no weekday lunch needs cooking. */
const BATCH_MEAL_IDS = [
  ['0-lunch', '2-lunch'],
  ['0-dinner', '1-lunch'],
  ['3-lunch', '4-dinner'],
  ['3-dinner', '4-lunch'],
];

export function buildMealGroups(weekTimes: MealTime[], dishes: Dish[], cookEffort: CookEffort): MealGroup[] {
  const timesByGroupId = groupBy(weekTimes, ({ id }) => BATCH_MEAL_IDS.find((ids) => ids.includes(id))?.[0] ?? id);
  return Object.values(timesByGroupId).map((times) => ({
    times,
    candidates: dishes
      .filter((dish) => times.every((time) => fitsSlotAndEffort(dish, time, cookEffort)))
      .filter((dish) => (times.length > 1 ? dish.definition.makeAhead !== undefined : hasTimeToCook(dish, times[0]))),
  }));
}
