import type { GameLog, SeasonStats } from '@hoopfed/core';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SyncBanners } from '@/components/sync/SyncBanners';
import { Badge, Button, GroupLabel, RefreshableList, Row, RowCard, Text } from '@/components/ui';
import { formatDate } from '@/format';
import { usePlayerStore, useProfile } from '@/store/hooks';
import { RADIUS, SPACING, useColors } from '@/theme';

import { describeStatLine, formatGameTitle, formatStatLine } from './gameText';
import { PointsChart } from './PointsChart';
import { SeasonCard } from './SeasonCard';
import { useSeasonCardExport } from './useSeasonCardExport';

const MAX_CARD_WIDTH = 420;

/** The Stat Card with its share button, followed by the season's chart and games. */
export function SeasonOverview({ stats }: { stats: SeasonStats }): ReactElement {
  const store = usePlayerStore();
  const profile = useProfile();
  const colors = useColors();
  const cardWidth = Math.min(MAX_CARD_WIDTH, useWindowDimensions().width - 2 * SPACING.gutter);
  const { offscreenCard, isSharing, shareCard } = useSeasonCardExport(profile, stats);
  return (
    <>
      <RefreshableList
        data={[...stats.games].reverse()}
        keyExtractor={(game) => game.id}
        renderItem={({ item }) => <GameRow game={item} isBest={item.id === stats.bestGame.id} />}
        onRefresh={() => store.sync()}
        ListHeaderComponent={
          <>
            <SyncBanners />
            <View style={[styles.cardFrame, { boxShadow: `0 0 0 1px ${colors.line}` }]}>
              <SeasonCard profile={profile} stats={stats} width={cardWidth} />
            </View>
            <Row style={styles.buttons}>
              <Button
                title="Share"
                icon="export-variant"
                isLoading={isSharing}
                onPress={shareCard}
                style={styles.button}
              />
              <Button
                title="Log a game"
                icon="plus"
                variant="secondary"
                onPress={() => router.push('/games/new')}
                style={styles.button}
              />
            </Row>
            {stats.games.length > 1 && <PointsChart stats={stats} />}
            <GroupLabel text="Games" />
          </>
        }
      />
      {offscreenCard}
    </>
  );
}

function GameRow({ game, isBest }: { game: GameLog; isBest: boolean }): ReactElement {
  const title = formatGameTitle(game);
  return (
    <RowCard
      title={title}
      subtitle={formatStatLine(game)}
      label={`${title}, ${formatDate(game.playedOn, 'MMMM d')}: ${describeStatLine(game)}${isBest ? ', best game' : ''}`}
      leading={
        <View style={styles.date}>
          <Text variant="label" color="brand">
            {formatDate(game.playedOn, 'MMM')}
          </Text>
          <Text variant="heading">{formatDate(game.playedOn, 'd')}</Text>
        </View>
      }
      trailing={isBest && <Badge text="Best" />}
      onPress={() => router.push(`/games/${game.id}`)}
    />
  );
}

const styles = StyleSheet.create({
  cardFrame: { alignSelf: 'center', borderRadius: RADIUS.hero, overflow: 'hidden' },
  buttons: { flexWrap: 'wrap', rowGap: SPACING.gap },
  button: { flexGrow: 1 },
  date: { minWidth: 36, alignItems: 'center' },
});
