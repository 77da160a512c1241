import {
  addLocalDays,
  type DayContext,
  DAYS_PER_WEEK,
  type Drill,
  getDayIndex,
  getWeekStart,
  isDrillCompleted,
  listDrillsOnDate,
  type LocalDate,
  type TrainingPlan,
  type TrainingSession,
  WEEK_PHASE_LABELS,
} from '@hoopfed/core';
import { type ReactElement, type ReactNode, useState } from 'react';

import { Card, DAY_LOAD_MARKERS, type DayMarker, LabeledBar, Text, WeekStrip } from '@/components/ui';
import { useToday } from '@/hooks/useClock';
import { useDayContexts } from '@/hooks/useDayContexts';
import { useRecordsBetween } from '@/store/hooks';

import { DayOffCard } from './DayOffCard';
import { DrillList } from './DrillList';
import { GameConflictBanner } from './GameConflictBanner';
import { MoveSessionSheet } from './MoveSessionSheet';
import { ReadOnlyBanner } from './ReadOnlyBanner';
import { SessionCard } from './SessionCard';

const FINISHED_MARKER: DayMarker = { icon: 'check-circle', color: 'good', label: 'Session done' };

function getDayMarker({ load }: DayContext, dayDrills: Drill[]): DayMarker {
  if (dayDrills.length === 0) return DAY_LOAD_MARKERS[load];
  return dayDrills.every(isDrillCompleted) ? FINISHED_MARKER : DAY_LOAD_MARKERS.drills;
}

/** Returns `today` in the current week, and otherwise the date of the first session. */
function getInitialDate({ weekStart, sessions }: TrainingPlan, today: LocalDate): LocalDate {
  return weekStart === getWeekStart(today) ? today : addLocalDays(weekStart, sessions.at(0)?.dayIndex ?? 0);
}

interface TrainingWeekProps {
  plan: TrainingPlan;
  /** Shown below the week's progress and notices. */
  summaryAction: ReactNode;
}

export function TrainingWeek({ plan, summaryAction }: TrainingWeekProps): ReactElement {
  const today = useToday();
  const [selectedDate, setSelectedDate] = useState(() => getInitialDate(plan, today));
  const [sessionToMove, setSessionToMove] = useState<TrainingSession | null>(null);
  const days = useDayContexts(plan.weekStart, DAYS_PER_WEEK);
  const weekDrills = useRecordsBetween('drills', plan.weekStart, days[DAYS_PER_WEEK - 1].date);
  const completedCount = weekDrills.filter(isDrillCompleted).length;
  const dayIndex = getDayIndex(selectedDate);
  const session = plan.sessions.find((candidate) => candidate.dayIndex === dayIndex);
  const sessionDrills = listDrillsOnDate(weekDrills, selectedDate);

  function showMovedSession(date: LocalDate): void {
    setSessionToMove(null);
    setSelectedDate(date);
  }

  return (
    <>
      <WeekStrip
        days={days.map((day) => ({
          date: day.date,
          marker: getDayMarker(day, listDrillsOnDate(weekDrills, day.date)),
        }))}
        selectedDate={selectedDate}
        onSelect={setSelectedDate}
      />
      <ReadOnlyBanner date={selectedDate} />
      <GameConflictBanner plan={plan} drills={weekDrills} />
      <Card>
        {weekDrills.length > 0 && (
          <LabeledBar
            label={WEEK_PHASE_LABELS[plan.phase]}
            valueText={`${completedCount} of ${weekDrills.length} drills`}
            fraction={completedCount / weekDrills.length}
            color="good"
          />
        )}
        {plan.notices.map((notice) => (
          <Text key={notice} variant="caption">
            {notice}
          </Text>
        ))}
        {summaryAction}
      </Card>
      {session ? (
        <>
          <SessionCard
            plan={plan}
            session={session}
            date={selectedDate}
            drills={sessionDrills}
            onMove={() => setSessionToMove(session)}
          />
          <DrillList drills={sessionDrills} />
        </>
      ) : (
        <DayOffCard plan={plan} day={days[dayIndex]} onSelectDate={setSelectedDate} />
      )}
      {sessionToMove && (
        <MoveSessionSheet
          plan={plan}
          session={sessionToMove}
          onMoved={showMovedSession}
          onClose={() => setSessionToMove(null)}
        />
      )}
    </>
  );
}
