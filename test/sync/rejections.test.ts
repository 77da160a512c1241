import { randomUUID } from 'node:crypto';

import { buildMealItem, DAY_MS, getEventDetails } from '@hoopfed/core';
import { beforeEach, describe, expect, test } from 'vitest';

import { ApiError } from '@/services/api';
import { retryProEntries } from '@/store/actions/billing';
import { saveGame } from '@/store/actions/games';
import { deleteMeal, editMeal, logManualMeal } from '@/store/actions/meals';
import { updateProfile } from '@/store/actions/profile';
import { createEvents, updateEvents } from '@/store/actions/schedule';

import { BOX_SCORES } from '../../dev/seed/sampleData';
import { TEST_START_TIME, TEST_TIME_ZONE } from '../support/fakes';
import { createPlayer } from '../support/player';
import { EVENING_GAME_FORM } from '../support/schedule';
import { setUpBackend } from '../support/suites';
import { launchOnNewPhone, listVisibleRecords } from '../support/syncSuite';

const backend = setUpBackend();
let player;
let phone;
let store;

const getOutbox = () => store.state.getState().outbox;
const buildItems = (foodId) => [buildMealItem(backend.dependencies.foods.findFood(foodId))];

/** Runs `enqueueWrite` and answers its request with status 400. */
async function rejectWrite(enqueueWrite) {
  const { interceptRequest } = phone;
  phone.interceptRequest = (request, deliverRequest) => {
    if (request.method !== 'GET') throw new ApiError(400, { code: 'invalid_request', message: 'Refused.' });
    return deliverRequest();
  };
  await enqueueWrite();
  await store.sync();
  phone.interceptRequest = interceptRequest;
}

async function reconnectAndSync() {
  phone.isOnline = true;
  await store.sync();
}

beforeEach(async () => {
  player = await createPlayer(backend);
  ({ phone, store } = await launchOnNewPhone(backend, player));
});

describe('a rejected profile edit', () => {
  beforeEach(() => rejectWrite(() => updateProfile(store, { dietaryNeeds: ['nut_allergy'] })));

  test('stays listed after an edit of another field', async () => {
    await updateProfile(store, { units: 'imperial' });
    await store.sync();
    expect(getOutbox()).toMatchObject([{ status: 'rejected', request: { body: { dietaryNeeds: ['nut_allergy'] } } }]);
  });

  test('is replaced by an edit of the same field', async () => {
    await updateProfile(store, { dietaryNeeds: ['nut_allergy'], units: 'imperial' });
    await store.sync();
    expect(getOutbox()).toEqual([]);
  });

  test('is discarded without the queued edit of another field', async () => {
    phone.isOnline = false;
    await updateProfile(store, { weightKg: 90 });
    await store.discardRejectedEntry(getOutbox()[0]);
    await reconnectAndSync();
    expect((await player.pullAll()).profile).toMatchObject({ weightKg: 90, dietaryNeeds: [] });
  });
});

describe('a rejected weekly series', () => {
  const renameOpponent = (events) =>
    updateEvents(store, events, { ...getEventDetails(events[0], TEST_TIME_ZONE), opponent: 'Lakeview' });
  const listOpponents = () => listVisibleRecords(store, 'scheduleEvents').map((event) => event.opponent);

  beforeEach(() =>
    rejectWrite(() => createEvents(store, { ...EVENING_GAME_FORM, isWeekly: true }, () => randomUUID())),
  );

  test('keeps its other occurrences after an edit of one', async () => {
    await renameOpponent(listVisibleRecords(store, 'scheduleEvents').slice(0, 1));
    await store.sync();
    expect(listOpponents()).toEqual(['Lakeview', 'Northside', 'Northside']);
  });

  test('stays visible while the edit that replaces it is queued', async () => {
    phone.isOnline = false;
    await renameOpponent(listVisibleRecords(store, 'scheduleEvents'));
    expect(listOpponents()).toEqual(['Lakeview', 'Lakeview', 'Lakeview']);
  });
});

test('a rejected item edit stays listed after a slot edit of the same meal', async () => {
  const { body: meal } = await player.logMeal();
  await store.sync();
  await rejectWrite(() => editMeal(store, meal.id, { items: buildItems('banana') }));
  await editMeal(store, meal.id, { slot: 'dinner' });
  await store.sync();
  expect(getOutbox()).toMatchObject([{ status: 'rejected', request: { body: { items: [{ foodId: 'banana' }] } } }]);
});

test('a rejected correction does not show a game that another phone deleted', async () => {
  const game = { ...BOX_SCORES[0], id: randomUUID(), eventId: null, opponent: null, playedOn: '2027-01-12' };
  await saveGame(store, game);
  await store.sync();
  await rejectWrite(() => saveGame(store, { ...game, reb: 20 }));
  await player.request('DELETE', `/games/${game.id}`);
  await store.sync();
  expect(listVisibleRecords(store, 'gameLogs')).toEqual([]);
});

describe('an offline meal that the server refuses for the scan limit', () => {
  let mealId;

  beforeEach(async () => {
    backend.clock.advanceTime(DAY_MS);
    phone.isOnline = false;
    await player.logMeal();
    await player.logMeal();
    mealId = await logManualMeal(store, { items: buildItems('banana') });
  });

  test('stays deleted if it was deleted offline', async () => {
    await deleteMeal(store, mealId);
    await reconnectAndSync();
    expect([store.getRecords().meals.has(mealId), getOutbox()]).toEqual([false, []]);
  });

  test('is stored with its offline edit after an upgrade', async () => {
    await editMeal(store, mealId, { items: buildItems('oatmeal') });
    await reconnectAndSync();
    await backend.setProfileFields(player.profile.id, { proUntil: '2099-01-01T00:00:00.000Z' });
    await retryProEntries(store);
    await store.sync();
    expect(store.state.getState().confirmed.records.meals.get(mealId).items).toMatchObject([{ foodId: 'oatmeal' }]);
  });

  test('is discarded together with its offline edit', async () => {
    await editMeal(store, mealId, { items: buildItems('oatmeal') });
    await reconnectAndSync();
    await store.discardRejectedEntry(getOutbox()[0]);
    expect(getOutbox()).toEqual([]);
  });

  test('is still refused after its time eaten moves to yesterday', async () => {
    await reconnectAndSync();
    await editMeal(store, mealId, { takenAt: TEST_START_TIME });
    await store.sync();
    expect((await player.pullAll()).meals).toHaveLength(2);
  });
});
