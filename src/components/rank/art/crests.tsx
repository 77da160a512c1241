import type { ReactElement } from 'react';
import { Circle, G } from 'react-native-svg';

import {
  BeveledStar,
  Body,
  Chevrons,
  Crown,
  Fins,
  Laurel,
  OutlineBall,
  type PaintProps,
  Ribbon,
  SolidBall,
  Sparkles,
  Wings,
} from './crestParts';

const SPECTRUM_COLORS = ['#5CF2FF', '#6FB4FF', '#A48BFF', '#E683FF', '#FF7DC0', '#FFA968', '#FFEB7A'];
const APEX_SPARKLES = [
  [17, -24, 8],
  [-25, 23, 6],
];

function RookieCrest({ paint }: PaintProps): ReactElement {
  return (
    <Body paint={paint} shape="disc">
      <OutlineBall paint={paint} />
    </Body>
  );
}

function ProspectCrest({ paint }: PaintProps): ReactElement {
  return (
    <Body paint={paint} shape="hexagon">
      <OutlineBall paint={paint} transform="translate(0 -5) scale(0.95)" />
      <Chevrons paint={paint} count={1} top={21} />
    </Body>
  );
}

function StarterCrest({ paint }: PaintProps): ReactElement {
  return (
    <Body paint={paint} shape="shield" hasInlay transform="scale(1.04)">
      <SolidBall paint={paint} transform="translate(0 -7) scale(0.9)" />
      <Chevrons paint={paint} count={2} top={16} />
    </Body>
  );
}

function SixthManCrest({ paint }: PaintProps): ReactElement {
  return (
    <>
      <Fins paint={paint} />
      <Body paint={paint} shape="notchedShield" hasInlay>
        <SolidBall paint={paint} transform="translate(0 -10) scale(0.9)" />
        <Chevrons paint={paint} count={3} top={12} />
      </Body>
    </>
  );
}

function PlaymakerCrest({ paint }: PaintProps): ReactElement {
  return (
    <>
      <Wings paint={paint} featherFills={Array(5).fill(paint.metal)} topAngle={-30} />
      <Body paint={paint} shape="notchedShield" hasInlay transform="translate(0 9) scale(0.86)">
        <SolidBall paint={paint} transform="translate(0 -1) scale(1.08)" />
      </Body>
      <BeveledStar paint={paint} pointCount={4} outerRadius={15} innerRadius={6} transform="translate(0 -37)" />
    </>
  );
}

function CaptainCrest({ paint }: PaintProps): ReactElement {
  return (
    <>
      <Laurel paint={paint} />
      <Body paint={paint} shape="notchedShield" hasInlay transform="translate(0 4) scale(0.84)">
        <SolidBall paint={paint} transform="translate(0 -1) scale(1.08)" />
      </Body>
      <BeveledStar paint={paint} pointCount={5} outerRadius={12} innerRadius={5.4} transform="translate(0 -46)" />
      <BeveledStar paint={paint} pointCount={5} outerRadius={7} innerRadius={3.2} transform="translate(-18 -40)" />
      <BeveledStar paint={paint} pointCount={5} outerRadius={7} innerRadius={3.2} transform="translate(18 -40)" />
      <Ribbon paint={paint} starCount={3} />
    </>
  );
}

function AllStarCrest({ paint }: PaintProps): ReactElement {
  return (
    <>
      <Circle cy={-2} r={44} fill={paint.enamel} stroke={paint.metal} strokeWidth={2.5} />
      <Wings paint={paint} featherFills={Array(6).fill(paint.metal)} topAngle={-41} />
      <BeveledStar paint={paint} pointCount={5} outerRadius={54} innerRadius={26} transform="translate(0 -4)" />
      <Body paint={paint} shape="disc" transform="translate(0 -3) scale(0.62)">
        <SolidBall paint={paint} transform="scale(1.35)" />
      </Body>
      <Ribbon paint={paint} starCount={5} />
    </>
  );
}

function ApexCrest({ paint }: PaintProps): ReactElement {
  return (
    <>
      <BeveledStar paint={paint} pointCount={16} outerRadius={46} innerRadius={26} transform="translate(0 13)" />
      <Circle cy={-14} r={38} fill={paint.enamel} stroke={paint.metal} strokeWidth={1.6} />
      <Wings paint={paint} featherFills={SPECTRUM_COLORS} topAngle={-50} />
      <G transform="translate(0 3) scale(0.7)">
        <Wings paint={paint} featherFills={Array(7).fill(paint.accent)} topAngle={-46} />
      </G>
      <Crown paint={paint} />
      <Body paint={paint} shape="gem" hasInlay transform="translate(0 7) scale(0.78)">
        <SolidBall paint={paint} transform="translate(0 -3) scale(1.14)" />
      </Body>
      <Sparkles sparkles={APEX_SPARKLES} />
    </>
  );
}

/** Indexed by tier. */
export const TIER_CRESTS = [
  RookieCrest,
  ProspectCrest,
  StarterCrest,
  SixthManCrest,
  PlaymakerCrest,
  CaptainCrest,
  AllStarCrest,
  ApexCrest,
];
