import { getWeekStart, type LocalDate } from '@hoopfed/core';
import type { ReactElement } from 'react';

import { OfflineBanner } from '@/components/sync/SyncBanners';
import { Button, StatusView } from '@/components/ui';
import { useToday } from '@/hooks/useClock';
import { useProfile } from '@/store/hooks';

import { ReadOnlyBanner } from './ReadOnlyBanner';
import { TrainPreview } from './TrainPreview';

interface EmptyWeekProps {
  weekStart: LocalDate;
  hasOtherPlans: boolean;
  onSetUp(): void;
}

/** A week without a plan. */
export function EmptyWeek({ weekStart, hasOtherPlans, onSetUp }: EmptyWeekProps): ReactElement {
  const { isPro } = useProfile();
  const currentWeekStart = getWeekStart(useToday());

  if (weekStart < currentWeekStart) {
    return (
      <StatusView art="calendar-blank" title="No plan that week" message="Use the arrows to find your other weeks." />
    );
  }
  if (!isPro) {
    return (
      <>
        {hasOtherPlans && <ReadOnlyBanner date={weekStart} />}
        <TrainPreview />
      </>
    );
  }
  return (
    <>
      <OfflineBanner message="Connect to build your week." />
      <StatusView
        art="clipboard-text-outline"
        title={weekStart === currentWeekStart ? 'Let’s plan your week' : 'Get ahead on next week'}
        message={
          hasOtherPlans
            ? 'Your last answers are ready. Keep them or change them, and get fresh drills.'
            : 'Answer four questions. We fit the drills to your position, your level and your games.'
        }
      >
        <Button title="Set up my week" onPress={onSetUp} />
      </StatusView>
    </>
  );
}
