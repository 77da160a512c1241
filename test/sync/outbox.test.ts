import { sumBy } from 'es-toolkit';
import { beforeEach, expect, test, vi } from 'vitest';

import { ApiError } from '@/services/api';
import { deleteMeal, logManualMeal, queueScan } from '@/store/actions/meals';
import { setLeaderboardOptIn } from '@/store/actions/rank';
import { deleteWaterEntry, logWater } from '@/store/actions/water';

import { launchApp } from '../support/launchApp';
import { createNetworkError } from '../support/phone';
import { createPlayer } from '../support/player';
import { setUpBackend } from '../support/suites';
import { launchOnNewPhone, listVisibleRecords } from '../support/syncSuite';

const backend = setUpBackend();
let player;
let phone;
let store;

const sumMl = (entries) => sumBy(entries, (entry) => entry.ml);
const sumVisibleMl = (playerStore) => sumMl(listVisibleRecords(playerStore, 'hydrationEntries'));
const sumServerMl = async () => sumMl((await player.pullAll()).hydrationEntries);

function failRequests(isMatch, status) {
  phone.interceptRequest = (request, deliverRequest) => {
    if (isMatch(request)) throw new ApiError(status, { code: 'refused', message: 'Refused.' });
    return deliverRequest();
  };
}

beforeEach(async () => {
  player = await createPlayer(backend);
  ({ phone, store } = await launchOnNewPhone(backend, player));
});

test('an offline write survives a restart', async () => {
  phone.isOnline = false;
  await logWater(store, 500);
  expect(sumVisibleMl((await launchApp(phone)).store)).toBe(500);
});

test('an offline write reaches the server after reconnecting', async () => {
  phone.isOnline = false;
  await logWater(store, 500);
  phone.isOnline = true;
  await store.sync();
  expect(await sumServerMl()).toBe(500);
  expect(store.state.getState().outbox).toEqual([]);
});

test('a write stays visible in every state between the tap and the pull', async () => {
  await logWater(store, 500);
  const visibleTotals = new Set();
  store.state.subscribe(() => visibleTotals.add(sumVisibleMl(store)));
  await store.sync();
  expect([...visibleTotals]).toEqual([500]);
});

test('XP is counted once in every state between the tap and the pull', async () => {
  const { body: meal } = await player.logMeal();
  await store.sync();
  await logManualMeal(store, { items: meal.items });
  const visibleXp = new Set();
  store.state.subscribe(() => visibleXp.add(store.getProfile().xp));
  await store.sync();
  expect([...visibleXp]).toEqual([20]);
});

test('Lost reply: a scan whose reply is lost is retried and scored once', async () => {
  let isReplyLost = true;
  phone.interceptRequest = async (request, deliverRequest) => {
    const reply = await deliverRequest();
    if (request.path === '/meals' && isReplyLost) throw createNetworkError();
    return reply;
  };
  const id = await queueScan(store, 'file:///photo.jpg');
  await store.sync();
  isReplyLost = false;
  await store.sync();
  expect(await player.pullAll()).toMatchObject({ meals: [{ id }], scanCharges: [{ id }], profile: { xp: 10 } });
});

test('a write is delivered while every second request is dropped', async () => {
  let requestCount = 0;
  phone.interceptRequest = (_request, deliverRequest) => {
    requestCount += 1;
    return requestCount % 2 === 1 ? Promise.reject(createNetworkError()) : deliverRequest();
  };
  await logWater(store, 500);
  while (requestCount < 10) await store.sync();
  expect(await sumServerMl()).toBe(500);
});

test('an uploaded photo is removed from the phone', async () => {
  await queueScan(store, 'file:///photo.jpg');
  await store.sync();
  expect(phone.photoNames.size).toBe(0);
});

test.each([408, 429, 500, 503])('a write answered with %i stays queued', async (status) => {
  failRequests((request) => request.path === '/hydration', status);
  await logWater(store, 500);
  await store.sync();
  expect(store.state.getState().outbox).toMatchObject([{ status: 'queued' }]);
});

test('a failed write is retried without another trigger', async () => {
  failRequests((request) => request.path === '/hydration', 503);
  await logWater(store, 500);
  await store.sync();
  failRequests(() => false);
  await vi.waitFor(async () => expect(await sumServerMl()).toBe(500), { timeout: 60_000 });
});

test('a write answered with 400 is kept with its reason', async () => {
  failRequests((request) => request.path === '/hydration', 400);
  await logWater(store, 500);
  await store.sync();
  expect(store.state.getState().outbox).toMatchObject([{ status: 'rejected', rejection: { message: 'Refused.' } }]);
});

test.each([400, 500])('a write answered with %i blocks no other record', async (status) => {
  failRequests((request) => request.body?.ml === 500, status);
  await logWater(store, 500);
  await logWater(store, 250);
  await store.sync();
  expect(await sumServerMl()).toBe(250);
});

test('a later write to a record waits for the earlier one', async () => {
  failRequests((request) => request.method === 'POST', 500);
  await logWater(store, 500);
  await deleteWaterEntry(store, listVisibleRecords(store, 'hydrationEntries')[0].id);
  await store.sync();
  expect(store.state.getState().outbox).toMatchObject([{ status: 'queued' }, { status: 'queued' }]);
});

test('a stalled photo upload does not delay other writes', async () => {
  phone.interceptRequest = (request, deliverRequest) =>
    request.path === '/meals' ? new Promise(() => {}) : deliverRequest();
  await queueScan(store, 'file:///photo.jpg');
  await logWater(store, 500);
  await vi.waitFor(async () => expect(await sumServerMl()).toBe(500), { timeout: 60_000 });
});

test('an online write whose effect cannot be pulled is not reported as shown', async () => {
  failRequests((request) => request.path.startsWith('/sync'), 503);
  await expect(setLeaderboardOptIn(store, true)).rejects.toThrow('saved, but');
});

test('Two phones: offline water merges and a deleted meal stays deleted', async () => {
  const { body: meal } = await player.logMeal();
  await store.sync();
  const { store: otherStore } = await launchOnNewPhone(backend, player);
  phone.isOnline = false;
  await logWater(store, 500);
  await logWater(otherStore, 250);
  await deleteMeal(otherStore, meal.id);
  await otherStore.sync();
  phone.isOnline = true;
  await store.sync();
  await otherStore.sync();

  const summaries = [store, otherStore].map((each) => ({
    ml: sumVisibleMl(each),
    meals: listVisibleRecords(each, 'meals'),
    xp: each.getProfile().xp,
  }));
  expect(summaries).toEqual(Array(2).fill({ ml: 750, meals: [], xp: 0 }));
});

test('a restored database replaces the cache and keeps the outbox', async () => {
  await logWater(store, 100);
  await store.sync();
  phone.isOnline = false;
  await logWater(store, 500);
  await store.sync();
  await backend.database.query('DELETE FROM hydration_entries WHERE profile_id = $1', [player.profile.id]);
  await backend.database.query('UPDATE profiles SET rev = rev - 1 WHERE id = $1', [player.profile.id]);
  phone.isOnline = true;
  await store.sync();
  expect([sumVisibleMl(store), await sumServerMl()]).toEqual([500, 500]);
});
