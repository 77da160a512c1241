import { createRandom } from '../../random';
import { createWeekContext, type WeekContext } from './context';
import { sortWeek } from './drafts';
import { layOutWeek, type WeekLayout } from './layout';
import { listNotices } from './notices';
import type { SearchState } from './selectionScore';
import { buildSession } from './sessionBuilder';
import { describeSession } from './sessionText';
import type { DrillDraft, RuleViolation, TrainingWeek, TrainingWeekRequest } from './types';
import { findWeekViolations } from './weekRules';

const MAX_ATTEMPTS = 40;

export interface SearchResult {
  week: TrainingWeek;
  violations: RuleViolation[];
}

/** Repeats a randomized construction until it has no violations, and otherwise returns the result with the fewest. */
export function searchWeek(seed: number, runAttempt: (search: SearchState) => SearchResult): SearchResult {
  const random = createRandom(seed);
  let bestResult = runAttempt({ random, attemptIndex: 0 });
  for (let attemptIndex = 1; attemptIndex < MAX_ATTEMPTS && bestResult.violations.length > 0; attemptIndex++) {
    const result = runAttempt({ random, attemptIndex });
    if (result.violations.length < bestResult.violations.length) bestResult = result;
  }
  return bestResult;
}

/** Adds the sessions and notices to `drills`, which must include `layout.keptDrills`. */
export function assembleWeek(context: WeekContext, layout: WeekLayout, drills: DrillDraft[]): TrainingWeek {
  const scheduledSessions = [...layout.lockedSessions, ...layout.slots];
  const newSessions = layout.slots.map((slot) => describeSession(context, slot, scheduledSessions, drills));
  return sortWeek({
    phase: context.phase,
    notices: listNotices(context, layout),
    sessions: [...layout.lockedSessions, ...newSessions],
    drills,
  });
}

/** Builds or rebuilds a week with the built-in planner. The result depends only on `request`. */
export function planTrainingWeek(request: TrainingWeekRequest): TrainingWeek {
  const context = createWeekContext(request);
  const layout = layOutWeek(context);
  return searchWeek(request.seed, (search) => {
    let drills = layout.keptDrills;
    for (const slot of layout.slots) {
      const sessionDrills = buildSession(context, slot, drills, search);
      drills = [...drills.filter((drill) => drill.dayIndex !== slot.dayIndex), ...sessionDrills];
    }
    const week = assembleWeek(context, layout, drills);
    return { week, violations: findWeekViolations(context, week, layout.slots) };
  }).week;
}
