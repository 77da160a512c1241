import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { HeroCard, Row, Text } from '@/components/ui';
import { useColors } from '@/theme';

import { ScoreBreakdown } from '../meals/ScoreBreakdown';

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
      <ScoreBreakdown score={null} />
    </HeroCard>
  );
}
