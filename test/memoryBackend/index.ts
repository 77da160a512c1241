import { randomUUID } from 'node:crypto';

import { DomainError } from '@hoopfed/core';
import { Hono } from 'hono';

import { loadFoodTable } from '../../server/src/foods/foodTable';
import { sendError } from '../../server/src/http/errors';
import { createBackendFakes } from '../support/fakes';
import { addAccountRoutes } from './accountRoutes';
import { addBillingRoutes } from './billingRoutes';
import { addGameRoutes } from './gameRoutes';
import { addMealPlanRoutes } from './mealPlanRoutes';
import { addMealRoutes } from './mealRoutes';
import { addProfileRoutes } from './profileRoutes';
import { addRankRoutes } from './rankRoutes';
import { createSession } from './requests';
import { addScheduleRoutes } from './scheduleRoutes';
import { addSyncRoutes } from './syncRoutes';
import { addTrainingRoutes } from './trainingRoutes';
import { addWaterRoutes } from './waterRoutes';

const ROUTE_GROUPS = [
  addAccountRoutes,
  addSyncRoutes,
  addProfileRoutes,
  addMealRoutes,
  addWaterRoutes,
  addScheduleRoutes,
  addGameRoutes,
  addRankRoutes,
  addBillingRoutes,
  addTrainingRoutes,
  addMealPlanRoutes,
];

/** The server's routes over Maps, with the same test interface as `startRealBackend`. */
export function createMemoryBackend() {
  const fakes = createBackendFakes();
  const state = { ...fakes, foods: loadFoodTable(), accounts: new Map(), accountIdsByToken: new Map() };
  const app = new Hono().onError((error, context) => {
    if (error instanceof DomainError) return sendError(context, error);
    throw error;
  });
  for (const addRoutes of ROUTE_GROUPS) addRoutes(app, state);

  return {
    ...fakes,
    app,
    state,
    fetch: async (path, init) => app.request(path, init),
    async createAccount() {
      const id = randomUUID();
      const account = { id, email: `player-${id.slice(0, 8)}@example.com`, player: null };
      state.accounts.set(id, account);
      return createSession(state, account);
    },
    async setProfileFields(profileId, fields) {
      const { player } = [...state.accounts.values()].find((account) => account.player?.profile.id === profileId);
      return player.updateProfile(fields);
    },
    close: () => fakes.plateReader.close(),
  };
}
