import { combinations, maxBy, sumBy } from 'es-toolkit';

import { hasRestDay, isGameDay, isNearGame } from './calendar';
import type { WeekContext } from './context';
import { listDayIndexes } from './drafts';

const DAY_SCORES = {
  /** Outweighs every other term, so a game day is used only when no other day is left. */
  game: -10_000,
  started: 500,
  preferred: 30,
  practice: -8,
  nearGame: -5,
  consecutive: -4,
  /** Applied per day index, so ties resolve to earlier days. */
  lateInWeek: -0.1,
};

function scoreDay(context: WeekContext, dayIndex: number, sessionDays: number[], startedDays: number[]): number {
  const day = context.calendar[dayIndex];
  let score = dayIndex * DAY_SCORES.lateInWeek;
  if (isGameDay(day)) score += DAY_SCORES.game;
  if (startedDays.includes(dayIndex)) score += DAY_SCORES.started;
  if (context.trainingDays.includes(dayIndex)) score += DAY_SCORES.preferred;
  if (day.eventCount > 0) score += DAY_SCORES.practice;
  if (isNearGame(day)) score += DAY_SCORES.nearGame;
  for (let previousDay = dayIndex - 1; sessionDays.includes(previousDay); previousDay--) {
    score += DAY_SCORES.consecutive;
  }
  return score;
}

/**
 * Returns the best-scoring set of at most `maxCount` session days in ascending order. It is smaller when too
 * few days remain, or when a minor would train on a game day or be left without a rest day.
 */
export function selectDays(
  context: WeekContext,
  maxCount: number,
  lockedDays: number[],
  startedDays: number[],
): number[] {
  const { calendar, firstDayIndex, youthLimit } = context;
  const openDays = calendar
    .slice(firstDayIndex)
    .filter((day) => !lockedDays.includes(day.dayIndex) && !(youthLimit && isGameDay(day)));
  for (let dayCount = Math.min(maxCount, openDays.length); dayCount > 0; dayCount--) {
    const options = combinations(listDayIndexes(openDays), dayCount).filter(
      (days) => !youthLimit || hasRestDay(calendar, [...lockedDays, ...startedDays, ...days]),
    );
    const bestOption = maxBy(options, (days) =>
      sumBy(days, (dayIndex) => scoreDay(context, dayIndex, [...lockedDays, ...days], startedDays)),
    );
    if (bestOption) return bestOption;
  }
  return [];
}
