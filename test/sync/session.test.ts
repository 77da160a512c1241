import { randomUUID } from 'node:crypto';

import { beforeEach, describe, expect, test } from 'vitest';

import { saveGame } from '@/store/actions/games';
import { queueScan } from '@/store/actions/meals';
import { logWater } from '@/store/actions/water';

import { BOX_SCORES } from '../../dev/seed/sampleData';
import { createSession } from '../../server/src/accounts/sessions';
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
    await backend.database.query('DELETE FROM sessions WHERE account_id = $1', [player.session.accountId]);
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
  const remaining = [...phone.storedValues.keys(), ...phone.photoNames, ...(await notifier.listScheduled())];
  expect([phone.serializedSession, remaining]).toEqual([null, []]);
});
