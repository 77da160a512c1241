import { countDaysBetween, getLocalDate, type Instant, type LocalDate } from '../common';
import type { Profile } from './schema';

export const MAX_BACKDATED_DAYS = 7;

/**
 * Returns the local date of `reportedAt`, which comes from a phone's clock. Returns today if it is undefined, on a
 * future date, over MAX_BACKDATED_DAYS old or before `createdAt`.
 */
export function getTrustedDate(
  reportedAt: Instant | undefined,
  { timeZone, createdAt }: Pick<Profile, 'timeZone' | 'createdAt'>,
  now: Date,
): LocalDate {
  const today = getLocalDate(now, timeZone);
  if (reportedAt === undefined || reportedAt < createdAt) return today;
  const reportedDate = getLocalDate(reportedAt, timeZone);
  const ageDays = countDaysBetween(reportedDate, today);
  return ageDays >= 0 && ageDays <= MAX_BACKDATED_DAYS ? reportedDate : today;
}
