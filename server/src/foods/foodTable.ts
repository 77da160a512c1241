import { createFoodSearch, type Food, REFERENCE_FOOD_ID_PREFIX } from '@hoopfed/core';
import { once, uniqBy } from 'es-toolkit';

import { FOOD_GROUPS } from '../../data/foods';
import { buildEverydayFoods } from './everydayFoods';
import { buildReferenceFood } from './referenceFoods';
import { readSr28Rows, type Sr28Row } from './sr28';

export interface FoodTable {
  everydayFoods: Food[];
  findFood(id: string): Food | undefined;
  /** Searches the everyday foods and the USDA reference rows. The first call builds the index. */
  searchFoods(query: string, limit: number): Food[];
}

/** Returns the rows that no everyday food already represents. */
function filterUnusedRows(rows: readonly Sr28Row[]): Sr28Row[] {
  const definitions = FOOD_GROUPS.flatMap((group) => group.definitions);
  const usedNdbNumbers = new Set(definitions.flatMap((food) => ('ndbNumber' in food ? food.ndbNumber : [])));
  return rows.filter((row) => !usedNdbNumbers.has(row.ndbNumber));
}

function buildFoodTable(): FoodTable {
  const sr28Rows = readSr28Rows();
  const everydayFoods = buildEverydayFoods(FOOD_GROUPS, sr28Rows);
  const everydayFoodsById = new Map(everydayFoods.map((food) => [food.id, food]));

  const getSearch = once(() => {
    const referenceFoods = filterUnusedRows([...sr28Rows.values()]).map(buildReferenceFood);
    return createFoodSearch(uniqBy([...everydayFoods, ...referenceFoods], (food) => food.name.toLowerCase()));
  });

  function findFood(id: string): Food | undefined {
    if (!id.startsWith(REFERENCE_FOOD_ID_PREFIX)) return everydayFoodsById.get(id);
    const row = sr28Rows.get(id.slice(REFERENCE_FOOD_ID_PREFIX.length));
    return row && buildReferenceFood(row);
  }

  return { everydayFoods, findFood, searchFoods: (query, limit) => getSearch()(query, limit) };
}

export const loadFoodTable: () => FoodTable = once(buildFoodTable);
