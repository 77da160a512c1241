import { getWeekStart, type LocalDate } from '@hoopfed/core';
import type { ReactElement, ReactNode } from 'react';

import { OfflineBanner } from '@/components/sync/SyncBanners';
import { Button, StatusView } from '@/components/ui';
import { useToday } from '@/hooks/useClock';
import { useProfile } from '@/store/hooks';

import { FuelPreview } from './FuelPreview';
import { formatRemainingDays } from './mealDisplay';
import { openSetup } from './openSetup';
import { useFirstPlannableDay } from './planHooks';

export function UnplannedWeek({
  weekStart,
  secondaryAction,
}: {
  weekStart: LocalDate;
  secondaryAction: ReactNode;
}): ReactElement {
  const { isPro } = useProfile();
  const currentWeekStart = getWeekStart(useToday());
  const firstDayIndex = useFirstPlannableDay(weekStart);

  if (weekStart < currentWeekStart) {
    return (
      <StatusView
        art="calendar-blank"
        title="No meal plan that week"
        message="Use the arrows to find your other weeks."
      />
    );
  }
  if (!isPro) return <FuelPreview />;
  return (
    <>
      <OfflineBanner message="Connect to build your week." />
      <StatusView
        art="silverware-fork-knife"
        title={weekStart === currentWeekStart ? 'Let’s fuel your week' : 'Get ahead on next week'}
        message={`Get meals for ${formatRemainingDays(firstDayIndex)} that fit your games and your budget, with a shopping list and a prep guide.`}
      >
        <Button title="Plan my meals" onPress={() => openSetup(weekStart)} />
        {secondaryAction}
      </StatusView>
    </>
  );
}
