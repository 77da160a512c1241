import { DAY_LOAD_LABELS, EVENT_TYPE_LABELS, type ScheduleEvent, XP_POINTS } from '@hoopfed/core';
import { compact } from 'es-toolkit';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { formatStatLine } from '@/components/games/gameText';
import { Badge, Card, DAY_LOAD_MARKERS, Icon, IconTile, Text, Touchable } from '@/components/ui';
import { formatDate, formatTime } from '@/format';
import { useNow } from '@/hooks/useClock';
import { useProfile, useRecords } from '@/store/hooks';
import { createStyleHook, SPACING, TOUCH_TARGET_SIZE } from '@/theme';

/** Returns the time in the event's own zone, followed by the time in `deviceTimeZone` if that differs. */
function formatEventTime({ startsAt, timeZone }: ScheduleEvent, deviceTimeZone: string): string {
  const eventTime = formatTime(startsAt, timeZone);
  const deviceTime = formatTime(startsAt, deviceTimeZone);
  return eventTime === deviceTime ? eventTime : `${eventTime} (${deviceTime} here)`;
}

export function EventCard({ event, isBackToBack }: { event: ScheduleEvent; isBackToBack: boolean }): ReactElement {
  const styles = useStyles();
  const { timeZone } = useProfile();
  const isGame = event.type === 'game';
  const details = compact([formatEventTime(event, timeZone), event.location]);
  const labelParts = compact([
    event.title !== EVENT_TYPE_LABELS[event.type] && EVENT_TYPE_LABELS[event.type],
    event.title,
    formatDate(event.localDate, 'EEEE'),
    ...details,
    isBackToBack && DAY_LOAD_LABELS.back_to_back,
  ]);
  return (
    <Card style={styles.card}>
      <Touchable
        aria-label={labelParts.join(', ')}
        onPress={() => router.navigate(`/events/${event.id}`)}
        style={styles.summary}
      >
        <IconTile name={DAY_LOAD_MARKERS[event.type].icon} tone={isGame ? 'brand' : 'muted'} />
        <View style={styles.summaryText}>
          <Text variant="strong">{event.title}</Text>
          <Text variant="caption" color="muted">
            {details.join(' · ')}
          </Text>
          {isBackToBack && (
            <View style={styles.badge}>
              <Badge text={DAY_LOAD_LABELS.back_to_back} />
            </View>
          )}
        </View>
        <Icon name="chevron-right" color="muted" />
      </Touchable>
      {isGame && <BoxScoreLink game={event} />}
    </Card>
  );
}

/** Opens the game's log, or offers a new one once the game has started. */
function BoxScoreLink({ game }: { game: ScheduleEvent }): ReactElement | null {
  const styles = useStyles();
  const hasStarted = game.startsAt <= useNow().toISOString();
  const gameLog = useRecords('gameLogs').find((log) => log.eventId === game.id);
  if (gameLog) {
    return (
      <Touchable
        accessibilityHint="Opens the box score"
        onPress={() => router.navigate(`/games/${gameLog.id}`)}
        style={styles.link}
      >
        <Text variant="captionStrong" color="good" style={styles.linkText}>
          {formatStatLine(gameLog).toUpperCase()}
        </Text>
        <Icon name="pencil-outline" color="muted" size={20} />
      </Touchable>
    );
  }
  if (!hasStarted) return null;
  return (
    <Touchable
      aria-label="Log box score"
      onPress={() => router.navigate(`/games/new?eventId=${game.id}`)}
      style={styles.link}
    >
      <Text variant="strong" color="brand" style={styles.linkText}>
        Log box score
      </Text>
      <Badge text={`+${XP_POINTS.game} XP`} tone="good" />
    </Touchable>
  );
}

const useStyles = createStyleHook((colors) => ({
  card: { padding: 0, gap: 0 },
  summary: { flexDirection: 'row', alignItems: 'center', gap: 10, padding: 10 },
  summaryText: { flex: 1 },
  badge: { alignSelf: 'flex-start', marginTop: 4 },
  link: {
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.gap,
    paddingHorizontal: SPACING.gutter,
    borderTopWidth: 1,
    borderTopColor: colors.line,
  },
  linkText: { flex: 1 },
}));
