import { type CourtPoint, type DiagramPath, type DrillDiagram, HALF_COURT_FT } from '@hoopfed/core';

/** Named court positions in feet. Left and right are those of a player who faces the rim. */
const LANDMARKS = {
  rim: [HALF_COURT_FT.rimX, HALF_COURT_FT.rimY],
  frontOfRim: [25, 9],
  midLane: [25, 13],
  freeThrowLine: [25, 19.5],
  top: [25, 29],
  halfCourt: [25, 45],
  leftLayup: [21.5, 8],
  rightLayup: [28.5, 8],
  leftBlock: [17.5, 9],
  rightBlock: [32.5, 9],
  leftDunker: [15, 3],
  rightDunker: [35, 3],
  leftShortCorner: [11, 5],
  rightShortCorner: [39, 5],
  leftMidWing: [12, 15],
  rightMidWing: [38, 15],
  leftElbow: [19, 19],
  rightElbow: [31, 19],
  leftCorner: [2, 4],
  rightCorner: [48, 4],
  leftWing: [7, 21],
  rightWing: [43, 21],
  leftSlot: [16, 28],
  rightSlot: [34, 28],
} satisfies Record<string, CourtPoint>;

type Waypoint = keyof typeof LANDMARKS | CourtPoint;
/** A movement through waypoints, or a shot from the player's current position. */
type RouteSegment = [kind: Exclude<DiagramPath['kind'], 'shot'>, ...waypoints: Waypoint[]] | 'shot';

function resolvePoint(waypoint: Waypoint): CourtPoint {
  return typeof waypoint === 'string' ? LANDMARKS[waypoint] : waypoint;
}

function createShotPath(origin: CourtPoint): DiagramPath {
  return { kind: 'shot', points: [origin, LANDMARKS.rim] };
}

/** Builds a diagram with one shot from each waypoint. */
export function drawShots(...waypoints: Waypoint[]): DrillDiagram {
  const spots = waypoints.map(resolvePoint);
  return { spots, cones: [], paths: spots.map(createShotPath) };
}

/** Builds a diagram in which each segment starts where the previous movement ended. */
export function drawRoute(start: Waypoint, segments: RouteSegment[], cones: Waypoint[] = []): DrillDiagram {
  const paths: DiagramPath[] = [];
  let position = resolvePoint(start);
  for (const segment of segments) {
    if (segment === 'shot') {
      paths.push(createShotPath(position));
      continue;
    }
    const [kind, ...waypoints] = segment;
    const points = [position, ...waypoints.map(resolvePoint)];
    paths.push({ kind, points });
    position = points[points.length - 1];
  }
  return { spots: [resolvePoint(start)], cones: cones.map(resolvePoint), paths };
}
