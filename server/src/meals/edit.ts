import {
  applyMealChange,
  buildPendingMeal,
  getLocalDate,
  type ManualMealInput,
  type Meal,
  type MealUpdate,
  resolveMealItems,
} from '@hoopfed/core';

import type { FoodTable } from '../foods/foodTable';
import { revokeXp } from '../rank/xp';
import type { PlayerTransaction } from '../sync/playerTransaction';
import { deleteRecords, findRecord, getRecord, saveRecords } from '../sync/records';
import { loadPlayerHistory } from './history';
import { chargeScan } from './scanAllowance';

async function saveMealUpdate(
  transaction: PlayerTransaction,
  foods: FoodTable,
  meal: Meal,
  update: MealUpdate,
): Promise<Meal> {
  const items = update.items && resolveMealItems(update.items, foods);
  const history = await loadPlayerHistory(transaction, getLocalDate(update.takenAt ?? meal.takenAt, meal.timeZone));
  const updatedMeal = applyMealChange(meal, { ...update, items }, history);
  await saveRecords(transaction, 'meals', [updatedMeal]);
  if (meal.status !== 'scored' && updatedMeal.status === 'scored') await chargeScan(transaction, meal);
  return updatedMeal;
}

/**
 * Returns a stored manual meal unchanged. A stored scan with the same id receives the items even if the reader has
 * scored it meanwhile, because the player entered them for that photo.
 */
export async function createManualMeal(
  transaction: PlayerTransaction,
  foods: FoodTable,
  input: ManualMealInput,
): Promise<Meal> {
  const storedMeal = await findRecord(transaction, 'meals', input.id);
  if (storedMeal && !storedMeal.photoKey) return storedMeal;
  const meal = storedMeal ?? buildPendingMeal(input, transaction.profileId);
  return saveMealUpdate(transaction, foods, { ...meal, title: input.title }, input);
}

export async function updateMeal(
  transaction: PlayerTransaction,
  foods: FoodTable,
  mealId: string,
  update: MealUpdate,
): Promise<Meal> {
  return saveMealUpdate(transaction, foods, await getRecord(transaction, 'meals', mealId), update);
}

/** Revokes the meal's XP. Its scan charge remains. */
export async function deleteMeal(transaction: PlayerTransaction, mealId: string): Promise<void> {
  await deleteRecords(transaction, 'meals', [mealId]);
  await revokeXp(transaction, 'meal', mealId);
}
