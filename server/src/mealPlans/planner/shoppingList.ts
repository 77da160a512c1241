import { AISLES, type DietaryNeed, formatPurchase, type ShoppingLine } from '@hoopfed/core';
import { round, sortBy, uniq, upperFirst } from 'es-toolkit';

import type { Ingredient } from '../../../data/recipes';
import {
  buildAmount,
  countPacks,
  getIngredient,
  type IngredientAmount,
  isPantryStaple,
  mergeAmounts,
} from './ingredients';
import { listPlateServings, type WeekMeal } from './plate';

const PRODUCT_LABELS: Record<DietaryNeed, string> = {
  vegetarian: 'vegetarian',
  vegan: 'vegan',
  halal: 'halal',
  kosher: 'kosher',
  gluten_free: 'gluten-free',
  dairy_free: 'dairy-free',
  nut_allergy: 'nut-free',
};
const NEEDS_IMPLIED_BY_VEGAN: DietaryNeed[] = ['vegetarian', 'dairy_free'];

function getItemName(
  { name, pluralName = name, shopName = pluralName, labelChecks = [] }: Ingredient,
  needs: DietaryNeed[],
): string {
  const labels = labelChecks
    .filter(
      (need) =>
        needs.includes(need) &&
        !(needs.includes('vegan') && NEEDS_IMPLIED_BY_VEGAN.includes(need) && labelChecks.includes('vegan')),
    )
    .map((need) => PRODUCT_LABELS[need]);
  return upperFirst(labels.length > 0 ? `${shopName} (${labels.join(', ')})` : shopName);
}

function buildShoppingLine(amount: IngredientAmount, needs: DietaryNeed[], priceFactor: number): ShoppingLine {
  const ingredient = getIngredient(amount.key);
  const { pack, measure, aisle } = ingredient;
  const purchase = {
    packCount: countPacks(amount.qty, pack.qty),
    packName: pack.name,
    packQty: pack.qty,
    unit: measure.unit,
  };
  const isPantry = isPantryStaple(ingredient);
  return {
    ingredientKey: amount.key,
    name: getItemName(ingredient, needs),
    qty: formatPurchase(purchase, 'metric'),
    purchase,
    required: buildAmount(amount),
    aisle,
    isPantry,
    estCost: isPantry ? null : round(purchase.packCount * pack.priceUsd * priceFactor, 2),
  };
}

export function listRequiredAmounts(meals: readonly WeekMeal[]): IngredientAmount[] {
  const servings = meals.filter((meal) => meal.status === 'planned').flatMap((meal) => listPlateServings(meal.plate));
  return mergeAmounts(servings.flatMap((serving) => serving.amounts));
}

/** Returns one line per ingredient, ordered by aisle and name. */
export function buildShoppingList(meals: readonly WeekMeal[], priceFactor: number): ShoppingLine[] {
  const needs = uniq(meals.flatMap((meal) => meal.plate.dish.adaptedFor));
  const lines = listRequiredAmounts(meals).map((amount) => buildShoppingLine(amount, needs, priceFactor));
  return sortBy(lines, [(line) => AISLES.indexOf(line.aisle), 'name']);
}
