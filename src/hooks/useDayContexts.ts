import { addLocalDays, type DayContext, getDayContext, getDayContextInput, type LocalDate } from '@hoopfed/core';
import { range } from 'es-toolkit';
import { useMemo } from 'react';

import { useProfile, useRecords, useRecordsBetween } from '../store/hooks';

/** Returns the load and targets of `dayCount` consecutive days. */
export function useDayContexts(startDate: LocalDate, dayCount: number): DayContext[] {
  const profile = useProfile();
  const athleteSnapshots = useRecords('athleteSnapshots');
  const scheduleEvents = useRecordsBetween(
    'scheduleEvents',
    addLocalDays(startDate, -1),
    addLocalDays(startDate, dayCount),
  );
  const drills = useRecordsBetween('drills', startDate, addLocalDays(startDate, dayCount - 1));
  return useMemo(() => {
    const history = { profile, athleteSnapshots, scheduleEvents, drills };
    return range(dayCount).map((offset) => getDayContext(getDayContextInput(history, addLocalDays(startDate, offset))));
  }, [profile, athleteSnapshots, scheduleEvents, drills, startDate, dayCount]);
}
