import { randomUUID } from 'node:crypto';

import { DAY_MS, getAthleteOnDate } from '@hoopfed/core';
import { beforeEach, expect, test } from 'vitest';

import { updateProfile } from '@/store/actions/profile';
import { createEvents, deleteEvents } from '@/store/actions/schedule';

import { createPlayer } from '../support/player';
import { EVENING_GAME_FORM } from '../support/schedule';
import { setUpBackend } from '../support/suites';
import { launchOnNewPhone, listVisibleRecords } from '../support/syncSuite';

const backend = setUpBackend();
let player;
let phone;
let store;

async function syncAndDisconnect() {
  await store.sync();
  phone.isOnline = false;
}

/** Resolves with the server's state. */
async function syncOnNextDay() {
  backend.clock.advanceTime(DAY_MS);
  phone.isOnline = true;
  await store.sync();
  return player.pullAll();
}

beforeEach(async () => {
  player = await createPlayer(backend, { weightKg: 80 });
  ({ phone, store } = await launchOnNewPhone(backend, player));
});

test('a weight change that syncs a day late applies from the day it was made', async () => {
  backend.clock.advanceTime(DAY_MS);
  await syncAndDisconnect();
  await updateProfile(store, { weightKg: 90 });
  const { athleteSnapshots, profile } = await syncOnNextDay();
  expect(getAthleteOnDate('2027-01-14', athleteSnapshots, profile).weightKg).toBe(90);
});

test('a game that syncs a day late gives its day’s meals the scores that the phone showed', async () => {
  await player.logMeal();
  await syncAndDisconnect();
  await createEvents(store, EVENING_GAME_FORM, () => randomUUID());
  const offlineMeals = listVisibleRecords(store, 'meals');
  expect((await syncOnNextDay()).meals).toEqual(offlineMeals);
});

test('a game deletion that syncs a day late gives its day’s meals the scores that the phone showed', async () => {
  const game = await player.addEvent({ startsAt: '2027-01-13T19:00:00-05:00' });
  await player.logMeal();
  await syncAndDisconnect();
  await deleteEvents(store, [game]);
  const offlineMeals = listVisibleRecords(store, 'meals');
  expect((await syncOnNextDay()).meals).toEqual(offlineMeals);
});

test('a dietary need that is added offline changes today’s tip before the sync', async () => {
  const { body: meal } = await player.logMeal({
    items: [
      { foodId: 'white-rice', grams: 250 },
      { foodId: 'banana', grams: 240 },
    ],
  });
  await syncAndDisconnect();
  await updateProfile(store, { dietaryNeeds: ['vegan'] });
  const offlineTip = store.getRecords().meals.get(meal.id).tip;
  expect(offlineTip).not.toBe(meal.tip);
  expect((await syncOnNextDay()).meals).toMatchObject([{ tip: offlineTip }]);
});
