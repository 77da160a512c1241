import {
  addLocalDays,
  DAY_LOAD_LABELS,
  DAYS_PER_WEEK,
  getScoreBand,
  type LocalDate,
  countDaysBetween,
} from '@hoopfed/core';
import { compact, isEqual, meanBy } from 'es-toolkit';
import { memo, type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { Card, DAY_LOAD_MARKERS, Icon, IconButton, Row, Text, Touchable } from '@/components/ui';
import { formatDate } from '@/format';
import { createStyleHook, RADIUS, useColors } from '@/theme';

import type { DaySummary } from './daySummary';
import { useDaySummaries } from './useDaySummaries';

const TRACK_HEIGHT = 72;
/** Seven columns leave no room for larger text. */
const MAX_FONT_SCALE = 1.15;

interface ScoreChartProps {
  today: LocalDate;
  selectedDate: LocalDate;
  onSelect(date: LocalDate): void;
}

/** Daily scores in pages of seven days. Page 0 ends today, and the chart opens on the page of `selectedDate`. */
export function ScoreChart({ today, selectedDate, onSelect }: ScoreChartProps): ReactElement {
  const selectedPageIndex = Math.floor(countDaysBetween(selectedDate, today) / DAYS_PER_WEEK);
  return (
    <PagedChart
      key={selectedPageIndex}
      initialPageIndex={selectedPageIndex}
      today={today}
      selectedDate={selectedDate}
      onSelect={onSelect}
    />
  );
}

function PagedChart({
  initialPageIndex,
  today,
  selectedDate,
  onSelect,
}: ScoreChartProps & { initialPageIndex: number }): ReactElement {
  const styles = useStyles();
  const [pageIndex, setPageIndex] = useState(initialPageIndex);
  const endDate = addLocalDays(today, -pageIndex * DAYS_PER_WEEK);
  const startDate = addLocalDays(endDate, 1 - DAYS_PER_WEEK);
  const days = useDaySummaries(startDate, DAYS_PER_WEEK);
  const scores = compact(days.map((day) => day.score));
  return (
    <Card>
      <Row>
        <View style={styles.title}>
          <Text role="heading" aria-level={2} variant="strong">
            {pageIndex === 0 ? 'Last 7 days' : `${formatDate(startDate, 'MMM d')} – ${formatDate(endDate, 'MMM d')}`}
          </Text>
          <Text variant="caption" color="muted">
            {scores.length > 0
              ? `Average score ${Math.round(meanBy(scores, (score) => score.fuelScore))}`
              : 'No scores for these days'}
          </Text>
        </View>
        <IconButton
          icon="chevron-left"
          label="Earlier 7 days"
          background="page"
          onPress={() => setPageIndex(pageIndex + 1)}
        />
        <IconButton
          icon="chevron-right"
          label="Later 7 days"
          background="page"
          disabled={pageIndex === 0}
          onPress={() => setPageIndex(pageIndex - 1)}
        />
      </Row>
      <View role="radiogroup" aria-label="Daily scores" style={styles.columns}>
        {days.map((day) => (
          <DayColumn key={day.date} day={day} isSelected={day.date === selectedDate} onSelect={onSelect} />
        ))}
      </View>
    </Card>
  );
}

interface DayColumnProps {
  day: DaySummary;
  isSelected: boolean;
  onSelect(date: LocalDate): void;
}

/** Compares props deeply, because a write to one day rebuilds the summaries of all seven. */
const DayColumn = memo(function DayColumn({ day, isSelected, onSelect }: DayColumnProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const { date, load, score } = day;
  const marker = DAY_LOAD_MARKERS[load];
  const scoreText = score ? `score ${score.fuelScore}` : 'no score';
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={`${formatDate(date, 'EEEE, MMMM d')}, ${scoreText}, ${DAY_LOAD_LABELS[load]}`}
      onPress={() => onSelect(date)}
      style={[styles.column, isSelected && styles.selectedColumn]}
    >
      <Text variant="captionStrong" color={score ? 'ink' : 'muted'} maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {score?.fuelScore ?? '–'}
      </Text>
      <View style={styles.track}>
        {score && (
          <View
            style={[
              styles.bar,
              { height: `${score.fuelScore}%`, backgroundColor: colors[getScoreBand(score.fuelScore).tone] },
            ]}
          />
        )}
      </View>
      <Text
        variant={isSelected ? 'captionStrong' : 'caption'}
        color={isSelected ? 'brand' : 'muted'}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {formatDate(date, 'EEE')}
      </Text>
      {load !== 'rest' && <Icon name={marker.icon} color={marker.color} size={16} />}
    </Touchable>
  );
}, isEqual);

const useStyles = createStyleHook((colors) => ({
  title: { flex: 1 },
  columns: { flexDirection: 'row', marginHorizontal: -6 },
  column: { flex: 1, alignItems: 'center', gap: 3, paddingVertical: 6, borderRadius: RADIUS.card },
  selectedColumn: { backgroundColor: colors.brandTint },
  track: { width: 18, height: TRACK_HEIGHT, borderRadius: 6, justifyContent: 'flex-end', backgroundColor: colors.line },
  bar: { borderRadius: 6 },
}));
