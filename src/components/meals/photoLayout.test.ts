import fc from 'fast-check';
import { expect, test } from 'vitest';

import { getAnchorPoint, getCenterPoint, getPhotoCrop, layOutLabels } from './photoLayout';

const FRAME = { width: 320, height: 200 };
const SEED = { seed: 1 };
const labelsArbitrary = fc.array(
  fc.record({
    anchor: fc.record({ x: fc.nat(FRAME.width), y: fc.nat(FRAME.height) }),
    size: fc.record({ width: fc.integer({ min: 44, max: 200 }), height: fc.constant(44) }),
  }),
  { maxLength: 8 },
);

function getOverlapArea(first, second) {
  const width = Math.min(first.x + first.width, second.x + second.width) - Math.max(first.x, second.x);
  const height = Math.min(first.y + first.height, second.y + second.height) - Math.max(first.y, second.y);
  return Math.max(width, 0) * Math.max(height, 0);
}

test('a label with free space is centered on its anchor', () => {
  const [rect] = layOutLabels([{ anchor: { x: 150, y: 90 }, size: { width: 80, height: 44 } }], FRAME);
  expect(getCenterPoint(rect)).toEqual({ x: 150, y: 90 });
});

test('six labels with one anchor all fit', () => {
  const labels = Array(6).fill({ anchor: { x: 160, y: 100 }, size: { width: 100, height: 44 } });
  expect(layOutLabels(labels, FRAME)).not.toContain(null);
});

test('labels never overlap', () => {
  fc.assert(
    fc.property(labelsArbitrary, (labels) => {
      const rects = layOutLabels(labels, FRAME).filter(Boolean);
      return rects.every((rect, index) => rects.slice(0, index).every((other) => getOverlapArea(rect, other) === 0));
    }),
    SEED,
  );
});

test('labels stay inside the frame', () => {
  fc.assert(
    fc.property(labelsArbitrary, (labels) => {
      const rects = layOutLabels(labels, FRAME).filter(Boolean);
      return rects.every((rect) => getOverlapArea(rect, { ...FRAME, x: 0, y: 0 }) === rect.width * rect.height);
    }),
    SEED,
  );
});

test('the crop of a portrait photo moves to its foods', () => {
  const position = { x: 0.5, y: 0.75 };
  const { photo } = getPhotoCrop(0.5, FRAME, FRAME.height, [position]);
  expect(getAnchorPoint(position, photo)).toEqual({ x: 160, y: 100 });
});

test('the frame keeps its height when foods are far apart', () => {
  const positions = [
    { x: 0.5, y: 0.25 },
    { x: 0.5, y: 0.75 },
  ];
  expect(getPhotoCrop(0.5, FRAME, FRAME.height, positions).frame).toEqual(FRAME);
});

test('a panorama covers the frame', () => {
  expect(getPhotoCrop(4, FRAME, FRAME.height, []).photo).toEqual({ x: -240, y: 0, width: 800, height: 200 });
});
