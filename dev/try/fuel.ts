import {
  addLocalDays,
  athleteSchema,
  dayIndexSchema,
  type EventTiming,
  type EventType,
  getDayContext,
  getInstant,
  listWeekDates,
  mealPlanSetupSchema,
  PREVIOUS_SUNDAY_INDEX,
} from '@hoopfed/core';
import { z } from 'zod';

import { loadFoodTable } from '../../server/src/foods/foodTable';
import { type MealWeekRequest, planMealWeek } from '../../server/src/mealPlans/planner';
import type { TryCommand } from './main';

/** A fixed Monday, so that equal input gives equal output. */
const WEEK_START = '2027-01-04';
const TIME_ZONE = 'UTC';
const NIL_UUID = '00000000-0000-0000-0000-000000000000';

const setupFields = mealPlanSetupSchema.shape;
const setupSchema = mealPlanSetupSchema.extend({
  stores: setupFields.stores.default([]),
  currency: z.string().trim().toUpperCase().pipe(setupFields.currency).default('USD'),
  cookEffort: z
    .string()
    .overwrite((text) =>
      text
        .trim()
        .toLowerCase()
        .replace(/[\s-]+/g, '_'),
    )
    .pipe(setupFields.cookEffort)
    .default('some'),
  likes: setupFields.likes.default([]),
  dietary: setupFields.dietary.default([]),
});

const playerSchema = athleteSchema.extend({ level: athleteSchema.shape.level.default('college') });

const timeSchema = z.iso.time({ precision: -1, error: 'Expected a time as HH:mm.' });
const scheduleSchema = z.object({
  gameDays: z.array(dayIndexSchema).default([]),
  gameTimes: z.array(timeSchema).default(['19:00']),
  practiceDays: z.array(dayIndexSchema).default([]),
  practiceTimes: z.array(timeSchema).default(['17:00']),
  drillDays: z.array(dayIndexSchema).default([]),
  seed: z.int32().default(1),
});

function createEvents(type: EventType, dayIndexes: number[], times: string[]): EventTiming[] {
  return dayIndexes.flatMap((dayIndex) => {
    const localDate = addLocalDays(WEEK_START, dayIndex);
    return times.map((time) => ({ type, localDate, startsAt: getInstant(localDate, time, TIME_ZONE) }));
  });
}

export function parseMealWeekRequest(input: unknown): MealWeekRequest {
  const athlete = playerSchema.parse(input);
  const { gameDays, gameTimes, practiceDays, practiceTimes, drillDays, seed } = scheduleSchema.parse(input);
  const events = [
    ...createEvents('game', gameDays, gameTimes),
    ...createEvents('practice', practiceDays, practiceTimes),
  ];
  return {
    planId: NIL_UUID,
    profileId: NIL_UUID,
    athlete,
    setup: setupSchema.parse(input),
    days: listWeekDates(WEEK_START).map((date, dayIndex) =>
      getDayContext({ date, athlete, events, hasDrills: drillDays.includes(dayIndex) }),
    ),
    shoppingDay: PREVIOUS_SUNDAY_INDEX,
    timeZone: TIME_ZONE,
    foodTable: loadFoodTable(),
    seed,
  };
}

export function createCommand(): TryCommand {
  return {
    processLine: (line) => {
      const { plan, shopping } = planMealWeek(parseMealWeekRequest(JSON.parse(line)));
      return { ...plan, shopping };
    },
  };
}
