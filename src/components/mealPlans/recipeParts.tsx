import { formatIngredientAmount, type RecipeIngredient } from '@hoopfed/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui';
import { useProfile } from '@/store/hooks';
import { SPACING } from '@/theme';

/** Shows amounts in the profile's unit system. */
export function IngredientList({ ingredients }: { ingredients: RecipeIngredient[] }): ReactElement {
  const { units } = useProfile();
  return (
    <View role="list" style={styles.ingredients}>
      {ingredients.map((ingredient) => (
        <View key={ingredient.name} accessible role="listitem" style={styles.line}>
          <Text variant="strong" style={styles.amount}>
            {formatIngredientAmount(ingredient, units)}
          </Text>
          <Text style={styles.lineText}>{ingredient.name}</Text>
        </View>
      ))}
    </View>
  );
}

export function StepList({ steps }: { steps: string[] }): ReactElement {
  return (
    <View role="list" style={styles.steps}>
      {steps.map((step, index) => (
        <View key={step} accessible role="listitem" style={styles.line}>
          <Text variant="strong" color="brand" style={styles.stepNumber}>
            {index + 1}
          </Text>
          <Text style={styles.lineText}>{step}</Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  ingredients: { gap: 6 },
  steps: { gap: 10 },
  line: { flexDirection: 'row', gap: SPACING.gap },
  lineText: { flex: 1 },
  amount: { minWidth: 72 },
  stepNumber: { minWidth: 14 },
});
