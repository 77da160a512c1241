import { type CompletionWindow, getCompletionWindow, type LocalDate } from '@hoopfed/core';

import { useCanEditWeek } from '@/components/plans/useCanEditWeek';
import { useNow } from '@/hooks/useClock';
import { useProfile } from '@/store/hooks';

interface WeekAccess {
  completionWindow: CompletionWindow;
  canComplete: boolean;
  /** Covers building, swapping and moving. */
  canEdit: boolean;
}

/** Returns what the player may do in the week that contains `date`. Reading is always allowed. */
export function useWeekAccess(date: LocalDate): WeekAccess {
  const { isPro, timeZone } = useProfile();
  const canEdit = useCanEditWeek(date);
  const completionWindow = getCompletionWindow(date, useNow(), timeZone);
  return { completionWindow, canComplete: isPro && completionWindow === 'open', canEdit };
}
