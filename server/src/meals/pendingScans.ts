import { DAY_MS, DomainError, MAX_BACKDATED_DAYS, type Meal } from '@hoopfed/core';

import { type Queryable, queryRows } from '../database/pool';
import type { AppDependencies } from '../dependencies';
import { runPlayerTransaction } from '../sync/playerTransaction';
import { getRecord } from '../sync/records';
import { findMealPhoto } from './photos';
import { finishScan } from './scan';
import { reserveScan } from './scanAllowance';

type MealKey = Pick<Meal, 'id' | 'profileId'>;

/** Omits meals that are being read, and those so old that they would use one of today's scans. */
function listUnreservedMeals(database: Queryable, now: Date): Promise<MealKey[]> {
  return queryRows(
    database,
    `SELECT id, profile_id AS "profileId" FROM meals
     WHERE status = 'pending' AND taken_at > $2 AND NOT EXISTS (
       SELECT FROM scan_reservations WHERE profile_id = meals.profile_id AND meal_id = meals.id AND expires_at > $1
     )
     ORDER BY taken_at`,
    [now, new Date(now.getTime() - MAX_BACKDATED_DAYS * DAY_MS)],
  );
}

async function resumeScan(dependencies: AppDependencies, mealKey: MealKey): Promise<void> {
  const photo = await runPlayerTransaction(dependencies, mealKey.profileId, async (transaction) => {
    const meal = await getRecord(transaction, 'meals', mealKey.id);
    if (meal.status !== 'pending') return undefined;
    await reserveScan(transaction, meal);
    return findMealPhoto(transaction, meal.id, 'full');
  });
  if (photo) await finishScan(dependencies, mealKey, photo);
}

/** Reads the stored photos of pending meals, so that a scan finishes even if its phone never retries the upload. */
export async function resumePendingScans(dependencies: AppDependencies): Promise<void> {
  for (const mealKey of await listUnreservedMeals(dependencies.database, dependencies.clock.getNow())) {
    try {
      await resumeScan(dependencies, mealKey);
    } catch (error) {
      // A deleted meal, a reached scan limit and an unavailable reader are expected.
      if (!(error instanceof DomainError)) throw error;
    }
  }
}
