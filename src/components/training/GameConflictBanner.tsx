import { addLocalDays, DAYS_PER_WEEK, type Drill, findGameConflictDate, type TrainingPlan } from '@hoopfed/core';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Banner } from '@/components/ui';
import { formatDate } from '@/format';
import { useToday } from '@/hooks/useClock';
import { useProfile, useRecordsBetween } from '@/store/hooks';

export function GameConflictBanner({ plan, drills }: { plan: TrainingPlan; drills: Drill[] }): ReactElement | null {
  const { weekStart } = plan;
  const { isPro } = useProfile();
  const today = useToday();
  const events = useRecordsBetween(
    'scheduleEvents',
    addLocalDays(weekStart, -1),
    addLocalDays(weekStart, DAYS_PER_WEEK),
  );
  const gameDates = events.filter((event) => event.type === 'game').map((game) => game.localDate);
  const conflictDate = findGameConflictDate(plan, drills, gameDates, today);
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
