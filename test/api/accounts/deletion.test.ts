import { randomUUID } from 'node:crypto';

import { expect, test, vi } from 'vitest';

import { deleteAccount } from '../../../src/store/actions/account';
import { logGame } from '../../support/games';
import { launchApp } from '../../support/launchApp';
import { postMealPlan } from '../../support/mealPlans';
import { createPhone } from '../../support/phone';
import { createApiClient, createPlayer, PROFILE_INPUT } from '../../support/player';
import { setUpBackend } from '../../support/suites';
import { buildPlan } from '../../support/training';
import { createAuthClient } from './authClient';

const backend = setUpBackend();
const auth = createAuthClient(backend);

/** Counts the rows of every table in the catalog. The counter of an IP address belongs to no account and is left out. */
async function countRowsByTable() {
  const { rows: tables } = await backend.database.query(
    "SELECT tablename FROM pg_tables WHERE schemaname = 'public' AND tablename NOT LIKE '%migrations'",
  );
  const rowCounts = {};
  for (const { tablename } of tables) {
    const condition = tablename === 'rate_limits' ? "key NOT LIKE 'authPerAddress:%'" : 'TRUE';
    const { rows } = await backend.database.query(`SELECT count(*) FROM ${tablename} WHERE ${condition}`);
    rowCounts[tablename] = rows[0].count;
  }
  return rowCounts;
}

async function createPlayerWithEveryRecordKind() {
  const player = createApiClient(backend, await auth.signUp());
  await player.request('POST', '/profile', PROFILE_INPUT);
  await player.request('POST', '/purchases', { proof: `purchaseId=${randomUUID()}&proUntil=2027-02-13T00:00:00.000Z` });
  await player.request('PUT', '/leaderboard', { optIn: true });
  await player.scanMeal();
  await player.addEvent();
  await player.logWater();
  await player.request('DELETE', `/hydration/${(await player.logWater()).body.id}`);
  await logGame(player);
  await buildPlan(player);
  await postMealPlan(player);
  await player.request('GET', '/account/export');
  await auth.signIn(player.session.email, 'wrong password');
  await auth.requestResetCode(player.session.email);
  return player;
}

/** Starts a scan that blocks in the plate reader. The returned function releases it and resolves with the reply. */
async function startBlockedScan(player) {
  const reading = await backend.plateReader.readPlate();
  const { readPlate } = backend.plateReader;
  let resolveReading;
  backend.plateReader.readPlate = () => new Promise((resolve) => (resolveReading = resolve));
  const pendingReply = player.scanMeal();
  await vi.waitUntil(() => resolveReading, { timeout: 30_000 });
  backend.plateReader.readPlate = readPlate;
  return function finishScan() {
    resolveReading(reading);
    return pendingReply;
  };
}

test('the fixture adds rows to every table that can hold an account’s data', async () => {
  const initialCounts = await countRowsByTable();
  const finishScan = await startBlockedScan(await createPlayerWithEveryRecordKind());
  const rowCounts = await countRowsByTable();
  await finishScan();
  const unchangedTables = Object.keys(rowCounts).filter((name) => rowCounts[name] === initialCounts[name]);
  expect(unchangedTables).toEqual(['apple_nonces']);
});

test('Deletion: no row or photo remains, and a late scan result recreates nothing', async () => {
  await createPlayerWithEveryRecordKind();
  const countsWithOtherPlayers = await countRowsByTable();
  const player = await createPlayerWithEveryRecordKind();
  const finishScan = await startBlockedScan(player);

  await player.request('DELETE', '/account');

  expect((await finishScan()).status).toBe(401);
  expect(await countRowsByTable()).toEqual(countsWithOtherPlayers);
});

test('deletion during concurrent writes fails no request with a server error', async () => {
  const player = await createPlayer(backend);
  const replies = await Promise.all([
    logGame(player),
    logGame(player),
    player.request('DELETE', '/account'),
    logGame(player),
  ]);
  expect(replies.filter((reply) => reply.status >= 500)).toEqual([]);
});

test('deletion clears the phone when a sync gets its 401 before the reply arrives', async () => {
  const phone = createPhone(backend, (await createPlayer(backend)).session);
  const { store, sessionStore } = await launchApp(phone);
  phone.interceptRequest = async (request, deliverRequest) => {
    const reply = await deliverRequest();
    if (request.path === '/account') await store.sync();
    return reply;
  };
  await deleteAccount(store, sessionStore);
  expect([...phone.storedValues.keys()]).toEqual([]);
});
