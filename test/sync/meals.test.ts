import { applyItemEdit, buildMealItem } from '@hoopfed/core';
import { expect, onTestFinished, test } from 'vitest';

import { ApiError } from '@/services/api';
import { deleteMeal, editMeal, logManualMeal, queueScan } from '@/store/actions/meals';
import { logWater } from '@/store/actions/water';

import { launchApp } from '../support/launchApp';
import { createPhone } from '../support/phone';
import { createPlayer } from '../support/player';
import { setUpBackend } from '../support/suites';

const PHOTO_URI = 'file:///cache/plate.jpg';
const backend = setUpBackend();

function buildItems(foodId) {
  return [buildMealItem(backend.dependencies.foods.findFood(foodId), { grams: 100 })];
}

async function startApp() {
  const player = await createPlayer(backend);
  const phone = createPhone(backend, player.session);
  const { store } = await launchApp(phone);
  onTestFinished(() => store.stopSync());
  return { player, phone, store };
}

async function startOfflineApp() {
  const app = await startApp();
  app.phone.isOnline = false;
  return app;
}

/** Reconnects, syncs, and resolves with the server's state. */
async function syncAndPull({ phone, store, player }) {
  phone.isOnline = true;
  await store.sync();
  return player.pullAll();
}

async function exhaustScans(player) {
  await player.logMeal();
  await player.logMeal();
}

test('a queued scan counts toward the limit and earns no XP yet', async () => {
  const { store } = await startOfflineApp();
  await queueScan(store, PHOTO_URI);
  expect(store.getRecords().scanCharges.size).toBe(1);
  expect(store.getProfile().xp).toBe(0);
});

test('a scan that cannot be enqueued leaves no photo behind', async () => {
  const { store, phone } = await startApp();
  phone.isStorageFull = true;
  await expect(queueScan(store, PHOTO_URI)).rejects.toThrow('Couldn’t save to this phone');
  expect(phone.photoNames.size).toBe(0);
});

test('items typed for a queued photo are stored with that photo and one award', async () => {
  const app = await startOfflineApp();
  const mealId = await queueScan(app.store, PHOTO_URI);
  await editMeal(app.store, mealId, { items: buildItems('banana') });
  expect(await syncAndPull(app)).toMatchObject({
    meals: [{ photoKey: mealId, items: [{ foodId: 'banana' }] }],
    profile: { xp: 10 },
  });
});

test('items typed during an upload replace the reading that finished first', async () => {
  const app = await startOfflineApp();
  const mealId = await queueScan(app.store, PHOTO_URI);
  await app.player.scanMeal({ id: mealId });
  await editMeal(app.store, mealId, { items: buildItems('banana') });
  expect((await syncAndPull(app)).meals).toMatchObject([{ items: [{ foodId: 'banana' }] }]);
});

test('adding items to a failed scan uses one scan and earns its XP', async () => {
  backend.plateReader.readPlate = async () => ({ items: [] });
  const app = await startApp();
  const mealId = await queueScan(app.store, PHOTO_URI);
  await app.store.sync();
  await editMeal(app.store, mealId, { items: buildItems('banana') });
  expect(await syncAndPull(app)).toMatchObject({ scanCharges: [{ id: mealId }], profile: { xp: 10 } });
});

test('concurrent edits each build on the previous one', async () => {
  const app = await startApp();
  const mealId = await logManualMeal(app.store, { items: buildItems('banana') });
  const doublePlate = () =>
    editMeal(app.store, mealId, ({ items }) => ({ items: applyItemEdit(items, { type: 'scale', factor: 2 }) }));
  await Promise.all([doublePlate(), doublePlate(), doublePlate()]);
  expect((await syncAndPull(app)).meals[0].items[0].grams).toBe(800);
});

