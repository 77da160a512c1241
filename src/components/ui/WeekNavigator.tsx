import { addLocalDays, countDaysBetween, DAYS_PER_WEEK, getWeekStart, type LocalDate } from '@hoopfed/core';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { formatDate } from '@/format';
import { useToday } from '@/hooks/useClock';
import { TOUCH_TARGET_SIZE } from '@/theme';

import { IconButton } from './Button';
import { Row } from './Row';
import { Text } from './Text';
import { Touchable } from './Touchable';

const RELATIVE_WEEK_NAMES = new Map([
  [-1, 'Last week'],
  [0, 'This week'],
  [1, 'Next week'],
]);

interface WeekNavigatorProps {
  weekStart: LocalDate;
  onChange(weekStart: LocalDate): void;
  firstWeekStart?: LocalDate;
  lastWeekStart?: LocalDate;
}

/** Previous and next week buttons around a title that returns to the current week. */
export function WeekNavigator({
  weekStart,
  onChange,
  firstWeekStart,
  lastWeekStart,
}: WeekNavigatorProps): ReactElement {
  const currentWeekStart = getWeekStart(useToday());
  const weekEnd = addLocalDays(weekStart, DAYS_PER_WEEK - 1);
  const dateRange = `${formatDate(weekStart, 'MMM d')} – ${formatDate(weekEnd, 'MMM d')}`;
  const relativeName = RELATIVE_WEEK_NAMES.get(countDaysBetween(currentWeekStart, weekStart) / DAYS_PER_WEEK);
  return (
    <Row>
      <IconButton
        icon="chevron-left"
        label="Previous week"
        background="card"
        disabled={firstWeekStart !== undefined && weekStart <= firstWeekStart}
        onPress={() => onChange(addLocalDays(weekStart, -DAYS_PER_WEEK))}
      />
      <Touchable accessibilityHint="Shows this week" onPress={() => onChange(currentWeekStart)} style={styles.title}>
        <Text variant="strong">{relativeName ?? dateRange}</Text>
        <Text variant="caption" color="muted">
          {relativeName ? dateRange : formatDate(weekEnd, 'yyyy')}
        </Text>
      </Touchable>
      <IconButton
        icon="chevron-right"
        label="Next week"
        background="card"
        disabled={lastWeekStart !== undefined && weekStart >= lastWeekStart}
        onPress={() => onChange(addLocalDays(weekStart, DAYS_PER_WEEK))}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1, minHeight: TOUCH_TARGET_SIZE, alignItems: 'center', justifyContent: 'center' },
});
