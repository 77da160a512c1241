import { getScoreBand } from '@hoopfed/core';
import { type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps, useSharedValue, withTiming } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

import { useColors } from '@/theme';

import { Text } from './Text';

const SIZE = 102;
const STROKE_WIDTH = 9;
const RING_RADIUS = (SIZE - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RING_RADIUS;
const CIRCLE_PROPS = { cx: SIZE / 2, cy: SIZE / 2, r: RING_RADIUS, strokeWidth: STROKE_WIDTH, fill: 'none' };
const FILL_DURATION_MS = 600;

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

/** Shows "—" when `fuelScore` is null. */
export function ScoreRing({ fuelScore }: { fuelScore: number | null }): ReactElement {
  const colors = useColors();
  const fraction = useSharedValue(0);
  const arcProps = useAnimatedProps(() => ({ strokeDashoffset: CIRCUMFERENCE * (1 - fraction.get()) }));

  useEffect(() => {
    fraction.set(withTiming((fuelScore ?? 0) / 100, { duration: FILL_DURATION_MS }));
  }, [fraction, fuelScore]);

  return (
    <View
      accessible
      role="img"
      aria-label={fuelScore === null ? 'No Fuel Score yet' : `Fuel Score ${fuelScore} of 100`}
      style={styles.ring}
    >
      <View style={styles.arc}>
        <Svg width={SIZE} height={SIZE}>
          <Circle {...CIRCLE_PROPS} stroke={colors.line} />
          {fuelScore !== null && (
            <AnimatedCircle
              {...CIRCLE_PROPS}
              stroke={colors[getScoreBand(fuelScore).tone]}
              strokeLinecap="round"
              strokeDasharray={CIRCUMFERENCE}
              animatedProps={arcProps}
            />
          )}
        </Svg>
      </View>
      <Text variant="display" color={fuelScore === null ? 'muted' : 'ink'} allowFontScaling={false}>
        {fuelScore ?? '—'}
      </Text>
      <Text variant="caption" color="muted" allowFontScaling={false} style={styles.scale}>
        /100
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { width: SIZE, height: SIZE, alignItems: 'center', justifyContent: 'center' },
  arc: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
  scale: { marginTop: -6 },
});
