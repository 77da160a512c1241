import { addLocalDays, type LocalDate } from '@hoopfed/core';
import { useMemo } from 'react';

import { useDayContexts } from '@/hooks/useDayContexts';
import { useRecordsBetween } from '@/store/hooks';

import { buildDaySummary, type DaySummary } from './daySummary';

/** Summarizes `dayCount` consecutive days. */
export function useDaySummaries(startDate: LocalDate, dayCount: number): DaySummary[] {
  const endDate = addLocalDays(startDate, dayCount - 1);
  const days = useDayContexts(startDate, dayCount);
  const meals = useRecordsBetween('meals', startDate, endDate);
  const hydrationEntries = useRecordsBetween('hydrationEntries', startDate, endDate);
  return useMemo(
    () => days.map((day) => buildDaySummary(day, meals, hydrationEntries)),
    [days, meals, hydrationEntries],
  );
}
