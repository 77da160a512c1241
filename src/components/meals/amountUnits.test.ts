import { expect, test } from 'vitest';

import { amountFormSchema, WEIGHT_PORTIONS } from './amountUnits';

test.each([
  [' 150 ', 'metric', 150],
  ['6,5', 'imperial', 184],
  ['0.2', 'metric', 1],
])('"%s" in %s units is %d g', (amountText, units, expectedGrams) => {
  expect(amountFormSchema.parse({ amountText, portion: WEIGHT_PORTIONS[units] })).toEqual({ grams: expectedGrams });
});

test.each([
  ['', 'above zero'],
  ['0', 'above zero'],
  ['lots', 'above zero'],
  ['5001', 'up to 5,000 g'],
])('"%s" grams is refused with "%s"', (amountText, expectedText) => {
  const { error } = amountFormSchema.safeParse({ amountText, portion: WEIGHT_PORTIONS.metric });
  expect(error.issues).toMatchObject([{ path: ['amountText'], message: expect.stringContaining(expectedText) }]);
});
