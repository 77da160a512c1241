import { z } from 'zod';

import { dayIndexSchema, idSchema, instantSchema, localDateSchema } from '../common';
import { drillDiagramSchema } from './diagram';
import { TRAINING_FOCUSES } from './setup';

export const bodyRegionSchema = z.enum([
  'calves',
  'quads',
  'hamstrings',
  'glutes',
  'core',
  'shoulders',
  'arms',
  'forearms',
  'cardio',
]);
export type BodyRegion = z.infer<typeof bodyRegionSchema>;

/** The parts of a session in running order. `power` is jump training, and `recovery` is easy aerobic work and mobility. */
export const DRILL_BLOCKS = ['warmup', 'power', 'skill', 'strength', 'conditioning', 'recovery', 'cooldown'] as const;
export type DrillBlock = (typeof DRILL_BLOCKS)[number];

export const drillCategorySchema = z.enum(['warmup', 'power', ...TRAINING_FOCUSES, 'strength', 'mobility', 'cooldown']);
export type DrillCategory = z.infer<typeof drillCategorySchema>;

export const equipmentSchema = z.enum([
  'ball',
  'hoop',
  'cones',
  'wall',
  'dumbbells',
  'barbell',
  'bench',
  'band',
  'medicine_ball',
  'pull_up_bar',
  'bike',
]);
export type Equipment = z.infer<typeof equipmentSchema>;

/** One prescribed drill. It copies its library entry, so it can be displayed offline. */
export const drillSchema = z.object({
  id: idSchema,
  planId: idSchema,
  profileId: idSchema,
  dayIndex: dayIndexSchema,
  localDate: localDateSchema,
  /** The zero-based index within the session. */
  order: z.int().min(0),
  libraryId: z.string(),
  name: z.string(),
  block: z.enum(DRILL_BLOCKS),
  /** What the drill trains. Drills of one category are adjacent in a session, so it can head a list section. */
  category: drillCategorySchema,
  /** One sentence on what the drill is and what it builds. `setup` and `steps` hold the procedure. */
  instructions: z.string(),
  sets: z.int().min(1),
  /** Reps per set. Exactly one of `reps` and `seconds` is null. */
  reps: z.int().min(1).nullable(),
  /** What `reps` counts, as user-facing plural text such as "makes" or "reps each side". Null for timed sets. */
  repUnit: z.string().nullable(),
  /** Work time per set. */
  seconds: z.int().min(1).nullable(),
  /** Rest between sets. */
  restSeconds: z.int().min(0),
  /** The whole duration: set-up, work and rest. */
  minutes: z.int().min(1),
  /** Maximal-effort landings over all sets. Ordinary jump shots and layups are not counted. */
  jumpCount: z.int().min(0),
  /** Ordered from the most to the least loaded. */
  bodyRegions: z.array(bodyRegionSchema).min(1),
  equipment: z.array(equipmentSchema),
  setup: z.string(),
  steps: z.array(z.string()),
  cues: z.array(z.string()),
  mistake: z.string(),
  easier: z.string(),
  harder: z.string(),
  diagram: drillDiagramSchema.nullable(),
  completedAt: instantSchema.nullable(),
});
export type Drill = z.infer<typeof drillSchema>;
