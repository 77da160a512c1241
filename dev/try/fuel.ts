import {
  athleteSchema,
  dayIndexSchema,
  getDayContext,
  listWeekDates,
  mealPlanSetupSchema,
  PREVIOUS_SUNDAY_INDEX,
} from '@hoopfed/core';
import { z } from 'zod';

import { loadFoodTable } from '../../server/src/foods/foodTable';
import { type MealWeekRequest, planMealWeek } from '../../server/src/mealPlans/planner';
import type { TryCommand } from './main';
import { buildEvents, normalizeEnumValue, TIME_ZONE, WEEK_START } from './weekInput';

const NIL_UUID = '00000000-0000-0000-0000-000000000000';

const setupFields = mealPlanSetupSchema.shape;
const setupSchema = mealPlanSetupSchema.extend({
  stores: setupFields.stores.default([]),
  currency: z.string().trim().toUpperCase().pipe(setupFields.currency).default('USD'),
  cookEffort: z.preprocess(normalizeEnumValue, setupFields.cookEffort).default('some'),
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

export function parseMealWeekRequest(input: unknown): MealWeekRequest {
  const athlete = playerSchema.parse(input);
  const { gameDays, gameTimes, practiceDays, practiceTimes, drillDays, seed } = scheduleSchema.parse(input);
  const events = [...buildEvents('game', gameDays, gameTimes), ...buildEvents('practice', practiceDays, practiceTimes)];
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
