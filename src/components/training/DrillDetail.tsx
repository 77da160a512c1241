import { type Drill, getLocalDate, startTimer, XP_POINTS } from '@hoopfed/core';
import { type ReactElement, useState } from 'react';

import { Banner, Screen } from '@/components/ui';
import { formatDate } from '@/format';
import { useServices } from '@/services/services';

import { ActionBar } from './ActionBar';
import { BodyMap } from './BodyMap';
import { CourtDiagram } from './CourtDiagram';
import { CoachingNotes, DoseColumns, DrillSteps } from './DrillInstructions';
import { COMPLETE_BUTTON_TITLE } from './drillText';
import { ReadOnlyBanner } from './ReadOnlyBanner';
import { SwapDrillSheet } from './SwapDrillSheet';
import { TimerScreen } from './TimerScreen';
import { useDrillCompletion } from './useDrillCompletion';
import { useDrillTimer } from './useDrillTimer';
import { useWeekAccess } from './useWeekAccess';

export function DrillDetail({ drill }: { drill: Drill }): ReactElement {
  const { clock } = useServices();
  const { canComplete, canEdit } = useWeekAccess(drill.localDate);
  const [timer, setTimer] = useDrillTimer(drill);
  const [isSwapping, setIsSwapping] = useState(false);
  const handleComplete = useDrillCompletion(drill.id);

  function renderFooter(): ReactElement {
    if (drill.completedAt) {
      const completionDate = formatDate(getLocalDate(drill.completedAt, clock.getTimeZone()));
      return (
        <Banner tone="good" icon="check-circle" message={`Completed ${completionDate} · +${XP_POINTS.drill} XP`} />
      );
    }
    if (!canComplete) return <ReadOnlyBanner date={drill.localDate} />;
    return (
      <ActionBar
        secondary={{ title: 'Timer', onPress: () => setTimer(startTimer(clock.getNow())) }}
        primary={{ title: COMPLETE_BUTTON_TITLE, onPress: handleComplete }}
      />
    );
  }

  if (timer && canComplete && !drill.completedAt) {
    return (
      <TimerScreen
        drill={drill}
        timer={timer}
        onTimerChange={setTimer}
        onComplete={handleComplete}
        onBack={() => setTimer(null)}
      />
    );
  }
  const swapAction = { icon: 'swap-horizontal', label: 'Swap this drill', onPress: () => setIsSwapping(true) } as const;
  return (
    <Screen title={drill.name} actions={canEdit && !drill.completedAt ? [swapAction] : []} footer={renderFooter()}>
      {drill.diagram && <CourtDiagram diagram={drill.diagram} />}
      <DoseColumns drill={drill} />
      <BodyMap regions={drill.bodyRegions} />
      <DrillSteps drill={drill} />
      <CoachingNotes drill={drill} />
      {isSwapping && <SwapDrillSheet drill={drill} onClose={() => setIsSwapping(false)} />}
    </Screen>
  );
}
