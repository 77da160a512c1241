import type { Units } from '@hoopfed/core';
import { range } from 'es-toolkit';
import { type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps, useSharedValue, withTiming } from 'react-native-reanimated';
import Svg, { Line, Rect } from 'react-native-svg';

import { BarLabel } from '@/components/ui';
import { useColors } from '@/theme';

import { formatWaterProgress } from './waterText';

/** The view box stretches horizontally to the width of the card. */
const VIEW_BOX_WIDTH = 320;
const HEIGHT = 14;
const MARKER_INTERVAL_ML = 500;

const AnimatedLine = Animated.createAnimatedComponent(Line);

interface WaterBarProps {
  totalMl: number;
  targetMl: number;
  units: Units;
}

export function WaterBar({ totalMl, targetMl, units }: WaterBarProps): ReactElement {
  const colors = useColors();
  const valueText = formatWaterProgress(totalMl, targetMl, units);
  const fraction = Math.min(totalMl / targetMl, 1);
  const markerOffsets = range(MARKER_INTERVAL_ML, targetMl, MARKER_INTERVAL_ML).map(
    (ml) => (VIEW_BOX_WIDTH * ml) / targetMl,
  );
  const animatedFraction = useSharedValue(fraction);
  const fillProps = useAnimatedProps(() => ({ strokeDashoffset: VIEW_BOX_WIDTH * (1 - animatedFraction.get()) }));

  useEffect(() => {
    animatedFraction.set(withTiming(fraction));
  }, [animatedFraction, fraction]);

  return (
    <BarLabel label="Water" valueText={valueText}>
      <View
        accessible
        role="progressbar"
        aria-label={`Water ${valueText}`}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={Math.round(fraction * 100)}
        style={styles.track}
      >
        <Svg width="100%" height={HEIGHT} viewBox={`0 0 ${VIEW_BOX_WIDTH} ${HEIGHT}`} preserveAspectRatio="none">
          <Rect width={VIEW_BOX_WIDTH} height={HEIGHT} fill={colors.water} fillOpacity={0.18} />
          <AnimatedLine
            x1={0}
            y1={HEIGHT / 2}
            x2={VIEW_BOX_WIDTH}
            y2={HEIGHT / 2}
            stroke={colors.water}
            strokeWidth={HEIGHT}
            strokeLinecap="butt"
            strokeDasharray={VIEW_BOX_WIDTH}
            animatedProps={fillProps}
          />
          {markerOffsets.map((x) => (
            <Line key={x} x1={x} y1={0} x2={x} y2={HEIGHT} stroke={colors.card} strokeWidth={2} />
          ))}
        </Svg>
      </View>
    </BarLabel>
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: HEIGHT / 2, overflow: 'hidden' },
});
