import { expect, test } from 'vitest';

import { buildMealPlanFormValues, getDefaultMealPlanSetup, mealPlanFormSchema } from './setupForm';

const DEFAULT_SETUP = getDefaultMealPlanSetup('US');

function parseForm(values: Record<string, string>) {
  return mealPlanFormSchema.safeParse({ ...buildMealPlanFormValues(DEFAULT_SETUP, []), ...values });
}

test.each(['60,50', '60.50', ' 60.5 '])('Decimal mark: a budget of "%s" is 60.5', (budget) => {
  expect(parseForm({ budget }).data?.budget).toBe(60.5);
});

test('Decimal mark: an untouched form returns the stored setup', () => {
  const setup = { ...DEFAULT_SETUP, budget: 60.5, stores: ['Aldi', 'Stop & Shop'], likes: ['peanut butter'] };
  expect(mealPlanFormSchema.parse(buildMealPlanFormValues(setup, []))).toEqual(setup);
});

test.each(['', 'lots', '0', '-5', '10001'])('a budget of "%s" is refused with the allowed range', (budget) => {
  expect(parseForm({ budget }).error?.issues[0].message).toBe('Enter a weekly budget from 1 to 10,000.');
});

test('list text drops empty entries and duplicates', () => {
  expect(parseForm({ stores: ' Aldi,, aldi; Corner  shop,' }).data?.stores).toEqual(['Aldi', 'Corner shop']);
});

test('a fourth store is refused', () => {
  expect(parseForm({ stores: 'a, b, c, d' }).error?.issues[0].message).toBe('Add up to 3 supermarkets.');
});

test('an invalid entry is reported on its text field', () => {
  expect(parseForm({ likes: `rice, ${'x'.repeat(81)}` }).error?.issues[0].path).toEqual(['likes']);
});

test.each([
  ['GB', 'GBP'],
  ['DE', 'EUR'],
  ['CA', 'CAD'],
  ['AU', 'AUD'],
  ['JP', 'USD'],
  [null, 'USD'],
])('region %s defaults to %s', (regionCode, expectedCurrency) => {
  expect(getDefaultMealPlanSetup(regionCode).currency).toBe(expectedCurrency);
});
