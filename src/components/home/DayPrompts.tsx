import { addLocalDays, getEventEndMs, type LocalDate, XP_POINTS } from '@hoopfed/core';
import { maxBy, sumBy } from 'es-toolkit';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { IconTile, RowCard } from '@/components/ui';
import { formatCount } from '@/format';
import { useNow } from '@/hooks/useClock';
import { useProfile, useRecordsBetween } from '@/store/hooks';

/** Shortcuts to what is due on other tabs. */
export function DayPrompts({ today }: { today: LocalDate }): ReactElement {
  return (
    <>
      <BoxScorePrompt today={today} />
      <SessionPrompt today={today} />
    </>
  );
}

/** Offers the latest finished game since yesterday that has no log. A log without an event covers its day's games. */
function BoxScorePrompt({ today }: { today: LocalDate }): ReactElement | null {
  const nowMs = useNow().getTime();
  const yesterday = addLocalDays(today, -1);
  const gameLogs = useRecordsBetween('gameLogs', yesterday, today);
  const unloggedGames = useRecordsBetween('scheduleEvents', yesterday, today)
    .filter((event) => event.type === 'game' && getEventEndMs(event) <= nowMs)
    .filter(
      ({ id, localDate }) => !gameLogs.some((log) => (log.eventId ? log.eventId === id : log.playedOn === localDate)),
    );
  const game = maxBy(unloggedGames, getEventEndMs);
  if (!game) return null;
  return (
    <RowCard
      title="How did you play?"
      subtitle={`${game.title} · add your stats for +${XP_POINTS.game} XP`}
      leading={<IconTile name="trophy" />}
      onPress={() => router.navigate(`/games/new?eventId=${game.id}`)}
    />
  );
}

function SessionPrompt({ today }: { today: LocalDate }): ReactElement | null {
  const { isPro } = useProfile();
  const remainingDrills = useRecordsBetween('drills', today, today).filter((drill) => drill.completedAt === null);
  const isGameDay = useRecordsBetween('scheduleEvents', today, today).some((event) => event.type === 'game');
  if (!isPro || isGameDay || remainingDrills.length === 0) return null;
  return (
    <RowCard
      title="Today’s workout"
      subtitle={`${formatCount(remainingDrills.length, 'drill')} to go · ${sumBy(remainingDrills, (drill) => drill.minutes)} min`}
      leading={<IconTile name="basketball" />}
      onPress={() => router.navigate(`/training/sessions/${today}`)}
    />
  );
}
