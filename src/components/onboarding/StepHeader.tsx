import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';

import type { ProfileFormValues } from '@/components/profile/profileForm';
import { CoverPanel, Row, Text } from '@/components/ui';
import { createStyleHook, SPACING } from '@/theme';

import { JerseyArt } from './JerseyArt';
import { ONBOARDING_STEPS } from './steps';

interface StepHeaderProps {
  stepIndex: number;
  onHeightChange(height: number): void;
}

export function StepHeader({ stepIndex, onHeightChange }: StepHeaderProps): ReactElement {
  const styles = useStyles();
  const { position, level } = useWatch<ProfileFormValues>();
  const { title, message } = ONBOARDING_STEPS[stepIndex];
  return (
    <CoverPanel onLayout={(event) => onHeightChange(event.nativeEvent.layout.height)}>
      <Row aria-hidden gap={5}>
        {ONBOARDING_STEPS.map((step, index) => (
          <View key={step.title} style={[styles.segment, index <= stepIndex && styles.reachedSegment]} />
        ))}
      </Row>
      <Row gap={SPACING.gutter}>
        <View style={styles.text}>
          <Text variant="label" color="onFill" style={styles.secondaryText}>
            Step {stepIndex + 1} of {ONBOARDING_STEPS.length}
          </Text>
          <Text role="heading" aria-level={2} variant="title" color="onFill">
            {title}
          </Text>
          <Text color="onFill" style={styles.secondaryText}>
            {message}
          </Text>
        </View>
        <Animated.View key={`${position}-${level}`} entering={ZoomIn}>
          <JerseyArt position={position} level={level} />
        </Animated.View>
      </Row>
    </CoverPanel>
  );
}

const useStyles = createStyleHook((colors) => ({
  segment: { flex: 1, height: 5, borderRadius: 3, backgroundColor: colors.onFill, opacity: 0.2 },
  reachedSegment: { backgroundColor: colors.brandArt, opacity: 1 },
  text: { flex: 1, gap: 2 },
  secondaryText: { opacity: 0.82 },
}));
