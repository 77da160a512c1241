import { type ReactElement, useId } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Defs, LinearGradient, RadialGradient, Rect, Stop } from 'react-native-svg';

import { CourtLines } from '@/components/rank/art/CourtLines';
import { MetalGradient } from '@/components/rank/art/MetalGradient';
import { TIER_PALETTES } from '@/components/rank/art/palettes';

/** The 4:5 portrait format of photo feeds. */
export const SEASON_CARD_LAYOUT = { width: 360, height: 450, padding: 20 } as const;

const { width, height } = SEASON_CARD_LAYOUT;
const STRIPE_HEIGHT = 5;

export function SeasonCardBackground({ tier, scale }: { tier: number; scale: number }): ReactElement {
  const baseId = useId();
  const glowId = useId();
  const metalId = useId();
  const { glow, metal } = TIER_PALETTES[tier];
  return (
    <Svg
      width={width * scale}
      height={height * scale}
      viewBox={`0 0 ${width} ${height}`}
      style={StyleSheet.absoluteFill}
    >
      <Defs>
        <LinearGradient id={baseId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset={0} stopColor="#1F2E3E" />
          <Stop offset={1} stopColor="#0B121A" />
        </LinearGradient>
        <RadialGradient id={glowId} gradientUnits="userSpaceOnUse" cx={width - 40} cy={40} r={280}>
          <Stop offset={0} stopColor={glow} stopOpacity={0.9} />
          <Stop offset={1} stopColor={glow} stopOpacity={0} />
        </RadialGradient>
        <MetalGradient id={metalId} colors={metal} />
      </Defs>
      <Rect width={width} height={height} fill={`url(#${baseId})`} />
      <Rect width={width} height={height} fill={`url(#${glowId})`} />
      <CourtLines centerX={width / 2} />
      {/* A square that extends below the card, so that the diagonal gradient runs along the visible stripe. */}
      <Rect y={height - STRIPE_HEIGHT} width={width} height={width} fill={`url(#${metalId})`} />
    </Svg>
  );
}
