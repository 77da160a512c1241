import { formatMealCarbs, getScoreBand, type ScoredMeal } from '@hoopfed/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, IconButton, Row, Text } from '@/components/ui';
import { navigateBack } from '@/navigation';

/** Keeps the score in view while the player corrects items further down the screen. */
export function MealFooter({ meal, onUndo }: { meal: ScoredMeal; onUndo: (() => void) | null }): ReactElement {
  return (
    <Row>
      <Text variant="display" color={getScoreBand(meal.fuelScore).tone} maxFontSizeMultiplier={1}>
        {meal.fuelScore}
      </Text>
      <View style={styles.summary}>
        <Text variant="captionStrong" maxFontSizeMultiplier={1.3}>
          Fuel Score
        </Text>
        <Text variant="caption" color="muted" maxFontSizeMultiplier={1.3}>
          {formatMealCarbs(meal)}
        </Text>
      </View>
      {onUndo && <IconButton icon="undo" label="Undo" background="mutedTint" onPress={onUndo} />}
      <Button title="Done" onPress={navigateBack} style={styles.doneButton} />
    </Row>
  );
}

const styles = StyleSheet.create({
  summary: { flex: 1 },
  doneButton: { minWidth: '30%' },
});
