import { type Drill, isDrillCompleted, sumDrillMinutes, XP_POINTS } from '@hoopfed/core';
import type { ReactElement } from 'react';

import { Button, Screen, StatusView, ValueColumns } from '@/components/ui';
import { formatCount } from '@/format';
import { navigateBack } from '@/navigation';

import { DrillList } from './DrillList';

interface SessionSummaryProps {
  drills: Drill[];
  onRetrySkipped(): void;
}

export function SessionSummary({ drills, onRetrySkipped }: SessionSummaryProps): ReactElement {
  const completedDrills = drills.filter(isDrillCompleted);
  const skippedCount = drills.length - completedDrills.length;
  const hasTrained = completedDrills.length > 0;
  return (
    <Screen title="Session summary" footer={<Button title="Done" onPress={navigateBack} />}>
      <StatusView
        art={hasTrained ? 'check-bold' : 'skip-next'}
        title={skippedCount === 0 ? 'Session complete' : 'That’s it for now'}
        message={
          hasTrained
            ? 'Good work. Drink some water, and refuel with carbs and protein.'
            : 'These drills stay open for the rest of the week.'
        }
      />
      <ValueColumns
        columns={[
          { label: 'Drills', value: `${completedDrills.length} of ${drills.length}` },
          { label: 'Minutes', value: String(sumDrillMinutes(completedDrills)) },
          { label: 'XP', value: `+${completedDrills.length * XP_POINTS.drill}` },
        ]}
      />
      {skippedCount > 0 && (
        <Button
          title={`Go back to ${formatCount(skippedCount, 'skipped drill')}`}
          variant="tinted"
          onPress={onRetrySkipped}
        />
      )}
      <DrillList drills={drills} />
    </Screen>
  );
}
