import { DAY_LOAD_LABELS, type DayLoad, type LocalDate } from '@hoopfed/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { formatDate } from '@/format';
import { useToday } from '@/hooks/useClock';
import { type ColorName, createStyleHook, RADIUS } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface DayMarker {
  icon: IconName;
  color: ColorName;
  label: string;
}

export const DAY_LOAD_MARKERS: Record<DayLoad, DayMarker> = {
  rest: { icon: 'minus', color: 'muted', label: DAY_LOAD_LABELS.rest },
  drills: { icon: 'basketball', color: 'muted', label: DAY_LOAD_LABELS.drills },
  practice: { icon: 'whistle', color: 'muted', label: DAY_LOAD_LABELS.practice },
  game: { icon: 'trophy', color: 'brandFill', label: DAY_LOAD_LABELS.game },
  back_to_back: { icon: 'trophy', color: 'brandFill', label: DAY_LOAD_LABELS.back_to_back },
};

/** Seven columns leave no room for larger text. */
const MAX_FONT_SCALE = 1.15;

interface WeekStripProps {
  days: { date: LocalDate; marker: DayMarker }[];
  selectedDate: LocalDate;
  onSelect(date: LocalDate): void;
}

export function WeekStrip({ days, selectedDate, onSelect }: WeekStripProps): ReactElement {
  const styles = useStyles();
  const today = useToday();
  return (
    <View role="radiogroup" aria-label="Day" style={styles.strip}>
      {days.map(({ date, marker }) => {
        const isSelected = date === selectedDate;
        return (
          <Touchable
            key={date}
            role="radio"
            aria-checked={isSelected}
            aria-label={`${formatDate(date, 'EEEE, MMMM d')}, ${marker.label}`}
            hitSlop={{ left: 2, right: 2 }}
            onPress={() => onSelect(date)}
            style={[styles.day, isSelected && styles.selectedDay, date === today && !isSelected && styles.today]}
          >
            <Text variant="caption" color={isSelected ? 'onFill' : 'muted'} maxFontSizeMultiplier={MAX_FONT_SCALE}>
              {formatDate(date, 'EEE')}
            </Text>
            <Text variant="heading" color={isSelected ? 'onFill' : 'ink'} maxFontSizeMultiplier={MAX_FONT_SCALE}>
              {formatDate(date, 'd')}
            </Text>
            <Icon name={marker.icon} color={isSelected ? 'onFill' : marker.color} size={16} />
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  strip: { flexDirection: 'row', gap: 4 },
  day: {
    flex: 1,
    alignItems: 'center',
    paddingVertical: 5,
    borderRadius: RADIUS.card,
    borderWidth: 1.5,
    borderColor: colors.card,
    backgroundColor: colors.card,
  },
  selectedDay: { backgroundColor: colors.slateFill, borderColor: colors.slateFill },
  today: { borderColor: colors.brandFill },
}));
