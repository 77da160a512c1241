import {
  addLocalDays,
  dayIndexSchema,
  DEFAULT_HAS_HOOP,
  type EventTiming,
  type EventType,
  getInstant,
  levelSchema,
  LIMITS,
  MINIMUM_AGE,
  positionSchema,
  trainingSetupSchema,
} from '@hoopfed/core';
import { snakeCase } from 'es-toolkit';
import { z } from 'zod';

import { planTrainingWeek, type TrainingWeekRequest } from '../../server/src/training/planner';
import type { TryCommand } from './main';

/** A fixed Monday, so that equal input gives equal output. */
const WEEK_START = '2027-01-04';
const EVENT_TIME = '19:00';

/** Converts spellings such as "High school" and "semi-pro" to enum values. */
function normalizeEnumValue(value: unknown): unknown {
  return typeof value === 'string' ? snakeCase(value) : value;
}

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

function createEvents(type: EventType, dayIndexes: number[]): EventTiming[] {
  return dayIndexes.map((dayIndex) => {
    const localDate = addLocalDays(WEEK_START, dayIndex);
    return { type, localDate, startsAt: getInstant(localDate, EVENT_TIME, 'UTC') };
  });
}

/** Builds the request of a player's first week, planned on its Monday. */
export function parseTrainingRequest(input: unknown): TrainingWeekRequest {
  const { days, sessionMin, location, focus, hasHoop, gameDays, practiceDays, ...player } = inputSchema.parse(input);
  return {
    ...player,
    setup: { days, sessionMin, location, focus, hasHoop: hasHoop ?? DEFAULT_HAS_HOOP[location] },
    weekStart: WEEK_START,
    firstDayIndex: 0,
    events: [...createEvents('game', gameDays), ...createEvents('practice', practiceDays)],
    currentWeek: null,
    previousWeek: null,
    recentGames: [],
  };
}

export function createCommand(): TryCommand {
  return { processLine: (line) => planTrainingWeek(parseTrainingRequest(JSON.parse(line))) };
}
