import type { LocalDate } from '@hoopfed/core';
import type { ReactElement } from 'react';

import { UnplannedWeek } from '@/components/plans/UnplannedWeek';
import { Button } from '@/components/ui';

import { ReadOnlyBanner } from './ReadOnlyBanner';
import { TrainPreview } from './TrainPreview';

interface UnplannedTrainingWeekProps {
  weekStart: LocalDate;
  hasOtherPlans: boolean;
  onSetUp(): void;
}

export function UnplannedTrainingWeek({ weekStart, hasOtherPlans, onSetUp }: UnplannedTrainingWeekProps): ReactElement {
  return (
    <UnplannedWeek
      weekStart={weekStart}
      art="clipboard-text-outline"
      currentWeekTitle="Let’s plan your week"
      message={
        hasOtherPlans
          ? 'Your last answers are ready. Keep them or change them, and get fresh drills.'
          : 'Answer four questions. We fit the drills to your position, your level and your games.'
      }
      preview={
        <>
          {hasOtherPlans && <ReadOnlyBanner date={weekStart} />}
          <TrainPreview />
        </>
      }
    >
      <Button title="Set up my week" onPress={onSetUp} />
    </UnplannedWeek>
  );
}
