import { FREE_SCANS_PER_DAY } from '@hoopfed/core';

import { useToday } from '@/hooks/useClock';
import { useProfile, useRecordsBetween } from '@/store/hooks';

/** Counts pending scans as used. Returns null for a Pro player, who has no limit. */
export function useScansLeft(): number | null {
  const { isPro } = useProfile();
  const today = useToday();
  const scanCharges = useRecordsBetween('scanCharges', today, today);
  return isPro ? null : Math.max(FREE_SCANS_PER_DAY - scanCharges.length, 0);
}

export function formatScansLeft(scansLeft: number): string {
  return `${scansLeft} of ${FREE_SCANS_PER_DAY} scans left today`;
}
