import { DAY_LOAD_LABELS, type DayContext, type ScheduleEvent } from '@hoopfed/core';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, Text, Touchable } from '@/components/ui';
import { formatDate } from '@/format';
import { createStyleHook, RADIUS, SPACING, TOUCH_TARGET_SIZE } from '@/theme';

import { EventCard } from './EventCard';

/** The date column has a fixed width. */
const MAX_DATE_FONT_SCALE = 1.3;

interface ScheduleDayProps {
  day: DayContext;
  /** The events of `day`, ordered by start. */
  events: ScheduleEvent[];
  isToday: boolean;
}

export function ScheduleDay({ day: { date, load }, events, isToday }: ScheduleDayProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.day}>
      {/* Each row beside the date names its day. */}
      <View aria-hidden style={[styles.date, isToday && styles.today]}>
        <Text variant="caption" color={isToday ? 'onFill' : 'muted'} maxFontSizeMultiplier={MAX_DATE_FONT_SCALE}>
          {formatDate(date, 'EEE')}
        </Text>
        <Text variant="heading" color={isToday ? 'onFill' : 'ink'} maxFontSizeMultiplier={MAX_DATE_FONT_SCALE}>
          {formatDate(date, 'd')}
        </Text>
      </View>
      <View style={styles.events}>
        {events.map((event) => (
          <EventCard key={event.id} event={event} isBackToBack={event.type === 'game' && load === 'back_to_back'} />
        ))}
        {events.length === 0 && (
          <Touchable
            aria-label={`${formatDate(date, 'EEEE, MMMM d')}, ${DAY_LOAD_LABELS[load]}`}
            accessibilityHint="Adds a game or practice"
            onPress={() => router.navigate(`/events/new?date=${date}`)}
            style={styles.emptyDay}
          >
            <Text color="muted">{DAY_LOAD_LABELS[load]}</Text>
            <Icon name="plus" color="muted" />
          </Touchable>
        )}
      </View>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  day: { flexDirection: 'row', gap: SPACING.gap },
  date: {
    width: TOUCH_TARGET_SIZE,
    alignSelf: 'flex-start',
    alignItems: 'center',
    paddingVertical: 3,
    borderRadius: RADIUS.card,
  },
  today: { backgroundColor: colors.slateFill },
  events: { flex: 1, gap: SPACING.gap },
  emptyDay: {
    flexGrow: 1,
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: 10,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.outline,
  },
}));
