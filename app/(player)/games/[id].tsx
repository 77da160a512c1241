import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { GameForm } from '@/components/games/GameForm';
import { formatGameTitle } from '@/components/games/gameText';
import { Badge, Banner, Button, RowCard, Screen, StatusView } from '@/components/ui';
import { formatDate } from '@/format';
import { navigateBack } from '@/navigation';
import { usePlayerState, useRecord, useRejectedEntries } from '@/store/hooks';

const CONFLICT_MESSAGE =
  'This game already has a box score from another phone. Save this one as a separate game, or delete it.';

export default function EditGameRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const game = useRecord('gameLogs', id);
  const isHistoryLoaded = usePlayerState((state) => state.isHistoryLoaded);
  const rejection = useRejectedEntries().find((entry) => entry.recordKey === id)?.rejection;

  if (!game) {
    return (
      <Screen title="Game Log">
        {isHistoryLoaded ? (
          <StatusView art="trophy-broken" title="This game is gone" message="It was deleted here or on another phone.">
            <Button title="Go back" onPress={navigateBack} />
          </StatusView>
        ) : (
          <StatusView art="trophy" title="Loading your game" isLoading />
        )}
      </Screen>
    );
  }

  const isDuplicate = rejection?.code === 'conflict';
  return (
    <GameForm key={id} mode="edit" draft={isDuplicate ? { ...game, eventId: null } : game}>
      {rejection && (
        <Banner tone="error" icon="sync-alert" message={isDuplicate ? CONFLICT_MESSAGE : rejection.message} />
      )}
      <RowCard
        title={formatGameTitle(game)}
        subtitle={formatDate(game.playedOn, 'EEE, MMM d, yyyy')}
        trailing={<Badge text="Game" />}
      />
    </GameForm>
  );
}
