import {
  getProratedBudget,
  type MealPlan,
  type MealPlanDay,
  type MealPlanSetup,
  PLANNED_MEAL_STATUS_LABELS,
  type PlannedMeal,
  type Recipe,
  type ShoppingLine,
  type Side,
  sumMacros,
} from '@hoopfed/core';
import { sumBy, uniq } from 'es-toolkit';

import { type Batch, buildBatches, listBatchAmounts } from './batches';
import type { SideOption } from './catalog';
import { buildRecipeIngredient } from './ingredients';
import { listPlateFoods, type WeekMeal } from './plate';
import { buildPrepGuide } from './prepGuide';
import { describeBudget, describeStoreEffect, getPriceFactor } from './pricing';
import { buildShoppingList } from './shoppingList';
import { describeMealSource, type MealSource } from './storageNotes';

export interface MealPlanResult {
  plan: MealPlan;
  shopping: ShoppingLine[];
}

/** The fields of a plan that do not depend on its meals. */
export interface MealPlanHeader
  extends MealPlanSetup, Pick<MealPlan, 'id' | 'profileId' | 'weekStart' | 'weightKg' | 'shoppingDay'> {
  days: Omit<MealPlanDay, 'totals'>[];
}

function buildRecipe({ plate }: WeekMeal, batchMeals: WeekMeal[]): Recipe {
  const { definition, title, steps, adaptedFor, substitutions } = plate.dish;
  const { kcal, ...macros } = sumMacros(plate.serving.foods);
  return {
    id: definition.id,
    title,
    kind: definition.kind,
    minutes: definition.minutes,
    servings: batchMeals.length,
    servingScale: plate.serving.scale,
    ingredients: listBatchAmounts(batchMeals).map(buildRecipeIngredient),
    steps,
    adaptedFor,
    substitutions,
    kcal,
    macros,
  };
}

function buildSide({ definition, title, serving }: SideOption): Side {
  return {
    id: definition.id,
    title,
    servingScale: serving.scale,
    ingredients: serving.amounts.map(buildRecipeIngredient),
  };
}

function buildPlannedMeal(meal: WeekMeal, batches: Batch[]): PlannedMeal {
  const { time, plate, status } = meal;
  const batch = batches.find(({ meals }) => meals.includes(meal));
  const source: MealSource = batch
    ? describeMealSource(meal, batch)
    : { source: 'fresh', leftoverOfMealId: null, sourceNote: PLANNED_MEAL_STATUS_LABELS[status], storageNote: null };
  const foods = listPlateFoods(plate);
  return {
    ...time,
    status,
    recipe: buildRecipe(meal, batch?.meals ?? [meal]),
    sides: plate.sides.map(buildSide),
    ...source,
    dietTags: uniq(plate.dietTags),
    foods: foods.map(({ foodId, grams }) => ({ foodId, grams })),
    totals: sumMacros(foods),
  };
}

/** Derives the stored plan, with its batches, prep guide and shopping list, from `meals` in time order. */
export function buildMealPlan(header: MealPlanHeader, meals: readonly WeekMeal[]): MealPlanResult {
  const batches = buildBatches(meals, header.shoppingDay);
  const shopping = buildShoppingList(meals, getPriceFactor(header));
  const estCost = Math.ceil(sumBy(shopping, (line) => line.estCost ?? 0));
  const plan = {
    ...header,
    days: header.days.map((day, dayIndex) => {
      const dayMeals = meals.filter((meal) => meal.time.day === dayIndex);
      return { ...day, totals: sumMacros(dayMeals.flatMap((meal) => listPlateFoods(meal.plate))) };
    }),
    meals: meals.map((meal) => buildPlannedMeal(meal, batches)),
    prep: buildPrepGuide(batches, header.id),
    estCost,
    isOverBudget: estCost > getProratedBudget(header),
    budgetMessage: describeBudget(estCost, header),
    storeMessage: describeStoreEffect(header.stores),
  };
  return { plan, shopping };
}
