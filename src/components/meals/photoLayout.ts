import { clamp, minBy } from 'es-toolkit';

export interface Size {
  width: number;
  height: number;
}

interface Point {
  x: number;
  y: number;
}

/** `x` and `y` locate the top left corner. */
export type Rect = Point & Size;

interface Label {
  anchor: Point;
  size: Size;
}

const LABEL_MARGIN = 6;
const LABEL_GAP = 1;

function getMidpoint(fractions: number[]): number {
  return fractions.length === 0 ? 0.5 : (Math.min(...fractions) + Math.max(...fractions)) / 2;
}

function getCropOffset(frameLength: number, photoLength: number, centerFraction: number): number {
  return clamp(frameLength / 2 - centerFraction * photoLength, frameLength - photoLength, 0);
}

/**
 * Scales a photo to cover `minFrame` and centers the crop on `positions`, which are fractions of the photo. The frame
 * grows to `preferredHeight`, but never beyond the photo.
 */
export function getPhotoCrop(
  aspectRatio: number,
  minFrame: Size,
  preferredHeight: number,
  positions: readonly Point[],
): { frame: Size; photo: Rect } {
  const height = Math.max(minFrame.width / aspectRatio, minFrame.height);
  const width = height * aspectRatio;
  const centerX = getMidpoint(positions.map((position) => position.x));
  const centerY = getMidpoint(positions.map((position) => position.y));
  const frame = {
    width: minFrame.width,
    height: clamp(preferredHeight, minFrame.height, height),
  };
  const x = getCropOffset(frame.width, width, centerX);
  const y = getCropOffset(frame.height, height, centerY);
  return { frame, photo: { x, y, width, height } };
}

/** Converts fractions of the photo to coordinates in the frame. */
export function getAnchorPoint(position: Point, photo: Rect): Point {
  return { x: photo.x + position.x * photo.width, y: photo.y + position.y * photo.height };
}

export function getCenterPoint({ x, y, width, height }: Rect): Point {
  return { x: x + width / 2, y: y + height / 2 };
}

function isOverlapping(first: Rect, second: Rect): boolean {
  return (
    first.x < second.x + second.width &&
    second.x < first.x + first.width &&
    first.y < second.y + second.height &&
    second.y < first.y + first.height
  );
}

/** Along one axis, the best offset is either centered on the anchor or adjacent to an occupied rectangle. */
function listCandidateOffsets(axis: 'x' | 'y', { anchor, size }: Label, frame: Size, occupiedRects: Rect[]): number[] {
  const dimension = axis === 'x' ? 'width' : 'height';
  const maxOffset = frame[dimension] - size[dimension] - LABEL_MARGIN;
  if (maxOffset < LABEL_MARGIN) return [];
  const adjacentOffsets = occupiedRects.flatMap((rect) => [
    rect[axis] - size[dimension] - LABEL_GAP,
    rect[axis] + rect[dimension] + LABEL_GAP,
  ]);
  return [anchor[axis] - size[dimension] / 2, ...adjacentOffsets].map((offset) =>
    clamp(offset, LABEL_MARGIN, maxOffset),
  );
}

/** Gives each label, in order, the free rectangle nearest to its anchor, or null if the frame has none left. */
export function layOutLabels(labels: readonly Label[], frame: Size): (Rect | null)[] {
  const occupiedRects: Rect[] = [];
  return labels.map((label) => {
    const yOffsets = listCandidateOffsets('y', label, frame, occupiedRects);
    const freeRects = listCandidateOffsets('x', label, frame, occupiedRects)
      .flatMap((x) => yOffsets.map((y) => ({ ...label.size, x, y })))
      .filter((candidate) => !occupiedRects.some((occupiedRect) => isOverlapping(candidate, occupiedRect)));
    const nearestRect = minBy(freeRects, (candidate) => {
      const center = getCenterPoint(candidate);
      return Math.hypot(center.x - label.anchor.x, center.y - label.anchor.y);
    });
    if (nearestRect) occupiedRects.push(nearestRect);
    return nearestRect ?? null;
  });
}
