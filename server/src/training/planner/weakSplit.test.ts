import { expect, test } from 'vitest';

import { findWeakSplit } from './weakSplit';

const NO_SHOTS = { fgm: 0, fga: 0, tpm: 0, tpa: 0, ftm: 0, fta: 0 };

test('ignores a split with too few attempts', () => {
  expect(findWeakSplit([{ ...NO_SHOTS, fta: 9 }], 'college')).toBeNull();
});

test('uses the threshold of the level', () => {
  const games = [{ ...NO_SHOTS, ftm: 13, fta: 20 }];
  expect([findWeakSplit(games, 'rec'), findWeakSplit(games, 'pro')?.split]).toEqual([null, 'free_throw']);
});

test('excludes threes from the two-point split', () => {
  const games = [{ ...NO_SHOTS, fgm: 16, fga: 40, tpm: 10, tpa: 20 }];
  expect(findWeakSplit(games, 'college')).toEqual({ split: 'two_point', percent: 30, gameCount: 1 });
});

test('returns the weakest of several weak splits', () => {
  expect(findWeakSplit([{ fgm: 3, fga: 20, tpm: 3, tpa: 20, ftm: 12, fta: 20 }], 'college')?.split).toBe('three_point');
});

test('reads only the five newest games', () => {
  expect(findWeakSplit([...Array(5).fill(NO_SHOTS), { ...NO_SHOTS, fta: 20 }], 'college')).toBeNull();
});
