import { type ReactElement, useEffect, useId } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withDelay, withRepeat, withTiming } from 'react-native-reanimated';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

const SWEEP_COUNT = 3;
const SWEEP_DELAY_MS = 1400;
const SWEEP_DURATION_MS = 1500;

/** A highlight that sweeps across a card of `width` and comes to rest outside it. */
export function FoilSheen({ width }: { width: number }): ReactElement {
  const gradientId = useId();
  const offset = useSharedValue(-1);
  const sweepStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() * width }] }));

  useEffect(() => {
    offset.set(withRepeat(withDelay(SWEEP_DELAY_MS, withTiming(1, { duration: SWEEP_DURATION_MS })), SWEEP_COUNT));
  }, [offset]);

  return (
    <Animated.View style={[StyleSheet.absoluteFill, sweepStyle]}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0.3" x2="1" y2="0.7">
            <Stop offset={0.32} stopColor="#FFFFFF" stopOpacity={0} />
            <Stop offset={0.5} stopColor="#FFFFFF" stopOpacity={0.26} />
            <Stop offset={0.68} stopColor="#FFFFFF" stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </Animated.View>
  );
}
