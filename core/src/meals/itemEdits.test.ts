import { expect, test } from 'vitest';

import { applyItemEdit, copyMealItems, replaceItemFood } from './itemEdits';
import { buildMealItem } from './items';

function buildFood(id, category, unit, grams) {
  const per100g = { kcal: 100, proteinG: 5, carbsG: 20, fatG: 0, fiberG: 0, sugarG: 0 };
  return { id, name: id, category, per100g, portions: [{ unit, unitPlural: `${unit}s`, grams }], usualGrams: grams };
}

const RICE = buildFood('rice', 'grain', 'cup', 160);
const RICE_ITEM = buildMealItem(RICE, {
  grams: 320,
  alternativeFoodIds: ['quinoa', 'couscous'],
  labelPosition: { x: 0.2, y: 0.4 },
  isUncertain: true,
});
const QUINOA = buildFood('quinoa', 'grain', 'cup', 185);

test.each([
  ['keeps the count of a shared measure', QUINOA, 370],
  ['keeps the weight of a similar food', buildFood('noodles', 'grain', 'nest', 150), 320],
  ['takes the usual portion of an unrelated food', buildFood('burrito', 'dish', 'burrito', 460), 460],
  ['takes the usual portion when the weight is implausible', buildFood('cracker', 'grain', 'cracker', 15), 15],
])('a replacement %s', (_title, food, expectedGrams) => {
  expect(replaceItemFood(RICE_ITEM, food).grams).toBe(expectedGrams);
});

test('a replacement keeps the label and offers the replaced food first', () => {
  expect(replaceItemFood(RICE_ITEM, QUINOA)).toMatchObject({
    labelPosition: RICE_ITEM.labelPosition,
    alternativeFoodIds: ['rice', 'couscous'],
    isUncertain: false,
  });
});

test('adding a listed food increases its amount and macros', () => {
  expect(applyItemEdit([RICE_ITEM], { type: 'add', item: buildMealItem(RICE) })).toMatchObject([
    { grams: 480, carbsG: 96 },
  ]);
});

test.each([
  [0.001, 1],
  [100, 5000],
])('scaling by %d is limited to %d g', (factor, expectedGrams) => {
  expect(applyItemEdit([RICE_ITEM], { type: 'scale', factor })[0].grams).toBe(expectedGrams);
});

test('confirming changes only the item at the index', () => {
  expect(applyItemEdit([RICE_ITEM, RICE_ITEM], { type: 'confirm', index: 1 })).toMatchObject([
    { isUncertain: true },
    { isUncertain: false },
  ]);
});

test('copied items carry nothing from the original photo', () => {
  expect(copyMealItems([RICE_ITEM])).toEqual([buildMealItem(RICE, { grams: 320 })]);
});
