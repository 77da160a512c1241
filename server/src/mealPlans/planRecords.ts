import {
  addLocalDays,
  assertPro,
  createFieldError,
  DAYS_PER_WEEK,
  getDayContext,
  getDayContextInput,
  getLocalDate,
  getWeekStart,
  listWeekDates,
  type LocalDate,
  type MealPlan,
  type MealPlanSetup,
  type MealSwap,
  pickAthlete,
  type PlannedMealStatus,
  type PlayerHistory,
  type Profile,
  type ShoppingItem,
} from '@hoopfed/core';
import { differenceBy, differenceWith, isEqual, union } from 'es-toolkit';

import type { FoodTable } from '../foods/foodTable';
import { applyMealSwap, listMealSwaps, type MealPlanResult, planMealWeek, setMealStatus } from './planner';

interface WeekBuildRequest {
  history: PlayerHistory;
  planId: string;
  weekStart: LocalDate;
  setup: MealPlanSetup;
  foodTable: FoodTable;
  seed: number;
}

export interface MealEditTarget {
  profile: Profile;
  plan: MealPlan;
  mealId: string;
  foodTable: FoodTable;
}

/** A plan's shopping list after a change, with the writes that store it. */
interface ShoppingUpdate {
  items: ShoppingItem[];
  changedItems: ShoppingItem[];
  deletedItemIds: string[];
}

/** Throws a `DomainError` unless `requestedWeekStart` is undefined or starts the current or the next week. */
export function resolveWeekStart(requestedWeekStart: LocalDate | undefined, profile: Profile, now: Date): LocalDate {
  const currentWeekStart = getWeekStart(getLocalDate(now, profile.timeZone));
  const weekStart = requestedWeekStart ?? currentWeekStart;
  if (weekStart !== currentWeekStart && weekStart !== addLocalDays(currentWeekStart, DAYS_PER_WEEK)) {
    throw createFieldError('weekStart', 'You can only plan this week or next week, starting on its Monday.');
  }
  return weekStart;
}

/** The plan meets the profile's dietary needs even if `setup.dietary` omits them. */
export function buildPlayerWeek({ history, weekStart, setup, ...request }: WeekBuildRequest): MealPlanResult {
  const { profile } = history;
  assertPro(profile);
  return planMealWeek({
    ...request,
    profileId: profile.id,
    athlete: pickAthlete(profile),
    timeZone: profile.timeZone,
    setup: { ...setup, dietary: union(setup.dietary, profile.dietaryNeeds) },
    days: listWeekDates(weekStart).map((date) => getDayContext(getDayContextInput(history, date))),
  });
}

export function listSwapOptions({ profile, ...target }: MealEditTarget): MealSwap[] {
  assertPro(profile);
  return listMealSwaps({ ...target, dietaryNeeds: profile.dietaryNeeds });
}

export function changeMealStatus({ profile, ...target }: MealEditTarget, status: PlannedMealStatus): MealPlanResult {
  assertPro(profile);
  return setMealStatus({ ...target, status });
}

/** Idempotent: a meal that already has `recipeId` keeps its food. */
export function swapMeal(target: MealEditTarget, recipeId: string): MealPlanResult {
  const { profile, plan, mealId, foodTable } = target;
  assertPro(profile);
  const hasRecipe = plan.meals.some((meal) => meal.id === mealId && meal.recipe.id === recipeId);
  if (hasRecipe) return changeMealStatus(target, 'planned');
  return applyMealSwap({ plan, mealId, foodTable, recipeId, dietaryNeeds: profile.dietaryNeeds });
}

/** A line whose `ingredientKey` is in `storedItems` keeps that item's `id` and `checked` value. */
export function mergeShoppingItems(
  { plan, shopping }: MealPlanResult,
  storedItems: ShoppingItem[],
  createId: () => string,
): ShoppingUpdate {
  const storedItemsByKey = new Map(storedItems.map((item) => [item.ingredientKey, item]));
  const items = shopping.map((line) => {
    const { id, checked } = storedItemsByKey.get(line.ingredientKey) ?? { id: createId(), checked: false };
    return { ...line, id, checked, planId: plan.id, profileId: plan.profileId, weekStart: plan.weekStart };
  });
  return {
    items,
    changedItems: differenceWith(items, storedItems, isEqual),
    deletedItemIds: differenceBy(storedItems, items, (item) => item.id).map((item) => item.id),
  };
}
