import { ADULT_AGE, canJoinLeaderboard, LEADERBOARD_SIZE } from '@hoopfed/core';
import type { ReactElement } from 'react';

import { Button, StatusView } from '@/components/ui';
import { formatError } from '@/format';
import { useNow } from '@/hooks/useClock';
import { usePlayerState, useProfile } from '@/store/hooks';

/** Explains why the leaderboard shows no rows. */
export function LeaderboardStatus({ error, onRetry }: { error: Error | null; onRetry(): void }): ReactElement {
  const profile = useProfile();
  const now = useNow();
  const isOffline = usePlayerState((state) => state.isOffline);

  if (!canJoinLeaderboard(profile, now)) {
    return (
      <StatusView
        art="lock"
        title={`Locked until you’re ${ADULT_AGE}`}
        message={`The leaderboard is for players ${ADULT_AGE} and over. Keep earning: all your XP comes with you.`}
      />
    );
  }
  if (!profile.leaderboardOptIn) {
    return (
      <StatusView
        art="podium"
        title="See where you stand"
        message={`Turn it on to see the top ${LEADERBOARD_SIZE} and your own spot. You can leave at any time.`}
      />
    );
  }
  if (!error) return <StatusView art="podium" title="Loading the leaderboard" isLoading />;
  return (
    <StatusView
      art="cloud-off-outline"
      title={isOffline ? 'You’re offline' : 'Couldn’t load the leaderboard'}
      message={isOffline ? 'The leaderboard needs a connection.' : formatError(error)}
    >
      <Button title="Try again" onPress={onRetry} />
    </StatusView>
  );
}
