import { expect, test } from 'vitest';

import { findUnloggedGame } from './unloggedGames';

const NOW = new Date('2027-01-13T12:00:00.000Z');
const GAME = { id: 'game', type: 'game', localDate: '2027-01-12', startsAt: '2027-01-12T19:00:00.000Z' };

test('the latest finished game is returned', () => {
  const earlierGame = { ...GAME, id: 'earlier', startsAt: '2027-01-12T10:00:00.000Z' };
  expect(findUnloggedGame([earlierGame, GAME], [], NOW)).toBe(GAME);
});

test('a game in progress is ignored', () => {
  expect(findUnloggedGame([GAME], [], new Date(GAME.startsAt))).toBeUndefined();
});

test('a log without an event matches a game on its date', () => {
  expect(findUnloggedGame([GAME], [{ eventId: null, playedOn: GAME.localDate }], NOW)).toBeUndefined();
});

test('a log of another event on the same date does not match', () => {
  expect(findUnloggedGame([GAME], [{ eventId: 'other', playedOn: GAME.localDate }], NOW)).toBe(GAME);
});
