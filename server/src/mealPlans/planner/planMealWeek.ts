import { type Athlete, type DayContext, getProratedBudget, type MealPlanSetup } from '@hoopfed/core';
import { pick } from 'es-toolkit';

import type { FoodTable } from '../../foods/foodTable';
import { createRandom } from '../../random';
import { buildMealPlan, type MealPlanHeader, type MealPlanResult } from './buildMealPlan';
import { buildCatalog } from './catalog';
import { buildMealGroups } from './mealGroups';
import { buildInitialMeals, optimizeMeals, type SearchSpace } from './search';
import { buildTimetable } from './timetable';

export interface MealWeekRequest {
  planId: string;
  profileId: string;
  athlete: Athlete;
  setup: MealPlanSetup;
  /** Monday through Sunday. */
  days: readonly DayContext[];
  /** Days before this index get no meals. */
  shoppingDay: number;
  timeZone: string;
  foodTable: FoodTable;
  /** A 32-bit integer. Equal requests give equal plans. */
  seed: number;
}

/** In penalty points per US dollar. */
const BASE_COST_WEIGHT = 0.15;
/** While the week is over budget, the search repeats with each stage that could close the gap. */
const SAVING_STAGES = [
  { costWeight: 0.8, maxCostToBudgetRatio: 1.2 },
  { costWeight: 3, maxCostToBudgetRatio: Infinity },
];
/** A random penalty per dish, up to this value, makes each seed favor different dishes. */
const MAX_DISH_BIAS = 2;
const CHEAPEST_WEEK_NOTE = 'It’s the cheapest full week we found, and your portions stay full size.';
const CHEAPEST_PARTIAL_WEEK_NOTE = 'It’s the cheapest plan we found, and whole packs leave food for next week.';

export function planMealWeek({
  planId,
  profileId,
  athlete,
  setup,
  days,
  shoppingDay,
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
    shoppingDay,
    days: days.map(({ date, load, targets }) => ({
      date,
      load,
      targets: pick(targets, ['kcal', 'proteinG', 'carbsG']),
    })),
  };
  const { dishes, sides } = buildCatalog(setup, foodTable);
  const weekTimes = days
    .flatMap((day, dayIndex) => buildTimetable(day, dayIndex, timeZone))
    .filter((time) => time.day >= shoppingDay);
  const groups = buildMealGroups(weekTimes, dishes, header);
  const random = createRandom(seed);
  const dishBiases = new Map(dishes.map((dish) => [dish, MAX_DISH_BIAS * random.nextFraction()]));
  const space: SearchSpace = { goals: header, groups, sides, dishBiases, random };

  let meals = optimizeMeals(buildInitialMeals(space), space, BASE_COST_WEIGHT);
  let cheapestResult = buildMealPlan(header, meals);
  for (const { costWeight, maxCostToBudgetRatio } of SAVING_STAGES) {
    const { isOverBudget, estCost } = cheapestResult.plan;
    if (!isOverBudget || estCost / getProratedBudget(header) > maxCostToBudgetRatio) continue;
    meals = optimizeMeals(meals, space, costWeight);
    const result = buildMealPlan(header, meals);
    if (result.plan.estCost < cheapestResult.plan.estCost) cheapestResult = result;
  }

  const { plan, shopping } = cheapestResult;
  const note = shoppingDay > 0 ? CHEAPEST_PARTIAL_WEEK_NOTE : CHEAPEST_WEEK_NOTE;
  const budgetMessage = plan.isOverBudget ? `${plan.budgetMessage} ${note}` : plan.budgetMessage;
  return { plan: { ...plan, budgetMessage }, shopping };
}
