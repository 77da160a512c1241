import {
  type Drill,
  type DrillTimer,
  endTimerInterval,
  pauseTimer,
  resumeTimer,
  startTimer,
  type TimerPhase,
} from '@hoopfed/core';
import { useKeepAwake } from 'expo-keep-awake';
import type { ComponentProps, ReactElement, ReactNode } from 'react';

import { Card, Screen, Text } from '@/components/ui';
import { useAndroidBack } from '@/hooks/useAndroidBack';
import { useServices } from '@/services/services';

import { type Action, ActionBar } from './ActionBar';
import { COMPLETE_BUTTON_TITLE } from './drillText';
import { TimerPanel } from './TimerPanel';
import { useTimerStatus } from './useTimerStatus';

const END_INTERVAL_TITLES: Record<Exclude<TimerPhase, 'finished'>, string> = {
  countdown: 'Start now',
  work: 'Set done',
  rest: 'Skip rest',
};

interface TimerScreenProps extends Pick<ComponentProps<typeof Screen>, 'actions' | 'onBack'> {
  drill: Drill;
  timer: DrillTimer;
  /** The session's progress, shown above the timer. */
  progress?: ReactNode;
  onTimerChange(timer: DrillTimer): void;
  onComplete(): void;
}

export function TimerScreen({
  drill,
  timer,
  progress,
  onTimerChange,
  onComplete,
  ...headerProps
}: TimerScreenProps): ReactElement {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  useAndroidBack(headerProps.onBack ?? undefined);
  const { clock } = useServices();
  const status = useTimerStatus(timer, drill);
  const { phase, setNumber, isPaused } = status;

  function getPrimaryAction(): Action {
    if (phase === 'finished' || (phase === 'work' && setNumber === drill.sets)) {
      return { title: COMPLETE_BUTTON_TITLE, onPress: onComplete };
    }
    return {
      title: END_INTERVAL_TITLES[phase],
      onPress: () => onTimerChange(endTimerInterval(timer, drill, clock.getNow())),
    };
  }

  function getSecondaryAction(): Action {
    if (phase === 'finished') return { title: 'Repeat', onPress: () => onTimerChange(startTimer(clock.getNow())) };
    if (isPaused) return { title: 'Resume', onPress: () => onTimerChange(resumeTimer(timer, clock.getNow())) };
    return { title: 'Pause', onPress: () => onTimerChange(pauseTimer(timer, drill, clock.getNow())) };
  }

  return (
    <Screen
      title={drill.name}
      {...headerProps}
      footer={<ActionBar secondary={getSecondaryAction()} primary={getPrimaryAction()} />}
    >
      {progress}
      <TimerPanel drill={drill} status={status} />
      <Card>
        {drill.cues.map((cue) => (
          <Text key={cue} variant="heading" align="center">
            {cue}
          </Text>
        ))}
      </Card>
    </Screen>
  );
}
