import { countDaysBetween, DomainError, getLocalDate, type Instant, type LocalDate } from '../common';
import type { ScanInput } from './schema';

export const FREE_SCANS_PER_DAY = 2;
const MAX_BACKDATED_DAYS = 7;

/** Returns the day of capture, or today for a capture in the future, over 7 days old or before `profileCreatedAt`. */
export function getChargeDate(
  { takenAt, timeZone }: Omit<ScanInput, 'id'>,
  profileCreatedAt: Instant,
  now: Date,
): LocalDate {
  const today = getLocalDate(now, timeZone);
  const captureDate = getLocalDate(takenAt, timeZone);
  const ageDays = countDaysBetween(captureDate, today);
  const isPlausible = ageDays >= 0 && ageDays <= MAX_BACKDATED_DAYS && takenAt >= profileCreatedAt;
  return isPlausible ? captureDate : today;
}

export function assertScanAllowed(usedScanCount: number, isPro: boolean): void {
  if (!isPro && usedScanCount >= FREE_SCANS_PER_DAY) {
    throw new DomainError(
      'scan_limit',
      `You’ve used your ${FREE_SCANS_PER_DAY} free scans for the day. Go Pro for unlimited scans.`,
    );
  }
}
