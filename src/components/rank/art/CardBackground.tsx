import { memo, type ReactElement, useId } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Defs, LinearGradient, Path, RadialGradient, Rect, Stop } from 'react-native-svg';

import { CARD_LAYOUT, CARD_TEXTURES } from './cardTextures';
import { Sparkles } from './crestParts';
import { MetalGradient } from './MetalGradient';
import { TIER_PALETTES } from './palettes';

const { width, height, radius, crestX, crestY } = CARD_LAYOUT;

/** The lowest tier that has each ornament. */
const MINIMUM_TIERS = { innerFrame: 3, corners: 5, sparkles: 7 };
const CORNER_PATH = 'M4 4H52L44 12H24L12 24V44L4 52Z';
const CORNER_TRANSFORMS = [
  'scale(1 1)',
  `translate(${width} 0) scale(-1 1)`,
  `translate(0 ${height}) scale(1 -1)`,
  `translate(${width} ${height}) scale(-1 -1)`,
];
const SPARKLES = [
  [34, 118, 9],
  [268, 84, 7],
  [262, 226, 11],
  [42, 238, 6],
  [122, 40, 6],
  [276, 160, 4],
  [24, 182, 4],
];

function Frame({ inset, stroke, strokeWidth }: { inset: number; stroke: string; strokeWidth: number }): ReactElement {
  return (
    <Rect
      x={inset}
      y={inset}
      width={width - 2 * inset}
      height={height - 2 * inset}
      rx={radius - inset}
      fill="none"
      stroke={stroke}
      strokeWidth={strokeWidth}
    />
  );
}

/** The finish and frame of a Player Card. It fills its parent, which clips the corners. */
export const CardBackground = memo(function CardBackground({ tier }: { tier: number }): ReactElement {
  const metalId = useId();
  const glowId = useId();
  const scrimId = useId();
  const palette = TIER_PALETTES[tier];
  const Texture = CARD_TEXTURES[tier];
  const metal = `url(#${metalId})`;
  const frameWidth = 2.5 + 0.7 * tier;
  return (
    <Svg width="100%" height="100%" viewBox={`0 0 ${width} ${height}`} style={StyleSheet.absoluteFill}>
      <Defs>
        <MetalGradient id={metalId} colors={palette.metal} />
        <RadialGradient id={glowId} gradientUnits="userSpaceOnUse" cx={crestX} cy={crestY} r={210}>
          <Stop offset={0.15} stopColor={palette.glow} />
          <Stop offset={1} stopColor={palette.base} />
        </RadialGradient>
        {/* Darkens the texture behind the text. */}
        <LinearGradient id={scrimId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset={0.08} stopColor={palette.base} stopOpacity={0.45} />
          <Stop offset={0.25} stopColor={palette.base} stopOpacity={0} />
          <Stop offset={0.55} stopColor={palette.base} stopOpacity={0} />
          <Stop offset={0.72} stopColor={palette.base} stopOpacity={0.8} />
        </LinearGradient>
      </Defs>
      <Rect width={width} height={height} fill={`url(#${glowId})`} />
      <Texture palette={palette} />
      <Rect width={width} height={height} fill={`url(#${scrimId})`} />
      {tier >= MINIMUM_TIERS.sparkles && <Sparkles sparkles={SPARKLES} />}
      {tier >= MINIMUM_TIERS.innerFrame && <Frame inset={11.5} stroke={metal} strokeWidth={0.9} />}
      {tier >= MINIMUM_TIERS.corners &&
        CORNER_TRANSFORMS.map((transform) => (
          <Path key={transform} d={CORNER_PATH} transform={transform} fill={metal} />
        ))}
      <Frame inset={0} stroke={metal} strokeWidth={2 * frameWidth} />
    </Svg>
  );
});
