import {
  addLocalDays,
  getLocalDate,
  getTrustedDate,
  type Instant,
  type LocalDate,
  type PlayerHistory,
  rescoreMealsOnDate,
} from '@hoopfed/core';
import { differenceWith, isEqual } from 'es-toolkit';

import type { PlayerTransaction } from '../sync/playerTransaction';
import { listRecords, listRecordsBetween, saveRecords } from '../sync/records';

/** Loads the records needed for the day contexts of `firstDate` through `lastDate`. */
export async function loadPlayerHistory(
  transaction: PlayerTransaction,
  firstDate: LocalDate,
  lastDate: LocalDate = firstDate,
): Promise<PlayerHistory> {
  const startDate = addLocalDays(firstDate, -1);
  const endDate = addLocalDays(lastDate, 1);
  return {
    profile: transaction.profile,
    athleteSnapshots: await listRecords(transaction, 'athleteSnapshots'),
    scheduleEvents: await listRecordsBetween(transaction, 'scheduleEvents', startDate, endDate),
    drills: await listRecordsBetween(transaction, 'drills', firstDate, lastDate),
    meals: await listRecordsBetween(transaction, 'meals', startDate, lastDate),
  };
}

/**
 * Call after a change to the schedule, the drill plan or the profile. Meals before the day of `changedAt`, which
 * defaults to today, keep their scores.
 */
export async function rescoreMeals(transaction: PlayerTransaction, changedAt?: Instant): Promise<void> {
  const { profile, now } = transaction;
  const today = getLocalDate(now, profile.timeZone);
  for (let date = getTrustedDate(changedAt, profile, now); date <= today; date = addLocalDays(date, 1)) {
    const history = await loadPlayerHistory(transaction, date);
    await saveRecords(transaction, 'meals', differenceWith(rescoreMealsOnDate(date, history), history.meals, isEqual));
  }
}
