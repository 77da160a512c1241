import type { LocalDate } from '@hoopfed/core';
import type { ReactElement, ReactNode } from 'react';

import { UnplannedWeek } from '@/components/plans/UnplannedWeek';
import { Button } from '@/components/ui';

import { FuelPreview } from './FuelPreview';
import { formatRemainingDays } from './mealDisplay';
import { openSetup } from './openSetup';
import { useFirstPlannableDay } from './planHooks';

interface UnplannedMealWeekProps {
  weekStart: LocalDate;
  secondaryAction: ReactNode;
}

export function UnplannedMealWeek({ weekStart, secondaryAction }: UnplannedMealWeekProps): ReactElement {
  const dayNames = formatRemainingDays(useFirstPlannableDay(weekStart));
  return (
    <UnplannedWeek
      weekStart={weekStart}
      art="silverware-fork-knife"
      currentWeekTitle="Let’s fuel your week"
      message={`Get meals for ${dayNames} that fit your games and your budget, with a shopping list and a prep guide.`}
      preview={<FuelPreview />}
    >
      <Button title="Plan my meals" onPress={() => openSetup(weekStart)} />
      {secondaryAction}
    </UnplannedWeek>
  );
}
