import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { HeroCard, Row, Text } from '@/components/ui';
import { SPACING, useColors } from '@/theme';

export function ReadingCard(): ReactElement {
  return (
    <HeroCard>
      <Row gap={SPACING.inset}>
        <View aria-live="polite" style={styles.text}>
          <Text role="heading" aria-level={2} variant="title">
            Reading your plate…
          </Text>
          <Text color="muted">Spotting the foods, sizing the portions and checking your schedule.</Text>
        </View>
        <ActivityIndicator aria-hidden size="large" color={useColors().brandFill} />
      </Row>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1, gap: 2 },
});
