import { LEVEL_LABELS, POSITION_LABELS } from '@hoopfed/core';
import type { ReactElement } from 'react';

import { Card, LabeledBar, StatusView } from '@/components/ui';
import { usePlayerState, useProfile } from '@/store/hooks';

const STEP_LABELS = ['Sending your latest changes', 'Picking your drills', 'Your week is ready'];

/** A build sends the queued records first, so the outbox tells which step is running. */
export function BuildProgress({ isFinished }: { isFinished: boolean }): ReactElement {
  const { level, position } = useProfile();
  const hasQueuedRecords = usePlayerState(({ outbox }) =>
    outbox.some((entry) => entry.status === 'queued' && !entry.photoName),
  );
  const runningStepIndex = hasQueuedRecords ? 0 : 1;
  const stepIndex = isFinished ? STEP_LABELS.length - 1 : runningStepIndex;
  const playerDescription = `${LEVEL_LABELS[level]} ${POSITION_LABELS[position]}`.toLowerCase();

  return (
    <StatusView
      art="clipboard-text-outline"
      title="Building your week"
      message={`Made for a ${playerDescription}, and fitted around your games.`}
      isLoading
    >
      <Card>
        <LabeledBar
          label={STEP_LABELS[stepIndex]}
          valueText={`Step ${stepIndex + 1} of ${STEP_LABELS.length}`}
          fraction={(stepIndex + 1) / STEP_LABELS.length}
        />
      </Card>
    </StatusView>
  );
}
