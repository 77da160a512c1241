import { expect, test } from 'vitest';

import { buildGameInput } from '../../../test/support/games';
import { getGameScore, getShootingPercent, listBoxScoreWarnings } from './boxScore';

const listWarningTypes = (fields) => listBoxScoreWarnings(buildGameInput(fields)).map((warning) => warning.type);

test('Game Score follows its formula', () => {
  // 20 + 0.4 × 7 − 0.7 × 15 − 0.4 × 1 + 0.7 × 5 + 0.7 × 6
  expect(getGameScore(buildGameInput())).toBe(19.6);
});

test.each([
  [3, 7, 42.9],
  [1, 16, 6.3],
  [0, 4, 0],
  [0, 0, null],
])('%i of %i is %s percent', (madeCount, attemptCount, expected) => {
  expect(getShootingPercent(madeCount, attemptCount)).toBe(expected);
});

test('a consistent box score has no warning', () => {
  expect(listWarningTypes({})).toEqual([]);
});

test('a points mismatch names both totals', () => {
  expect(listBoxScoreWarnings(buildGameInput({ pts: 22 }))).toEqual([
    { type: 'points', message: 'Check your points: your shots add up to 20, not 22.' },
  ]);
});

test('more three-point attempts than field goal attempts gives a warning', () => {
  expect(listWarningTypes({ tpa: 16 })).toEqual(['three_point_attempts']);
});

test('more made twos than attempted twos gives a warning', () => {
  expect(listWarningTypes({ tpa: 11 })).toEqual(['two_point_attempts']);
});
