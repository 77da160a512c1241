import { assertScanAllowed, getChargeDate, type LocalDate, type Meal, MINUTE_MS } from '@hoopfed/core';

import { queryRows } from '../database/pool';
import { awardXp } from '../rank/xp';
import type { PlayerScope, PlayerTransaction } from '../sync/playerTransaction';
import { saveRecords } from '../sync/records';

/** A reservation left by a crashed instance stops counting after this time. */
const RESERVATION_LIFETIME_MS = 2 * MINUTE_MS;

/** Returns the date that `meal` is charged to. Throws `scan_limit` if that date has no scan left. */
async function checkScanAllowance({ database, profile, now }: PlayerTransaction, meal: Meal): Promise<LocalDate> {
  const chargeDate = getChargeDate(meal, profile.createdAt, now);
  const [{ usedScanCount }] = await queryRows<{ usedScanCount: number }>(
    database,
    `SELECT (SELECT count(*) FROM scan_charges WHERE profile_id = $1 AND local_date = $2)
          + (SELECT count(*) FROM scan_reservations
             WHERE profile_id = $1 AND local_date = $2 AND meal_id <> $3 AND expires_at > $4) AS "usedScanCount"`,
    [profile.id, chargeDate, meal.id, now],
  );
  assertScanAllowed(usedScanCount, profile.isPro);
  return chargeDate;
}

export async function reserveScan(transaction: PlayerTransaction, meal: Meal): Promise<void> {
  const chargeDate = await checkScanAllowance(transaction, meal);
  await queryRows(
    transaction.database,
    `INSERT INTO scan_reservations (profile_id, meal_id, local_date, expires_at) VALUES ($1, $2, $3, $4)
     ON CONFLICT (profile_id, meal_id) DO UPDATE SET local_date = $3, expires_at = $4`,
    [transaction.profileId, meal.id, chargeDate, new Date(transaction.now.getTime() + RESERVATION_LIFETIME_MS)],
  );
}

export async function releaseScanReservation({ database, profileId }: PlayerScope, mealId: string): Promise<void> {
  await queryRows(database, 'DELETE FROM scan_reservations WHERE profile_id = $1 AND meal_id = $2', [
    profileId,
    mealId,
  ]);
}

/** Uses one scan and awards the meal's XP. Call it once, when the meal is first scored. */
export async function chargeScan(transaction: PlayerTransaction, meal: Meal): Promise<void> {
  const localDate = await checkScanAllowance(transaction, meal);
  await releaseScanReservation(transaction, meal.id);
  await saveRecords(transaction, 'scanCharges', [{ id: meal.id, profileId: meal.profileId, localDate }]);
  await awardXp(transaction, 'meal', meal.id);
}
