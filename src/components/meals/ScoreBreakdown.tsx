import { type MealScore, SCORE_PART_LABELS, SCORE_PARTS } from '@hoopfed/core';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { LabeledBar, Row, ScoreRing } from '@/components/ui';
import { SPACING } from '@/theme';

/** Multiplied by the font scale, so that large text moves the bars below the ring. */
const BARS_BASE_WIDTH = 120;

/** The ring beside the three parts of the score. Both are empty when `score` is null. */
export function ScoreBreakdown({ score }: { score: MealScore | null }): ReactElement {
  const { fontScale } = useWindowDimensions();
  return (
    <Row aria-hidden={score === null} gap={SPACING.inset} style={styles.row}>
      <ScoreRing fuelScore={score?.fuelScore ?? null} />
      <View style={[styles.bars, { flexBasis: BARS_BASE_WIDTH * fontScale }]}>
        {SCORE_PARTS.map((part) => (
          <LabeledBar
            key={part}
            label={SCORE_PART_LABELS[part]}
            valueText={String(score?.parts[part] ?? '—')}
            fraction={(score?.parts[part] ?? 0) / 100}
          />
        ))}
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { flexWrap: 'wrap', justifyContent: 'center', rowGap: SPACING.gap },
  bars: { flexGrow: 1, flexShrink: 1, gap: 6 },
});
