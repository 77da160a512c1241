import type { PrepSession } from '@hoopfed/core';
import { groupBy, partition } from 'es-toolkit';

import type { Dish } from './catalog';
import { getIngredient, type IngredientAmount, mergeAmounts } from './ingredients';
import { getPrepSession, hasTimeToCook, isWeekend, SESSION_DAY_INDEXES } from './mealRules';
import type { WeekMeal } from './plate';

/** One dish cooked once, for one or more meals. */
export interface Batch {
  dish: Dish;
  /** In time order. */
  meals: WeekMeal[];
  cookDayIndex: number;
  /** Null when the batch is cooked outside the prep sessions. */
  session: PrepSession | null;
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

function scheduleBatch(meals: WeekMeal[]): Pick<Batch, 'cookDayIndex' | 'session'> {
  const [{ time, plate }] = meals;
  const { makeAhead } = plate.dish.definition;
  const session = getPrepSession(time);
  const sessionDayIndex = SESSION_DAY_INDEXES[session];
  const storableMealCount = makeAhead ? meals.filter((meal) => canStoreUntilMeal(meal, sessionDayIndex)).length : 0;
  const requiresPrep = storableMealCount > 0 && !hasTimeToCook(plate.dish, time);
  const benefitsFromPrep = storableMealCount > 1 && time.slot !== 'dinner' && !isWeekend(time);
  if (requiresPrep || benefitsFromPrep) return { cookDayIndex: sessionDayIndex, session };
  return { cookDayIndex: makeAhead === 'overnight' ? time.day - 1 : time.day, session: null };
}

/** Splits the meals of one dish into as few batches as its storage life allows. */
function splitIntoBatches(meals: WeekMeal[]): Batch[] {
  if (meals.length === 0) return [];
  const schedule = scheduleBatch(meals);
  const [batchMeals, laterMeals] = partition(meals, (meal) => canStoreUntilMeal(meal, schedule.cookDayIndex));
  return [{ dish: meals[0].plate.dish, meals: batchMeals, ...schedule }, ...splitIntoBatches(laterMeals)];
}

/** Meals can share a batch only if they have the same make-ahead recipe with the same ingredient amounts. */
function getBatchKey({ time, plate }: WeekMeal): string {
  const { id, makeAhead } = plate.dish.definition;
  return makeAhead ? JSON.stringify([id, plate.serving.amounts]) : time.id;
}

/** `meals` must be in time order. Meals whose status is not `planned` belong to no batch. */
export function buildBatches(meals: readonly WeekMeal[]): Batch[] {
  const plannedMeals = meals.filter((meal) => meal.status === 'planned');
  return Object.values(groupBy(plannedMeals, getBatchKey)).flatMap(splitIntoBatches);
}

export function listBatchAmounts(meals: readonly WeekMeal[]): IngredientAmount[] {
  return mergeAmounts(meals.flatMap((meal) => meal.plate.serving.amounts));
}

/** Returns the meat and fish that would not keep in the fridge from the shopping day to the cook day. */
export function listAmountsToFreeze({ meals, cookDayIndex }: Batch): IngredientAmount[] {
  const storageDays = cookDayIndex - SESSION_DAY_INDEXES.sunday;
  return listBatchAmounts(meals).filter(
    ({ key }) => storageDays > (getIngredient(key).purchasedFridgeDays ?? Infinity),
  );
}
