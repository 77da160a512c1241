import { round, sumBy } from 'es-toolkit';

import { createFieldError } from '../common';
import type { Food, Nutrients } from '../foods';
import type { Macros, MealItem, MealItemInput } from './schema';

export type WeighedFood = Pick<MealItem, 'grams' | 'per100g'>;

/** Returns unrounded totals. */
export function sumNutrients(items: readonly WeighedFood[]): Nutrients {
  const sumNutrient = (name: keyof Nutrients): number =>
    sumBy(items, (item) => (item.per100g[name] * item.grams) / 100);
  return {
    kcal: sumNutrient('kcal'),
    proteinG: sumNutrient('proteinG'),
    carbsG: sumNutrient('carbsG'),
    fatG: sumNutrient('fatG'),
    fiberG: sumNutrient('fiberG'),
    sugarG: sumNutrient('sugarG'),
  };
}

/** Returns totals rounded for storage. */
export function sumMacros(items: readonly WeighedFood[]): Macros {
  const { kcal, proteinG, carbsG, fatG } = sumNutrients(items);
  return { kcal: Math.round(kcal), proteinG: round(proteinG, 1), carbsG: round(carbsG, 1), fatG: round(fatG, 1) };
}

export function buildMealItem(food: Food, input: Partial<MealItemInput> = {}): MealItem {
  const { grams = food.usualGrams, alternativeFoodIds = [], labelPosition = null, isUncertain = false } = input;
  return {
    foodId: food.id,
    name: food.name,
    category: food.category,
    per100g: food.per100g,
    portion: food.portions[0],
    grams,
    alternativeFoodIds,
    labelPosition,
    isUncertain,
    ...sumMacros([{ grams, per100g: food.per100g }]),
  };
}

export function resizeMealItem(item: MealItem, grams: number): MealItem {
  return { ...item, grams, ...sumMacros([{ grams, per100g: item.per100g }]) };
}

/** Throws a `DomainError` for a `foodId` that `foods` does not contain. */
export function resolveMealItems(
  inputs: readonly MealItemInput[],
  foods: { findFood(id: string): Food | undefined },
): MealItem[] {
  return inputs.map((input) => {
    const food = foods.findFood(input.foodId);
    if (!food) throw createFieldError('items', 'One of these foods isn’t in our list. Replace it and try again.');
    return buildMealItem(food, input);
  });
}
