import { expect, it } from 'vitest';

import { getScoreBand } from './scoreBand';

it.each([
  [0, 'fair', 'Room to fuel more'],
  [69, 'fair', 'Room to fuel more'],
  [70, 'good', 'Well fueled'],
  [85, 'good', 'Dialed in'],
])('maps a score of %d to the %s tone and "%s"', (fuelScore, tone, label) => {
  expect(getScoreBand(fuelScore)).toEqual({ tone, label });
});
