import { expect, test } from 'vitest';

import { buildGameInput } from '../../../test/support/games';
import { formatSeason, getSeason, getSeasonStats, listSeasons } from './season';

const getStats = (...games) => getSeasonStats(games.map(buildGameInput), 2026);

test.each([
  ['2026-08-31', '2025–26'],
  ['2026-09-01', '2026–27'],
  ['2027-08-31', '2026–27'],
  ['1999-12-31', '1999–00'],
])('%s is in season %s', (date, expected) => {
  expect(formatSeason(getSeason(date))).toBe(expected);
});

test('seasons are listed once each, latest first', () => {
  const games = ['2025-01-05', '2026-10-01', '2027-01-02'].map((playedOn) => buildGameInput({ playedOn }));
  expect(listSeasons(games)).toEqual([2026, 2024]);
});

test('a season without games has no stats', () => {
  expect(getStats({ playedOn: '2026-08-31' })).toBeNull();
});

test('averages leave out other seasons', () => {
  expect(getStats({ pts: 20 }, { pts: 30 }, { pts: 90, playedOn: '2026-08-31' }).averages.pts).toBe(25);
});

test('percentages come from season totals, not from per-game percentages', () => {
  expect(getStats({ ftm: 1, fta: 1 }, { ftm: 1, fta: 9 }).percents.freeThrow).toBe(20);
});

test('a split without attempts has no percentage', () => {
  expect(getStats({ tpm: 0, tpa: 0 }).percents.threePoint).toBeNull();
});

test('the best game has the highest Game Score, not the most points', () => {
  expect(getStats({ pts: 30, fga: 35 }, { pts: 20 })).toMatchObject({ highPoints: 30, bestGame: { pts: 20 } });
});

test('a tie for best game goes to the later game', () => {
  const stats = getStats({ playedOn: '2027-01-09', reb: 1, ast: 10 }, { playedOn: '2027-01-02', reb: 8, ast: 3 });
  expect(stats.bestGame.playedOn).toBe('2027-01-09');
});
