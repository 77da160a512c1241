import { SCORE_PART_LABELS, SCORE_PARTS } from '@hoopfed/core';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { HeroCard, LabeledBar, Row, ScoreRing, Text } from '@/components/ui';
import { SPACING, useColors } from '@/theme';

/** The empty score card that the reading is about to fill. */
export function ReadingCard(): ReactElement {
  return (
    <HeroCard>
      <Row isSpread aria-live="polite">
        <Text role="heading" aria-level={2} variant="heading">
          Reading your plate…
        </Text>
        <ActivityIndicator aria-hidden color={useColors().brandFill} />
      </Row>
      <Row aria-hidden gap={SPACING.inset}>
        <ScoreRing fuelScore={null} />
        <View style={styles.parts}>
          {SCORE_PARTS.map((part) => (
            <LabeledBar key={part} label={SCORE_PART_LABELS[part]} valueText="—" fraction={0} />
          ))}
        </View>
      </Row>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  parts: { flex: 1, gap: 6 },
});
