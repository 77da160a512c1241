import { getWeekStart, type LocalDate } from '@hoopfed/core';
import type { ReactElement, ReactNode } from 'react';

import { OfflineBanner } from '@/components/sync/SyncBanners';
import { type IconName, StatusView } from '@/components/ui';
import { useToday } from '@/hooks/useClock';
import { useProfile } from '@/store/hooks';

interface UnplannedWeekProps {
  weekStart: LocalDate;
  art: IconName;
  currentWeekTitle: string;
  message: string;
  /** Replaces the prompt for a free player. */
  preview: ReactElement;
  /** The buttons that open the setup. */
  children: ReactNode;
}

/** Prompts the player to plan the week of `weekStart`, unless that week has passed. */
export function UnplannedWeek({
  weekStart,
  art,
  currentWeekTitle,
  message,
  preview,
  children,
}: UnplannedWeekProps): ReactElement {
  const { isPro } = useProfile();
  const currentWeekStart = getWeekStart(useToday());

  if (weekStart < currentWeekStart) {
    return (
      <StatusView art="calendar-blank" title="No plan that week" message="Use the arrows to find your other weeks." />
    );
  }
  if (!isPro) return preview;
  return (
    <>
      <OfflineBanner message="Connect to build your week." />
      <StatusView
        art={art}
        title={weekStart === currentWeekStart ? currentWeekTitle : 'Get ahead on next week'}
        message={message}
      >
        {children}
      </StatusView>
    </>
  );
}
