import { z } from 'zod';

/**
 * The half court on which diagrams are drawn, in feet. The baseline is the top edge: `x` runs from
 * the left sideline (0) to the right sideline (50), and `y` from the baseline (0) to half court (47).
 */
export const HALF_COURT_FT = {
  width: 50,
  length: 47,
  rimX: 25,
  rimY: 5.25,
  backboardY: 4,
  laneWidth: 12,
  freeThrowLineY: 19,
  threePointRadius: 22,
} as const;

/** `[x, y]` in `HALF_COURT_FT` coordinates. */
const courtPointSchema = z.tuple([
  z.number().min(0).max(HALF_COURT_FT.width),
  z.number().min(0).max(HALF_COURT_FT.length),
]);
export type CourtPoint = z.infer<typeof courtPointSchema>;

const diagramPathSchema = z.object({
  /** `dribble` moves with the ball, `run` without it, `slide` in a defensive stance. `shot` is the ball's flight. */
  kind: z.enum(['dribble', 'run', 'slide', 'shot']),
  /** A polyline in travel order. */
  points: z.array(courtPointSchema).min(2),
});
export type DiagramPath = z.infer<typeof diagramPathSchema>;

export const drillDiagramSchema = z.object({
  /** Player positions. The first is the start; several are visited in array order. */
  spots: z.array(courtPointSchema).min(1),
  cones: z.array(courtPointSchema),
  paths: z.array(diagramPathSchema),
});
export type DrillDiagram = z.infer<typeof drillDiagramSchema>;
