import { sumNutrients } from '@hoopfed/core';
import { assert, describe, expect, it } from 'vitest';

import { TARGET_NUTRIENTS } from '../../../core/src/score/mealThresholds';
import { TIP_FOODS } from '../../../core/src/score/tipFoods';
import { loadFoodTable } from '../foods/foodTable';

function getTableFood(foodId: string) {
  const food = loadFoodTable().findFood(foodId);
  assert(food, `foodId "${foodId}" is not in the food table.`);
  return food;
}

describe.each(TARGET_NUTRIENTS)('tip foods for %s', (nutrient) => {
  it.each(TIP_FOODS[nutrient])('$foodId has the diet tags of the food table', ({ foodId, dietTags }) => {
    expect(dietTags.toSorted()).toEqual(getTableFood(foodId).dietTags?.toSorted());
  });
});

describe.each(['carbs', 'protein'] as const)('%s in a serving', (nutrient) => {
  it.each(TIP_FOODS[nutrient])('$foodId is within 1 g of the food table', ({ foodId, servingGrams, nutrientGrams }) => {
    const expected = sumNutrients([{ grams: servingGrams, per100g: getTableFood(foodId).per100g }])[`${nutrient}G`];
    expect(Math.abs(nutrientGrams - expected)).toBeLessThan(1);
  });
});

it.each(TIP_FOODS.produce)('$foodId is a fruit or a vegetable in the food table', ({ foodId }) => {
  expect(['fruit', 'vegetable']).toContain(getTableFood(foodId).category);
});
