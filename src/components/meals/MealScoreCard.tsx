import { getScoreBand, type ScoredMeal, scoreMeal } from '@hoopfed/core';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { AdviceLine, HeroCard, Icon, Row, Text, Touchable } from '@/components/ui';
import { SPACING, TOUCH_TARGET_SIZE } from '@/theme';

import { ScoreBreakdown } from './ScoreBreakdown';
import { ScoreExplanationSheet } from './ScoreExplanationSheet';

export function MealScoreCard({ meal }: { meal: ScoredMeal }): ReactElement {
  const [isExplanationOpen, setIsExplanationOpen] = useState(false);
  const { parts } = scoreMeal(meal);
  const band = getScoreBand(meal.fuelScore);
  return (
    <HeroCard stripeColor={band.tone}>
      <Row isSpread style={styles.titleRow}>
        <Text role="heading" aria-level={2} variant="heading" color={band.tone}>
          {band.label}
        </Text>
        <Touchable onPress={() => setIsExplanationOpen(true)} style={styles.explanationButton}>
          <Text variant="captionStrong" color="brand">
            Why this score
          </Text>
          <Icon name="chevron-right" color="brand" size={18} />
        </Touchable>
      </Row>
      <ScoreBreakdown score={{ fuelScore: meal.fuelScore, parts }} />
      <AdviceLine text={meal.tip} />
      {isExplanationOpen && <ScoreExplanationSheet input={meal} onClose={() => setIsExplanationOpen(false)} />}
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  titleRow: { marginVertical: -SPACING.gap },
  explanationButton: { minHeight: TOUCH_TARGET_SIZE, flexDirection: 'row', alignItems: 'center' },
});
