import { z } from 'zod';

import { dayIndexSchema, instantSchema, localDateSchema } from '../common';
import { drillSchema } from './drill';
import { trainingPlanSchema } from './plan';
import { trainingSetupSchema } from './setup';

/** `weekStart` defaults to the current week, and `hasHoop` to `DEFAULT_HAS_HOOP`. */
export const trainingPlanInputSchema = trainingSetupSchema
  .extend({ weekStart: localDateSchema })
  .partial({ weekStart: true, hasHoop: true });
export type TrainingPlanInput = z.infer<typeof trainingPlanInputSchema>;

export const planWithDrillsSchema = trainingPlanSchema.extend({ drills: z.array(drillSchema) });
export type PlanWithDrills = z.infer<typeof planWithDrillsSchema>;

/** `completedAt` is the time of a completion that was queued offline. It defaults to the time of the request. */
export const drillCompletionInputSchema = z.object({ completedAt: instantSchema.optional() });

export const drillSwapOptionSchema = drillSchema.omit({ id: true, planId: true, profileId: true });
export type DrillSwapOption = z.infer<typeof drillSwapOptionSchema>;

export const drillSwapInputSchema = drillSchema.pick({ libraryId: true });

export const sessionMoveInputSchema = z.object({ fromDayIndex: dayIndexSchema, toDayIndex: dayIndexSchema });
export type SessionMoveInput = z.infer<typeof sessionMoveInputSchema>;
