import { type Drill, startTimer } from '@hoopfed/core';
import { useKeepAwake } from 'expo-keep-awake';
import type { ReactElement, ReactNode } from 'react';

import { Screen } from '@/components/ui';
import { useServices } from '@/services/services';

import { ActionBar } from './ActionBar';
import { CourtDiagram } from './CourtDiagram';
import { CoachingNotes, DoseColumns, DrillSteps } from './DrillInstructions';
import { TimerScreen } from './TimerScreen';
import { useDrillCompletion } from './useDrillCompletion';
import { useDrillTimer } from './useDrillTimer';

interface GuidedDrillProps {
  drill: Drill;
  /** The session's progress, shown above the drill. */
  progress: ReactNode;
  onSkip(): void;
}

/** One drill of a guided session: its instructions, then its timer. */
export function GuidedDrill({ drill, progress, onSkip }: GuidedDrillProps): ReactElement | null {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const { clock } = useServices();
  const [timer, setTimer] = useDrillTimer(drill);
  const handleComplete = useDrillCompletion(drill.id);

  function skipRunningDrill(): void {
    setTimer(null);
    onSkip();
  }

  if (timer === undefined) return null;
  if (timer) {
    return (
      <TimerScreen
        drill={drill}
        timer={timer}
        progress={progress}
        onTimerChange={setTimer}
        onComplete={handleComplete}
        actions={[
          { icon: 'stop', label: 'Stop the timer', onPress: () => setTimer(null) },
          { icon: 'skip-next', label: 'Skip this drill', onPress: skipRunningDrill },
        ]}
      />
    );
  }
  return (
    <Screen
      // Resets the scroll position for the next drill.
      key={drill.id}
      title={drill.name}
      footer={
        <ActionBar
          secondary={{ title: 'Skip', label: 'Skip this drill', onPress: onSkip }}
          primary={{ title: 'Start drill', icon: 'play', onPress: () => setTimer(startTimer(clock.getNow())) }}
        />
      }
    >
      {progress}
      {drill.diagram && <CourtDiagram diagram={drill.diagram} />}
      <DoseColumns drill={drill} />
      <DrillSteps drill={drill} />
      <CoachingNotes drill={drill} />
    </Screen>
  );
}
