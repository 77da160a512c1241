import { type CourtPoint, type DiagramPath, type DrillDiagram, HALF_COURT_FT } from '@hoopfed/core';
import { clamp, range } from 'es-toolkit';

/** All lengths are in feet. */
const MIN_VISIBLE_LENGTH = 30;
const VISIBLE_MARGIN = 3;
const SAMPLE_SPACING = 0.2;
/** Limits how far a long segment bows before a turn. */
const MAX_HANDLE_LENGTH = 4;
const WAVE_LENGTH = 1.7;
const WAVE_AMPLITUDE = 0.4;
const ARROW_LENGTH = 1.7;
const ARROW_HALF_WIDTH = 0.85;
/** Keeps an arrow's tip clear of the marker at the end of its path. */
const END_GAP = 0.9;

interface MovementShape {
  /** SVG `points` attributes. */
  linePoints: string;
  arrowPoints: string;
}

function getDistance([startX, startY]: CourtPoint, [endX, endY]: CourtPoint): number {
  return Math.hypot(endX - startX, endY - startY);
}

/** Returns a unit vector, or the zero vector for equal points. */
function getDirection(start: CourtPoint, end: CourtPoint): CourtPoint {
  const distance = getDistance(start, end) || 1;
  return [(end[0] - start[0]) / distance, (end[1] - start[1]) / distance];
}

function translatePoint([x, y]: CourtPoint, [directionX, directionY]: CourtPoint, distance: number): CourtPoint {
  return [x + directionX * distance, y + directionY * distance];
}

function getNormal([x, y]: CourtPoint): CourtPoint {
  return [-y, x];
}

function interpolatePoint(start: CourtPoint, end: CourtPoint, fraction: number): CourtPoint {
  return [start[0] + (end[0] - start[0]) * fraction, start[1] + (end[1] - start[1]) * fraction];
}

/** The mean of the incoming and outgoing directions. It shrinks at a sharp turn, which keeps a cut sharp. */
function getTangent(points: CourtPoint[], index: number): CourtPoint {
  const incoming = getDirection(points[Math.max(index - 1, 0)], points[index]);
  const outgoing = getDirection(points[index], points[Math.min(index + 1, points.length - 1)]);
  return interpolatePoint(incoming, outgoing, 0.5);
}

/** De Casteljau's algorithm. */
function evaluateBezier(controlPoints: CourtPoint[], fraction: number): CourtPoint {
  if (controlPoints.length === 1) return controlPoints[0];
  const reducedPoints = controlPoints
    .slice(1)
    .map((end, index) => interpolatePoint(controlPoints[index], end, fraction));
  return evaluateBezier(reducedPoints, fraction);
}

/** Samples a smooth curve through `points` about every `SAMPLE_SPACING`. */
function sampleCurve(points: CourtPoint[]): CourtPoint[] {
  return points.slice(1).flatMap((end, index) => {
    const start = points[index];
    const distance = getDistance(start, end);
    const handleLength = Math.min(distance / 3, MAX_HANDLE_LENGTH);
    const controlPoints = [
      start,
      translatePoint(start, getTangent(points, index), handleLength),
      translatePoint(end, getTangent(points, index + 1), -handleLength),
      end,
    ];
    const sampleCount = Math.ceil(distance / SAMPLE_SPACING);
    return range(sampleCount).map((sampleIndex) => evaluateBezier(controlPoints, sampleIndex / sampleCount));
  });
}

/** Applies the wave that denotes a dribble. It flattens toward the arrowhead. */
function applyWave(samples: CourtPoint[]): CourtPoint[] {
  let traveledDistance = 0;
  return samples.map((sample, index) => {
    traveledDistance += getDistance(samples[Math.max(index - 1, 0)], sample);
    const fade = Math.min(1, ((samples.length - 1 - index) * SAMPLE_SPACING) / WAVE_LENGTH);
    const offset = fade * WAVE_AMPLITUDE * Math.sin((2 * Math.PI * traveledDistance) / WAVE_LENGTH);
    return translatePoint(sample, getNormal(getTangent(samples, index)), offset);
  });
}

function formatPoints(points: CourtPoint[]): string {
  return points.map(([x, y]) => `${x.toFixed(2)},${y.toFixed(2)}`).join(' ');
}

export function buildMovementShape({ kind, points }: DiagramPath): MovementShape {
  const end = points[points.length - 1];
  const samples = [points[0], ...sampleCurve(points)];
  while (samples.length > 1 && getDistance(samples[samples.length - 1], end) < END_GAP + ARROW_LENGTH) samples.pop();

  const arrowBase = samples[samples.length - 1];
  const direction = getDirection(arrowBase, end);
  return {
    linePoints: formatPoints(kind === 'dribble' ? applyWave(samples) : samples),
    arrowPoints: formatPoints([
      translatePoint(arrowBase, direction, ARROW_LENGTH),
      translatePoint(arrowBase, getNormal(direction), ARROW_HALF_WIDTH),
      translatePoint(arrowBase, getNormal(direction), -ARROW_HALF_WIDTH),
    ]),
  };
}

/** Returns how much of the court to draw, measured from the baseline. */
export function getVisibleLength({ spots, cones, paths }: DrillDiagram): number {
  const allPoints = [...spots, ...cones, ...paths.flatMap((path) => path.points)];
  return clamp(Math.max(...allPoints.map(([, y]) => y)) + VISIBLE_MARGIN, MIN_VISIBLE_LENGTH, HALF_COURT_FT.length);
}
