import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { ScoreBreakdown } from '@/components/meals/ScoreBreakdown';
import { HeroCard, Row, Text } from '@/components/ui';
import { useColors } from '@/theme';

/** The placeholder for the score card while the scan request is in flight. */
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
