import { type CompletionWindow, getCompletionWindow, getWeekStart, type LocalDate } from '@hoopfed/core';

import { useNow, useToday } from '@/hooks/useClock';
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
  const currentWeekStart = getWeekStart(useToday());
  const completionWindow = getCompletionWindow(date, useNow(), timeZone);
  return {
    completionWindow,
    canComplete: isPro && completionWindow === 'open',
    canEdit: isPro && date >= currentWeekStart,
  };
}
