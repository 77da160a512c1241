import { ADULT_AGE, type Level } from '@hoopfed/core';
import { sumBy } from 'es-toolkit';

import type { CalendarDay } from './calendar';
import type { TrainingWeekRequest } from './types';

const HOUR_MINUTES = 60;
const YOUTH_JUMP_LIMIT = 60;
const ADULT_JUMP_LIMITS: Record<Level, number> = { rec: 60, high_school: 60, college: 100, semi_pro: 100, pro: 120 };
const HEAVY_PLAYER_KG = 100;
const HEAVY_PLAYER_JUMP_FACTOR = 0.75;
const BUSY_WEEK_GAME_COUNT = 2;
const BUSY_WEEK_JUMP_FACTOR = 0.5;
const HARD_SURFACE_JUMP_FACTOR = 0.5;

/** Events have no end time, so each counts as `eventMinutes`: the longest practice advised for the age band. */
const YOUTH_AGE_BANDS = [
  { maxAge: 14, weeklyHours: 10, eventMinutes: 90 },
  { maxAge: ADULT_AGE - 1, weeklyHours: 14, eventMinutes: 120 },
];

export interface YouthLimit {
  /** The weekly maximum of games, practices and drills together. */
  weeklyHours: number;
  /** The part of `weeklyHours` that games and practices leave for drills. */
  drillMinutes: number;
}

/** Returns null for an adult. */
export function getYouthLimit(age: number, calendar: readonly CalendarDay[]): YouthLimit | null {
  const ageBand = YOUTH_AGE_BANDS.find(({ maxAge }) => age <= maxAge);
  if (!ageBand) return null;
  const scheduledMinutes = sumBy(calendar, (day) => day.eventCount) * ageBand.eventMinutes;
  const drillMinutes = Math.max(0, ageBand.weeklyHours * HOUR_MINUTES - scheduledMinutes);
  return { weeklyHours: ageBand.weeklyHours, drillMinutes };
}

/** Returns the maximum number of jump landings per session. */
export function getJumpLimit(request: TrainingWeekRequest, calendar: readonly CalendarDay[]): number {
  let jumpLimit = request.age < ADULT_AGE ? YOUTH_JUMP_LIMIT : ADULT_JUMP_LIMITS[request.level];
  if (request.weightKg > HEAVY_PLAYER_KG) jumpLimit *= HEAVY_PLAYER_JUMP_FACTOR;
  if (sumBy(calendar, (day) => day.gameCount) >= BUSY_WEEK_GAME_COUNT) jumpLimit *= BUSY_WEEK_JUMP_FACTOR;
  if (request.setup.location === 'outdoor') jumpLimit *= HARD_SURFACE_JUMP_FACTOR;
  return Math.floor(jumpLimit);
}
