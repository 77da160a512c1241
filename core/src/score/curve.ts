/** The points of a piecewise linear function, in ascending order of x. */
export type Curve = readonly (readonly [x: number, y: number])[];

export function interpolateValue(start: number, end: number, fraction: number): number {
  return start + (end - start) * fraction;
}

/** The curve is constant beyond its end points. A null `x` (no event in range) evaluates as infinity. */
export function evaluateCurve(curve: Curve, x: number | null): number {
  const [lastX, lastY] = curve[curve.length - 1];
  if (x === null || x >= lastX) return lastY;
  const endIndex = curve.findIndex(([pointX]) => pointX > x);
  const [endX, endY] = curve[endIndex];
  if (endIndex === 0) return endY;
  const [startX, startY] = curve[endIndex - 1];
  return interpolateValue(startY, endY, (x - startX) / (endX - startX));
}

/** Returns a curve that is 1 up to `startX` and falls to 0 at `endX`. */
export function createRampDown(startX: number, endX: number): Curve {
  return [
    [startX, 1],
    [endX, 0],
  ];
}
