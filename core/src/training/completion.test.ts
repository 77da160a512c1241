import { expect, test } from 'vitest';

import { getInstant } from '../common';
import { getCompletionWindow } from './completion';

const WEDNESDAY = '2027-01-13';
const TIME_ZONE = 'Pacific/Auckland';

test.each([
  ['2027-01-10', '23:59', 'upcoming'],
  ['2027-01-11', '00:00', 'open'],
  ['2027-01-17', '23:59', 'open'],
  ['2027-01-18', '01:59', 'open'],
  ['2027-01-18', '02:00', 'closed'],
])('on %s at %s local time the window is %s', (date, time, expectedWindow) => {
  const now = new Date(getInstant(date, time, TIME_ZONE));
  expect(getCompletionWindow(WEDNESDAY, now, TIME_ZONE)).toBe(expectedWindow);
});
