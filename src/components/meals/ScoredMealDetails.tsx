import { formatMealTitle, MEAL_SLOT_LABELS, type ScoredMeal, sumNutrients } from '@hoopfed/core';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';

import { FoodPickerSheet } from '@/components/foods/FoodPickerSheet';
import { Banner, Button, GroupLabel, ListGroup, Text } from '@/components/ui';
import { SPACING } from '@/theme';

import { InlineAction } from './InlineAction';
import { ItemRow } from './ItemRow';
import { MacroColumns } from './MacroColumns';
import { MealScoreCard } from './MealScoreCard';
import { MealTiming } from './MealTiming';
import { NutAllergyBanner } from './NutAllergyBanner';
import { PlateAdjustments } from './PlateAdjustments';
import type { MealEditor } from './useMealEditor';

interface ScoredMealDetailsProps {
  meal: ScoredMeal;
  editor: MealEditor;
  onSelectItem(index: number): void;
}

export function ScoredMealDetails({ meal, editor, onSelectItem }: ScoredMealDetailsProps): ReactElement {
  const [pickerMode, setPickerMode] = useState<'addItem' | 'replaceAll' | null>(null);
  const { suggestedSlot } = editor;
  const hasPhoto = meal.photoKey !== null;
  return (
    <Animated.View entering={FadeInDown.duration(300)} style={styles.details}>
      {!hasPhoto && (
        <Text variant="heading" numberOfLines={2} style={styles.title}>
          {formatMealTitle(meal)}
        </Text>
      )}
      <MealScoreCard meal={meal} />
      <MacroColumns macros={sumNutrients(meal.items)} />
      <GroupLabel
        text={hasPhoto ? 'On the plate · estimated' : 'On the plate'}
        trailing={
          hasPhoto && (
            <InlineAction title="That’s not it" icon="swap-horizontal" onPress={() => setPickerMode('replaceAll')} />
          )
        }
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
      {suggestedSlot && (
        <Banner
          tone="brand"
          icon="silverware-fork-knife"
          message={`This plate fits better under ${MEAL_SLOT_LABELS[suggestedSlot]}.`}
          action={{ title: 'Switch', onPress: () => editor.applyChange({ slot: suggestedSlot }) }}
        />
      )}
      <NutAllergyBanner items={meal.items} hasPhoto={hasPhoto} />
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
  title: { paddingHorizontal: 4 },
  addButton: { minHeight: 52 },
});
