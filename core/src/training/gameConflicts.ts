import { addLocalDays, countDaysBetween, type LocalDate } from '../common';
import type { Drill } from './drill';
import type { TrainingPlan } from './plan';
import { isDrillCompleted, listDrillsOnDate } from './sessionProgress';

/**
 * Returns the date of the first unfinished session from `today` on that is not light and is within a day of one of
 * `gameDates`. The planner never builds such a session, so the game was added after the plan.
 */
export function findGameConflictDate(
  { weekStart, sessions }: TrainingPlan,
  drills: readonly Drill[],
  gameDates: readonly LocalDate[],
  today: LocalDate,
): LocalDate | undefined {
  return sessions
    .filter((session) => session.intensity !== 'light')
    .map((session) => addLocalDays(weekStart, session.dayIndex))
    .filter((date) => date >= today && !listDrillsOnDate(drills, date).every(isDrillCompleted))
    .find((date) => gameDates.some((gameDate) => Math.abs(countDaysBetween(date, gameDate)) <= 1));
}
