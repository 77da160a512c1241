import { type Food, foodSchema, meetsDietaryNeeds } from '@hoopfed/core';
import { describe, expect, it } from 'vitest';

import { loadFoodTable } from './foodTable';
import { readSr28Rows } from './sr28';

const { everydayFoods, findFood } = loadFoodTable();

function getFood(id: string) {
  return foodSchema.parse(findFood(id));
}

function findFoodIds(predicate: (food: Food) => unknown) {
  return everydayFoods.filter(predicate).map((food) => food.id);
}

describe('everyday foods', () => {
  it('number more than 1,000', () => {
    expect(everydayFoods.length).toBeGreaterThan(1000);
  });

  it('match the food schema', () => {
    expect(findFoodIds((food) => !foodSchema.safeParse(food).success)).toEqual([]);
  });

  it('have unique ids', () => {
    expect(findFoodIds((food) => findFood(food.id) !== food)).toEqual([]);
  });

  it('take their nutrients from SR28', () => {
    expect(getFood('banana').per100g).toEqual({
      kcal: 89,
      proteinG: 1.09,
      carbsG: 22.84,
      fatG: 0.33,
      fiberG: 2.6,
      sugarG: 12.23,
    });
  });

  it('have energy within 40 kcal of their macros per usual portion, except alcohol', () => {
    const hasEnergyMismatch = ({ per100g, usualGrams }: Food) => {
      const macroKcal = 4 * per100g.proteinG + 4 * per100g.carbsG + 9 * per100g.fatG;
      return (Math.abs(macroKcal - per100g.kcal) * usualGrams) / 100 > 40;
    };
    expect(findFoodIds((food) => food.category !== 'alcohol' && hasEnergyMismatch(food))).toEqual([]);
  });

  it('have usual portions of at most 1,100 kcal', () => {
    expect(findFoodIds((food) => (food.per100g.kcal * food.usualGrams) / 100 > 1100)).toEqual([]);
  });

  it('carry the meat tag whenever they carry the pork tag', () => {
    expect(findFoodIds(({ dietTags }) => dietTags?.includes('pork') && !dietTags.includes('meat'))).toEqual([]);
  });

  it.each([
    ['soy-sauce', 'gluten_free', false],
    ['pesto-pasta', 'nut_allergy', false],
    ['caesar-salad', 'vegetarian', false],
    ['marshmallows', 'halal', false],
    ['catfish', 'kosher', false],
    ['lactose-free-milk', 'dairy_free', false],
    ['buckwheat', 'gluten_free', true],
    ['butternut-squash', 'nut_allergy', true],
    ['eggplant', 'vegan', true],
    ['coconut-milk', 'dairy_free', true],
  ] as const)('tag %s so that %s is %s', (id, need, expected) => {
    expect(meetsDietaryNeeds(getFood(id).dietTags ?? [], [need])).toBe(expected);
  });
});

describe('reference rows', () => {
  const referenceFoods = [...readSr28Rows().keys()].map((ndbNumber) => getFood(`sr28-${ndbNumber}`));

  it('cover all of SR28', () => {
    expect(referenceFoods).toHaveLength(8789);
  });

  it('have names without uppercase brands or USDA abbreviations', () => {
    const names = referenceFoods.map((food) => food.name);
    expect(names.filter((name) => /[A-Z]{4}|\bNFS\b|\bw\/|separable/.test(name))).toEqual([]);
  });

  it('have unknown diet tags', () => {
    expect(getFood('sr28-09296').dietTags).toBeNull();
  });

  it('convert a measure of 3 oz to a portion of 1 oz', () => {
    expect(getFood('sr28-17167')).toMatchObject({
      usualGrams: 85,
      portions: expect.arrayContaining([{ unit: 'oz', unitPlural: 'oz', grams: 85 / 3 }]),
    });
  });

  it.each([
    ['sr28-14400', 'soft_drink'],
    ['sr28-14096', 'alcohol'],
    ['sr28-18166', 'sweet'],
    ['sr28-09016', 'drink'],
    ['sr28-01123', 'protein'],
  ])('categorize %s as %s', (id, expectedCategory) => {
    expect(getFood(id).category).toBe(expectedCategory);
  });
});

describe('findFood', () => {
  it.each(['unknown-food', 'sr28-00000', 'constructor'])('returns undefined for "%s"', (id) => {
    expect(findFood(id)).toBeUndefined();
  });
});
