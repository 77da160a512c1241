import type { ReactElement } from 'react';
import { Circle, G, Path } from 'react-native-svg';

/** A faint half court whose baseline is the top edge of the drawing. */
export function CourtLines({ centerX }: { centerX: number }): ReactElement {
  return (
    <G transform={`translate(${centerX} 0)`} fill="none" stroke="#FFFFFF" strokeOpacity={0.07} strokeWidth={2}>
      <Path d="M-52 0V164H52V0M-20 30H20M-136 0V104A136 136 0 0 0 136 104V0" />
      <Circle cy={40} r={8} />
      <Circle cy={164} r={52} />
    </G>
  );
}
