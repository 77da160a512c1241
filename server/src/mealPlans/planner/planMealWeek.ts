import type { Athlete, DayContext, MealPlanSetup } from '@hoopfed/core';
import { pick } from 'es-toolkit';

import type { FoodTable } from '../../foods/foodTable';
import { buildMealPlan, type MealPlanHeader, type MealPlanResult } from './buildMealPlan';
import { buildCatalog } from './catalog';
import { buildMealGroups } from './mealGroups';
import { createRandom } from './random';
import { buildInitialMeals, optimizeMeals, type SearchSpace } from './search';
import { buildTimetable } from './timetable';

export interface MealWeekRequest {
  planId: string;
  profileId: string;
  athlete: Athlete;
  setup: MealPlanSetup;
  /** Monday through Sunday. */
  days: readonly DayContext[];
  timeZone: string;
  foodTable: FoodTable;
  /** A 32-bit integer. Equal requests give equal plans. */
  seed: number;
}

/** In penalty points per US dollar. The search repeats with each higher weight while the week is over budget. */
const BASE_COST_WEIGHT = 0.15;
const OVER_BUDGET_COST_WEIGHTS = [0.8, 2.5];
const CHEAPEST_WEEK_NOTE = 'It’s the cheapest full week we found, and your portions stay full size.';

export function planMealWeek({
  planId,
  profileId,
  athlete,
  setup,
  days,
  timeZone,
  foodTable,
  seed,
}: MealWeekRequest): MealPlanResult {
  const header: MealPlanHeader = {
    ...setup,
    id: planId,
    profileId,
    weekStart: days[0].date,
    weightKg: athlete.weightKg,
    days: days.map(({ date, load, targets }) => ({
      date,
      load,
      targets: pick(targets, ['kcal', 'proteinG', 'carbsG']),
    })),
  };
  const { dishes, sides } = buildCatalog(setup, foodTable);
  const weekTimes = days.flatMap((day, dayIndex) => buildTimetable(day, dayIndex, timeZone));
  const groups = buildMealGroups(weekTimes, dishes, setup.cookEffort);
  const space: SearchSpace = { goals: header, groups, sides, random: createRandom(seed) };

  let meals = optimizeMeals(buildInitialMeals(space), space, BASE_COST_WEIGHT);
  let cheapestResult = buildMealPlan(header, meals);
  for (const costWeight of OVER_BUDGET_COST_WEIGHTS) {
    if (!cheapestResult.plan.isOverBudget) break;
    meals = optimizeMeals(meals, space, costWeight);
    const result = buildMealPlan(header, meals);
    if (result.plan.estCost < cheapestResult.plan.estCost) cheapestResult = result;
  }

  const { plan, shopping } = cheapestResult;
  const budgetMessage = plan.isOverBudget ? `${plan.budgetMessage} ${CHEAPEST_WEEK_NOTE}` : plan.budgetMessage;
  return { plan: { ...plan, budgetMessage }, shopping };
}
