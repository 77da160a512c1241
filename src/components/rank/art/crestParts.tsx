import { range } from 'es-toolkit';
import type { ReactElement, ReactNode } from 'react';
import { Circle, G, Path } from 'react-native-svg';

import { buildStarBevelPath, buildStarPath, SPARKLE_PATH, STAR_PATH } from './geometry';

// Every part is drawn around the origin of a 120 × 120 view box.

/** `metal` and `enamel` reference gradients. `accent` and `outline` are colors. */
interface CrestPaint {
  metal: string;
  enamel: string;
  accent: string;
  outline: string;
}

export interface PaintProps {
  paint: CrestPaint;
}

const BODY_PATHS = {
  disc: 'M0 -38A38 38 0 0 1 0 38A38 38 0 0 1 0 -38Z',
  hexagon: 'M0 -44L38 -22V22L0 44L-38 22V-22Z',
  shield: 'M0 -44L36 -32V2C36 24 19 38 0 47C-19 38 -36 24 -36 2V-32Z',
  notchedShield:
    'M0 -47C8 -40 16 -38 26 -39L39 -27C34 -18 36 -8 36 2C36 24 18 38 0 49C-18 38 -36 24 -36 2C-36 -8 -34 -18 -39 -27L-26 -39C-16 -38 -8 -40 0 -47Z',
  gem: 'M-22 -40H22L41 -16L32 20L0 54L-32 20L-41 -16Z',
};
const BALL_SEAMS_PATH = 'M-20 0H20M0 -20V20M-14 -14.3Q-3 0 -14 14.3M14 -14.3Q3 0 14 14.3';
const LEAF_PATH = 'M0 0Q-5.5 -7 0 -16Q5.5 -7 0 0Z';
const FEATHER_ANGLE_STEP = 16;
const FEATHER_TIP_RISE = 9;
const WING_WIDTH = 41.5;

function Mirrored({ children }: { children: ReactNode }): ReactElement {
  return (
    <>
      <G>{children}</G>
      <G transform="scale(-1 1)">{children}</G>
    </>
  );
}

function MetalPath({ paint, d, transform }: PaintProps & { d: string; transform?: string }): ReactElement {
  return (
    <Path
      d={d}
      transform={transform}
      fill={paint.metal}
      stroke={paint.outline}
      strokeWidth={0.8}
      strokeLinejoin="round"
    />
  );
}

interface BodyProps extends PaintProps {
  shape: keyof typeof BODY_PATHS;
  hasInlay?: boolean;
  transform?: string;
  children: ReactNode;
}

export function Body({ paint, shape, hasInlay, transform, children }: BodyProps): ReactElement {
  const path = BODY_PATHS[shape];
  return (
    <G transform={transform}>
      <MetalPath paint={paint} d={path} />
      <Path d={path} transform="scale(0.87)" fill={paint.enamel} stroke={paint.outline} />
      {hasInlay && <Path d={path} transform="scale(0.78)" fill="none" stroke={paint.accent} strokeOpacity={0.55} />}
      {children}
    </G>
  );
}

export function OutlineBall({ paint, transform }: PaintProps & { transform?: string }): ReactElement {
  return (
    <G transform={transform} fill="none" stroke={paint.accent} strokeWidth={2.4}>
      <Circle r={20} />
      <Path d={BALL_SEAMS_PATH} />
    </G>
  );
}

export function SolidBall({ paint, transform }: PaintProps & { transform: string }): ReactElement {
  return (
    <G transform={transform}>
      <Circle r={20} fill={paint.metal} />
      <Path d="M16 -12A20 20 0 0 1 -12 16A27 27 0 0 0 16 -12Z" fill={paint.outline} fillOpacity={0.25} />
      <Path d={BALL_SEAMS_PATH} transform="rotate(-20)" fill="none" stroke={paint.outline} strokeWidth={1.8} />
      <Circle r={20} fill="none" stroke={paint.accent} />
    </G>
  );
}

export function Chevrons({ paint, count, top }: PaintProps & { count: number; top: number }): ReactElement {
  const path = range(count)
    .map((index) => `M-9 ${top + 6 * index}l9 5l9 -5`)
    .join('');
  return <Path d={path} fill="none" stroke={paint.accent} strokeWidth={2.6} />;
}

export function Fins({ paint }: PaintProps): ReactElement {
  return (
    <Mirrored>
      <MetalPath paint={paint} d="M20 16L43 11L37 23L16 34Z" />
      <MetalPath paint={paint} d="M26 1L49 -6L45 7L26 14Z" />
      <MetalPath paint={paint} d="M28 -15L55 -25L51 -10L28 -2Z" />
    </Mirrored>
  );
}

