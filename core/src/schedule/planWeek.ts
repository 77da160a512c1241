import { addLocalDays, createFieldError, DAYS_PER_WEEK, getLocalDate, getWeekStart, type LocalDate } from '../common';
import type { Profile } from '../profile';

/** Throws a `DomainError` unless `requestedWeekStart` is undefined or starts the current or the next week. */
export function resolveWeekStart(requestedWeekStart: LocalDate | undefined, profile: Profile, now: Date): LocalDate {
  const currentWeekStart = getWeekStart(getLocalDate(now, profile.timeZone));
  const weekStart = requestedWeekStart ?? currentWeekStart;
  if (weekStart !== currentWeekStart && weekStart !== addLocalDays(currentWeekStart, DAYS_PER_WEEK)) {
    throw createFieldError('weekStart', 'You can only plan this week or next week, starting on its Monday.');
  }
  return weekStart;
}
