import { expect, test } from 'vitest';

import { buildMovementShape, getVisibleLength } from './diagramGeometry';

test('an arrow points at the end of its path', () => {
  const { arrowPoints } = buildMovementShape({
    kind: 'run',
    points: [
      [10, 20],
      [30, 20],
    ],
  });
  const [tipX, tipY] = arrowPoints.split(' ')[0].split(',').map(Number);
  expect(tipX).toBeCloseTo(29, 0);
  expect(tipY).toBe(20);
});

test('a path with a repeated point has finite coordinates', () => {
  const shape = buildMovementShape({
    kind: 'dribble',
    points: [
      [10, 20],
      [10, 20],
    ],
  });
  expect(JSON.stringify(shape)).not.toContain('NaN');
});

test.each([
  [9, 30],
  [35, 38],
  [46, 47],
])('a cone %i ft from the baseline shows %i ft of court', (coneY, expectedLength) => {
  expect(getVisibleLength({ spots: [[25, 9]], cones: [[25, coneY]], paths: [] })).toBe(expectedLength);
});
