import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle, ClipPath, Defs, G, LinearGradient, Path, RadialGradient, Rect, Stop } from 'react-native-svg';

export const ARENA_COLOR = '#0B121A';

/** One arc per quarter, clockwise from the top. The fourth is the brightest. */
const QUARTER_ARCS = [
  { rotationDegrees: 0, color: '#7A3319' },
  { rotationDegrees: 90, color: '#B8440F' },
  { rotationDegrees: 180, color: '#F2591F' },
  { rotationDegrees: 270, color: '#FFC247' },
];
const QUARTER_ARC_PATH = 'M11 -125.5A126 126 0 0 1 125.5 -11';
const BOLT_PATH = 'M57 17 34 55h14l-5 28 23-38H52z';
const GLOW_STROKE_WIDTHS = [34, 26, 18];

/** A floodlit half court that fills its parent and fades out towards the bottom. */
export function ArenaBackdrop(): ReactElement {
  return (
    <Svg
      aria-hidden
      width="100%"
      height="100%"
      viewBox="0 0 390 844"
      preserveAspectRatio="xMidYMid slice"
      style={StyleSheet.absoluteFill}
    >
      <Defs>
        <RadialGradient id="arenaLight" cx={195} cy={270} r={330} gradientUnits="userSpaceOnUse">
          <Stop offset={0} stopColor="#F2591F" stopOpacity={0.5} />
          <Stop offset={0.55} stopColor="#C2410C" stopOpacity={0.16} />
          <Stop offset={1} stopColor="#C2410C" stopOpacity={0} />
        </RadialGradient>
        <LinearGradient id="arenaFade" x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0.45} stopColor={ARENA_COLOR} stopOpacity={0} />
          <Stop offset={0.72} stopColor={ARENA_COLOR} stopOpacity={1} />
        </LinearGradient>
      </Defs>
      <Rect width={390} height={844} fill="url(#arenaLight)" />
      <G transform="rotate(-18 195 270)" fill="none" stroke="#FFFFFF" strokeOpacity={0.1} strokeWidth={3}>
        <Path d="M105 -120V270H285V-120M-30 -120V250A225 225 0 0 0 420 250V-120" />
        <Path d="M93 10h12M93 60h12M93 110h12M285 10h12M285 60h12M285 110h12" />
      </G>
      <Rect width={390} height={844} fill="url(#arenaFade)" />
    </Svg>
  );
}

/** The logo's ball on a dinner plate, inside a ring of four quarters. It scales to fit its parent. */
export function PlateArt(): ReactElement {
  return (
    <Svg aria-hidden width="100%" height="100%" viewBox="-180 -148 360 296" style={StyleSheet.absoluteFill}>
      <Defs>
        <LinearGradient id="plateRim" x1={0} y1={0} x2={1} y2={1}>
          <Stop offset={0.2} stopColor="#FFFFFF" />
          <Stop offset={1} stopColor="#C9D1DB" />
        </LinearGradient>
        <LinearGradient id="plateWell" x1={0} y1={0} x2={1} y2={1}>
          <Stop offset={0} stopColor="#CFD6DF" />
          <Stop offset={0.8} stopColor="#F7F9FB" />
        </LinearGradient>
        <RadialGradient id="ballLeather" cx={34} cy={28} r={78} gradientUnits="userSpaceOnUse">
          <Stop offset={0} stopColor="#FF9A57" />
          <Stop offset={0.5} stopColor="#F2591F" />
          <Stop offset={1} stopColor="#A8330A" />
        </RadialGradient>
        <ClipPath id="ballOutline">
          <Circle cx={50} cy={50} r={48} />
        </ClipPath>
      </Defs>

      <G fill="none" strokeLinecap="round">
        {GLOW_STROKE_WIDTHS.map((strokeWidth) => (
          <Path
            key={strokeWidth}
            d={QUARTER_ARC_PATH}
            transform="rotate(270)"
            stroke="#FFC247"
            strokeOpacity={0.09}
            strokeWidth={strokeWidth}
          />
        ))}
        {QUARTER_ARCS.map(({ rotationDegrees, color }) => (
          <Path
            key={rotationDegrees}
            d={QUARTER_ARC_PATH}
            transform={`rotate(${rotationDegrees})`}
            stroke={color}
            strokeWidth={11}
          />
        ))}
      </G>

      <Circle cx={3} cy={6} r={108} fill="#000000" fillOpacity={0.3} />
      <Circle r={108} fill="url(#plateRim)" />
      <Circle r={84} fill="url(#plateWell)" />
      <Circle cx={6} cy={8} r={67} fill="#1B2836" fillOpacity={0.2} />

      <G transform="scale(1.4) translate(-50 -50)">
        <Circle cx={50} cy={50} r={48} fill="url(#ballLeather)" />
        <Path
          d="M0 50h100M50 0v100M12 14c16 18 16 54 0 72M88 14c-16 18-16 54 0 72"
          clipPath="url(#ballOutline)"
          fill="none"
          stroke="#4A1705"
          strokeWidth={2.2}
        />
        <Path d={BOLT_PATH} fill="#4A1705" stroke="#4A1705" strokeWidth={8} strokeLinejoin="round" />
        <Path d={BOLT_PATH} fill="#FFFFFF" stroke="#FFFFFF" strokeWidth={3.5} strokeLinejoin="round" />
      </G>

      <G fill="url(#plateRim)">
        <Path d="M-175 -92a2.2 2.2 0 0 1 4.4 0v40h4.1v-40a2.2 2.2 0 0 1 4.4 0v40h4.2v-40a2.2 2.2 0 0 1 4.4 0v40h4.1v-40a2.2 2.2 0 0 1 4.4 0v48c0 12-11 15-11 26l3 106a7 7 0 0 1-14 0l3-106c0-11-11-14-11-26z" />
        <Path d="M167 -91c0-4-4-5-6-2-12 15-15 52-14 88 0 6 10 7 10 14l-3 79a7 7 0 0 0 14 0z" />
      </G>
    </Svg>
  );
}
