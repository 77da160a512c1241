import { expect, test } from 'vitest';

import { getTier, getTierProgress, TIERS } from './tiers';

test.each([
  ['Prospect', 200],
  ['Starter', 500],
  ['Sixth Man', 1000],
  ['Playmaker', 1800],
  ['Captain', 3000],
  ['All-Star', 5000],
  ['Apex', 8000],
])('%s starts at exactly %i XP', (name, xp) => {
  const tier = TIERS.findIndex((candidate) => candidate.name === name);
  expect([getTier(xp - 1), getTier(xp)]).toEqual([tier - 1, tier]);
});

test('progress is measured between two thresholds', () => {
  expect(getTierProgress(350)).toMatchObject({ tier: 1, nextTier: { name: 'Starter' }, fraction: 0.5 });
});

test('the highest tier has full progress and no next tier', () => {
  expect(getTierProgress(16_500)).toEqual({ tier: 7, nextTier: null, fraction: 1 });
});
