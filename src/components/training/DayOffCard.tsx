import {
  addLocalDays,
  DAY_LOAD_LABELS,
  type DayContext,
  type DayLoad,
  getDayIndex,
  type LocalDate,
  type TrainingPlan,
  WEEKDAY_NAMES,
} from '@hoopfed/core';
import type { ReactElement } from 'react';

import { AdviceLine, GroupLabel, HeroCard, IconTile, RowCard } from '@/components/ui';
import { formatDate } from '@/format';

import { IntensityBadge } from './IntensityBadge';
import { SessionHeading } from './SessionHeading';

function getAdvice(load: DayLoad): string {
  if (load === 'game' || load === 'back_to_back') return 'No drills. The game is the work, so save your legs for it.';
  if (load === 'practice') return 'No extra drills. Give practice all you have.';
  return 'No drills. Eat well and sleep long: rest is when the work sinks in.';
}

interface DayOffCardProps {
  plan: TrainingPlan;
  day: DayContext;
  onSelectDate(date: LocalDate): void;
}

/** A day of `plan` without a session, followed by a link to the next session. */
export function DayOffCard({ plan, day, onSelectDate }: DayOffCardProps): ReactElement {
  const nextSession = plan.sessions.find((session) => session.dayIndex > getDayIndex(day.date));
  return (
    <>
      <HeroCard stripeColor={day.load === 'rest' ? 'water' : 'brandFill'}>
        <SessionHeading title={DAY_LOAD_LABELS[day.load]} subtitle={formatDate(day.date, 'EEEE, MMMM d')} />
        <AdviceLine icon="whistle" text={getAdvice(day.load)} />
      </HeroCard>
      {nextSession && (
        <>
          <GroupLabel text="Next session" />
          <RowCard
            title={nextSession.theme}
            subtitle={WEEKDAY_NAMES[nextSession.dayIndex]}
            leading={<IconTile name="basketball" />}
            trailing={<IntensityBadge intensity={nextSession.intensity} />}
            onPress={() => onSelectDate(addLocalDays(plan.weekStart, nextSession.dayIndex))}
          />
        </>
      )}
    </>
  );
}
