import { findMealConflicts, type MealPlan, type PlannedMeal } from '@hoopfed/core';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, IconButton, type IconName, IconTile, Row, Text, Touchable } from '@/components/ui';
import { useProfile } from '@/store/hooks';
import { SPACING, type Tone } from '@/theme';

import { formatConflicts, formatMealTime, getMealDisplay } from './mealDisplay';
import { useLoggedMealLookup } from './planHooks';

interface PlannedMealRowProps {
  plan: MealPlan;
  meal: PlannedMeal;
  /** Adds a swap button in place of the chevron. */
  onSwap?(): void;
}

/** Opens the meal's recipe. */
export function PlannedMealRow({ plan, meal, onSwap }: PlannedMealRowProps): ReactElement {
  const { title, icon, tone } = getMealDisplay(meal);
  const conflicts = findMealConflicts(meal, useProfile().dietaryNeeds);
  const findLoggedMealId = useLoggedMealLookup(plan);
  const isPlanned = meal.status === 'planned';

  return (
    <Row gap={0}>
      <Touchable onPress={() => router.push(`/meal-plan/${plan.id}/meals/${meal.id}`)} style={styles.content}>
        <IconTile name={icon} tone={tone} />
        <View style={styles.text}>
          <Text variant="strong">{title}</Text>
          {isPlanned && meal.sides.length > 0 && (
            <Text variant="caption">{meal.sides.map((side) => `+ ${side.title}`).join('  ')}</Text>
          )}
          <Text variant="caption" color="muted">
            {isPlanned ? `${formatMealTime(meal)} · ${meal.sourceNote}` : formatMealTime(meal)}
          </Text>
          {meal.timingNote !== null && <MealNote icon="lightning-bolt" tone="brand" text={meal.timingNote} />}
          {conflicts.length > 0 && <MealNote icon="alert" tone="fair" text={formatConflicts(conflicts)} />}
          {findLoggedMealId(meal) !== null && <MealNote icon="check-circle" tone="good" text="Logged" />}
        </View>
        {!onSwap && <Icon name="chevron-right" color="muted" />}
      </Touchable>
      {onSwap && (
        <View style={styles.swapButton}>
          <IconButton icon="swap-horizontal" label={`Swap ${meal.slot}, ${title}`} color="muted" onPress={onSwap} />
        </View>
      )}
    </Row>
  );
}

function MealNote({ icon, tone, text }: { icon: IconName; tone: Tone; text: string }): ReactElement {
  return (
    <Row gap={3}>
      <Icon name={icon} color={tone} size={15} />
      <Text variant="captionStrong" color={tone} style={styles.text}>
        {text}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.gutter },
  text: { flex: 1 },
  swapButton: { marginRight: -SPACING.gap },
});
