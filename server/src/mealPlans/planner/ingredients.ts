import type { Amount, RecipeIngredient } from '@hoopfed/core';

import { type Ingredient, type IngredientKey, INGREDIENTS } from '../../../data/recipes';

/** `qty` is in the unit of the ingredient's measure. */
export interface IngredientAmount {
  key: IngredientKey;
  qty: number;
}

export function getIngredient(key: IngredientKey): Ingredient {
  return INGREDIENTS[key];
}

export function isPantryStaple(ingredient: Ingredient): boolean {
  return ingredient.aisle === 'Pantry staples';
}

export function countPacks(qty: number, packQty: number): number {
  return Math.ceil(qty / packQty);
}

/** Sums the quantities of equal keys, in order of first occurrence. */
export function mergeAmounts(amounts: readonly IngredientAmount[]): IngredientAmount[] {
  const qtyByKey = new Map<IngredientKey, number>();
  for (const { key, qty } of amounts) qtyByKey.set(key, (qtyByKey.get(key) ?? 0) + qty);
  return [...qtyByKey].map(([key, qty]) => ({ key, qty }));
}

export function buildAmount({ key, qty }: IngredientAmount): Amount {
  const { unit, gramsPerCup = null } = getIngredient(key).measure;
  return { qty, unit, gramsPerCup };
}

export function buildRecipeIngredient(amount: IngredientAmount): RecipeIngredient {
  const { name, pluralName = name } = getIngredient(amount.key);
  return { name: amount.qty > 1 ? pluralName : name, ...buildAmount(amount) };
}
