import { clamp } from 'es-toolkit';

import { LIMITS } from '../common';
import { type Food, stepPortion } from '../foods';
import { buildMealItem, resizeMealItem } from './items';
import { MAX_ALTERNATIVE_COUNT, type MealItem } from './schema';

/** A replacement inherits an amount only within this factor of its usual portion. */
const MAX_USUAL_PORTION_RATIO = 4;

/** One correction to a meal's item list. `index` refers to the list that the edit is applied to. */
export type ItemEdit =
  | { type: 'add'; item: MealItem }
  | { type: 'remove'; index: number }
  | { type: 'confirm'; index: number }
  | { type: 'replace'; index: number; item: MealItem }
  | { type: 'step'; index: number; direction: 1 | -1 }
  | { type: 'resize'; index: number; grams: number }
  | { type: 'scale'; factor: number }
  | { type: 'replaceAll'; items: MealItem[] };

function clampGrams(grams: number): number {
  return clamp(Math.round(grams), 1, LIMITS.itemGrams);
}

/** Carries over the count of a shared household measure, or else the weight of a similar plain food. */
function getEquivalentGrams(item: MealItem, food: Food): number {
  const [portion] = food.portions;
  if (portion.unit === item.portion.unit) return (item.grams / item.portion.grams) * portion.grams;
  return food.category === item.category && food.category !== 'dish' ? item.grams : food.usualGrams;
}

/** The replaced food becomes the first alternative, so that the replacement is as easy to reverse. */
export function replaceItemFood(item: MealItem, food: Food): MealItem {
  if (food.id === item.foodId) return { ...item, isUncertain: false };
  const equivalentGrams = getEquivalentGrams(item, food);
  const ratio = equivalentGrams / food.usualGrams;
  const isPlausible = ratio >= 1 / MAX_USUAL_PORTION_RATIO && ratio <= MAX_USUAL_PORTION_RATIO;
  const otherFoodIds = [item.foodId, ...item.alternativeFoodIds].filter((foodId) => foodId !== food.id);
  return buildMealItem(food, {
    grams: isPlausible ? clampGrams(equivalentGrams) : food.usualGrams,
    alternativeFoodIds: otherFoodIds.slice(0, MAX_ALTERNATIVE_COUNT),
    labelPosition: item.labelPosition,
  });
}

function updateItem(items: MealItem[], index: number, buildItem: (item: MealItem) => MealItem): MealItem[] {
  return items.map((item, itemIndex) => (itemIndex === index ? buildItem(item) : item));
}

/** A food that is already listed gains the added grams. */
function addItem(items: MealItem[], addedItem: MealItem): MealItem[] {
  const index = items.findIndex((item) => item.foodId === addedItem.foodId);
  if (index === -1) return [...items, addedItem];
  return updateItem(items, index, (item) => resizeMealItem(item, clampGrams(item.grams + addedItem.grams)));
}

export function applyItemEdit(items: MealItem[], edit: ItemEdit): MealItem[] {
  switch (edit.type) {
    case 'add':
      return addItem(items, edit.item);
    case 'remove':
      return items.filter((_item, index) => index !== edit.index);
    case 'confirm':
      return updateItem(items, edit.index, (item) => ({ ...item, isUncertain: false }));
    case 'replace':
      return updateItem(items, edit.index, () => edit.item);
    case 'step':
      return updateItem(items, edit.index, (item) =>
        resizeMealItem(item, stepPortion(item.grams, item.portion, edit.direction)),
      );
    case 'resize':
      return updateItem(items, edit.index, (item) => resizeMealItem(item, edit.grams));
    case 'scale':
      return items.map((item) => resizeMealItem(item, clampGrams(item.grams * edit.factor)));
    case 'replaceAll':
      return edit.items;
  }
}

/** Copies `items` for another meal, without the fields that describe the original photo. */
export function copyMealItems(items: readonly MealItem[]): MealItem[] {
  return items.map((item) => ({ ...item, alternativeFoodIds: [], labelPosition: null, isUncertain: false }));
}
