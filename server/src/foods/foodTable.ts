import { createFoodSearch, type Food } from '@hoopfed/core';
import { once } from 'es-toolkit';

import { FOOD_GROUPS } from '../../data/foods';
import { buildEverydayFoods } from './everydayFoods';
import { readSr28Rows } from './sr28';

export interface FoodTable {
  everydayFoods: Food[];
  findFood(id: string): Food | undefined;
  searchFoods(query: string, limit: number): Food[];
}

function buildFoodTable(): FoodTable {
  const everydayFoods = buildEverydayFoods(FOOD_GROUPS, readSr28Rows());
  const foodsById = new Map(everydayFoods.map((food) => [food.id, food]));
  return { everydayFoods, findFood: (id) => foodsById.get(id), searchFoods: createFoodSearch(everydayFoods) };
}

export const loadFoodTable: () => FoodTable = once(buildFoodTable);
