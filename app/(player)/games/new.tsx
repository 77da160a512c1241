import type { GameDraft } from '@hoopfed/core';
import { compact } from 'es-toolkit';
import { Redirect, useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { GameForm } from '@/components/games/GameForm';
import { Badge, RowCard, Screen, StatusView } from '@/components/ui';
import { formatDate } from '@/format';
import { useToday } from '@/hooks/useClock';
import { useServices } from '@/services/services';
import { usePlayerState, useRecord, useRecords } from '@/store/hooks';

export default function NewGameRoute(): ReactElement {
  const { eventId } = useLocalSearchParams<{ eventId?: string }>();
  const isHistoryLoaded = usePlayerState((state) => state.isHistoryLoaded);
  if (isHistoryLoaded) return <NewGame eventId={eventId} />;
  return (
    <Screen title="Game Log">
      <StatusView art="trophy" title="Loading your games" isLoading />
    </Screen>
  );
}

function NewGame({ eventId }: { eventId: string | undefined }): ReactElement {
  const { createId } = useServices();
  const today = useToday();
  const event = useRecord('scheduleEvents', eventId);
  const games = useRecords('gameLogs');
  // Read once, so that saving this form does not trigger the redirect.
  const [existingGame] = useState(() => games.find((game) => game.eventId === eventId));
  const [draft] = useState<GameDraft>(() => ({
    id: createId(),
    eventId: event?.id ?? null,
    opponent: event?.opponent ?? null,
    playedOn: event?.localDate ?? today,
  }));

  if (existingGame) return <Redirect href={`/games/${existingGame.id}`} />;
  return (
    <GameForm mode="create" draft={draft}>
      {event && (
        <RowCard
          title={event.title}
          subtitle={compact([formatDate(event.localDate), event.location]).join(' · ')}
          trailing={<Badge text="Game" />}
        />
      )}
    </GameForm>
  );
}
