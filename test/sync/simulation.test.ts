import { randomUUID } from 'node:crypto';

import { buildMealItem, RECORD_KINDS, XP_POINTS } from '@hoopfed/core';
import { range, sortBy } from 'es-toolkit';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { ApiError } from '@/services/api';
import { deleteGame, saveGame } from '@/store/actions/games';
import { deleteMeal, editMeal, logManualMeal, queueScan } from '@/store/actions/meals';
import { deleteWaterEntry, logWater } from '@/store/actions/water';

import { BOX_SCORES } from '../../dev/seed/sampleData';
import { launchApp } from '../support/launchApp';
import { createNetworkError, createPhone } from '../support/phone';
import { createPlayer } from '../support/player';
import { setUpBackend } from '../support/suites';
import { listVisibleRecords } from '../support/syncSuite';

const SEED_COUNT = Number(process.env.SIMULATION_SEEDS ?? 12);
const STEP_COUNT = 24;
const SIMULATED_KINDS = ['hydrationEntries', 'meals', 'gameLogs'];

const backend = setUpBackend();

const FAULTS = {
  none: (deliverRequest) => deliverRequest(),
  droppedRequest: () => Promise.reject(createNetworkError()),
  lostReply: (deliverRequest) => deliverRequest().finally(() => Promise.reject(createNetworkError())),
  async duplicateRequest(deliverRequest) {
    const replies = [deliverRequest(), deliverRequest()];
    await Promise.allSettled(replies);
    return replies[0];
  },
  serverError: () => Promise.reject(new ApiError(503, { code: 'unavailable', message: 'Unavailable.' })),
  unauthorized: () => Promise.reject(new ApiError(401, { code: 'unauthorized', message: 'Unauthorized.' })),
};

const buildBananaItems = (grams) => [buildMealItem(backend.dependencies.foods.findFood('banana'), { grams })];
const pickRecord = (records, amount) => records[amount % records.length];

function defineDeletion(kind, deleteRecord) {
  return async ({ store, model, amount }) => {
    const record = pickRecord(listVisibleRecords(store, kind), amount);
    if (!record) return;
    await deleteRecord(store, record.id);
    model.ids.delete(record.id);
  };
}

/** Each action also records its expected effect in `model`. */
const ACTIONS = {
  async logWater({ store, phone, model, amount }) {
    await logWater(store, amount);
    model.ids.add(phone.createdIds.at(-1));
  },
  async scanMeal({ store, model }) {
    model.ids.add(await queueScan(store, 'file:///photo.jpg'));
  },
  async logMeal({ store, model, amount }) {
    model.ids.add(await logManualMeal(store, { items: buildBananaItems(amount) }));
  },
  // A phone edits only its own meals, so the last edit of each meal is known.
  async editMeal({ store, phone, model, amount }) {
    const ownMeals = listVisibleRecords(store, 'meals').filter(({ id }) => phone.createdIds.includes(id));
    const meal = pickRecord(ownMeals, amount);
    if (!meal) return;
    await editMeal(store, meal.id, { items: buildBananaItems(amount) });
    model.gramsByMealId.set(meal.id, amount);
  },
  async logGame({ store, model }) {
    const id = randomUUID();
    await saveGame(store, { ...BOX_SCORES[0], id, eventId: null, opponent: null, playedOn: '2027-01-12' });
    model.ids.add(id);
  },
  deleteWater: defineDeletion('hydrationEntries', deleteWaterEntry),
  deleteMeal: defineDeletion('meals', deleteMeal),
  deleteGame: defineDeletion('gameLogs', deleteGame),
  waitForSync: ({ store }) => store.sync(),
  restartApp: ({ phone }) => launchApp(phone),
  toggleConnection: ({ phone }) => phone.setOnline(!phone.isOnline),
};

const scenarioArbitrary = fc.record({
  steps: fc.array(
    fc.record({
      actionName: fc.constantFrom(...Object.keys(ACTIONS)),
      phoneIndex: fc.nat(1),
      amount: fc.integer({ min: 1, max: 900 }),
    }),
    { minLength: STEP_COUNT, maxLength: STEP_COUNT },
  ),
  faultNames: fc.array(fc.oneof(fc.constant('none'), fc.constantFrom(...Object.keys(FAULTS))), {
    minLength: 80,
    maxLength: 80,
  }),
});

async function startFaultyPhone(player, faultNames) {
  const phone = Object.assign(createPhone(backend, player.session), { createdIds: [], pendingRequests: [] });
  phone.services.createId = () => {
    phone.createdIds.push(randomUUID());
    return phone.createdIds.at(-1);
  };
  await launchApp(phone);
  phone.interceptRequest = (_request, deliverRequest) => {
    phone.pendingRequests.push(FAULTS[faultNames.pop() ?? 'none'](deliverRequest));
    return phone.pendingRequests.at(-1);
  };
  return phone;
}

async function getSignedInStore({ sessionStore }, player) {
  if (!sessionStore.state.getState().playerStore) await sessionStore.startSession(player.session);
  return sessionStore.state.getState().playerStore;
}

/** Each phone syncs twice, so that it also receives the other phone's last writes. */
async function syncUntilSettled(phones, player) {
  await Promise.allSettled(phones.flatMap((phone) => phone.pendingRequests));
  const stores = [];
  for (const phone of phones) {
    phone.isOnline = true;
    stores.push(await getSignedInStore(phone, player));
  }
  for (const store of [...stores, ...stores]) await store.sync();
  return stores;
}

test.each(range(SEED_COUNT))('two phones converge on the server’s state under faults, seed %i', async (seed) => {
  const [{ steps, faultNames }] = fc.sample(fc.noBias(scenarioArbitrary), { seed, numRuns: 1 });
  const player = await createPlayer(backend, { isPro: true });
  const phones = [await startFaultyPhone(player, faultNames), await startFaultyPhone(player, faultNames)];
  const model = { ids: new Set(), gramsByMealId: new Map() };

  for (const { actionName, phoneIndex, amount } of steps) {
    const phone = phones[phoneIndex];
    await ACTIONS[actionName]({ store: await getSignedInStore(phone, player), phone, model, amount });
    await new Promise(setImmediate);
  }
  faultNames.length = 0;
  const stores = await syncUntilSettled(phones, player);
  for (const store of stores) store.stopSync();

  const server = await player.pullAll();
  expect(SIMULATED_KINDS.flatMap((kind) => server[kind].map(({ id }) => id)).sort()).toEqual([...model.ids].sort());
  expect(server.profile.xp).toBe(server.meals.length * XP_POINTS.meal + server.gameLogs.length * XP_POINTS.game);
  for (const meal of server.meals.filter(({ id }) => model.gramsByMealId.has(id))) {
    expect(meal.items).toMatchObject([{ grams: model.gramsByMealId.get(meal.id) }]);
  }
  for (const store of stores) {
    expect(store.state.getState().outbox).toEqual([]);
    expect(store.getProfile()).toEqual(server.profile);
    for (const kind of RECORD_KINDS)
      expect(sortBy(listVisibleRecords(store, kind), ['id'])).toEqual(sortBy(server[kind], ['id']));
  }
});
