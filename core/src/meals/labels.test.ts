import { expect, test } from 'vitest';

import { formatItemAmount, formatMealTitle } from './labels';

const CUP = { unit: 'cup', unitPlural: 'cups', grams: 158 };
const OUNCE = { unit: 'oz', unitPlural: 'oz', grams: 28.35 };

test.each([
  [['Oatmeal', 'Banana', 'Greek yogurt'], 'Oatmeal, banana, Greek yogurt'],
  [['Soup', 'BLT', 'Apple', 'Milk', 'Cookie'], 'Soup, BLT, apple +2'],
])('the foods %j are titled "%s"', (names, expectedTitle) => {
  expect(formatMealTitle({ title: null, items: names.map((name) => ({ name })) })).toBe(expectedTitle);
});

test.each([
  ['2 cups · 316 g', CUP, 'metric'],
  ['2 cups · 11.1 oz', CUP, 'imperial'],
  ['11.1 oz', OUNCE, 'imperial'],
])('316 g reads "%s"', (expectedText, portion, units) => {
  expect(formatItemAmount({ grams: 316, portion }, units)).toBe(expectedText);
});
