import { buildMealItem, formatFoodWeight, type ItemEdit, type MealItem } from '@hoopfed/core';
import { sumBy } from 'es-toolkit';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, Card, Divider, Row, Text } from '@/components/ui';
import { useProfile } from '@/store/hooks';

import { MEAL_EXTRAS } from '../foods/suggestedFoods';
import { useFoodCatalog } from '../foods/useFoodCatalog';

/** Each factor has its reciprocal in the list. */
const SCALE_OPTIONS = [
  { title: 'Half', factor: 0.5 },
  { title: 'Less', factor: 0.8 },
  { title: 'More', factor: 1.25 },
  { title: 'Double', factor: 2 },
];

/** One-tap corrections for what a photo cannot show: hidden extras and the size of the whole plate. */
export function PlateAdjustments({ items, onEdit }: { items: MealItem[]; onEdit(edit: ItemEdit): void }): ReactElement {
  const { units } = useProfile();
  const totalGrams = sumBy(items, (item) => item.grams);
  return (
    <Card>
      <Text variant="strong">Anything mixed in?</Text>
      <ExtraButtons onEdit={onEdit} />
      <View style={styles.divider}>
        <Divider />
      </View>
      <Row isSpread>
        <Text variant="strong">Whole plate</Text>
        <Text variant="caption" color="muted" aria-live="polite">
          About {formatFoodWeight(totalGrams, units)}
        </Text>
      </Row>
      <ScaleButtons onEdit={onEdit} />
    </Card>
  );
}

interface ButtonRowProps {
  onEdit(edit: ItemEdit): void;
}

const ExtraButtons = memo(function ExtraButtons({ onEdit }: ButtonRowProps): ReactElement {
  const catalog = useFoodCatalog();
  return (
    <View style={styles.buttons}>
      {MEAL_EXTRAS.map(({ title, ...input }) => {
        const food = catalog?.findFood(input.foodId);
        return (
          <Button
            key={title}
            title={title}
            label={`Add ${title.toLowerCase()}`}
            icon="plus"
            variant="tinted"
            disabled={!food}
            onPress={() => food && onEdit({ type: 'add', item: buildMealItem(food, input) })}
            style={styles.button}
          />
        );
      })}
    </View>
  );
});

const ScaleButtons = memo(function ScaleButtons({ onEdit }: ButtonRowProps): ReactElement {
  return (
    <View style={styles.buttons}>
      {SCALE_OPTIONS.map(({ title, factor }) => (
        <Button
          key={title}
          title={title}
          label={`${title}, whole plate`}
          variant="neutral"
          onPress={() => onEdit({ type: 'scale', factor })}
          style={styles.button}
        />
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  button: { flexGrow: 1, paddingHorizontal: 8 },
  divider: { marginVertical: 4 },
});
