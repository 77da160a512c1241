import { difference } from 'es-toolkit';
import { expect, test } from 'vitest';

import { loadFoodTable } from '../../../server/src/foods/foodTable';
import { MEAL_EXTRAS, SUGGESTED_FOOD_GROUPS } from './suggestedFoods';

test('every suggested food is in the catalog', () => {
  const suggestedIds = [
    ...Object.values(SUGGESTED_FOOD_GROUPS).flatMap((group) => group.foodIds),
    ...MEAL_EXTRAS.flatMap((extra) => [extra.foodId, ...extra.alternativeFoodIds]),
  ];
  const catalogIds = loadFoodTable().everydayFoods.map((food) => food.id);
  expect(difference(suggestedIds, catalogIds)).toEqual([]);
});
