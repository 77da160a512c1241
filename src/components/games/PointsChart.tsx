import type { GameLog, SeasonStats } from '@hoopfed/core';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { FlatList, View } from 'react-native';

import { Card, Row, Text, Touchable } from '@/components/ui';
import { formatCount, formatDate } from '@/format';
import { createStyleHook, TOUCH_TARGET_SIZE } from '@/theme';

import { formatStat } from './gameText';

const MAX_BAR_HEIGHT = 84;
const MIN_BAR_HEIGHT = 2;

/** Opens at the latest game and scrolls back through the season. A bar opens its game. */
export function PointsChart({ stats: { games, highPoints, averages } }: { stats: SeasonStats }): ReactElement {
  const styles = useStyles();
  return (
    <Card>
      <Row isSpread>
        <Text role="heading" aria-level={2} variant="strong">
          Points by game
        </Text>
        <Text variant="caption" color="muted">
          Average {formatStat(averages.pts)}
        </Text>
      </Row>
      <FlatList
        horizontal
        inverted
        showsHorizontalScrollIndicator={false}
        data={[...games].reverse()}
        keyExtractor={(game) => game.id}
        renderItem={({ item }) => <PointsBar game={item} highPoints={highPoints} />}
        contentContainerStyle={styles.bars}
      />
    </Card>
  );
}

function PointsBar({ game, highPoints }: { game: GameLog; highPoints: number }): ReactElement {
  const styles = useStyles();
  const isHigh = game.pts === highPoints;
  const height = Math.max(MIN_BAR_HEIGHT, (MAX_BAR_HEIGHT * game.pts) / Math.max(highPoints, 1));
  return (
    <Touchable
      aria-label={`${formatCount(game.pts, 'point')} on ${formatDate(game.playedOn, 'MMMM d')}`}
      onPress={() => router.push(`/games/${game.id}`)}
      style={[styles.column, { paddingTop: MAX_BAR_HEIGHT - height }]}
    >
      <Text variant="captionStrong" color={isHigh ? 'brand' : 'ink'}>
        {game.pts}
      </Text>
      <View style={[styles.bar, isHigh && styles.highBar, { height }]} />
      <Text variant="caption" color="muted" style={styles.date}>
        {formatDate(game.playedOn, 'M/d')}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyleHook((colors) => ({
  bars: { flexGrow: 1, justifyContent: 'flex-end' },
  column: { minWidth: TOUCH_TARGET_SIZE, paddingHorizontal: 3, alignItems: 'center', gap: 2 },
  bar: { width: 26, borderTopLeftRadius: 4, borderTopRightRadius: 4, backgroundColor: colors.muted },
  highBar: { backgroundColor: colors.brandFill },
  date: { fontSize: 12 },
}));
