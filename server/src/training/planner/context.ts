import type { WeekPhase } from '@hoopfed/core';

import type { LibraryDrill } from '../../../data/drills';
import { buildCalendar, type CalendarDay } from './calendar';
import { listPrescriptions, type Prescription } from './dose';
import { listEligibleDrills } from './eligibility';
import { getJumpLimit, getYouthLimit, type YouthLimit } from './limits';
import { getWeekPhase } from './progression';
import type { TrainingWeekRequest } from './types';
import { findWeakSplit, type WeakSplit } from './weakSplit';

/** An eligible drill with its allowed doses for this player and week, shortest first. */
export interface Candidate {
  drill: LibraryDrill;
  prescriptions: Prescription[];
}

/** A request with the values derived from it. */
export interface WeekContext extends TrainingWeekRequest {
  phase: WeekPhase;
  calendar: CalendarDay[];
  /** Keyed by library id. */
  candidates: Map<string, Candidate>;
  previousLibraryIds: Set<string>;
  jumpLimit: number;
  youthLimit: YouthLimit | null;
  weakSplit: WeakSplit | null;
}

/** Pass `phase` when editing a stored week, whose phase must not change. */
export function createWeekContext(
  request: TrainingWeekRequest,
  phase: WeekPhase = getWeekPhase(request.previousWeek),
): WeekContext {
  const calendar = buildCalendar(request.weekStart, request.events);
  const candidates = new Map<string, Candidate>();
  for (const drill of listEligibleDrills(request)) {
    candidates.set(drill.id, { drill, prescriptions: listPrescriptions(drill, request.level, phase) });
  }
  return {
    ...request,
    phase,
    calendar,
    candidates,
    previousLibraryIds: new Set(request.previousWeek?.drills.map((drill) => drill.libraryId)),
    jumpLimit: getJumpLimit(request, calendar),
    youthLimit: getYouthLimit(request.age, calendar),
    weakSplit: findWeakSplit(request.recentGames, request.level),
  };
}
