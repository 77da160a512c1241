import { type CookEffort, type DietaryNeed, KCAL_PER_GRAM, meetsDietaryNeeds, type Nutrients } from '@hoopfed/core';

import type { Dish, SideOption } from './catalog';
import type { WeekMeal } from './plate';
import { HOUR_MINUTES, type MealTime } from './timetable';

export const QUICK_RECIPE_MINUTES = 15;
const MAX_RECIPE_MINUTES: Record<CookEffort, number> = {
  minimal: QUICK_RECIPE_MINUTES,
  some: 35,
  loves_cooking: Infinity,
};
const MAX_MAIN_DISH_REPEATS = 3;
const WEDNESDAY_INDEX = 2;
const SATURDAY_INDEX = 5;
const DAY_MINUTES = 24 * HOUR_MINUTES;
const LATE_DINNER_MINUTE = 19 * HOUR_MINUTES;
const KOSHER_WAIT_MINUTES = 6 * HOUR_MINUTES;
const MAX_PRE_GAME_FAT_ENERGY_RATIO = 0.2;
const FINAL_PRE_GAME_LIMIT = { minutes: 2 * HOUR_MINUTES, fatG: 10 };

export function fitsSlotAndEffort({ definition }: Dish, time: MealTime, cookEffort: CookEffort): boolean {
  return definition.slots.includes(time.slot) && definition.minutes <= MAX_RECIPE_MINUTES[cookEffort];
}

function isAfterWednesday({ day }: MealTime): boolean {
  return day > WEDNESDAY_INDEX;
}

/**
 * Returns the day index of the last prep session before the meal, or null if there is none.
 * Sessions take place after dinner on `shoppingDay` and, if it comes later, on Wednesday.
 */
export function findPrepDay(time: MealTime, shoppingDay: number): number | null {
  if (time.day === shoppingDay) return null;
  return isAfterWednesday(time) ? Math.max(shoppingDay, WEDNESDAY_INDEX) : shoppingDay;
}

export function isWeekend({ day }: MealTime): boolean {
  return day >= SATURDAY_INDEX;
}

/** Weekday daytime meals, late dinners and meals around a game only leave time for a quick recipe. */
export function hasTimeToCook({ definition }: Dish, time: MealTime): boolean {
  if (definition.minutes <= QUICK_RECIPE_MINUTES) return true;
  if (time.isRecovery || time.minutesUntilGame !== null || time.minuteOfDay >= LATE_DINNER_MINUTE) return false;
  return time.slot === 'dinner' || isWeekend(time);
}

/** A side must suit the dish and slot, and its main ingredient must not already be in the dish. */
export function canServeSide(side: SideOption, dish: Dish, time: MealTime): boolean {
  return (
    side.definition.slots.includes(time.slot) &&
    side.definition.pairsWith.includes(dish.definition.kind) &&
    !dish.amounts.some(({ key }) => key === side.amounts[0].key)
  );
}

function meetsPreGameFatLimit({ fatG, kcal }: Nutrients, { minutesUntilGame }: MealTime): boolean {
  if (minutesUntilGame === null) return true;
  if (minutesUntilGame < FINAL_PRE_GAME_LIMIT.minutes && fatG > FINAL_PRE_GAME_LIMIT.fatG) return false;
  return fatG * KCAL_PER_GRAM.fat <= kcal * MAX_PRE_GAME_FAT_ENERGY_RATIO;
}

function violatesKosherWait(first: WeekMeal, second: WeekMeal): boolean {
  const gapMinutes =
    (second.time.day - first.time.day) * DAY_MINUTES + second.time.minuteOfDay - first.time.minuteOfDay;
  return (
    gapMinutes > 0 &&
    gapMinutes < KOSHER_WAIT_MINUTES &&
    first.plate.dietTags.includes('meat') &&
    second.plate.dietTags.includes('dairy')
  );
}

/** Dishes and sides meet the needs individually, so only kosher's rules on combinations remain to be checked. */
function meetsKosherRules(meal: WeekMeal, weekMeals: readonly WeekMeal[]): boolean {
  return (
    meetsDietaryNeeds(meal.plate.dietTags, ['kosher']) &&
    !weekMeals.some((other) => violatesKosherWait(meal, other) || violatesKosherWait(other, meal))
  );
}

export function listMealsWithDish(weekMeals: readonly WeekMeal[], dish: Dish): WeekMeal[] {
  return weekMeals.filter((meal) => meal.plate.dish.definition === dish.definition);
}

/** A batch divides into equal servings and does not outlast the next prep session. */
function canShareBatch(first: WeekMeal, second: WeekMeal): boolean {
  return (
    first.plate.serving.scale === second.plate.serving.scale &&
    isAfterWednesday(first.time) === isAfterWednesday(second.time)
  );
}

function meetsRepeatRules(meal: WeekMeal, weekMeals: readonly WeekMeal[]): boolean {
  const { dish } = meal.plate;
  const dishMeals = listMealsWithDish(weekMeals, dish);
  if (dish.definition.makeAhead && !dishMeals.every((other) => canShareBatch(meal, other))) return false;
  if (dishMeals.every((other) => other.time.slot === 'snack')) return true;
  return (
    dishMeals.length <= MAX_MAIN_DISH_REPEATS &&
    !dishMeals.some((other) => other !== meal && other.time.day === meal.time.day)
  );
}

/** Checks the constraints that no plan may violate. `weekMeals` must include `meal`. */
export function isMealValid(meal: WeekMeal, weekMeals: readonly WeekMeal[], needs: readonly DietaryNeed[]): boolean {
  return (
    meetsPreGameFatLimit(meal.plate.nutrients, meal.time) &&
    meetsRepeatRules(meal, weekMeals) &&
    (!needs.includes('kosher') || meetsKosherRules(meal, weekMeals))
  );
}
