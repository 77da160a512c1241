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

const styles = StyleSheet.create({
  ingredients: { gap: 6 },
  line: { flexDirection: 'row', gap: SPACING.gap },
  lineText: { flex: 1 },
  amount: { minWidth: 72 },
});
