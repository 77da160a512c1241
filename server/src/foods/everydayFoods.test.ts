import { describe, expect, it } from 'vitest';

import type { ComposedFoodDefinition, FoodDefinition } from '../../data/foods/definition';
import { buildEverydayFoods } from './everydayFoods';
import { readSr28Rows } from './sr28';

const sr28Rows = readSr28Rows();
const COMMON_FIELDS = { name: 'Test food', portions: { cup: 100 }, usualGrams: 100 };
const RICE_KCAL = 130;
const BUTTER_KCAL = 717;

function buildFirstFood(definitions: FoodDefinition[]) {
  return buildEverydayFoods([{ category: 'dish', definitions }], sr28Rows)[0];
}

function buildDish(overrides: Partial<ComposedFoodDefinition> = {}) {
  return buildFirstFood([
    { ...COMMON_FIELDS, id: 'dish', ingredients: { rice: 180, butter: 20 }, ...overrides },
    { ...COMMON_FIELDS, id: 'rice', ndbNumber: '20045', dietTags: [] },
    { ...COMMON_FIELDS, id: 'butter', ndbNumber: '01001', dietTags: ['dairy'] },
  ]);
}

describe('buildEverydayFoods', () => {
  it('averages the nutrients of ingredients by weight', () => {
    expect(buildDish().per100g.kcal).toBeCloseTo(0.9 * RICE_KCAL + 0.1 * BUTTER_KCAL);
  });

  it('concentrates nutrients into cookedGrams', () => {
    expect(buildDish({ cookedGrams: 100 }).per100g.kcal).toBeCloseTo(1.8 * RICE_KCAL + 0.2 * BUTTER_KCAL);
  });

  it('merges extraDietTags with the tags of the ingredients', () => {
    expect(buildDish({ extraDietTags: ['nuts'] }).dietTags).toEqual(['dairy', 'nuts']);
  });

  it('pluralizes units except abbreviations', () => {
    const { portions } = buildDish({ portions: { patty: 85, tbsp: 15 } });
    expect(portions.map((portion) => portion.unitPlural)).toEqual(['patties', 'tbsp']);
  });

  it('throws for an unknown ingredient id', () => {
    expect(() => buildDish({ ingredients: { saffron: 1 } })).toThrow('ingredient id "saffron"');
  });

  it('throws for an unknown NDB number', () => {
    const definition = { ...COMMON_FIELDS, id: 'rice', ndbNumber: '00000', dietTags: [] };
    expect(() => buildFirstFood([definition])).toThrow('ndbNumber "00000"');
  });
});
