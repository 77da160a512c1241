import { range } from 'es-toolkit';

/** Formats the point at `radius` from the origin. `turn` is the clockwise fraction of a circle from the top. */
function formatPolarPoint(radius: number, turn: number): string {
  const angle = 2 * Math.PI * turn;
  return `${(radius * Math.sin(angle)).toFixed(2)} ${(-radius * Math.cos(angle)).toFixed(2)}`;
}

/** Returns the SVG path of a star centered on the origin. */
export function buildStarPath(pointCount: number, outerRadius: number, innerRadius: number): string {
  const vertexCount = 2 * pointCount;
  const vertices = range(vertexCount).map((index) =>
    formatPolarPoint(index % 2 === 0 ? outerRadius : innerRadius, index / vertexCount),
  );
  return `M${vertices.join('L')}Z`;
}

/** Returns the SVG path that covers the clockwise half of each point of the same star, to shade it as a bevel. */
export function buildStarBevelPath(pointCount: number, outerRadius: number, innerRadius: number): string {
  return range(pointCount)
    .map((index) => {
      const outerVertex = formatPolarPoint(outerRadius, index / pointCount);
      const innerVertex = formatPolarPoint(innerRadius, (index + 0.5) / pointCount);
      return `M0 0L${outerVertex}L${innerVertex}Z`;
    })
    .join('');
}

/** Returns the SVG path of `rayCount` wedges around the origin, symmetric about the vertical axis. */
export function buildRaysPath(rayCount: number, radius: number): string {
  return range(rayCount)
    .map((index) => {
      const startVertex = formatPolarPoint(radius, (index - 0.2) / rayCount);
      const endVertex = formatPolarPoint(radius, (index + 0.2) / rayCount);
      return `M0 0L${startVertex}L${endVertex}Z`;
    })
    .join('');
}

/** Both have a radius of 1 and are sized with a transform. */
export const STAR_PATH = buildStarPath(5, 1, 0.44);
export const SPARKLE_PATH = 'M0 -1Q0.1 -0.1 1 0Q0.1 0.1 0 1Q-0.1 0.1 -1 0Q-0.1 -0.1 0 -1Z';
