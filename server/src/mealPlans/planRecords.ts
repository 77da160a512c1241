import {
  assertPro,
  countCoveredDays,
  getDayContext,
  getDayContextInput,
  getShoppingDay,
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
  type ShoppingLine,
} from '@hoopfed/core';
import { differenceBy, differenceWith, isEqual, union } from 'es-toolkit';

import type { FoodTable } from '../foods/foodTable';
import { applyMealSwap, listMealSwaps, type MealPlanResult, planMealWeek, setMealStatus } from './planner';

interface WeekBuildRequest {
  history: PlayerHistory;
  planId: string;
  /** The week's plan before a rebuild. */
  storedPlan: MealPlan | undefined;
  weekStart: LocalDate;
  now: Date;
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

type CheckedState = Pick<ShoppingItem, 'checked' | 'ownedPackCount'>;

const UNCHECKED_STATE: CheckedState = { checked: false, ownedPackCount: 0 };

/** Adds the days of `storedPlan` that precede the result's `shoppingDay`, unchanged. */
function keepEarlierDays({ plan, shopping }: MealPlanResult, storedPlan: MealPlan): MealPlanResult {
  const days = plan.days.map((day, dayIndex) => (dayIndex < plan.shoppingDay ? storedPlan.days[dayIndex] : day));
  const earlierMeals = storedPlan.meals.filter((meal) => meal.day < plan.shoppingDay);
  return { plan: { ...plan, days, meals: [...earlierMeals, ...plan.meals] }, shopping };
}

/** Plans the days from `now` on. The plan meets the profile's dietary needs even if `setup.dietary` omits them. */
export function buildPlayerWeek({
  history,
  storedPlan,
  weekStart,
  now,
  setup,
  ...request
}: WeekBuildRequest): MealPlanResult {
  const { profile } = history;
  assertPro(profile);
  const result = planMealWeek({
    ...request,
    shoppingDay: getShoppingDay(weekStart, now, profile.timeZone),
    profileId: profile.id,
    athlete: pickAthlete(profile),
    timeZone: profile.timeZone,
    setup: { ...setup, dietary: union(setup.dietary, profile.dietaryNeeds) },
    days: listWeekDates(weekStart).map((date) => getDayContext(getDayContextInput(history, date))),
  });
  return storedPlan ? keepEarlierDays(result, storedPlan) : result;
}

export function listSwapOptions({ profile, ...target }: MealEditTarget): MealSwap[] {
  assertPro(profile);
  return listMealSwaps({ ...target, dietaryNeeds: profile.dietaryNeeds });
}

export function changeMealStatus({ profile, ...target }: MealEditTarget, status: PlannedMealStatus): MealPlanResult {
  assertPro(profile);
  return keepEarlierDays(setMealStatus({ ...target, status }), target.plan);
}

/** Idempotent: a meal that already has `recipeId` keeps its food. */
export function swapMeal(target: MealEditTarget, recipeId: string): MealPlanResult {
  const { profile, plan, mealId, foodTable } = target;
  assertPro(profile);
  const hasRecipe = plan.meals.some((meal) => meal.id === mealId && meal.recipe.id === recipeId);
  if (hasRecipe) return changeMealStatus(target, 'planned');
  const result = applyMealSwap({ plan, mealId, foodTable, recipeId, dietaryNeeds: profile.dietaryNeeds });
  return keepEarlierDays(result, plan);
}

/** The line stays checked only if the packs that the player has checked off still cover it. */
function getCheckedState(line: ShoppingLine, storedItem: ShoppingItem): CheckedState {
  const ownedPackCount = storedItem.checked ? storedItem.purchase.packCount : storedItem.ownedPackCount;
  const checked = ownedPackCount >= line.purchase.packCount;
  return { checked, ownedPackCount: checked ? 0 : ownedPackCount };
}

/**
 * A line whose `ingredientKey` is in `storedItems` keeps that item's `id`. A rebuild on a later day unchecks everything
 * but pantry staples, because the groceries may have been eaten.
 */
export function mergeShoppingItems(
  { plan, shopping }: MealPlanResult,
  storedPlan: MealPlan | undefined,
  storedItems: ShoppingItem[],
  createId: () => string,
): ShoppingUpdate {
  const storedItemsByKey = new Map(storedItems.map((item) => [item.ingredientKey, item]));
  const coversSameDays = storedPlan !== undefined && countCoveredDays(storedPlan) === countCoveredDays(plan);
  const items = shopping.map((line) => {
    const storedItem = storedItemsByKey.get(line.ingredientKey);
    const id = storedItem?.id ?? createId();
    const state = storedItem && (coversSameDays || line.isPantry) ? getCheckedState(line, storedItem) : UNCHECKED_STATE;
    return { ...line, ...state, id, planId: plan.id, profileId: plan.profileId, weekStart: plan.weekStart };
  });
  return {
    items,
    changedItems: differenceWith(items, storedItems, isEqual),
    deletedItemIds: differenceBy(storedItems, items, (item) => item.id).map((item) => item.id),
  };
}
