import {
  addLocalDays,
  countDaysBetween,
  DAYS_PER_WEEK,
  type Drill,
  isDrillCompleted,
  type TrainingPlan,
} from '@hoopfed/core';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Banner } from '@/components/ui';
import { formatDate } from '@/format';
import { useToday } from '@/hooks/useClock';
import { useProfile, useRecordsBetween } from '@/store/hooks';

/** The planner keeps sessions within a day of a game light, so a heavier one means that the game was added later. */
export function GameConflictBanner({ plan, drills }: { plan: TrainingPlan; drills: Drill[] }): ReactElement | null {
  const { weekStart, sessions } = plan;
  const { isPro } = useProfile();
  const today = useToday();
  const events = useRecordsBetween(
    'scheduleEvents',
    addLocalDays(weekStart, -1),
    addLocalDays(weekStart, DAYS_PER_WEEK),
  );
  const games = events.filter((event) => event.type === 'game');
  const conflictDate = sessions
    .filter((session) => session.intensity !== 'light')
    .map((session) => addLocalDays(weekStart, session.dayIndex))
    .filter((date) => date >= today && drills.some((drill) => drill.localDate === date && !isDrillCompleted(drill)))
    .find((date) => games.some((game) => Math.abs(countDaysBetween(date, game.localDate)) <= 1));
  if (!isPro || conflictDate === undefined) return null;
  return (
    <Banner
      icon="calendar-sync"
      tone="water"
      message={`${formatDate(conflictDate, 'EEEE')}’s session is now close to a game. Rebuild to keep your legs fresh.`}
      action={{ title: 'Rebuild', onPress: () => router.push(`/training/setup?weekStart=${weekStart}`) }}
    />
  );
}
