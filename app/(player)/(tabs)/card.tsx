import { canJoinLeaderboard, ADULT_AGE, getSeason, getSeasonStats, type Profile } from '@hoopfed/core';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatStat } from '@/components/games/gameText';
import { HandleRow } from '@/components/rank/HandleRow';
import { PlayerCard } from '@/components/rank/PlayerCard';
import { TierLadder } from '@/components/rank/TierLadder';
import { IconTile, ListGroup, ListRow, Screen } from '@/components/ui';
import { useNow, useToday } from '@/hooks/useClock';
import { usePlayerStore, useProfile, useRecords } from '@/store/hooks';
import { SPACING } from '@/theme';

function describeLeaderboardAccess(profile: Profile, now: Date): string {
  if (!canJoinLeaderboard(profile, now)) return `Unlocks when you turn ${ADULT_AGE}`;
  return profile.leaderboardOptIn ? 'See where you stand' : 'Off until you turn it on';
}

export default function CardRoute(): ReactElement {
  const store = usePlayerStore();
  const profile = useProfile();
  const now = useNow();
  const stats = getSeasonStats(useRecords('gameLogs'), getSeason(useToday()));
  return (
    <Screen
      title="Player Card"
      actions={[{ icon: 'cog-outline', label: 'Settings', onPress: () => router.push('/settings') }]}
      onRefresh={() => store.sync()}
    >
      <View style={styles.card}>
        <PlayerCard profile={profile} />
      </View>
      <TierLadder profile={profile} />
      <ListGroup>
        <ListRow
          title="Stat Card"
          subtitle={stats ? `${formatStat(stats.averages.pts)} PPG this season` : 'Log a game to start your season'}
          leading={<IconTile name="chart-box" />}
          onPress={() => router.push('/stats')}
        />
        <ListRow
          title="Leaderboard"
          subtitle={describeLeaderboardAccess(profile, now)}
          leading={<IconTile name="podium" tone="water" />}
          onPress={() => router.push('/leaderboard')}
        />
        <ListRow
          title="XP history"
          subtitle="How you earned your rank"
          leading={<IconTile name="lightning-bolt" tone="protein" />}
          onPress={() => router.push('/xp-history')}
        />
      </ListGroup>
      <ListGroup>
        <HandleRow />
      </ListGroup>
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: 4, paddingBottom: SPACING.gap },
});
