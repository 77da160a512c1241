import { clamp } from 'es-toolkit';
import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { type ColorName, createStyleHook, useColors } from '@/theme';

import { Row } from './Row';
import { Text } from './Text';

/** Multiplied by the font scale. A value that leaves the label less room moves to its own line. */
const MIN_LABEL_WIDTH = 46;

interface ProgressBarProps {
  /** The accessible name, which should state the value in words. */
  label: string;
  /** Clamped to the range 0 to 1. */
  fraction: number;
  color?: ColorName;
}

export function ProgressBar({ label, fraction, color = 'brandFill' }: ProgressBarProps): ReactElement {
  const styles = useStyles();
  const percent = Math.round(clamp(fraction, 0, 1) * 100);
  const fillStyle = useAnimatedStyle(() => ({ width: withTiming(`${percent}%` as const) }));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <Animated.View style={[styles.fill, { backgroundColor: useColors()[color] }, fillStyle]} />
    </View>
  );
}

interface BarLabelProps {
  label: string;
  valueText: string;
}

/** Shows `label` and `valueText` above a bar. Screen readers skip both, so the bar's accessible name must state them. */
export function BarLabel({ label, valueText, children }: BarLabelProps & { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  return (
    <View style={styles.labeled}>
      <Row aria-hidden isSpread>
        <Text variant="caption" color="muted" style={[styles.label, { flexBasis: MIN_LABEL_WIDTH * fontScale }]}>
          {label}
        </Text>
        <Text variant="captionStrong">{valueText}</Text>
      </Row>
      {children}
    </View>
  );
}

export function LabeledBar({ label, valueText, ...barProps }: ProgressBarProps & BarLabelProps): ReactElement {
  return (
    <BarLabel label={label} valueText={valueText}>
      <ProgressBar {...barProps} label={`${label} ${valueText}`} />
    </BarLabel>
  );
}

const useStyles = createStyleHook((colors) => ({
  track: { height: 7, borderRadius: 4, backgroundColor: colors.line, overflow: 'hidden' },
  fill: { height: '100%', borderRadius: 4 },
  labeled: { gap: 3 },
  label: { flexGrow: 1 },
}));
