import { describe, expect, it } from 'vitest';

import CLASS_NAMES from '../../data/reader/classNames.json';
import { loadFoodTable } from '../foods/foodTable';
import { SIMILAR_FOOD_IDS } from './similarFoods';

describe('SIMILAR_FOOD_IDS', () => {
  it('has an entry for every food class of the model', () => {
    expect(['background', 'garnish', ...Object.keys(SIMILAR_FOOD_IDS)]).toEqual(CLASS_NAMES);
  });

  it('names only foods of the food table', () => {
    const foodIds = Object.entries(SIMILAR_FOOD_IDS).flat(2);
    expect(foodIds.filter((foodId) => !loadFoodTable().findFood(foodId))).toEqual([]);
  });
});
