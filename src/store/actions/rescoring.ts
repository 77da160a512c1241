import { getLocalDate, type Profile, rescoreMealsOnDate } from '@hoopfed/core';

import type { RecordChange } from '../outbox';
import type { RecordSet } from '../recordSet';
import { selectPlayerHistory } from '../selectors';

/** Re-scores today's meals against `profile` and `records`, as the server does after a change to either. */
export function buildRescoreChanges(profile: Profile, records: RecordSet, now: Date): RecordChange[] {
  const today = getLocalDate(now, profile.timeZone);
  const meals = rescoreMealsOnDate(today, selectPlayerHistory(profile, records, today));
  return meals.map(({ id, context, fuelScore, tip }) => ({
    type: 'update',
    kind: 'meals',
    id,
    fields: { context, fuelScore, tip },
  }));
}
