import {
  createNotFoundError,
  type DietaryNeed,
  type Food,
  mealItemInputSchema,
  type MealPlanInput,
  type MealSwap,
  type PlannedMeal,
  type PlannedMealStatus,
  type PlanWithShopping,
  resolveMealItems,
} from '@hoopfed/core';
import { xor } from 'es-toolkit';

import type { PlayerStore } from '../playerStore';
import type { RecordSet } from '../recordSet';
import { logManualMeal } from './meals';
import { updateProfile } from './profile';

function getMealPath(planId: string, mealId: string): string {
  return `/plans/fuel/${planId}/meals/${mealId}`;
}

/** Queues a profile update unless the profile already holds exactly `dietaryNeeds`. */
export async function saveDietaryNeeds(store: PlayerStore, dietaryNeeds: DietaryNeed[]): Promise<void> {
  if (xor(store.getProfile().dietaryNeeds, dietaryNeeds).length > 0) await updateProfile(store, { dietaryNeeds });
}

export function requestMealPlan(store: PlayerStore, input: MealPlanInput): Promise<PlanWithShopping> {
  return store.sendAndSync({ method: 'POST', path: '/plans/fuel', body: input });
}

export function fetchMealSwaps(store: PlayerStore, planId: string, mealId: string): Promise<MealSwap[]> {
  return store.sendRequest({ method: 'GET', path: `${getMealPath(planId, mealId)}/swaps` });
}

export function requestMealSwap(
  store: PlayerStore,
  planId: string,
  mealId: string,
  recipeId: string,
): Promise<PlanWithShopping> {
  return store.sendAndSync({ method: 'POST', path: `${getMealPath(planId, mealId)}/swap`, body: { recipeId } });
}

export function requestMealStatus(
  store: PlayerStore,
  planId: string,
  mealId: string,
  status: PlannedMealStatus,
): Promise<PlanWithShopping> {
  return store.sendAndSync({ method: 'PATCH', path: getMealPath(planId, mealId), body: { status } });
}

/** Rejects with a `DomainError` if no shopping item has `itemId`. */
export async function setShoppingItemChecked(store: PlayerStore, itemId: string, checked: boolean): Promise<void> {
  const item = store.getRecords().shoppingItems.get(itemId);
  if (!item) throw createNotFoundError();
  await store.enqueueWrite({
    request: { method: 'PATCH', path: `/shopping-items/${itemId}`, body: { checked } },
    recordKey: itemId,
    changes: [{ type: 'update', kind: 'shoppingItems', id: itemId, fields: { checked } }],
    label: `Shopping list: ${item.name}`,
  });
}

/** Replaces the last eight digits of `planId` with the meal's `day`, its `minuteOfDay` and `sequenceNumber`. */
function deriveMealId(planId: string, { day, minuteOfDay }: PlannedMeal, sequenceNumber: number): string {
  const suffix = `${day}${String(minuteOfDay).padStart(4, '0')}${String(sequenceNumber).padStart(3, '0')}`;
  return planId.slice(0, -suffix.length) + suffix;
}

/**
 * Returns the id under which `meal` is or will be logged. The id is deterministic, so that two phones log it once.
 * A scan charge outlives its meal, and so reveals an id that a deleted meal or another recipe has used.
 */
export function selectLoggedMealId(
  { meals, scanCharges }: Pick<RecordSet, 'meals' | 'scanCharges'>,
  planId: string,
  meal: PlannedMeal,
): string {
  for (let sequenceNumber = 0; ; sequenceNumber += 1) {
    const id = deriveMealId(planId, meal, sequenceNumber);
    if (!scanCharges.has(id) || meals.get(id)?.title === meal.recipe.title) return id;
  }
}

/** Logs one serving of `meal` with its sides. Does nothing if it is already logged. */
export async function logPlannedMeal(
  store: PlayerStore,
  planId: string,
  meal: PlannedMeal,
  foods: { findFood(id: string): Food | undefined },
): Promise<void> {
  const records = store.getRecords();
  const id = selectLoggedMealId(records, planId, meal);
  if (records.meals.has(id)) return;
  const items = resolveMealItems(
    meal.foods.map((food) => mealItemInputSchema.parse(food)),
    foods,
  );
  await logManualMeal(store, { id, items, slot: meal.slot, title: meal.recipe.title });
}
