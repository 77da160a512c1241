import {
  LEVELS,
  POSITIONS,
  SESSION_LENGTHS_MIN,
  sumDrillMinutes,
  TRAINING_DAY_COUNTS,
  TRAINING_FOCUSES,
} from '@hoopfed/core';

import { parseTrainingRequest } from '../../dev/try/train';
import { planTrainingWeek } from '../../server/src/training/planner';
import { isWorkingDrill, listSessionDrills } from '../../server/src/training/planner/drafts';

const COMPLETED_AT = '2027-01-04T18:00:00.000Z';
const DEFAULT_INPUT = {
  position: 'PG',
  level: 'college',
  days: 3,
  sessionMin: 60,
  location: 'court',
  focus: 'shooting',
};

/** `input` overrides the fields of a `try train` line, and `overrides` those of the resulting request. */
export function createRequest(input = {}, overrides = {}) {
  return { ...parseTrainingRequest({ ...DEFAULT_INPUT, ...input }), ...overrides };
}

export function planWeek(input = {}, overrides = {}) {
  return planTrainingWeek(createRequest(input, overrides));
}

/** Returns `week` as the database would: every drill has an id, and those matching `isCompleted` are completed. */
export function storeWeek(week, isCompleted = (_drill, _index) => false) {
  const drills = week.drills.map((drill, index) => ({
    ...drill,
    id: `drill-${index}`,
    completedAt: isCompleted(drill, index) ? COMPLETED_AT : null,
  }));
  return { ...week, drills };
}

export function listSessionMinutes(week) {
  return week.sessions.map((session) => sumDrillMinutes(listSessionDrills(week.drills, session.dayIndex)));
}

/** Returns the distinct working drills in both weeks as a share of those in the week with fewer. */
export function getOverlap(firstWeek, secondWeek) {
  const [firstIds, secondIds] = [firstWeek, secondWeek].map(
    (week) => new Set(week.drills.filter(isWorkingDrill).map((drill) => drill.libraryId)),
  );
  return [...firstIds].filter((id) => secondIds.has(id)).length / Math.min(firstIds.size, secondIds.size);
}

/** Lists every combination of position, level, days, length and focus, except for the fields in `fixedFields`. */
export function listInputs(fixedFields) {
  const valuesByField = {
    position: POSITIONS,
    level: LEVELS,
    days: TRAINING_DAY_COUNTS,
    sessionMin: SESSION_LENGTHS_MIN,
    focus: TRAINING_FOCUSES,
  };
  let inputs = [fixedFields];
  for (const [field, values] of Object.entries(valuesByField)) {
    if (field in fixedFields) continue;
    inputs = inputs.flatMap((input) => values.map((value) => ({ ...input, [field]: value })));
  }
  return inputs;
}
