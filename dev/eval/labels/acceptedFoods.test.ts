import { describe, expect, it } from 'vitest';

import { loadFoodTable } from '../../../server/src/foods/foodTable';
import { listAcceptedFoodIds } from './acceptedFoods';
import { DISH_LABELS } from './dishes';
import { FOOD_SEG_LABELS } from './foodSeg';
import { MY_FOOD_REPO_LABELS } from './myFoodRepo';

describe('listAcceptedFoodIds', () => {
  it('accepts the food of the same name for an unmapped label', () => {
    expect(listAcceptedFoodIds(['sweet potato'], MY_FOOD_REPO_LABELS)).toEqual(['sweet-potato']);
  });

  it.each(Object.entries({ DISH_LABELS, FOOD_SEG_LABELS, MY_FOOD_REPO_LABELS }))(
    'returns only foods of the food table for %s',
    (_name, mapping) => {
      const foodIds = listAcceptedFoodIds(
        mapping.flatMap(([labels]) => labels),
        mapping,
      );
      expect(foodIds.filter((foodId) => !loadFoodTable().findFood(foodId))).toEqual([]);
    },
  );
});
