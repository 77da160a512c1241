import { type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { Easing, useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';
import Svg, { Circle, Defs, LinearGradient, Pattern, Rect, Stop } from 'react-native-svg';

import type { Size } from '@/components/meals/photoLayout';
import { createStyleHook, useColors } from '@/theme';

import { FramingGuide } from './FramingGuide';

const SWEEP_DURATION_MS = 1300;
const TRAIL_HEIGHT = 120;
const DOT_SPACING = 22;

/** Dims the photo beneath it and sweeps a scan line over it. With reduced motion, the line rests below the frame. */
export function ScanOverlay({ width, height }: Size): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const progress = useSharedValue(0);
  const sweepStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: progress.get() * (height + TRAIL_HEIGHT) - TRAIL_HEIGHT }],
  }));

  useEffect(() => {
    progress.set(withRepeat(withTiming(1, { duration: SWEEP_DURATION_MS, easing: Easing.inOut(Easing.sin) }), -1));
  }, [progress]);

  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <View style={[StyleSheet.absoluteFill, styles.scrim]} />
      <Svg width={width} height={height}>
        <Defs>
          <Pattern id="scanDots" width={DOT_SPACING} height={DOT_SPACING} patternUnits="userSpaceOnUse">
            <Circle cx={DOT_SPACING / 2} cy={DOT_SPACING / 2} r={1.2} fill={colors.onFill} opacity={0.55} />
          </Pattern>
        </Defs>
        <Rect width={width} height={height} fill="url(#scanDots)" />
      </Svg>
      <Animated.View style={[styles.sweep, sweepStyle]}>
        <Svg width={width} height={TRAIL_HEIGHT}>
          <Defs>
            <LinearGradient id="scanTrail" x1={0} y1={0} x2={0} y2={1}>
              <Stop offset={0} stopColor={colors.brandArt} stopOpacity={0} />
              <Stop offset={1} stopColor={colors.brandArt} stopOpacity={0.6} />
            </LinearGradient>
          </Defs>
          <Rect width={width} height={TRAIL_HEIGHT} fill="url(#scanTrail)" />
        </Svg>
        <View style={styles.scanLine} />
      </Animated.View>
      <FramingGuide style={styles.guide} />
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  scrim: { backgroundColor: colors.scrim, opacity: 0.45 },
  sweep: { position: 'absolute', top: 0, left: 0 },
  scanLine: { height: 2, backgroundColor: colors.onFill, boxShadow: `0 0 14px 3px ${colors.brandArt}` },
  guide: { position: 'absolute', inset: 20 },
}));
