import {
  addLocalDays,
  findUnloggedGame,
  isDrillCompleted,
  type LocalDate,
  sumDrillMinutes,
  XP_POINTS,
} from '@hoopfed/core';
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

/** Offers the latest finished game since yesterday that has no log. */
function BoxScorePrompt({ today }: { today: LocalDate }): ReactElement | null {
  const now = useNow();
  const yesterday = addLocalDays(today, -1);
  const gameLogs = useRecordsBetween('gameLogs', yesterday, today);
  const events = useRecordsBetween('scheduleEvents', yesterday, today);
  const game = findUnloggedGame(events, gameLogs, now);
  if (!game) return null;
  return (
    <RowCard
      title="How did you play?"
      subtitle={`${game.title} · log your box score for +${XP_POINTS.game} XP`}
      leading={<IconTile name="trophy" />}
      onPress={() => router.navigate(`/games/new?eventId=${game.id}`)}
    />
  );
}

function SessionPrompt({ today }: { today: LocalDate }): ReactElement | null {
  const { isPro } = useProfile();
  const remainingDrills = useRecordsBetween('drills', today, today).filter((drill) => !isDrillCompleted(drill));
  const isGameDay = useRecordsBetween('scheduleEvents', today, today).some((event) => event.type === 'game');
  if (!isPro || isGameDay || remainingDrills.length === 0) return null;
  return (
    <RowCard
      title="Today’s session"
      subtitle={`${formatCount(remainingDrills.length, 'drill')} to go · ${sumDrillMinutes(remainingDrills)} min`}
      leading={<IconTile name="basketball" />}
      onPress={() => router.navigate(`/training/sessions/${today}`)}
    />
  );
}
