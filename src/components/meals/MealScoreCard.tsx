import { getScoreBand, type ScoredMeal, scoreMeal } from '@hoopfed/core';
import { type ReactElement, useState } from 'react';

import { AdviceLine, HeroCard, Row, Text } from '@/components/ui';

import { InlineAction } from './InlineAction';
import { ScoreBreakdown } from './ScoreBreakdown';
import { ScoreExplanationSheet } from './ScoreExplanationSheet';

export function MealScoreCard({ meal }: { meal: ScoredMeal }): ReactElement {
  const [isExplanationOpen, setIsExplanationOpen] = useState(false);
  const { parts } = scoreMeal(meal);
  const band = getScoreBand(meal.fuelScore);
  return (
    <HeroCard stripeColor={band.tone}>
      <Row isSpread>
        <Text role="heading" aria-level={2} variant="heading" color={band.tone}>
          {band.label}
        </Text>
        <InlineAction title="Why this score" icon="chevron-right" onPress={() => setIsExplanationOpen(true)} />
      </Row>
      <ScoreBreakdown score={{ fuelScore: meal.fuelScore, parts }} />
      <AdviceLine text={meal.tip} />
      {isExplanationOpen && <ScoreExplanationSheet input={meal} onClose={() => setIsExplanationOpen(false)} />}
    </HeroCard>
  );
}
