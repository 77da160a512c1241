import { expect, test } from 'vitest';

import { waterAmountFormSchema } from './amount';

test.each([
  ['750', 'metric', 750],
  [' 1,500 ', 'metric', 1500],
  ['32', 'imperial', 946],
  ['16,9', 'imperial', 500],
  ['169', 'imperial', 4998],
])('"%s" in %s units parses to %i ml', (amount, units, ml) => {
  expect(waterAmountFormSchema.parse({ amount, units })).toEqual({ ml });
});

test.each([
  ['', 'metric', 'above 0'],
  ['0', 'metric', 'above 0'],
  ['-250', 'metric', 'above 0'],
  ['a lot', 'metric', 'above 0'],
  ['5001', 'metric', '5,000 ml'],
  ['170', 'imperial', '169 fl oz'],
])('"%s" in %s units is refused', (amount, units, message) => {
  const { error } = waterAmountFormSchema.safeParse({ amount, units });
  expect(error.issues).toMatchObject([{ path: ['amount'], message: expect.stringContaining(message) }]);
});
