import { formatMealTitle, type ScoredMeal, sumNutrients, XP_POINTS } from '@hoopfed/core';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';

import { Badge, Button, GroupLabel, ListGroup, Row, Text } from '@/components/ui';
import { useRecord } from '@/store/hooks';
import { SPACING } from '@/theme';

import { FoodPickerSheet } from '../foods/FoodPickerSheet';
import { ItemRow } from './ItemRow';
import { MacroColumns } from './MacroColumns';
import { MealScoreCard } from './MealScoreCard';
import { MealTiming } from './MealTiming';
import { PlateAdjustments } from './PlateAdjustments';
import type { MealEditor } from './useMealEditor';

interface ScoredMealDetailsProps {
  meal: ScoredMeal;
  editor: MealEditor;
  onSelectItem(index: number): void;
}

export function ScoredMealDetails({ meal, editor, onSelectItem }: ScoredMealDetailsProps): ReactElement {
  const [pickerMode, setPickerMode] = useState<'addItem' | 'replaceAll' | null>(null);
  const hasXpAward = useRecord('xpEvents', meal.id) !== undefined;
  return (
    <Animated.View entering={FadeInDown.duration(300)} style={styles.details}>
      <Row style={styles.titleRow}>
        <Text variant="heading" numberOfLines={2} style={styles.title}>
          {formatMealTitle(meal)}
        </Text>
        {meal.photoKey !== null && (
          <Button
            title="That’s not it"
            icon="swap-horizontal"
            variant="text"
            onPress={() => setPickerMode('replaceAll')}
            style={styles.replaceButton}
          />
        )}
      </Row>
      <MealScoreCard meal={meal} />
      <MacroColumns macros={sumNutrients(meal.items)} />
      <GroupLabel
        text="On the plate · estimated"
        trailing={hasXpAward && <Badge text={`+${XP_POINTS.meal} XP`} tone="good" />}
      />
      <ListGroup>
        {meal.items.map((item, index) => (
          <ItemRow key={index} item={item} index={index} onEdit={editor.editItems} onOpen={() => onSelectItem(index)} />
        ))}
        <Button
          title="Add a food"
          icon="plus"
          variant="text"
          onPress={() => setPickerMode('addItem')}
          style={styles.addButton}
        />
      </ListGroup>
      <PlateAdjustments items={meal.items} onEdit={editor.editItems} />
      <MealTiming meal={meal} onChange={editor.applyChange} />
      {pickerMode && (
        <FoodPickerSheet
          mode={pickerMode}
          mealId={meal.id}
          onEdit={editor.editItems}
          onClose={() => setPickerMode(null)}
        />
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  details: { gap: SPACING.gap },
  titleRow: { paddingLeft: 4, marginTop: -4 },
  title: { flex: 1 },
  replaceButton: { maxWidth: '50%', paddingHorizontal: 4 },
  addButton: { minHeight: 52 },
});
