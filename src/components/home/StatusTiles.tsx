import { getEventEndMs, getLocalDate, getTierProgress, type LocalDate, TIERS } from '@hoopfed/core';
import { minBy } from 'es-toolkit';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { TierCrest } from '@/components/rank/TierCrest';
import { Card, ProgressBar, Row, Text } from '@/components/ui';
import { formatInteger, formatRelativeDate, formatTime } from '@/format';
import { useNow } from '@/hooks/useClock';
import { useProfile, useRecords } from '@/store/hooks';
import { SPACING } from '@/theme';

/** The window width that two tiles need at a font scale of 1. */
const MIN_ROW_WIDTH = 320;

/** The next event beside the progress to the next tier. */
export function StatusTiles({ today }: { today: LocalDate }): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const isStacked = width < MIN_ROW_WIDTH * fontScale;
  return (
    <View style={styles.grid}>
      <View style={isStacked ? styles.stackedCell : styles.eventCell}>
        <NextEventTile today={today} />
      </View>
      <View style={isStacked ? styles.stackedCell : styles.rankCell}>
        <RankTile />
      </View>
    </View>
  );
}

function NextEventTile({ today }: { today: LocalDate }): ReactElement {
  const nowMs = useNow().getTime();
  const { timeZone } = useProfile();
  const unfinishedEvents = useRecords('scheduleEvents').filter((event) => getEventEndMs(event) > nowMs);
  const nextEvent = minBy(unfinishedEvents, (event) => Date.parse(event.startsAt));
  const hasStarted = nextEvent !== undefined && Date.parse(nextEvent.startsAt) <= nowMs;
  return (
    <Card
      onPress={() => router.navigate({ pathname: '/schedule', params: { date: nextEvent?.localDate ?? today } })}
      style={styles.tile}
    >
      <Text variant="label" color={hasStarted ? 'brand' : 'muted'}>
        {hasStarted ? 'On now' : 'Next up'}
      </Text>
      <Text variant="strong" numberOfLines={2}>
        {nextEvent?.title ?? 'Got a game?'}
      </Text>
      {nextEvent ? (
        <Text variant="caption" color="muted">
          {formatRelativeDate(getLocalDate(nextEvent.startsAt, timeZone), today)} ·{' '}
          {formatTime(nextEvent.startsAt, timeZone).replace(' ', '\u00A0')}
        </Text>
      ) : (
        <Text variant="captionStrong" color="brand">
          Set up your week
        </Text>
      )}
    </Card>
  );
}

function RankTile(): ReactElement {
  const { xp } = useProfile();
  const { tier, nextTier, fraction } = getTierProgress(xp);
  const xpText = `${formatInteger(xp)} XP`;
  const progressText = nextTier ? `${formatInteger(nextTier.minimumXp - xp)} to ${nextTier.name}` : 'Top tier';
  return (
    <Card
      label={`${TIERS[tier].name}, ${xpText}, ${progressText}`}
      onPress={() => router.navigate('/card')}
      style={styles.tile}
    >
      <Row>
        <TierCrest tier={tier} size={38} />
        <View style={styles.rankText}>
          <Text variant="strong">{TIERS[tier].name}</Text>
          <Text variant="captionStrong" color="brand">
            {xpText}
          </Text>
        </View>
      </Row>
      <View aria-hidden>
        <ProgressBar label={progressText} fraction={fraction} />
      </View>
      <Text variant="caption" color="muted">
        {progressText}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.gap },
  eventCell: { flex: 1 },
  rankCell: { flex: 1, minWidth: 154 },
  stackedCell: { width: '100%' },
  tile: { flexGrow: 1, justifyContent: 'center', gap: 4, paddingVertical: 10 },
  rankText: { flex: 1 },
});
