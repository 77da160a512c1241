import { z } from 'zod';

import { dayIndexSchema, idSchema, localDateSchema } from '../common';
import { levelSchema, positionSchema } from '../profile';
import { trainingSetupSchema } from './setup';

/** The four-week cycle in order: three building weeks, then a lighter one. */
export const WEEK_PHASES = ['build_1', 'build_2', 'build_3', 'deload'] as const;
export type WeekPhase = (typeof WEEK_PHASES)[number];

/** In ascending order of load. */
export const SESSION_INTENSITIES = ['light', 'moderate', 'hard'] as const;
export type SessionIntensity = (typeof SESSION_INTENSITIES)[number];

export const trainingSessionSchema = z.object({
  dayIndex: dayIndexSchema,
  theme: z.string(),
  intensity: z.enum(SESSION_INTENSITIES),
  /** One or two user-facing sentences on why the session looks as it does. */
  note: z.string(),
});
export type TrainingSession = z.infer<typeof trainingSessionSchema>;

/** One player's week. Its drills are separate `Drill` records that reference it by `planId`. */
export const trainingPlanSchema = trainingSetupSchema.extend({
  id: idSchema,
  profileId: idSchema,
  weekStart: localDateSchema,
  position: positionSchema,
  level: levelSchema,
  phase: z.enum(WEEK_PHASES),
  /** User-facing sentences about the whole week, such as a limit that shortened or dropped a session. */
  notices: z.array(z.string()),
  /** Ordered by `dayIndex`, with at most one session per day. */
  sessions: z.array(trainingSessionSchema),
});
export type TrainingPlan = z.infer<typeof trainingPlanSchema>;
