import { type Level, LEVELS, type Position } from '@hoopfed/core';
import { range } from 'es-toolkit';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Path, Stop } from 'react-native-svg';

import { Text } from '@/components/ui';

const WIDTH = 84;
const HEIGHT = 108;
const STAR_SPACING = 11;
const STAR_PATH = 'M0-5 1.5-1.7 5-1.4 2.4 1 3.1 4.5 0 2.7-3.1 4.5-2.4 1-5-1.4-1.5-1.7z';

/** A jersey that shows `position` as its number and one star per level. */
export function JerseyArt({ position, level }: { position?: Position; level?: Level }): ReactElement {
  const starCount = level ? LEVELS.indexOf(level) + 1 : 0;
  const firstStarX = (WIDTH - (starCount - 1) * STAR_SPACING) / 2;
  return (
    <View aria-hidden style={styles.frame}>
      <Svg width={WIDTH} height={HEIGHT} style={StyleSheet.absoluteFill}>
        <Defs>
          <LinearGradient id="jerseyFabric" x1={0} y1={0} x2={1} y2={1}>
            <Stop offset={0} stopColor="#FF7A3D" />
            <Stop offset={1} stopColor="#D9470F" />
          </LinearGradient>
        </Defs>
        <Path
          d="M16 4 28 2c1 13 6 19 14 19s13-6 14-19l12 2c0 18 2 30 11 36v62c-22 5-52 5-74 0V40c9-6 11-18 11-36z"
          fill="url(#jerseyFabric)"
        />
        <Path d="M5 40l6-5v68l-6-1zM79 40l-6-5v68l6-1z" fill="#7A2A08" fillOpacity={0.45} />
        <Path
          d="M28 3c1 12 6 18 14 18s13-6 14-18M16 5c0 17-2 29-10 35M68 5c0 17 2 29 10 35"
          fill="none"
          stroke="#FFFFFF"
          strokeWidth={3}
          strokeLinecap="round"
        />
        {range(starCount).map((index) => (
          <Path
            key={index}
            d={STAR_PATH}
            transform={`translate(${firstStarX + index * STAR_SPACING} 90)`}
            fill="#FFE08A"
          />
        ))}
      </Svg>
      <Text variant="display" color="onFill" allowFontScaling={false}>
        {position ?? '?'}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { width: WIDTH, height: HEIGHT, alignItems: 'center', paddingTop: 31, transform: [{ rotate: '6deg' }] },
});
