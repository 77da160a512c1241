import { expect, test } from 'vitest';

import { getProratedBudget, getShoppingDay } from './coverage';

test.each([
  ['the Thursday before', '2027-01-07T12:00', -1],
  ['Monday night', '2027-01-11T21:30', 0],
  ['Thursday before dinner ends', '2027-01-14T19:59', 3],
  ['Thursday night', '2027-01-14T21:30', 4],
  ['Sunday night', '2027-01-17T21:30', 6],
])('a build on %s (%s) has shopping day %d', (_title, localTime, expectedDay) => {
  expect(getShoppingDay('2027-01-11', new Date(`${localTime}-05:00`), 'America/New_York')).toBe(expectedDay);
});

test('a full week keeps the cents of its budget', () => {
  expect(getProratedBudget({ budget: 60.5, shoppingDay: 0 })).toBe(60.5);
});
