import { randomUUID } from 'node:crypto';

import {
  addLocalDays,
  assertPro,
  DAYS_PER_WEEK,
  DEFAULT_HAS_HOOP,
  type Drill,
  type DrillSwapOption,
  type GameLog,
  getAge,
  getDayIndex,
  getLocalDate,
  getWeekStart,
  type LocalDate,
  type PlanWithDrills,
  type Profile,
  resolveWeekStart,
  type ScheduleEvent,
  type SessionMoveInput,
  type TrainingPlan,
  type TrainingPlanInput,
  trainingSetupSchema,
} from '@hoopfed/core';
import { differenceBy, differenceWith, isEqual, omit, orderBy, sortBy } from 'es-toolkit';

import {
  listDrillSwaps,
  moveSession,
  swapDrill,
  type TrainingWeek,
  type TrainingWeekRequest,
  type WeekEditRequest,
} from './planner';

/** One player's records at `now`. They must cover last week through the Monday after next week. */
export interface TrainingHistory {
  now: Date;
  profile: Profile;
  trainingPlans: TrainingPlan[];
  drills: Drill[];
  scheduleEvents: ScheduleEvent[];
  gameLogs: GameLog[];
}

/** A week after a change, with the writes that store it. */
export interface WeekUpdate {
  plan: TrainingPlan;
  drills: Drill[];
  changedDrills: Drill[];
  deletedDrillIds: string[];
}

/** Edits use a constant seed, so that a listed swap is still offered when the player picks it. */
const EDIT_SEED = 1;

function findStoredWeek({ trainingPlans, drills }: TrainingHistory, weekStart: LocalDate): PlanWithDrills | null {
  const plan = trainingPlans.find((candidate) => candidate.weekStart === weekStart);
  return plan ? attachDrills(plan, drills) : null;
}

function attachDrills(plan: TrainingPlan, drills: Drill[]): PlanWithDrills {
  const planDrills = drills.filter((drill) => drill.planId === plan.id);
  return { ...plan, drills: sortBy(planDrills, ['dayIndex', 'order']) };
}

/** Throws a `DomainError` unless the player is Pro and `input.weekStart` starts the current or the next week. */
export function buildWeekRequest(
  history: TrainingHistory,
  input: TrainingPlanInput,
  seed: number,
): TrainingWeekRequest {
  const { profile } = history;
  assertPro(profile);
  const today = getLocalDate(history.now, profile.timeZone);
  const weekStart = resolveWeekStart(input.weekStart, profile, history.now);
  const hasHoop = input.hasHoop ?? DEFAULT_HAS_HOOP[input.location];
  return {
    seed,
    position: profile.position,
    level: profile.level,
    weightKg: profile.weightKg,
    age: getAge(profile.birthDate, today),
    trainingDays: profile.trainingDays,
    setup: trainingSetupSchema.parse({ ...input, hasHoop }),
    weekStart,
    firstDayIndex: weekStart === getWeekStart(today) ? getDayIndex(today) : 0,
    events: sortBy(history.scheduleEvents, ['startsAt', 'id']),
    currentWeek: findStoredWeek(history, weekStart),
    previousWeek: findStoredWeek(history, addLocalDays(weekStart, -DAYS_PER_WEEK)),
    recentGames: orderBy(history.gameLogs, ['playedOn', 'id'], ['desc']),
  };
}

/** An edit keeps the position and level for which `plan` was built, even if the profile has changed since. */
function buildEditRequest(history: TrainingHistory, plan: TrainingPlan): WeekEditRequest {
  return {
    ...buildWeekRequest(history, plan, EDIT_SEED),
    position: plan.position,
    level: plan.level,
    currentWeek: attachDrills(plan, history.drills),
  };
}

/** Converts the planner's `week` to records. A stored plan and its remaining drills keep their ids. */
export function buildWeekUpdate(
  history: TrainingHistory,
  request: TrainingWeekRequest,
  week: TrainingWeek,
): WeekUpdate {
  const { setup, weekStart, position, level } = request;
  const { phase, notices, sessions } = week;
  const storedWeek = findStoredWeek(history, weekStart);
  const storedDrills = storedWeek?.drills ?? [];
  const planId = storedWeek?.id ?? randomUUID();
  const profileId = history.profile.id;
  const drills = week.drills.map((draft) => ({ ...draft, id: draft.id ?? randomUUID(), planId, profileId }));
  return {
    plan: { ...setup, id: planId, profileId, weekStart, position, level, phase, notices, sessions },
    drills,
    changedDrills: differenceWith(drills, storedDrills, isEqual),
    deletedDrillIds: differenceBy(storedDrills, drills, (drill) => drill.id).map((drill) => drill.id),
  };
}

export function listSwapOptions(history: TrainingHistory, plan: TrainingPlan, drillId: string): DrillSwapOption[] {
  return listDrillSwaps(buildEditRequest(history, plan), drillId).map((draft) => omit(draft, ['id']));
}

/** The replacement takes over `drillId`, so the two drills together can earn XP only once. */
export function buildSwapUpdate(
  history: TrainingHistory,
  plan: TrainingPlan,
  drillId: string,
  libraryId: string,
): WeekUpdate {
  const request = buildEditRequest(history, plan);
  const week = swapDrill(request, drillId, libraryId);
  const drills = week.drills.map((draft) => ({ ...draft, id: draft.id ?? drillId }));
  return buildWeekUpdate(history, request, { ...week, drills });
}

export function buildMoveUpdate(
  history: TrainingHistory,
  plan: TrainingPlan,
  { fromDayIndex, toDayIndex }: SessionMoveInput,
): WeekUpdate {
  const request = buildEditRequest(history, plan);
  return buildWeekUpdate(history, request, moveSession(request, fromDayIndex, toDayIndex));
}
