import { expect, test } from 'vitest';

import { logGame } from '../support/games';
import { createPlayer } from '../support/player';
import { describeContract } from '../support/suites';

const MINOR_BIRTH_DATE = '2009-06-01';

const setOptIn = (player, optIn) => player.request('PUT', '/leaderboard', { optIn });
const listRows = async (player) => (await player.request('GET', '/leaderboard')).body.rows;
const findRow = async (viewer, player) => (await listRows(viewer)).find((row) => row.handle === player.profile.handle);
const celebrateTier = async (player, tier) =>
  (await player.request('PUT', '/rank/celebrated-tier', { tier })).body.celebratedTier;

describeContract('rank', (backend) => {
  async function createListedPlayer(options) {
    const player = await createPlayer(backend, options);
    await setOptIn(player, true);
    return player;
  }

  test('a player who has not opted in is not listed', async () => {
    expect(await findRow(await createListedPlayer(), await createPlayer(backend))).toBeUndefined();
  });

  test('a player who has not opted in cannot read the leaderboard', async () => {
    expect((await (await createPlayer(backend)).request('GET', '/leaderboard')).status).toBe(409);
  });

  test('a row holds only place, handle, tier and isYou', async () => {
    const player = await createListedPlayer({ xp: 9000 });
    expect((await listRows(player))[0]).toEqual({ place: 1, handle: player.profile.handle, tier: 7, isYou: true });
  });

  test('a tie goes to the older profile', async () => {
    const olderPlayer = await createPlayer(backend, { xp: 700 });
    backend.clock.advanceTime(1000);
    const newerPlayer = await createListedPlayer({ xp: 700 });
    await setOptIn(olderPlayer, true);
    const olderRow = await findRow(newerPlayer, olderPlayer);
    expect((await findRow(newerPlayer, newerPlayer)).place).toBe(olderRow.place + 1);
  });

  test('earned XP changes the order', async () => {
    const rival = await createListedPlayer({ xp: 320 });
    const player = await createListedPlayer({ xp: 300 });
    await logGame(player);
    expect((await findRow(player, player)).place).toBe((await findRow(player, rival)).place - 1);
  });

  test('opting out removes the row', async () => {
    const player = await createListedPlayer();
    await setOptIn(player, false);
    expect(await findRow(await createListedPlayer(), player)).toBeUndefined();
  });

  test('a birth date edit that makes a minor removes the row', async () => {
    const player = await createListedPlayer();
    await player.request('PATCH', '/profile', { birthDate: MINOR_BIRTH_DATE });
    expect(await findRow(await createListedPlayer(), player)).toBeUndefined();
  });

  test.each([
    ['2009-01-13', 200],
    ['2009-01-14', 403],
  ])('on January 13, 2027, opting in with birth date %s gives %i', async (birthDate, expectedStatus) => {
    expect((await setOptIn(await createPlayer(backend, { birthDate }), true)).status).toBe(expectedStatus);
  });

  test('a minor cannot read the leaderboard', async () => {
    const player = await createPlayer(backend, { birthDate: MINOR_BIRTH_DATE });
    expect((await player.request('GET', '/leaderboard')).body.code).toBe('adults_only');
  });

  test('a new handle is generated, whatever the request contains', async () => {
    const player = await createListedPlayer();
    await player.request('POST', '/rank/handle', { handle: 'TypedName23' });
    const { handle } = (await listRows(player)).find((row) => row.isYou);
    expect(['TypedName23', player.profile.handle]).not.toContain(handle);
  });

  test('celebratedTier rises no higher than the earned tier', async () => {
    const player = await createPlayer(backend, { xp: 195 });
    await logGame(player);
    expect(await celebrateTier(player, 7)).toBe(1);
  });

  test('celebratedTier never falls', async () => {
    expect(await celebrateTier(await createPlayer(backend, { xp: 500 }), 0)).toBe(2);
  });
});
