import type { FoodCategory } from '../foods';
import { sumNutrients } from '../meals/items';
import type { MealSlot } from '../meals/schema';
import type { MealContext } from '../schedule';
import type { ScoredFood } from './scoreInput';

interface MealSlotInput {
  items: readonly ScoredFood[];
  /** Wall-clock time as `HH:mm`. */
  localTime: string;
  context: MealContext;
}

/** Earlier times belong to the previous evening. */
export const DAY_START_TIME = '04:00';
const LUNCH_START_TIME = '10:45';
const DINNER_START_TIME = '16:00';

const USUAL_MEAL_TIMES = [
  { startTime: '05:30', endTime: '09:30' },
  { startTime: '11:30', endTime: '14:00' },
  { startTime: '17:30', endTime: '20:30' },
];

/** A main meal includes at least one food of these categories. */
const MAIN_MEAL_CATEGORIES: FoodCategory[] = ['dish', 'grain', 'starchy_vegetable', 'vegetable', 'legume', 'protein'];
/** The energy from which food counts as a main meal. */
const MIN_MEAL_KCAL_PER_KG = { atMealTime: 3.5, betweenMealTimes: 6, beforeEvent: 7 };
/** At a usual meal time, a bulky low-energy plate such as a large salad is also a main meal. */
const MIN_MAIN_DISH_GRAMS = 200;
const PRE_EVENT_SNACK_HOURS = 2;
const PRE_GAME_MEAL_HOURS = 4;

export function isUsualMealTime(localTime: string): boolean {
  return USUAL_MEAL_TIMES.some(({ startTime, endTime }) => localTime >= startTime && localTime <= endTime);
}

export function getMainMealSlot(localTime: string): Exclude<MealSlot, 'snack'> {
  if (localTime < DAY_START_TIME || localTime >= DINNER_START_TIME) return 'dinner';
  return localTime < LUNCH_START_TIME ? 'breakfast' : 'lunch';
}

function isMainMeal({ items, localTime, context }: MealSlotInput): boolean {
  if (!items.some((item) => MAIN_MEAL_CATEGORIES.includes(item.category))) return false;
  const kcalPerKg = sumNutrients(items.filter((item) => item.category !== 'alcohol')).kcal / context.weightKg;
  const hoursUntilEvent = Math.min(context.hoursUntilGame ?? Infinity, context.hoursUntilPractice ?? Infinity);
  if (hoursUntilEvent <= PRE_EVENT_SNACK_HOURS) return kcalPerKg >= MIN_MEAL_KCAL_PER_KG.beforeEvent;
  const isMealTime = isUsualMealTime(localTime) || (context.hoursUntilGame ?? Infinity) <= PRE_GAME_MEAL_HOURS;
  if (!isMealTime) return kcalPerKg >= MIN_MEAL_KCAL_PER_KG.betweenMealTimes;
  const hasMainDish = items.some(
    ({ category, grams }) => (category === 'dish' || category === 'vegetable') && grams >= MIN_MAIN_DISH_GRAMS,
  );
  return hasMainDish || kcalPerKg >= MIN_MEAL_KCAL_PER_KG.atMealTime;
}

export function guessMealSlot(input: MealSlotInput): MealSlot {
  return isMainMeal(input) ? getMainMealSlot(input.localTime) : 'snack';
}