interface WingsProps extends PaintProps {
  /** One fill per feather, from the top. */
  featherFills: readonly string[];
  /** The rotation of the top feather in degrees. */
  topAngle: number;
}

/** Returns the length at which a feather's tip lies on the wing's outline, which stays inside the view box. */
function getFeatherLength(index: number, angleDegrees: number): number {
  const angle = (angleDegrees * Math.PI) / 180;
  const tipX = WING_WIDTH - 0.6 * index ** 2;
  return (tipX - FEATHER_TIP_RISE * Math.sin(angle)) / Math.cos(angle);
}

export function Wings({ paint, featherFills, topAngle }: WingsProps): ReactElement {
  const feathers = featherFills.map((fill, index) => {
    const angle = topAngle + FEATHER_ANGLE_STEP * index;
    const length = getFeatherLength(index, angle);
    const upperEdge = `M0 -4Q${length * 0.6} -1 ${length} ${-FEATHER_TIP_RISE}`;
    return (
      <G key={index} transform={`translate(16 ${8 + 2 * index}) rotate(${angle})`}>
        <MetalPath paint={{ ...paint, metal: fill }} d={`${upperEdge}Q${length * 0.92} 9 0 5Z`} />
        <Path d={`${upperEdge}Q${length * 0.75} 3 0 0Z`} fill="#FFFFFF" fillOpacity={0.42} />
      </G>
    );
  });
  return <Mirrored>{feathers.reverse()}</Mirrored>;
}

export function Laurel({ paint }: PaintProps): ReactElement {
  return (
    <Mirrored>
      {range(-36, 80, 16).map((angle) => (
        <G key={angle} transform={`rotate(${angle}) translate(45 0)`}>
          <MetalPath paint={paint} d={LEAF_PATH} transform="rotate(-42)" />
          <MetalPath paint={paint} d={LEAF_PATH} transform="rotate(24) scale(1.1)" />
        </G>
      ))}
    </Mirrored>
  );
}

/** `starCount` is 3 or 5. */
export function Ribbon({ paint, starCount }: PaintProps & { starCount: number }): ReactElement {
  return (
    <>
      <Mirrored>
        <MetalPath paint={paint} d="M22 40L43 35L39 43L47 48L24 53Z" />
      </Mirrored>
      <MetalPath paint={paint} d="M-29 35Q0 45 29 35L31 48Q0 59 -31 48Z" />
      {range(starCount).map((index) => {
        const offset = index - (starCount - 1) / 2;
        const transform = `translate(${10.5 * offset} ${47 - 0.65 * offset ** 2}) scale(4.2)`;
        return <Path key={index} d={STAR_PATH} transform={transform} fill={paint.outline} />;
      })}
    </>
  );
}

interface BeveledStarProps extends PaintProps {
  pointCount: number;
  outerRadius: number;
  innerRadius: number;
  transform?: string;
}

export function BeveledStar({
  paint,
  pointCount,
  outerRadius,
  innerRadius,
  transform,
}: BeveledStarProps): ReactElement {
  return (
    <G transform={transform}>
      <MetalPath paint={paint} d={buildStarPath(pointCount, outerRadius, innerRadius)} />
      <Path d={buildStarBevelPath(pointCount, outerRadius, innerRadius)} fill={paint.outline} fillOpacity={0.28} />
    </G>
  );
}

export function Crown({ paint }: PaintProps): ReactElement {
  return (
    <>
      <MetalPath paint={paint} d="M-16 -26L-23 -47L-14 -39L-11 -51L-5 -41L0 -58L5 -41L11 -51L14 -39L23 -47L16 -26Z" />
      <MetalPath paint={paint} d="M-17 -29H17V-24H-17Z" />
      <Path d="M0 -42L3.4 -36.5L0 -31L-3.4 -36.5Z" fill="#FFFFFF" stroke={paint.outline} strokeWidth={0.8} />
    </>
  );
}

/** Each sparkle is `[x, y, radius]`. */
export function Sparkles({ sparkles }: { sparkles: readonly (readonly number[])[] }): ReactElement {
  return (
    <G fill="#FFFFFF">
      {sparkles.map(([x, y, radius], index) => (
        <Path key={index} d={SPARKLE_PATH} transform={`translate(${x} ${y}) scale(${radius})`} />
      ))}
    </G>
  );
}
