import { getWeekStart, type LocalDate } from '@hoopfed/core';

import { useToday } from '@/hooks/useClock';
import { useProfile } from '@/store/hooks';

/** Whether the player can build or change a plan for the week that contains `date`. Reading is always allowed. */
export function useCanEditWeek(date: LocalDate): boolean {
  const { isPro } = useProfile();
  const currentWeekStart = getWeekStart(useToday());
  return isPro && date >= currentWeekStart;
}
