import { beforeEach, expect, test } from 'vitest';

import { logWater } from '@/store/actions/water';

import { launchApp } from '../support/launchApp';
import { createPlayer } from '../support/player';
import { setUpBackend } from '../support/suites';
import { launchOnNewPhone, listVisibleRecords } from '../support/syncSuite';

const backend = setUpBackend();
let player;
let phone;
let store;

function corruptStoredValue(keyPart) {
  const key = [...phone.storedValues.keys()].find((storedKey) => storedKey.includes(keyPart));
  phone.storedValues.set(key, '{"truncated');
}

async function relaunchOffline() {
  phone.isOnline = false;
  return (await launchApp(phone)).store;
}

beforeEach(async () => {
  player = await createPlayer(backend);
  ({ phone, store } = await launchOnNewPhone(backend, player));
});

test('every stored key carries the format version and the account', () => {
  const prefixes = [...phone.storedValues.keys()].map((key) => key.split('/').slice(0, 3).join('/'));
  expect(new Set(prefixes)).toEqual(new Set([`hoopfed/v1/${player.session.accountId}`]));
});

test('records from earlier months are readable offline', async () => {
  const { body: entry } = await player.logWater({ at: '2026-03-01T12:00:00Z' });
  await store.sync();
  expect(listVisibleRecords(await relaunchOffline(), 'hydrationEntries')).toEqual([entry]);
});

test('a record that moves to another month leaves no stale copy', async () => {
  const event = await player.addEvent({ startsAt: '2026-03-01T12:00:00Z' });
  await store.sync();
  await player.request('PUT', '/events', { events: [{ ...event, startsAt: '2027-02-01T12:00:00Z' }] });
  await store.sync();
  expect(listVisibleRecords(await relaunchOffline(), 'scheduleEvents')).toMatchObject([{ localDate: '2027-02-01' }]);
});

test('a deleted record stays deleted after an offline restart', async () => {
  const { body: entry } = await player.logWater();
  await store.sync();
  await player.request('DELETE', `/hydration/${entry.id}`);
  await store.sync();
  expect(listVisibleRecords(await relaunchOffline(), 'hydrationEntries')).toEqual([]);
});

test('with full storage a write is refused and not shown as saved', async () => {
  phone.isStorageFull = true;
  await expect(logWater(store, 500)).rejects.toThrow('Free up some space');
  expect(listVisibleRecords(store, 'hydrationEntries')).toEqual([]);
});

test('a pull that cannot be stored is reported', async () => {
  await player.logWater();
  phone.isStorageFull = true;
  await store.sync();
  expect(store.state.getState().hasStorageError).toBe(true);
});

test('a pull that could not be stored is stored once there is space', async () => {
  const { body: entry } = await player.logWater();
  phone.isStorageFull = true;
  await store.sync();
  phone.isStorageFull = false;
  await store.sync();
  expect(listVisibleRecords(await relaunchOffline(), 'hydrationEntries')).toEqual([entry]);
});

test.each(['records/hydrationEntries', '/sync'])('a corrupt %s value is restored from the server', async (keyPart) => {
  const { body: entry } = await player.logWater();
  await store.sync();
  corruptStoredValue(keyPart);
  await launchApp(phone);
  expect(listVisibleRecords(await relaunchOffline(), 'hydrationEntries')).toEqual([entry]);
});

test('a corrupt outbox entry is reported and the other entries are sent', async () => {
  phone.isOnline = false;
  await logWater(store, 500);
  await logWater(store, 250);
  await store.sync();
  corruptStoredValue('outbox/');
  phone.isOnline = true;
  const relaunched = await launchApp(phone);
  expect(relaunched.store.state.getState().outbox).toMatchObject([{ rejection: { code: 'corrupt' } }]);
  expect((await player.pullAll()).hydrationEntries).toMatchObject([{ ml: 250 }]);
});
