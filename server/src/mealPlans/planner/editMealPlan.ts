import {
  type DietaryNeed,
  DomainError,
  type MealPlan,
  type MealSwap,
  type PlannedMealStatus,
  sumMacros,
} from '@hoopfed/core';
import { compact, sortBy, union } from 'es-toolkit';

import type { FoodTable } from '../../foods/foodTable';
import { buildMealPlan, type MealPlanResult } from './buildMealPlan';
import { buildCatalog, type SideOption } from './catalog';
import { canServeSide, fitsSlotAndEffort, hasTimeToCook } from './mealRules';
import { buildPlate, listPlateFoods, type Plate, type WeekMeal } from './plate';
import { restoreMeals } from './restoreMeals';
import { listRequiredAmounts } from './shoppingList';
import { WeekState } from './weekState';

interface MealEditRequest {
  plan: MealPlan;
  mealId: string;
  foodTable: FoodTable;
}

interface MealSwapRequest extends MealEditRequest {
  /** The profile's current needs. A swap meets these and the plan's own. */
  dietaryNeeds: readonly DietaryNeed[];
}

interface RatedPlate {
  plate: Plate;
  penalty: number;
  violation: number;
}

const MAX_SWAP_COUNT = 8;
const SWAP_COST_WEIGHT = 0.4;
const SWAP_VIOLATION_WEIGHT = 1000;
/** The margin between the planner's nutrition bounds and the documented ones. */
const MAX_SWAP_VIOLATION = 0.02;
/** Plates further than this fraction of the day's energy target from the replaced plate are not rated. */
const MAX_KCAL_CHANGE_RATIO = 0.06;

function getMeal(meals: WeekMeal[], mealId: string): WeekMeal {
  const meal = meals.find(({ time }) => time.id === mealId);
  if (!meal) throw new DomainError('not_found', 'That meal isn’t in this week’s plan.');
  return meal;
}

function getListedKeys(meals: WeekMeal[]): Set<string> {
  return new Set(listRequiredAmounts(meals).map(({ key }) => key));
}

function listSideCombinations(sides: SideOption[]): SideOption[][] {
  const listChoices = (category: SideOption['definition']['category']): SideOption[][] => [
    [],
    ...sides.filter((side) => side.definition.category === category).map((side) => [side]),
  ];
  const drinkChoices = listChoices('drink');
  return listChoices('food').flatMap((food) => drinkChoices.map((drink) => [...food, ...drink]));
}

/** Returns the best of `plates` for `meal` while every other meal stays unchanged, or null if none is valid. */
function findBestPlate(state: WeekState, meal: WeekMeal, plates: Plate[]): RatedPlate | null {
  let best: RatedPlate | null = null;
  for (const plate of plates) {
    state.tryChanges([{ meal, plate }], () => {
      const penalty = state.getPenalty(SWAP_VIOLATION_WEIGHT);
      if (best === null || penalty < best.penalty)
        best = { plate, penalty, violation: state.getDayViolation(meal.time.day) };
      return false;
    });
  }
  return best;
}

/** Returns the best plate of each dish that could replace the meal, best first. Sides add no shopping items. */
function rateReplacements({ plan, mealId, dietaryNeeds, foodTable }: MealSwapRequest, meals: WeekMeal[]): RatedPlate[] {
  const goals = { ...plan, dietary: union(plan.dietary, dietaryNeeds) };
  const catalog = buildCatalog(goals, foodTable);
  const state = new WeekState(meals, goals, { costWeight: SWAP_COST_WEIGHT });
  const meal = getMeal(state.meals, mealId);
  const { time, plate: currentPlate } = meal;
  const maxKcalChange = MAX_KCAL_CHANGE_RATIO * plan.days[time.day].targets.kcal;

  const listedKeys = getListedKeys(meals);
  const listedSides = catalog.sides.filter((side) => side.amounts.every(({ key }) => listedKeys.has(key)));

  const ratedPlates = catalog.dishes
    .filter(
      (dish) => dish.definition !== currentPlate.dish.definition && fitsSlotAndEffort(dish, time, plan.cookEffort),
    )
    .filter((dish) => hasTimeToCook(dish, time))
    .map((dish) => {
      const plates = listSideCombinations(listedSides.filter((side) => canServeSide(side, dish, time)))
        .flatMap((sides) => dish.servings.map((serving) => buildPlate(dish, serving, sides)))
        .filter((plate) => Math.abs(plate.nutrients.kcal - currentPlate.nutrients.kcal) <= maxKcalChange);
      return findBestPlate(state, meal, plates);
    });
  return sortBy(compact(ratedPlates), ['penalty']);
}

/** Lists the replacements that keep the day closest to its targets, best first. */
export function listMealSwaps(request: MealSwapRequest): MealSwap[] {
  const meals = restoreMeals(request.plan, request.foodTable);
  const { time } = getMeal(meals, request.mealId);
  const listedKeys = getListedKeys(meals);
  const ratedPlates = rateReplacements(request, meals);
  const maxViolation = Math.max(MAX_SWAP_VIOLATION, Math.min(...ratedPlates.map(({ violation }) => violation)));
  return ratedPlates
    .filter(({ violation }) => violation <= maxViolation)
    .slice(0, MAX_SWAP_COUNT)
    .map(({ plate }) => ({
      recipeId: plate.dish.definition.id,
      title: plate.dish.title,
      kind: plate.dish.definition.kind,
      minutes: plate.dish.definition.minutes,
      totals: sumMacros(listPlateFoods(plate)),
      isLiked: plate.dish.matchedLikes.length > 0,
      newItemCount: listRequiredAmounts([{ time, plate, status: 'planned' }]).filter(({ key }) => !listedKeys.has(key))
        .length,
    }));
}

/** Replaces one meal with `recipeId` and sets its status to `planned`. No other meal's food changes. */
export function applyMealSwap(request: MealSwapRequest & { recipeId: string }): MealPlanResult {
  const meals = restoreMeals(request.plan, request.foodTable);
  const replacement = rateReplacements(request, meals).find(
    ({ plate }) => plate.dish.definition.id === request.recipeId,
  );
  if (!replacement) throw new DomainError('conflict', 'That recipe doesn’t fit this meal. Pick another swap.');
  const meal = getMeal(meals, request.mealId);
  meal.plate = replacement.plate;
  meal.status = 'planned';
  return buildMealPlan(request.plan, meals);
}

export function setMealStatus({
  plan,
  mealId,
  status,
  foodTable,
}: MealEditRequest & { status: PlannedMealStatus }): MealPlanResult {
  const meals = restoreMeals(plan, foodTable);
  getMeal(meals, mealId).status = status;
  return buildMealPlan(plan, meals);
}
