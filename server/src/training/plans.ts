import {
  addLocalDays,
  DAYS_PER_WEEK,
  getLocalDate,
  getWeekStart,
  type PlanWithDrills,
  type TrainingPlan,
  type TrainingPlanInput,
} from '@hoopfed/core';
import { isEqual } from 'es-toolkit';

import type { AppDependencies } from '../dependencies';
import { rescoreMeals } from '../meals/history';
import { getProfile } from '../profile/queries';
import { generateSeed } from '../random';
import { type PlayerScope, type PlayerTransaction, runPlayerTransaction } from '../sync/playerTransaction';
import { deleteRecords, getRecord, listRecords, listRecordsBetween, saveRecords } from '../sync/records';
import { composeTrainingWeek, planTrainingWeek, RECENT_GAME_COUNT } from './planner';
import { buildWeekRequest, buildWeekUpdate, type TrainingHistory, type WeekUpdate } from './weekRecords';

export async function loadTrainingHistory(scope: PlayerScope, now: Date): Promise<TrainingHistory> {
  const profile = await getProfile(scope.database, scope.profileId, now);
  const currentWeekStart = getWeekStart(getLocalDate(now, profile.timeZone));
  const startDate = addLocalDays(currentWeekStart, -DAYS_PER_WEEK);
  const endDate = addLocalDays(currentWeekStart, 2 * DAYS_PER_WEEK);
  return {
    now,
    profile,
    trainingPlans: await listRecordsBetween(scope, 'trainingPlans', startDate, endDate),
    drills: await listRecordsBetween(scope, 'drills', startDate, endDate),
    scheduleEvents: await listRecordsBetween(scope, 'scheduleEvents', startDate, endDate),
    gameLogs: await listRecords(scope, 'gameLogs', 'TRUE ORDER BY played_on DESC, id DESC LIMIT $2', [
      RECENT_GAME_COUNT,
    ]),
  };
}

export async function getPlanOfDrill(scope: PlayerScope, drillId: string): Promise<TrainingPlan> {
  const { planId } = await getRecord(scope, 'drills', drillId);
  return getRecord(scope, 'trainingPlans', planId);
}

export async function saveWeekUpdate(transaction: PlayerTransaction, update: WeekUpdate): Promise<PlanWithDrills> {
  await saveRecords(transaction, 'trainingPlans', [update.plan]);
  await deleteRecords(transaction, 'drills', update.deletedDrillIds);
  await saveRecords(transaction, 'drills', update.changedDrills);
  await rescoreMeals(transaction);
  return { ...update.plan, drills: update.drills };
}

/** Composes the week before the transaction opens, so that a slow model server never holds the player's lock. */
export async function buildTrainingPlan(
  dependencies: AppDependencies,
  profileId: string,
  input: TrainingPlanInput,
): Promise<PlanWithDrills> {
  const { database, clock, modelServer } = dependencies;
  const seed = generateSeed();
  const initialHistory = await loadTrainingHistory({ database, profileId }, clock.getNow());
  const initialRequest = buildWeekRequest(initialHistory, input, seed);
  const composedWeek = await composeTrainingWeek(initialRequest, modelServer);

  return runPlayerTransaction(dependencies, profileId, async (transaction) => {
    const history = await loadTrainingHistory(transaction, transaction.now);
    const request = buildWeekRequest(history, input, seed);
    // A concurrent write, such as a completed drill, invalidates `composedWeek`.
    const week = isEqual(request, initialRequest) ? composedWeek : planTrainingWeek(request);
    return saveWeekUpdate(transaction, buildWeekUpdate(history, request, week));
  });
}
