import { SESSION_INTENSITY_LABELS, type SessionIntensity } from '@hoopfed/core';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge, Row, Text } from '@/components/ui';
import type { Tone } from '@/theme';

const INTENSITY_TONES: Record<SessionIntensity, Tone> = { light: 'water', moderate: 'fair', hard: 'brand' };

export function IntensityBadge({ intensity }: { intensity: SessionIntensity }): ReactElement {
  return <Badge text={SESSION_INTENSITY_LABELS[intensity]} tone={INTENSITY_TONES[intensity]} />;
}

export function SessionHeading({
  title,
  subtitle,
  badge,
}: {
  title: string;
  subtitle: string;
  badge?: ReactNode;
}): ReactElement {
  return (
    <View>
      <Row>
        <Text role="heading" aria-level={2} variant="title" style={styles.title}>
          {title}
        </Text>
        {badge}
      </Row>
      <Text variant="caption" color="muted">
        {subtitle}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1 },
});
