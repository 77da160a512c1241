import { type DietaryNeed, DomainError, type MealPlan, type PlannedMeal } from '@hoopfed/core';
import { compact, memoize, pick } from 'es-toolkit';

import type { FoodTable } from '../../foods/foodTable';
import { buildCatalog, type Catalog } from './catalog';
import { buildPlate, type WeekMeal } from './plate';

function restoreMeal(meal: PlannedMeal, catalog: Catalog): WeekMeal {
  const dish = catalog.dishes.find(({ definition }) => definition.id === meal.recipe.id);
  const serving = dish?.servings.find(({ scale }) => scale === meal.recipe.servingScale);
  const sides = compact(
    meal.sides.map((side) =>
      catalog.sides.find((option) => option.definition.id === side.id && option.serving.scale === side.servingScale),
    ),
  );
  if (!dish || !serving || sides.length < meal.sides.length) {
    throw new DomainError(
      'conflict',
      'Our recipes have changed since you built this week. Build it again to make changes.',
    );
  }
  return {
    time: pick(meal, ['id', 'day', 'slot', 'minuteOfDay', 'minutesUntilGame', 'isRecovery', 'timingNote']),
    plate: buildPlate(dish, serving, sides),
    status: meal.status,
  };
}

/** Converts the meals of a stored plan, from `shoppingDay` on, back to the planner's representation. */
export function restoreMeals({ meals, likes, shoppingDay }: MealPlan, foodTable: FoodTable): WeekMeal[] {
  const getCatalog = memoize((dietary: DietaryNeed[]) => buildCatalog({ dietary, likes }, foodTable), {
    getCacheKey: (dietary) => dietary.join(),
  });
  return meals
    .filter((meal) => meal.day >= shoppingDay)
    .map((meal) => restoreMeal(meal, getCatalog(meal.recipe.adaptedFor)));
}
