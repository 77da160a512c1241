import { ADULT_AGE, DAYS_PER_WEEK, type SessionIntensity, type TrainingSession } from '@hoopfed/core';

import { isGameDay, isNearGame } from './calendar';
import type { WeekContext } from './context';
import type { SessionSlot } from './types';

const LENGTH_TOLERANCE = 0.1;
const DELOAD_LENGTH_FACTOR = 0.7;
const GAME_DAY_MINUTES = 30;
const MIN_HARD_SESSION_MINUTES = 30;
/** Shortened session lengths are multiples of this value. */
export const LENGTH_STEP_MINUTES = 5;

export type ScheduledSession = Pick<TrainingSession, 'dayIndex' | 'intensity'>;

/** `limitMinutes` is a strict maximum that the length tolerance may not exceed. */
export function createSlot(
  { dayIndex, intensity }: ScheduledSession,
  targetMinutes: number,
  limitMinutes = Infinity,
): SessionSlot {
  const toleranceMinutes = Math.floor(targetMinutes * LENGTH_TOLERANCE);
  return {
    dayIndex,
    intensity,
    targetMinutes,
    minMinutes: targetMinutes - toleranceMinutes,
    maxMinutes: Math.min(targetMinutes + toleranceMinutes, limitMinutes),
  };
}

function roundToLengthStep(minutes: number): number {
  return Math.round(minutes / LENGTH_STEP_MINUTES) * LENGTH_STEP_MINUTES;
}

/** Returns the session length for the week's phase, before the game-day and youth limits. */
export function getPhaseMinutes({ phase, setup }: WeekContext): number {
  return phase === 'deload' ? roundToLengthStep(setup.sessionMin * DELOAD_LENGTH_FACTOR) : setup.sessionMin;
}

/** Returns the session length on `dayIndex`, before the youth limit. */
export function getDayMinutes(context: WeekContext, dayIndex: number): number {
  const phaseMinutes = getPhaseMinutes(context);
  return isGameDay(context.calendar[dayIndex]) ? Math.min(phaseMinutes, GAME_DAY_MINUTES) : phaseMinutes;
}

/** Reconstructs the slot of a stored session from its current length, which a limit may have shortened. */
export function inferSlot(context: WeekContext, session: ScheduledSession, currentMinutes: number): SessionSlot {
  const fullSlot = createSlot(session, getPhaseMinutes(context));
  return currentMinutes >= fullSlot.minMinutes ? fullSlot : createSlot(session, roundToLengthStep(currentMinutes));
}

function getHardSessionLimit(context: WeekContext): number {
  const { phase, age, level, setup } = context;
  if (getPhaseMinutes(context) < MIN_HARD_SESSION_MINUTES) return 0;
  if (phase === 'deload') return 1;
  const playerLimit = age < ADULT_AGE || level === 'rec' ? 2 : 3;
  return Math.min(playerLimit, Math.ceil(setup.days / 2));
}

export function listHardDays(sessions: readonly ScheduledSession[]): number[] {
  return sessions.filter((session) => session.intensity === 'hard').map((session) => session.dayIndex);
}

/** Returns the highest intensity allowed on `dayIndex`. An entry of `sessions` on that day is ignored. */
export function getMaxIntensity(
  context: WeekContext,
  dayIndex: number,
  sessions: readonly ScheduledSession[],
): SessionIntensity {
  const day = context.calendar[dayIndex];
  if (isNearGame(day)) return 'light';
  if (day.eventCount > 0) return 'moderate';
  const hardDays = listHardDays(sessions).filter((hardDay) => hardDay !== dayIndex);
  if (hardDays.length >= getHardSessionLimit(context)) return 'moderate';
  const previousHardDays = listHardDays(context.previousWeek?.sessions ?? []).map((hardDay) => hardDay - DAYS_PER_WEEK);
  const isAdjacentToHardDay = [...previousHardDays, ...hardDays].some((hardDay) => Math.abs(hardDay - dayIndex) === 1);
  return isAdjacentToHardDay ? 'moderate' : 'hard';
}
