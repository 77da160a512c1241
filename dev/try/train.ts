import {
  dayIndexSchema,
  DEFAULT_HAS_HOOP,
  levelSchema,
  LIMITS,
  MINIMUM_AGE,
  positionSchema,
  trainingSetupSchema,
} from '@hoopfed/core';
import { z } from 'zod';

import { planTrainingWeek, type TrainingWeekRequest } from '../../server/src/training/planner';
import type { TryCommand } from './main';
import { buildEvents, normalizeEnumValue, WEEK_START } from './weekInput';

const EVENT_TIMES = ['19:00'];

const inputSchema = trainingSetupSchema.partial({ hasHoop: true }).extend({
  position: z.string('Pick your position.').trim().toUpperCase().pipe(positionSchema),
  level: z.preprocess(normalizeEnumValue, levelSchema),
  location: z.preprocess(normalizeEnumValue, trainingSetupSchema.shape.location),
  focus: z.preprocess(normalizeEnumValue, trainingSetupSchema.shape.focus),
  gameDays: z.array(dayIndexSchema).default([]),
  practiceDays: z.array(dayIndexSchema).default([]),
  trainingDays: z.array(dayIndexSchema).default([]),
  age: z.int().min(MINIMUM_AGE).default(25),
  weightKg: z.number().min(LIMITS.weightKg.min).max(LIMITS.weightKg.max).default(85),
  seed: z.int32().default(1),
});

/** Builds the request of a player's first week, planned on its Monday. */
export function parseTrainingRequest(input: unknown): TrainingWeekRequest {
  const { days, sessionMin, location, focus, hasHoop, gameDays, practiceDays, ...player } = inputSchema.parse(input);
  return {
    ...player,
    setup: { days, sessionMin, location, focus, hasHoop: hasHoop ?? DEFAULT_HAS_HOOP[location] },
    weekStart: WEEK_START,
    firstDayIndex: 0,
    events: [...buildEvents('game', gameDays, EVENT_TIMES), ...buildEvents('practice', practiceDays, EVENT_TIMES)],
    currentWeek: null,
    previousWeek: null,
    recentGames: [],
  };
}

export function createCommand(): TryCommand {
  return { processLine: (line) => planTrainingWeek(parseTrainingRequest(JSON.parse(line))) };
}
