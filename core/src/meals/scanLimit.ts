import { DomainError, type Instant, type LocalDate } from '../common';
import { getTrustedDate } from '../profile';
import type { ScanInput } from './schema';

export const FREE_SCANS_PER_DAY = 2;

/** Returns the day of capture in the capture's time zone, or today if `getTrustedDate` rejects that day. */
export function getChargeDate(
  { takenAt, timeZone }: Omit<ScanInput, 'id'>,
  profileCreatedAt: Instant,
  now: Date,
): LocalDate {
  return getTrustedDate(takenAt, { timeZone, createdAt: profileCreatedAt }, now);
}

export function assertScanAllowed(usedScanCount: number, isPro: boolean): void {
  if (!isPro && usedScanCount >= FREE_SCANS_PER_DAY) {
    throw new DomainError(
      'scan_limit',
      `You’ve used your ${FREE_SCANS_PER_DAY} free scans for the day. Go Pro for unlimited scans.`,
    );
  }
}
