import { applyPlateReading, buildPendingMeal, type Meal, resolveMealItems, type ScanInput } from '@hoopfed/core';

import type { AppDependencies } from '../dependencies';
import { normalizePhoto } from '../reader/photo';
import { type PlayerTransaction, runPlayerTransaction } from '../sync/playerTransaction';
import { findRecord, getRecord, saveRecords } from '../sync/records';
import { loadPlayerHistory } from './history';
import { insertMealPhoto, type MealImages } from './photos';
import { chargeScan, releaseScanReservation, reserveScan } from './scanAllowance';

/**
 * Stores the photo and reserves a scan for a pending meal. A meal that the player typed in while
 * its photo was still queued already exists, and only gains the photo.
 */
async function storeUpload(transaction: PlayerTransaction, input: ScanInput, images: MealImages): Promise<Meal> {
  const storedMeal = await findRecord(transaction, 'meals', input.id);
  const baseMeal = storedMeal ?? buildPendingMeal(input, transaction.profileId);
  const meal = { ...baseMeal, photoKey: input.id };
  if (!storedMeal?.photoKey) {
    await saveRecords(transaction, 'meals', [meal]);
    await insertMealPhoto(transaction, meal.id, images);
  }
  if (meal.status === 'pending') await reserveScan(transaction, meal);
  return meal;
}

/**
 * Reads `photo` for a meal with a reservation, stores the result and releases the reservation. The read runs outside
 * any transaction, so that inference holds no lock or connection.
 */
export async function finishScan(
  dependencies: AppDependencies,
  { id, profileId }: Pick<Meal, 'id' | 'profileId'>,
  photo: Buffer,
): Promise<Meal> {
  const { database, plateReader, foods } = dependencies;
  try {
    const reading = await plateReader.readPlate(photo);
    const items = resolveMealItems(reading.items, foods);
    return await runPlayerTransaction(dependencies, profileId, async (transaction) => {
      const storedMeal = await getRecord(transaction, 'meals', id);
      // A concurrent retry or a manual edit can score the meal first.
      if (storedMeal.status !== 'pending') return storedMeal;
      const history = await loadPlayerHistory(transaction, storedMeal.localDate);
      const meal = applyPlateReading(storedMeal, { ...reading, items }, history);
      await saveRecords(transaction, 'meals', [meal]);
      if (meal.status === 'scored') await chargeScan(transaction, meal);
      return meal;
    });
  } finally {
    await releaseScanReservation({ database, profileId }, id);
  }
}

export async function scanMeal(
  dependencies: AppDependencies,
  profileId: string,
  input: ScanInput,
  photoBytes: Uint8Array,
): Promise<Meal> {
  const images = await normalizePhoto(photoBytes);
  const meal = await runPlayerTransaction(dependencies, profileId, (transaction) =>
    storeUpload(transaction, input, images),
  );
  return meal.status === 'pending' ? finishScan(dependencies, meal, images.photo) : meal;
}
