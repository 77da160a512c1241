import {
  findMealConflicts,
  getDayIndex,
  listDaysWithMeals,
  MEAL_SLOT_LABELS,
  type MealPlan,
  type PlannedMeal,
} from '@hoopfed/core';
import { partition } from 'es-toolkit';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { type StyleProp, useWindowDimensions, View, type ViewStyle } from 'react-native';

import { Card, DAY_LOAD_MARKERS, Icon, Text, Touchable } from '@/components/ui';
import { formatCount, formatDate } from '@/format';
import { useToday } from '@/hooks/useClock';
import { useProfile } from '@/store/hooks';
import { createStyleHook, RADIUS, type Tone, useColors } from '@/theme';

import { getMealDisplay, SLOT_TONES } from './mealDisplay';

const MAIN_SLOTS = ['breakfast', 'lunch', 'dinner'] as const;
/** Below this window width, divided by the font scale, a day's meals are stacked instead of set in columns. */
const MIN_COLUMN_LAYOUT_WIDTH = 325;
/** The day and snack columns have a fixed width. */
const MAX_FIXED_COLUMN_FONT_SCALE = 1.15;
const CELL_GAP = 3;

/** One row per day and one column per slot. A row opens its day. */
export function WeekGrid({ plan }: { plan: MealPlan }): ReactElement {
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  const isStacked = width / fontScale < MIN_COLUMN_LAYOUT_WIDTH;
  return (
    <Card style={styles.grid}>
      {!isStacked && (
        <View aria-hidden style={styles.row}>
          <View style={styles.dayColumn} />
          {MAIN_SLOTS.map((slot) => (
            <Text key={slot} variant="captionStrong" color={SLOT_TONES[slot]} align="center" style={styles.mealColumn}>
              {MEAL_SLOT_LABELS[slot]}
            </Text>
          ))}
          <View style={styles.snackColumn}>
            <Icon name="food-apple" color={SLOT_TONES.snack} size={16} />
          </View>
        </View>
      )}
      {listDaysWithMeals(plan).map(({ date }) => (
        <DayRow key={date} plan={plan} dayIndex={getDayIndex(date)} isStacked={isStacked} />
      ))}
    </Card>
  );
}

function DayRow({ plan, dayIndex, isStacked }: { plan: MealPlan; dayIndex: number; isStacked: boolean }): ReactElement {
  const styles = useStyles();
  const { dietaryNeeds } = useProfile();
  const { date, load } = plan.days[dayIndex];
  const today = useToday();
  const isToday = date === today;
  const marker = DAY_LOAD_MARKERS[load];
  const dayMeals = plan.meals.filter((meal) => meal.day === dayIndex);
  const [snacks, mainMeals] = partition(dayMeals, (meal) => meal.slot === 'snack');
  const snackCountText = formatCount(snacks.length, 'snack');
  const hasConflict = (meal: PlannedMeal): boolean => date >= today && findMealConflicts(meal, dietaryNeeds).length > 0;

  const labelParts = [
    formatDate(date, 'EEEE'),
    marker.label,
    ...mainMeals.map((meal) => getMealDisplay(meal).title),
    snackCountText,
  ];
  if (dayMeals.some(hasConflict)) labelParts.push('a meal doesn’t fit your needs');

  return (
    <Touchable
      aria-label={labelParts.join(', ')}
      onPress={() => router.push(`/meal-plan/${plan.id}/day?date=${date}`)}
      style={[styles.row, isStacked && styles.stackedRow]}
    >
      <View style={[styles.dayColumn, isToday && styles.today]}>
        <Text
          variant="caption"
          color={isToday ? 'onFill' : 'muted'}
          maxFontSizeMultiplier={MAX_FIXED_COLUMN_FONT_SCALE}
          style={styles.cellText}
        >
          {formatDate(date, 'EEE')}
        </Text>
        <Text
          variant="heading"
          color={isToday ? 'onFill' : 'ink'}
          maxFontSizeMultiplier={MAX_FIXED_COLUMN_FONT_SCALE}
          style={styles.dayNumber}
        >
          {formatDate(date, 'd')}
        </Text>
        {load !== 'rest' && <Icon name={marker.icon} color={isToday ? 'onFill' : marker.color} size={14} />}
      </View>
      <View style={[styles.cells, !isStacked && styles.row]}>
        {mainMeals.map((meal) => {
          const { title, tone } = getMealDisplay(meal);
          return (
            <GridCell
              key={meal.id}
              text={title}
              tone={tone}
              isFlagged={hasConflict(meal)}
              style={!isStacked && styles.mealColumn}
            />
          );
        })}
        <GridCell
          text={isStacked ? snackCountText : `+${snacks.length}`}
          tone={SLOT_TONES.snack}
          isFlagged={snacks.some(hasConflict)}
          style={!isStacked && styles.snackColumn}
        />
      </View>
    </Touchable>
  );
}

interface GridCellProps {
  text: string;
  tone: Tone;
  isFlagged: boolean;
  style: StyleProp<ViewStyle>;
}

function GridCell({ text, tone, isFlagged, style }: GridCellProps): ReactElement {
  const styles = useStyles();
  const tint = useColors()[`${tone}Tint`];
  return (
    <View style={[styles.cell, { backgroundColor: tint, borderColor: tint }, isFlagged && styles.flaggedCell, style]}>
      {isFlagged && <Icon name="alert" color="fair" size={14} />}
      <Text variant="caption" style={styles.cellText}>
        {text}
      </Text>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  grid: { padding: 6, gap: CELL_GAP },
  row: { flexDirection: 'row', gap: CELL_GAP },
  stackedRow: { paddingVertical: 4, gap: 6 },
  dayColumn: {
    width: 36,
    paddingVertical: 3,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.input,
  },
  today: { backgroundColor: colors.slateFill },
  dayNumber: { lineHeight: 24 },
  mealColumn: { flex: 1 },
  snackColumn: { width: 26, paddingHorizontal: 0, alignItems: 'center' },
  cells: { flex: 1, gap: CELL_GAP },
  cell: {
    justifyContent: 'center',
    paddingHorizontal: 4,
    paddingVertical: 3,
    borderRadius: RADIUS.input,
    borderWidth: 1.5,
  },
  flaggedCell: { backgroundColor: colors.card, borderColor: colors.fair },
  cellText: { fontSize: 12, lineHeight: 15 },
}));
