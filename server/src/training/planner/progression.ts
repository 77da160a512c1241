import { isDrillCompleted, WEEK_PHASES, type WeekPhase } from '@hoopfed/core';

import type { TrainingWeek } from './types';

/** The share of the previous week's drills that must be completed for the phase to advance. */
export const STEP_UP_COMPLETION_RATE = 0.8;

export function getWeekPhase(previousWeek: TrainingWeek | null): WeekPhase {
  if (!previousWeek || previousWeek.phase === 'deload') return 'build_1';
  const completedCount = previousWeek.drills.filter(isDrillCompleted).length;
  if (completedCount === 0) return 'build_1';
  if (completedCount / previousWeek.drills.length < STEP_UP_COMPLETION_RATE) return previousWeek.phase;
  return WEEK_PHASES[WEEK_PHASES.indexOf(previousWeek.phase) + 1];
}