test('the server confirms the meal that an offline edit showed', async () => {
  const app = await startOfflineApp();
  const mealId = await logManualMeal(app.store, { items: buildItems('banana') });
  await editMeal(app.store, mealId, {
    items: buildItems('oatmeal'),
    slot: 'dinner',
    takenAt: '2027-01-12T23:00:00.000Z',
  });
  const optimisticMeal = app.store.getRecords().meals.get(mealId);
  expect((await syncAndPull(app)).meals).toEqual([optimisticMeal]);
});

test('an offline slot edit keeps the items that another phone set meanwhile', async () => {
  const app = await startApp();
  const mealId = await logManualMeal(app.store, { items: buildItems('banana') });
  await app.store.sync();
  app.phone.isOnline = false;
  await editMeal(app.store, mealId, { slot: 'dinner' });
  await app.player.request('PATCH', `/meals/${mealId}`, { items: buildItems('oatmeal') });
  await syncAndPull(app);
  expect(app.store.getRecords().meals.get(mealId)).toMatchObject({ slot: 'dinner', items: [{ foodId: 'oatmeal' }] });
});

test('replacing every food of a recipe drops its title', async () => {
  const app = await startApp();
  const mealId = await logManualMeal(app.store, { items: buildItems('oatmeal'), title: 'Morning oats' });
  await editMeal(app.store, mealId, { items: buildItems('banana') });
  expect((await syncAndPull(app)).meals[0].title).toBeNull();
});

test('an edit that leaves no items is refused on the phone', async () => {
  const { store } = await startOfflineApp();
  const mealId = await logManualMeal(store, { items: buildItems('banana') });
  await expect(editMeal(store, mealId, { items: [] })).rejects.toThrow('Add at least one item.');
});

test('editing a meal whose create was rejected sends it again', async () => {
  const app = await startApp();
  await exhaustScans(app.player);
  const mealId = await logManualMeal(app.store, { items: buildItems('banana') });
  await app.store.sync();
  await backend.setProfileFields(app.player.profile.id, { proUntil: '2099-01-01T00:00:00.000Z' });
  await editMeal(app.store, mealId, { slot: 'dinner' });
  expect((await syncAndPull(app)).meals).toContainEqual(expect.objectContaining({ id: mealId, slot: 'dinner' }));
});

test('a scan that is over the limit keeps its photo', async () => {
  const { store, phone, player } = await startApp();
  await exhaustScans(player);
  await queueScan(store, PHOTO_URI);
  await store.sync();
  expect(store.state.getState().outbox).toMatchObject([{ rejection: { code: 'scan_limit' } }]);
  expect(phone.photoNames.size).toBe(1);
});

test('deleting a queued scan removes its photo and uses no scan', async () => {
  const app = await startOfflineApp();
  await deleteMeal(app.store, await queueScan(app.store, PHOTO_URI));
  expect(app.phone.photoNames.size).toBe(0);
  expect(await syncAndPull(app)).toMatchObject({ meals: [], scanCharges: [] });
});

test('an offline deletion revokes the XP at once and keeps the scan charge', async () => {
  const { store, phone } = await startApp();
  const mealId = await queueScan(store, PHOTO_URI);
  await store.sync();
  phone.isOnline = false;
  await deleteMeal(store, mealId);
  expect(store.getProfile().xp).toBe(0);
  expect(store.getRecords().scanCharges.size).toBe(1);
});

test('Huge photo: an upload refused with 413 is not retried and blocks no other write', async () => {
  const app = await startApp();
  let uploadCount = 0;
  app.phone.interceptRequest = (request, deliverRequest) => {
    if (request.path !== '/meals') return deliverRequest();
    uploadCount += 1;
    throw new ApiError(413, { code: 'too_large', message: 'That upload is too large to send.' });
  };
  await queueScan(app.store, PHOTO_URI);
  await app.store.sync();
  await logWater(app.store, 250);
  expect((await syncAndPull(app)).hydrationEntries).toHaveLength(1);
  expect(uploadCount).toBe(1);
});
