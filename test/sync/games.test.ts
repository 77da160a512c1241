import { formatSeason, getSeason } from '@hoopfed/core';
import { afterEach, expect, onTestFinished, test, vi } from 'vitest';

import { formatDate } from '../../src/format';
import { deleteGame, saveGame } from '../../src/store/actions/games';
import { markTierCelebrated, selectUncelebratedTier } from '../../src/store/actions/rank';
import { buildGameInput, logGame } from '../support/games';
import { launchApp } from '../support/launchApp';
import { createPhone } from '../support/phone';
import { createPlayer } from '../support/player';
import { setUpBackend } from '../support/suites';

const backend = setUpBackend();

afterEach(() => vi.unstubAllEnvs());

async function launchPhone(player) {
  const phone = createPhone(backend, player.session);
  const { store } = await launchApp(phone);
  onTestFinished(() => store.stopSync());
  return { phone, store };
}

/** Logs a game that takes a player from Rookie to Prospect, and syncs it. */
async function earnProspect() {
  const player = await createPlayer(backend, { xp: 195 });
  const { phone, store } = await launchPhone(player);
  const game = buildGameInput();
  await saveGame(store, game);
  await store.sync();
  return { player, phone, store, game };
}

const getDueTier = (store) => selectUncelebratedTier(store.state.getState());

test.each([
  ['UTC', 'America/Los_Angeles'],
  ['UTC', 'Pacific/Auckland'],
  ['Europe/Berlin', 'America/Los_Angeles'],
  ['Europe/Berlin', 'Pacific/Auckland'],
])('Date drift: September 1 is kept with the server in %s and the phone in %s', async (serverZone, phoneZone) => {
  vi.stubEnv('TZ', serverZone);
  const player = await createPlayer(backend, { timeZone: phoneZone });
  const { body: game } = await logGame(player, { playedOn: '2026-09-01' });
  const { store } = await launchPhone(player);

  vi.stubEnv('TZ', phoneZone);
  const { playedOn } = store.getRecords().gameLogs.get(game.id);
  expect([formatDate(playedOn), formatSeason(getSeason(playedOn))]).toEqual(['Tue, Sep 1', '2026–27']);
});

test('a game logged and corrected offline syncs as one record with one award', async () => {
  const player = await createPlayer(backend);
  const { phone, store } = await launchPhone(player);
  const game = buildGameInput();
  phone.isOnline = false;
  await saveGame(store, game);
  await saveGame(store, { ...game, reb: 11 });
  phone.isOnline = true;
  await store.sync();
  expect(await player.pullAll()).toMatchObject({ gameLogs: [{ reb: 11 }], profile: { xp: 25 } });
});

test('the upgrade is due once the server confirms the tier', async () => {
  expect(getDueTier((await earnProspect()).store)).toBe(1);
});

test('the upgrade is not due for XP that the server has not confirmed', async () => {
  const { phone, store } = await launchPhone(await createPlayer(backend, { xp: 195 }));
  phone.isOnline = false;
  await saveGame(store, buildGameInput());
  expect([store.getProfile().tier, getDueTier(store)]).toEqual([1, null]);
});

test('the upgrade is not due when a queued deletion undoes the tier', async () => {
  const { phone, store, game } = await earnProspect();
  phone.isOnline = false;
  await deleteGame(store, game.id);
  expect(getDueTier(store)).toBeNull();
});

test('earning a tier again replays no upgrade', async () => {
  const { store, game } = await earnProspect();
  await markTierCelebrated(store, 1);
  await deleteGame(store, game.id);
  await saveGame(store, buildGameInput());
  await store.sync();
  expect([store.getProfile().tier, getDueTier(store)]).toEqual([1, null]);
});

test('a second phone replays no upgrade', async () => {
  const { player, store } = await earnProspect();
  await markTierCelebrated(store, 1);
  await store.sync();
  expect(getDueTier((await launchPhone(player)).store)).toBeNull();
});
