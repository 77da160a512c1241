import { DIET_TAGS, type DietTag, type Food, type Nutrients, sumNutrients } from '@hoopfed/core';
import { mapValues, round, sumBy } from 'es-toolkit';

import type { ComposedFoodDefinition, FoodGroup } from '../../data/foods/definition';
import { buildPortion } from './portion';
import type { Sr28Row } from './sr28';

interface FoodContents {
  per100g: Nutrients;
  dietTags: DietTag[];
}

export function buildEverydayFoods(groups: readonly FoodGroup[], sr28Rows: ReadonlyMap<string, Sr28Row>): Food[] {
  const definitionsById = new Map(
    groups.flatMap((group) => group.definitions).map((definition) => [definition.id, definition]),
  );

  function resolveContents(foodId: string): FoodContents {
    const definition = definitionsById.get(foodId);
    if (!definition) throw new Error(`No food definition has the ingredient id "${foodId}"`);
    if ('ingredients' in definition) return composeContents(definition);
    const row = sr28Rows.get(definition.ndbNumber);
    if (!row) throw new Error(`Food "${foodId}" has the unknown ndbNumber "${definition.ndbNumber}"`);
    return { per100g: row.per100g, dietTags: definition.dietTags };
  }

  function composeContents({ ingredients, cookedGrams, extraDietTags = [] }: ComposedFoodDefinition): FoodContents {
    const items = Object.entries(ingredients).map(([foodId, grams]) => ({ ...resolveContents(foodId), grams }));
    const totalGrams = cookedGrams ?? sumBy(items, (item) => item.grams);
    const tags = [...items.flatMap((item) => item.dietTags), ...extraDietTags];
    return {
      per100g: mapValues(sumNutrients(items), (total) => round((total * 100) / totalGrams, 1)),
      dietTags: DIET_TAGS.filter((tag) => tags.includes(tag)),
    };
  }

  return groups.flatMap(({ category, definitions }) =>
    definitions.map(({ id, name, aliases = [], portions, usualGrams }) => ({
      id,
      name,
      aliases,
      category,
      portions: Object.entries(portions).map(([unit, grams]) => buildPortion(unit, grams)),
      usualGrams,
      ...resolveContents(id),
    })),
  );
}
