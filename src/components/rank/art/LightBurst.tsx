import { type ReactElement, useId } from 'react';
import Svg, { Circle, Defs, Path, RadialGradient, Stop } from 'react-native-svg';

import { Sparkles } from './crestParts';
import { buildRaysPath } from './geometry';
import { TIER_PALETTES } from './palettes';

const RADIUS = 100;
const RAYS_PATH = buildRaysPath(20, RADIUS);
const SPARKLES = [
  [-40, -38, 2.6],
  [41, -24, 1.8],
  [-41, 14, 1.6],
  [40, 36, 2.6],
  [22, -53, 2],
  [-24, 54, 2],
];

/** The rays behind a revealed card. */
export function LightBurst({ tier, size }: { tier: number; size: number }): ReactElement {
  const gradientId = useId();
  const { glow } = TIER_PALETTES[tier];
  return (
    <Svg width={size} height={size} viewBox={`${-RADIUS} ${-RADIUS} ${2 * RADIUS} ${2 * RADIUS}`}>
      <Defs>
        <RadialGradient id={gradientId} gradientUnits="userSpaceOnUse" cx={0} cy={0} fx={0} fy={0} r={RADIUS}>
          <Stop offset={0.25} stopColor={glow} stopOpacity={0.7} />
          <Stop offset={1} stopColor={glow} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Circle r={RADIUS} fill={`url(#${gradientId})`} />
      <Path d={RAYS_PATH} fill={`url(#${gradientId})`} />
      <Sparkles sparkles={SPARKLES} />
    </Svg>
  );
}
