import { randomUUID } from 'node:crypto';
import { EventEmitter, once } from 'node:events';

import { RATE_LIMITS } from '@hoopfed/core';
import { range } from 'es-toolkit';
import pg from 'pg';
import { afterAll, beforeAll, expect, onTestFinished, test, vi } from 'vitest';

import { createTemporaryDatabase } from '../../dev/server/database';
import { startMailbox } from '../../dev/server/mailbox';
import { startServerProcess } from '../../dev/server/serverProcess';
import { startFakeModelServer } from '../support/fakeModelServer';
import { createApiClient, PROFILE_INPUT, sendRequest } from '../support/player';
import { listRoutes } from '../support/sampleRequests';

const PASSWORD = 'correct-horse-battery';
const codesByEmail = new Map();
let temporaryDatabase;
let mailbox;
let instances;

async function startInstance(variables = {}) {
  const server = await startServerProcess({
    DATABASE_URL: temporaryDatabase.url,
    SMTP_URL: mailbox.smtpUrl,
    LOG_LEVEL: 'debug',
    ...variables,
  });
  return { ...server, clock: { getNow: () => new Date() }, fetch: (path, init) => fetch(server.url + path, init) };
}

async function signUpPlayer(instance) {
  const email = `${randomUUID()}@example.com`;
  const { body: challenge } = await sendRequest(instance, 'POST', '/auth/signup', {
    body: { email, password: PASSWORD },
  });
  const { body: session } = await sendRequest(instance, 'POST', '/auth/verify', {
    body: { ...challenge, code: codesByEmail.get(email) },
  });
  const player = createApiClient(instance, session);
  await player.request('POST', '/profile', PROFILE_INPUT);
  return player;
}

/** Starts a scan on a new instance and resolves while that scan waits for its model server. */
async function startStalledScan() {
  const signals = new EventEmitter();
  const { baseUrl } = await startFakeModelServer(async () => {
    signals.emit('request');
    await once(signals, 'resume');
    return 'invalid reply';
  });
  const instance = await startInstance({ MODEL_SERVER_URL: baseUrl, MODEL_SERVER_MODEL: 'test-model' });
  onTestFinished(() => instance.stop('SIGKILL'));
  const player = await signUpPlayer(instance);
  const mealId = randomUUID();
  const reply = player.scanMeal({ id: mealId }).catch((error) => error);
  await once(signals, 'request');
  return { instance, player, mealId, reply, resumeScan: () => signals.emit('resume') };
}

beforeAll(async () => {
  temporaryDatabase = await createTemporaryDatabase();
  mailbox = await startMailbox(({ to, text }) => codesByEmail.set(to, text.match(/\d{6}/)[0]));
  instances = await Promise.all([startInstance(), startInstance()]);
});

afterAll(async () => {
  await Promise.all(instances.map((instance) => instance.stop()));
  await mailbox.close();
  await temporaryDatabase.drop();
});

test('two instances that start together on an empty database are both ready', async () => {
  const responses = await Promise.all(instances.map((instance) => instance.fetch('/ready')));
  expect(responses.map(({ status }) => status)).toEqual([204, 204]);
});

test('two instances together hold the scan limit and XP', async () => {
  const player = await signUpPlayer(instances[0]);
  const takenAt = new Date().toISOString();
  await Promise.all(
    range(10).map((index) => createApiClient(instances[index % 2], player.session).logMeal({ takenAt })),
  );
  const { meals, profile } = await player.pullAll();
  expect([meals.length, profile.xp]).toEqual([2, 20]);
});

test('two instances together hold the sign-in limit', async () => {
  const body = { email: 'guessed@example.com', password: 'wrong-password' };
  const statuses = [];
  for (const index of range(RATE_LIMITS.loginPerEmail.requestCount + 1)) {
    statuses.push((await sendRequest(instances[index % 2], 'POST', '/auth/login', { body })).status);
  }
  expect(statuses.slice(-2)).toEqual([400, 429]);
});

test('a purchase proof from the fake Billing is refused', async () => {
  const player = await signUpPlayer(instances[0]);
  await player.request('POST', '/purchases', { proof: 'purchaseId=1&proUntil=2099-01-01T00:00:00.000Z' });
  expect((await player.pullAll()).profile.isPro).toBe(false);
});

test('the log holds no token, code, password or e-mail address', async () => {
  const [instance] = instances;
  instance.logLines.length = 0;
  const { session } = await signUpPlayer(instance);
  await vi.waitFor(() => expect(instance.logLines.join()).toContain('/profile'), { timeout: 30_000 });
  const secretPattern = new RegExp(
    `${session.token}|${session.email}|${PASSWORD}|"[^":]*\\b${codesByEmail.get(session.email)}\\b`,
  );
  expect(instance.logLines.join()).not.toMatch(secretPattern);
});

test('the OpenAPI document lists every other route', async () => {
  const { body } = await sendRequest(instances[0], 'GET', '/openapi.json');
  const documentedRoutes = Object.entries(body.paths).flatMap(([path, operations]) =>
    Object.keys(operations).map((method) => `${method.toUpperCase()} ${path.replace(/{(\w+)}/g, ':$1')}`),
  );
  expect(['GET /openapi.json', ...documentedRoutes].sort()).toEqual(listRoutes().sort());
});

test('a write whose database connection is cut fails with a message, and the next one succeeds', async () => {
  const player = await signUpPlayer(instances[0]);
  const admin = new pg.Client(temporaryDatabase.url);
  await admin.connect();
  await admin.query('BEGIN; LOCK TABLE meals');
  const blockedReply = player.logMeal();
  const countBlockedLocks = async () =>
    (await admin.query("SELECT FROM pg_locks WHERE relation = 'meals'::regclass AND NOT granted")).rowCount;
  await vi.waitUntil(countBlockedLocks, { timeout: 30_000 });
  await admin.query(
    'SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = current_database() AND pid <> pg_backend_pid()',
  );
  await admin.end();

  expect(await blockedReply).toMatchObject({ status: 500, body: { message: expect.stringContaining('Try again') } });
  await vi.waitFor(async () => expect((await player.logMeal()).status).toBe(200), { timeout: 30_000 });
});

test('a scan whose server is killed is finished by a retry on another instance', async () => {
  const { instance, player, mealId } = await startStalledScan();
  await instance.stop('SIGKILL');
  const client = createApiClient(instances[0], player.session);
  expect(await client.pullAll()).toMatchObject({ meals: [{ status: 'pending' }], scanCharges: [] });
  expect((await client.scanMeal({ id: mealId })).body.status).toMatch(/scored|failed/);
});

test('SIGTERM lets a request in flight finish and then exits with code 0', async () => {
  const { instance, reply, resumeScan } = await startStalledScan();
  const exitCode = instance.stop('SIGTERM');
  await vi.waitFor(() => expect(instance.fetch('/health')).rejects.toThrow(), { timeout: 30_000 });
  resumeScan();
  expect([(await reply).status, await exitCode]).toEqual([200, 0]);
});
