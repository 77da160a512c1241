import { type Drill, DRILL_CATEGORY_LABELS, type LocalDate, sumDrillMinutes } from '@hoopfed/core';
import type { ReactElement } from 'react';
import { z } from 'zod';

import { Card, LabeledBar, Screen } from '@/components/ui';

import { DrillList } from './DrillList';
import { GuidedDrill } from './GuidedDrill';
import { ReadOnlyBanner } from './ReadOnlyBanner';
import { SessionSummary } from './SessionSummary';
import { useStoredValue } from '@/hooks/useStoredValue';
import { useWeekAccess } from './useWeekAccess';

const skippedIdsSchema = z.array(z.string()).catch([]);

/** Steps through the drills that are neither completed nor skipped. `drills` must be in running order. */
export function GuidedSession({ date, drills }: { date: LocalDate; drills: Drill[] }): ReactElement | null {
  const { canComplete } = useWeekAccess(date);
  const [skippedIds, setSkippedIds] = useStoredValue('training/skippedDrillIds', skippedIdsSchema);
  if (!skippedIds) return null;
  if (!canComplete) {
    return (
      <Screen title="Session">
        <ReadOnlyBanner date={date} />
        <DrillList drills={drills} />
      </Screen>
    );
  }

  const sessionSkippedIds = drills.map(({ id }) => id).filter((id) => skippedIds.includes(id));
  const remainingDrills = drills.filter(({ id, completedAt }) => !completedAt && !skippedIds.includes(id));
  if (remainingDrills.length === 0) return <SessionSummary drills={drills} onRetrySkipped={() => setSkippedIds([])} />;

  const [drill] = remainingDrills;
  const drillIndex = drills.indexOf(drill);
  return (
    <GuidedDrill
      drill={drill}
      onSkip={() => setSkippedIds([...sessionSkippedIds, drill.id])}
      progress={
        <Card>
          <LabeledBar
            label={`Drill ${drillIndex + 1} of ${drills.length} · ${DRILL_CATEGORY_LABELS[drill.category]}`}
            valueText={`${sumDrillMinutes(remainingDrills)} min left`}
            fraction={1 - remainingDrills.length / drills.length}
          />
        </Card>
      }
    />
  );
}
