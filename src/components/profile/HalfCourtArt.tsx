import { range } from 'es-toolkit';
import type { ReactElement } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

const WIDTH = 500;
const HEIGHT = 430;
const PLANK_WIDTH = 20;
export const HALF_COURT_ASPECT_RATIO = WIDTH / HEIGHT;

const PLANK_COLORS = {
  light: ['#E6B877', '#E1B06C', '#EABF82', '#DFAD68', '#E8BB7C', '#E3B371', '#ECC387'],
  dark: ['#8A6034', '#835A30', '#906639', '#80572E', '#8D6336', '#865D32', '#936A3C'],
};

/** A hardwood half court with the basket at the top. It fills its parent. */
export function HalfCourtArt(): ReactElement {
  const plankColors = PLANK_COLORS[useColorScheme() === 'dark' ? 'dark' : 'light'];
  return (
    <Svg aria-hidden width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`} style={StyleSheet.absoluteFill}>
      {range(0, WIDTH, PLANK_WIDTH).map((x, index) => (
        <Rect key={x} x={x} width={PLANK_WIDTH + 1} height={HEIGHT} fill={plankColors[index % plankColors.length]} />
      ))}
      <Path d="M30 0V140A237 237 0 0 0 470 140V0z" fill="#7A3E0E" fillOpacity={0.14} />
      <Rect x={170} width={160} height={190} fill="#1B2836" />
      <Circle cx={250} cy={HEIGHT + 14} r={58} fill="#1B2836" />
      <G fill="none" stroke="#FFFFFF" strokeWidth={4}>
        <Path d="M30 0V140A237 237 0 0 0 470 140V0M170 0V190H330V0M190 190a60 60 0 0 0 120 0M210 40v12a40 40 0 0 0 80 0V40M218 36h64" />
        <Path d="M158 70h12M158 110h12M158 150h12M330 70h12M330 110h12M330 150h12" />
        <Path d="M190 190a60 60 0 0 1 120 0" strokeDasharray="12 10" strokeOpacity={0.6} />
        <Circle cx={250} cy={HEIGHT + 14} r={58} />
      </G>
      <Circle cx={250} cy={53} r={13} fill="none" stroke="#FF6B35" strokeWidth={5} />
    </Svg>
  );
}
