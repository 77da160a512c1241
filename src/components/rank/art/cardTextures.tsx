import { range } from 'es-toolkit';
import type { ReactElement } from 'react';
import { Circle, G, Path } from 'react-native-svg';

import { CourtLines } from './CourtLines';
import { buildRaysPath, STAR_PATH } from './geometry';
import type { TierPalette } from './palettes';

/** The Player Card's view box, and the center of the crest within it. */
export const CARD_LAYOUT = { width: 300, height: 400, radius: 18, crestX: 150, crestY: 160 } as const;

interface TextureProps {
  palette: TierPalette;
}

const CREST_TRANSFORM = `translate(${CARD_LAYOUT.crestX} ${CARD_LAYOUT.crestY})`;
const BRUSHED_PATH = range(0, 700, 7)
  .map((y) => `M0 ${y}l300 -300`)
  .join('');
const HERRINGBONE_PATH = range(-80, 400, 30)
  .map((y) => `M0 ${y}l150 80l150 -80`)
  .join('');
const NET_PATH = range(-240, 560, 30)
  .map((x) => `M${x} 0l240 400M${x} 0l-240 400`)
  .join('');
const WIDE_RAYS_PATH = buildRaysPath(18, 320);
const NARROW_RAYS_PATH = buildRaysPath(44, 320);
/** Each star is `[x, y, radius]`. */
const SCATTERED_STARS = [
  [36, 104, 8],
  [264, 104, 8],
  [28, 160, 5],
  [272, 160, 5],
  [38, 214, 7],
  [262, 214, 7],
  [62, 250, 4],
  [238, 250, 4],
  [118, 48, 4],
  [150, 38, 6],
];

const FACET_SIZE = 50;
const FACET_COLORS = ['#FF2FB3', '#00C8FF', '#2F55FF', '#8A2FFF'];

/** Offsets each grid vertex by a fixed pseudo-random amount, so that the facets are irregular. */
function formatFacetVertex(column: number, row: number): string {
  const x = FACET_SIZE * column + 17 * Math.sin(column * 12.9 + row * 4.7);
  const y = FACET_SIZE * row + 17 * Math.cos(column * 7.3 + row * 10.1);
  return `${x.toFixed(1)} ${y.toFixed(1)}`;
}

const FACETS = range(-1, 8).flatMap((row) =>
  range(-1, 7).flatMap((column) => {
    const diagonal = `M${formatFacetVertex(column + 1, row)}L${formatFacetVertex(column, row + 1)}`;
    return [0, 1].map((side) => ({
      path: `${diagonal}L${formatFacetVertex(column + side, row + side)}Z`,
      color: FACET_COLORS[Math.floor((row + column + side + 2) / 2) % FACET_COLORS.length],
      opacity: 0.04 + 0.5 * Math.sin(column * 3.7 + row * 8.3 + side * 1.9) ** 4,
    }));
  }),
);

function CourtTexture(): ReactElement {
  return <CourtLines centerX={CARD_LAYOUT.crestX} />;
}

function BrushedTexture({ palette }: TextureProps): ReactElement {
  return <Path d={BRUSHED_PATH} fill="none" stroke={palette.accent} strokeOpacity={0.09} />;
}

function HerringboneTexture({ palette }: TextureProps): ReactElement {
  return <Path d={HERRINGBONE_PATH} fill="none" stroke={palette.accent} strokeOpacity={0.08} strokeWidth={12} />;
}

function NetTexture({ palette }: TextureProps): ReactElement {
  return <Path d={NET_PATH} fill="none" stroke={palette.accent} strokeOpacity={0.16} strokeWidth={1.4} />;
}

function RippleTexture({ palette }: TextureProps): ReactElement {
  return (
    <G transform={CREST_TRANSFORM} fill="none" stroke={palette.accent}>
      {range(72, 260, 28).map((radius) => (
        <G key={radius}>
          <Circle r={radius} strokeOpacity={0.1} strokeWidth={10} />
          <Circle r={radius + 14} strokeOpacity={0.4} strokeWidth={1.4} strokeDasharray="2 7" />
        </G>
      ))}
    </G>
  );
}

function SunburstTexture({ palette }: TextureProps): ReactElement {
  return <Path d={WIDE_RAYS_PATH} transform={CREST_TRANSFORM} fill={palette.metal[1]} fillOpacity={0.15} />;
}

function StarTexture({ palette }: TextureProps): ReactElement {
  return (
    <G fill={palette.accent}>
      <Path d={NARROW_RAYS_PATH} transform={CREST_TRANSFORM} fillOpacity={0.17} />
      {SCATTERED_STARS.map(([x, y, radius], index) => (
        <Path key={index} d={STAR_PATH} transform={`translate(${x} ${y}) scale(${radius})`} fillOpacity={0.85} />
      ))}
    </G>
  );
}

function PrismTexture({ palette }: TextureProps): ReactElement {
  return (
    <G stroke={palette.accent} strokeOpacity={0.16} strokeWidth={0.6}>
      {FACETS.map(({ path, color, opacity }) => (
        <Path key={path} d={path} fill={color} fillOpacity={opacity} />
      ))}
    </G>
  );
}

/** Indexed by tier. */
export const CARD_TEXTURES: readonly ((props: TextureProps) => ReactElement)[] = [
  CourtTexture,
  BrushedTexture,
  HerringboneTexture,
  NetTexture,
  RippleTexture,
  SunburstTexture,
  StarTexture,
  PrismTexture,
];
