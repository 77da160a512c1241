import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { GameForm } from '@/components/games/GameForm';
import { formatGameTitle } from '@/components/games/gameText';
import { MissingRecordScreen } from '@/components/sync/MissingRecordScreen';
import { Badge, Banner, RowCard } from '@/components/ui';
import { formatDate } from '@/format';
import { useRecord, useRejectedEntries } from '@/store/hooks';

const CONFLICT_MESSAGE =
  'This game already has a box score from another phone. Save this one as a separate game, or delete it.';

export default function EditGameRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const game = useRecord('gameLogs', id);
  const rejection = useRejectedEntries().find((entry) => entry.recordKey === id)?.rejection;

  if (!game) {
    return (
      <MissingRecordScreen
        title="Game Log"
        loadingStatus={{ art: 'trophy', title: 'Loading your game' }}
        missingStatus={{
          art: 'trophy-broken',
          title: 'This game is gone',
          message: 'It was deleted here or on another phone.',
        }}
      />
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
