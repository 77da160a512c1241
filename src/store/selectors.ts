import {
  addLocalDays,
  getRecordDate,
  type LocalDate,
  type PlayerHistory,
  type Profile,
  type RecordKind,
  type RecordOf,
} from '@hoopfed/core';

import { getMonth } from './recordCollection';
import type { RecordSet } from './recordSet';

/** Both bounds are inclusive. The result is unordered. */
export function selectRecordsBetween<Kind extends RecordKind>(
  kind: Kind,
  collection: RecordSet[Kind],
  startDate: LocalDate,
  endDate: LocalDate,
): RecordOf<Kind>[] {
  return collection.listMonths(getMonth(startDate), getMonth(endDate)).filter((record) => {
    const date = getRecordDate(kind, record);
    return date >= startDate && date <= endDate;
  });
}

/** Selects the records that core needs to score a meal on `date`. */
export function selectPlayerHistory(profile: Profile, records: RecordSet, date: LocalDate): PlayerHistory {
  const previousDate = addLocalDays(date, -1);
  return {
    profile,
    athleteSnapshots: records.athleteSnapshots.values(),
    scheduleEvents: selectRecordsBetween('scheduleEvents', records.scheduleEvents, previousDate, addLocalDays(date, 1)),
    drills: selectRecordsBetween('drills', records.drills, date, date),
    meals: selectRecordsBetween('meals', records.meals, previousDate, date),
  };
}
