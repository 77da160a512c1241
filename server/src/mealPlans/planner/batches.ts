import { groupBy, partition } from 'es-toolkit';

import type { Dish } from './catalog';
import { getIngredient, type IngredientAmount, mergeAmounts } from './ingredients';
import { findPrepDay, hasTimeToCook, isWeekend } from './mealRules';
import type { WeekMeal } from './plate';

/** One dish cooked once, for one or more meals. */
export interface Batch {
  dish: Dish;
  /** In time order. */
  meals: WeekMeal[];
  shoppingDay: number;
  cookDayIndex: number;
  isInPrepSession: boolean;
}

const DEFAULT_FRIDGE_DAYS = 3;

function getFridgeDays({ amounts }: Dish): number {
  return Math.min(...amounts.map(({ key }) => getIngredient(key).cookedFridgeDays ?? DEFAULT_FRIDGE_DAYS));
}

export function exceedsFridgeLife({ time, plate }: WeekMeal, cookDayIndex: number): boolean {
  return time.day - cookDayIndex > getFridgeDays(plate.dish);
}

function canStoreUntilMeal(meal: WeekMeal, cookDayIndex: number): boolean {
  return meal.plate.dish.definition.makeAhead === 'reheat' || !exceedsFridgeLife(meal, cookDayIndex);
}

function scheduleBatch(meals: WeekMeal[], shoppingDay: number): Pick<Batch, 'cookDayIndex' | 'isInPrepSession'> {
  const [{ time, plate }] = meals;
  const { makeAhead } = plate.dish.definition;
  const sessionDayIndex = findPrepDay(time, shoppingDay);
  if (sessionDayIndex === null) return { cookDayIndex: time.day, isInPrepSession: false };
  const storableMealCount = makeAhead ? meals.filter((meal) => canStoreUntilMeal(meal, sessionDayIndex)).length : 0;
  const requiresPrep = storableMealCount > 0 && !hasTimeToCook(plate.dish, time);
  const benefitsFromPrep = storableMealCount > 1 && time.slot !== 'dinner' && !isWeekend(time);
  if (requiresPrep || benefitsFromPrep) return { cookDayIndex: sessionDayIndex, isInPrepSession: true };
  return { cookDayIndex: makeAhead === 'overnight' ? time.day - 1 : time.day, isInPrepSession: false };
}

/** Splits the meals of one dish into as few batches as its storage life allows. */
function splitIntoBatches(meals: WeekMeal[], shoppingDay: number): Batch[] {
  if (meals.length === 0) return [];
  const schedule = scheduleBatch(meals, shoppingDay);
  const [batchMeals, laterMeals] = partition(meals, (meal) => canStoreUntilMeal(meal, schedule.cookDayIndex));
  return [
    { dish: meals[0].plate.dish, meals: batchMeals, shoppingDay, ...schedule },
    ...splitIntoBatches(laterMeals, shoppingDay),
  ];
}

/** Meals can share a batch only if they have the same make-ahead recipe with the same ingredient amounts. */
function getBatchKey({ time, plate }: WeekMeal): string {
  const { id, makeAhead } = plate.dish.definition;
  return makeAhead ? JSON.stringify([id, plate.serving.amounts]) : time.id;
}

/** `meals` must be in time order. Meals whose status is not `planned` belong to no batch. */
export function buildBatches(meals: readonly WeekMeal[], shoppingDay: number): Batch[] {
  const plannedMeals = meals.filter((meal) => meal.status === 'planned');
  return Object.values(groupBy(plannedMeals, getBatchKey)).flatMap((dishMeals) =>
    splitIntoBatches(dishMeals, shoppingDay),
  );
}

export function listBatchAmounts(meals: readonly WeekMeal[]): IngredientAmount[] {
  return mergeAmounts(meals.flatMap((meal) => meal.plate.serving.amounts));
}

/** Returns the meat and fish that would not keep in the fridge from the shopping day to the cook day. */
export function listAmountsToFreeze({ meals, shoppingDay, cookDayIndex }: Batch): IngredientAmount[] {
  const storageDays = cookDayIndex - shoppingDay;
  return listBatchAmounts(meals).filter(
    ({ key }) => storageDays > (getIngredient(key).purchasedFridgeDays ?? Infinity),
  );
}
