import { memo, type ReactElement, useId } from 'react';
import { View } from 'react-native';
import Svg, { Defs, LinearGradient, Stop } from 'react-native-svg';

import { TIER_CRESTS } from './art/crests';
import { MetalGradient } from './art/MetalGradient';
import { TIER_PALETTES } from './art/palettes';

/** Decorative. The text beside it names the tier. */
export const TierCrest = memo(function TierCrest({ tier, size }: { tier: number; size: number }): ReactElement {
  const metalId = useId();
  const enamelId = useId();
  const { metal, accent, glow, base } = TIER_PALETTES[tier];
  const Crest = TIER_CRESTS[tier];
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="-60 -60 120 120">
        <Defs>
          <MetalGradient id={metalId} colors={metal} />
          <LinearGradient id={enamelId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset={0} stopColor={glow} />
            <Stop offset={1} stopColor={base} />
          </LinearGradient>
        </Defs>
        <Crest paint={{ metal: `url(#${metalId})`, enamel: `url(#${enamelId})`, accent, outline: base }} />
      </Svg>
    </View>
  );
});
