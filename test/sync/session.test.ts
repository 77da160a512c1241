import { randomUUID } from 'node:crypto';

import { beforeEach, describe, expect, test, vi } from 'vitest';

import { deleteAccount } from '@/store/actions/account';
import { saveGame } from '@/store/actions/games';
import { queueScan } from '@/store/actions/meals';
import { logWater } from '@/store/actions/water';

import { BOX_SCORES } from '../../dev/seed/sampleData';
import { createSession, revokeAccountSessions } from '../../server/src/accounts/sessions';
import { launchApp } from '../support/launchApp';
import { createNetworkError } from '../support/phone';
import { createApiClient, createPlayer } from '../support/player';
import { setUpBackend } from '../support/suites';
import { launchOnNewPhone } from '../support/syncSuite';

const backend = setUpBackend();
let player;
let phone;
let store;
let sessionStore;

async function signInAndSync(session) {
  await sessionStore.startSession(session);
  await sessionStore.state.getState().playerStore.sync();
  return createApiClient(backend, session).pullAll();
}

const revokeSessions = () => revokeAccountSessions(backend.database, player.session.accountId);
const listStoredNames = () => [...phone.storedValues.keys(), ...phone.photoNames];

beforeEach(async () => {
  player = await createPlayer(backend);
  ({ phone, store, sessionStore } = await launchOnNewPhone(backend, player));
  phone.isOnline = false;
  await saveGame(store, { ...BOX_SCORES[0], id: randomUUID(), eventId: null, opponent: null, playedOn: '2027-01-12' });
  await logWater(store, 500);
  await queueScan(store, 'file:///photo.jpg');
  await store.sync();
});

describe('Forced sign-out', () => {
  beforeEach(async () => {
    await revokeSessions();
    phone.isOnline = true;
    await store.sync();
  });

  test('a 401 drops the token', () => {
    expect([sessionStore.state.getState().playerStore, phone.serializedSession]).toEqual([null, null]);
  });

  test('each queued write uploads once after the same player signs in again', async () => {
    const token = await createSession(backend.database, player.session.accountId, backend.clock.getNow());
    expect(await signInAndSync({ ...player.session, token })).toMatchObject({
      gameLogs: [{ pts: 24 }],
      hydrationEntries: [{ ml: 500 }],
      meals: [{ status: 'scored' }],
      profile: { xp: 35 },
    });
  });

  test('another account receives none of the queued writes', async () => {
    const otherPlayer = await createPlayer(backend);
    expect(await signInAndSync(otherPlayer.session)).toMatchObject({ gameLogs: [], hydrationEntries: [], meals: [] });
  });
});

test('sign-out leaves nothing of the account on the phone', async () => {
  const { notifier } = phone.services;
  await notifier.schedule({ id: 'reminder', remindAt: '2027-01-14T00:00:00.000Z', title: 'Game', body: 'Eat.' });
  await sessionStore.signOut();
  const remaining = [...listStoredNames(), ...(await notifier.listScheduled())];
  expect([phone.serializedSession, remaining]).toEqual([null, []]);
});

test('a scan that finishes saving after sign-out leaves nothing on the phone', async () => {
  await sessionStore.signOut();
  await expect(queueScan(store, 'file:///photo.jpg')).rejects.toThrow('Sign in again');
  expect(listStoredNames()).toEqual([]);
});

describe('an account deletion whose reply is lost', () => {
  beforeEach(async () => {
    const { interceptRequest } = phone;
    phone.isOnline = true;
    phone.interceptRequest = async (_request, deliverRequest) => {
      await deliverRequest();
      throw createNetworkError();
    };
    await expect(deleteAccount(store, sessionStore)).rejects.toThrow('Can’t reach');
    phone.interceptRequest = interceptRequest;
  });

  test('clears the phone on the next launch', async () => {
    await launchApp(phone);
    await vi.waitFor(() => expect(listStoredNames()).toEqual([]));
  });

  test('succeeds when the player repeats it', async () => {
    await deleteAccount(store, sessionStore);
    expect(listStoredNames()).toEqual([]);
  });
});

test('a 401 keeps the outbox once a sync has shown that an earlier account deletion never arrived', async () => {
  await expect(deleteAccount(store, sessionStore)).rejects.toThrow('Can’t reach');
  phone.isOnline = true;
  await store.sync();
  await revokeSessions();
  await logWater(store, 250);
  await launchApp(phone);
  expect(listStoredNames()).toContainEqual(expect.stringContaining('outbox/'));
});

test('an account deletion with an expired session is refused and keeps the outbox', async () => {
  await revokeSessions();
  phone.isOnline = true;
  await expect(deleteAccount(store, sessionStore)).rejects.toThrow('Sign in again');
  expect(listStoredNames()).toContainEqual(expect.stringContaining('outbox/'));
});
