import { getScoreBand, type ScoredMeal, XP_POINTS } from '@hoopfed/core';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge, Button, IconButton, Row, Text } from '@/components/ui';
import { navigateBack } from '@/navigation';
import { useRecord } from '@/store/hooks';

const MAX_FONT_SCALE = 1.3;

/** Shows the XP award until a correction changes the score, then the new score, because the ring may be off screen. */
export function MealFooter({ meal, onUndo }: { meal: ScoredMeal; onUndo: (() => void) | null }): ReactElement {
  const [initialScore] = useState(meal.fuelScore);
  const hasXpAward = useRecord('xpEvents', meal.id) !== undefined;
  const isRescored = meal.fuelScore !== initialScore;
  return (
    <Row>
      <Row style={styles.summary}>
        {isRescored && <ScoreChange fuelScore={meal.fuelScore} initialScore={initialScore} />}
        {!isRescored && hasXpAward && <Badge text={`Logged · +${XP_POINTS.meal} XP`} tone="good" />}
      </Row>
      {onUndo && <IconButton icon="undo" label="Undo" background="mutedTint" onPress={onUndo} />}
      <Button title="Done" onPress={navigateBack} style={styles.doneButton} />
    </Row>
  );
}

function ScoreChange({ fuelScore, initialScore }: { fuelScore: number; initialScore: number }): ReactElement {
  return (
    <>
      <Text variant="display" color={getScoreBand(fuelScore).tone} maxFontSizeMultiplier={1}>
        {fuelScore}
      </Text>
      <View style={styles.summary}>
        <Text variant="captionStrong" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          New score
        </Text>
        <Text variant="caption" color="muted" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          Was {initialScore}
        </Text>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  summary: { flex: 1 },
  doneButton: { minWidth: '30%' },
});
