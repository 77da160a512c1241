import { randomUUID } from 'node:crypto';

import {
  addLocalDays,
  DAYS_PER_WEEK,
  type MealPlan,
  type MealPlanInput,
  type PlanWithShopping,
  resolveWeekStart,
} from '@hoopfed/core';

import type { AppDependencies } from '../dependencies';
import { loadPlayerHistory } from '../meals/history';
import { generateSeed } from '../random';
import { type PlayerTransaction, runPlayerTransaction } from '../sync/playerTransaction';
import { deleteRecords, getRecord, listRecords, listRecordsBetween, saveRecords } from '../sync/records';
import type { MealPlanResult } from './planner';
import { buildPlayerWeek, type MealEditTarget, mergeShoppingItems } from './planRecords';

async function savePlan(
  transaction: PlayerTransaction,
  result: MealPlanResult,
  storedPlan: MealPlan | undefined,
): Promise<PlanWithShopping> {
  const storedItems = await listRecords(transaction, 'shoppingItems', 'plan_id = $2', [result.plan.id]);
  const { items, changedItems, deletedItemIds } = mergeShoppingItems(result, storedPlan, storedItems, randomUUID);
  await saveRecords(transaction, 'mealPlans', [result.plan]);
  await deleteRecords(transaction, 'shoppingItems', deletedItemIds);
  await saveRecords(transaction, 'shoppingItems', changedItems);
  return { ...result.plan, shopping: items };
}

/** A rebuild keeps the id of the week's stored plan. */
export function buildAndSavePlan(
  dependencies: AppDependencies,
  profileId: string,
  { weekStart: requestedWeekStart, ...setup }: MealPlanInput,
): Promise<PlanWithShopping> {
  return runPlayerTransaction(dependencies, profileId, async (transaction) => {
    const weekStart = resolveWeekStart(requestedWeekStart, transaction.profile, transaction.now);
    const storedPlan = (await listRecordsBetween(transaction, 'mealPlans', weekStart, weekStart)).at(0);
    const result = buildPlayerWeek({
      history: await loadPlayerHistory(transaction, weekStart, addLocalDays(weekStart, DAYS_PER_WEEK - 1)),
      planId: storedPlan?.id ?? randomUUID(),
      storedPlan,
      weekStart,
      now: transaction.now,
      setup,
      foodTable: dependencies.foods,
      seed: generateSeed(),
    });
    return savePlan(transaction, result, storedPlan);
  });
}

export function editAndSavePlan(
  dependencies: AppDependencies,
  profileId: string,
  { id: planId, mealId }: { id: string; mealId: string },
  applyEdit: (target: MealEditTarget) => MealPlanResult,
): Promise<PlanWithShopping> {
  return runPlayerTransaction(dependencies, profileId, async (transaction) => {
    const plan = await getRecord(transaction, 'mealPlans', planId);
    const result = applyEdit({ profile: transaction.profile, plan, mealId, foodTable: dependencies.foods });
    return savePlan(transaction, result, plan);
  });
}
