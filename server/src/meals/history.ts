import { addLocalDays, getLocalDate, type LocalDate, type PlayerHistory, rescoreMealsOnDate } from '@hoopfed/core';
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

/** Call after a change to the schedule, the drill plan or the profile. Meals of earlier days keep their scores. */
export async function rescoreTodayMeals(transaction: PlayerTransaction): Promise<void> {
  const today = getLocalDate(transaction.now, transaction.profile.timeZone);
  const history = await loadPlayerHistory(transaction, today);
  await saveRecords(transaction, 'meals', differenceWith(rescoreMealsOnDate(today, history), history.meals, isEqual));
}
