import type { Food, Meal, MealItem } from '@hoopfed/core';
import { orderBy, uniqBy } from 'es-toolkit';

/** Builds a food from the values that `item` carries, with the logged amount as its usual portion. */
function convertItemToFood({ foodId, name, category, per100g, portion, grams }: MealItem): Food {
  return { id: foodId, name, aliases: [], category, per100g, portions: [portion], usualGrams: grams, dietTags: null };
}

function getFoodSetKey({ items }: Meal): string {
  return items
    .map((item) => item.foodId)
    .sort()
    .join();
}

/** Returns the latest scored meal of each distinct set of foods, newest first. */
export function listRecentMeals(meals: readonly Meal[]): Meal[] {
  const scoredMeals = meals.filter((meal) => meal.status === 'scored');
  return uniqBy(orderBy(scoredMeals, ['takenAt'], ['desc']), getFoodSetKey);
}

/** Keeps the order of `meals`, and omits detections that the player never confirmed. */
export function listRecentFoods(meals: readonly Meal[]): Food[] {
  const items = meals.flatMap((meal) => meal.items).filter((item) => !item.isUncertain);
  return uniqBy(items, (item) => item.foodId).map(convertItemToFood);
}
