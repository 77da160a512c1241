import type { DayContext, LocalDate } from '@hoopfed/core';
import { compact, partition } from 'es-toolkit';
import type { ReactElement } from 'react';

import { AdviceLine, HeroCard, Text } from '@/components/ui';
import { formatCount } from '@/format';

function getWeekAdvice(days: readonly DayContext[], today: LocalDate): string {
  const remainingLoads = days.filter((day) => day.date >= today).map((day) => day.load);
  if (remainingLoads.includes('back_to_back'))
    return 'Quick turnaround: get carbs and protein in right after each game.';
  if (remainingLoads.includes('game')) return 'Sit down to a carb-rich meal about three hours before tip-off.';
  if (remainingLoads.includes('practice')) return 'Pack a snack for before practice and plan a full meal after.';
  if (days.some((day) => day.events.length > 0)) return 'The work is in. Full meals on rest days are how you recover.';
  return 'Add a game or practice, and your scores and tips will build around it.';
}

export function WeekSummaryCard({ days, today }: { days: readonly DayContext[]; today: LocalDate }): ReactElement {
  const events = days.flatMap((day) => day.events);
  const [games, practices] = partition(events, (event) => event.type === 'game');
  const counts = compact([
    games.length > 0 && formatCount(games.length, 'game'),
    practices.length > 0 && formatCount(practices.length, 'practice'),
  ]);
  return (
    <HeroCard>
      <Text role="heading" aria-level={2} variant="heading">
        {counts.join(' · ') || 'An open week'}
      </Text>
      <AdviceLine text={getWeekAdvice(days, today)} />
    </HeroCard>
  );
}
