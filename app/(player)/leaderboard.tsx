import { LEADERBOARD_SIZE } from '@hoopfed/core';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { LeaderboardRowCard } from '@/components/leaderboard/LeaderboardRowCard';
import { LeaderboardStatus } from '@/components/leaderboard/LeaderboardStatus';
import { LeaderboardSwitch } from '@/components/leaderboard/LeaderboardSwitch';
import { HandleRow } from '@/components/rank/HandleRow';
import { Banner, GroupLabel, ListGroup, RefreshableList, Screen } from '@/components/ui';
import { fetchLeaderboard } from '@/store/actions/rank';
import { usePlayerState, usePlayerStore, useProfile } from '@/store/hooks';

/** A player below this place may be off screen, so their row is also pinned to the bottom. */
const LAST_UNPINNED_PLACE = 4;

export default function LeaderboardRoute(): ReactElement {
  const store = usePlayerStore();
  const { id, handle, leaderboardOptIn } = useProfile();
  const confirmedXp = usePlayerState((state) => state.confirmed.profile?.xp);
  const query = useQuery({
    queryKey: ['leaderboard', id, handle, confirmedXp],
    queryFn: () => fetchLeaderboard(store),
    enabled: leaderboardOptIn,
    placeholderData: keepPreviousData,
  });
  const rows = leaderboardOptIn && query.data ? query.data.rows : [];
  const pinnedRow = rows.find((row) => row.isYou && row.place > LAST_UNPINNED_PLACE);

  return (
    <Screen title="Leaderboard" isScrollable={false} footer={pinnedRow && <LeaderboardRowCard row={pinnedRow} />}>
      <RefreshableList
        data={rows.slice(0, LEADERBOARD_SIZE)}
        keyExtractor={(row) => row.handle}
        renderItem={({ item }) => <LeaderboardRowCard row={item} />}
        onRefresh={() => (leaderboardOptIn ? query.refetch() : store.sync())}
        // Each row draws an SVG crest, so few rows are kept mounted beyond the screen.
        windowSize={5}
        ListHeaderComponent={
          <>
            <ListGroup>
              <LeaderboardSwitch />
              <HandleRow />
            </ListGroup>
            {rows.length > 0 && query.isError && (
              <Banner
                icon="cloud-off-outline"
                message="Couldn’t refresh. These are the last standings we loaded."
                action={{ title: 'Try again', onPress: query.refetch }}
              />
            )}
            {rows.length > 0 && <GroupLabel text={`Top ${LEADERBOARD_SIZE} by XP`} />}
          </>
        }
        ListEmptyComponent={<LeaderboardStatus error={query.error} onRetry={query.refetch} />}
      />
    </Screen>
  );
}
