import { expect, test } from 'vitest';

import { findGameConflictDate } from './gameConflicts';

const MONDAY = '2027-01-11';
const WEDNESDAY = '2027-01-13';
const THURSDAY = '2027-01-14';
const FRIDAY = '2027-01-15';

function findWednesdayConflict({ intensity = 'hard', completedAt = null, gameDate = THURSDAY, today = MONDAY }) {
  const plan = { weekStart: MONDAY, sessions: [{ dayIndex: 2, intensity }] };
  return findGameConflictDate(plan, [{ localDate: WEDNESDAY, completedAt }], [gameDate], today);
}

test('a hard session on the day before a game conflicts', () => {
  expect(findWednesdayConflict({})).toBe(WEDNESDAY);
});

test.each([
  ['a light session', { intensity: 'light' }],
  ['a completed session', { completedAt: `${MONDAY}T12:00:00.000Z` }],
  ['a past session', { today: THURSDAY }],
  ['a session two days before a game', { gameDate: FRIDAY }],
])('%s does not conflict', (_name, options) => {
  expect(findWednesdayConflict(options)).toBeUndefined();
});
