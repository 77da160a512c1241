import { range } from 'es-toolkit';

import { addLocalDays, countDaysBetween, DAYS_PER_WEEK, getDayIndex, type LocalDate } from '../common';

/** Keeps a weekly series within `LIMITS.eventsPerRequest` and `LIMITS.jsonBodyBytes`. */
export const MAX_REPEAT_DAYS = 366;

/** Lists the dates with weekday `dayIndex` from `startDate` through `endDate`. */
export function listWeeklyDates(dayIndex: number, startDate: LocalDate, endDate: LocalDate): LocalDate[] {
  const firstOffset = (dayIndex - getDayIndex(startDate) + DAYS_PER_WEEK) % DAYS_PER_WEEK;
  const offsets = range(firstOffset, countDaysBetween(startDate, endDate) + 1, DAYS_PER_WEEK);
  return offsets.map((offset) => addLocalDays(startDate, offset));
}
