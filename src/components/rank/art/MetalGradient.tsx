import type { ReactElement } from 'react';
import { LinearGradient, Stop } from 'react-native-svg';

/** A diagonal gradient with evenly spaced `colors`. `id` must be unique among all mounted drawings. */
export function MetalGradient({ id, colors }: { id: string; colors: readonly string[] }): ReactElement {
  return (
    <LinearGradient id={id} x1="0" y1="0" x2="1" y2="1">
      {colors.map((color, index) => (
        <Stop key={index} offset={index / (colors.length - 1)} stopColor={color} />
      ))}
    </LinearGradient>
  );
}
