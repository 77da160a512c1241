import { randomUUID } from 'node:crypto';

import { getTier } from '@hoopfed/core';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { buildGameInput, logGame } from '../support/games';
import { setUpBackend } from '../support/suites';
import { buildPlan, createPlayerWithPlan } from '../support/training';

const SEED = 20270113;
const RUN_COUNT = 25;
const TIMEOUT_MS = 180_000;
/** Few ids, so that most operations retry, edit or delete a record that another one has touched. */
const ID_COUNT = 3;
const EVENT_ID = randomUUID();

const OPERATIONS = {
  createGame: (player, { gameId }) => logGame(player, { id: gameId }),
  createScheduledGame: (player, { gameId }) => logGame(player, { id: gameId, eventId: EVENT_ID }),
  editGame: (player, { gameId }) => player.request('PUT', `/games/${gameId}`, buildGameInput({ reb: 9 })),
  deleteGame: (player, { gameId }) => player.request('DELETE', `/games/${gameId}`),
  logMeal: (player, { mealId }) => player.logMeal({ id: mealId }),
  scanMeal: (player, { mealId }) => player.scanMeal({ id: mealId }),
  editMeal: (player, { mealId }) =>
    player.request('PATCH', `/meals/${mealId}`, { items: [{ foodId: 'white-rice', grams: 150 }] }),
  deleteMeal: (player, { mealId }) => player.request('DELETE', `/meals/${mealId}`),
  completeDrill: (player, { drillId }) => player.request('POST', `/drills/${drillId}/complete`),
  rebuildPlan: (player) => buildPlan(player, { focus: 'defense' }),
};

const operationArbitrary = fc.record({
  name: fc.constantFrom(...Object.keys(OPERATIONS)),
  idIndex: fc.nat(ID_COUNT - 1),
});
/** Batches run in sequence, and the operations of one batch run concurrently. */
const batchesArbitrary = fc.array(fc.array(operationArbitrary, { minLength: 1, maxLength: 4 }), {
  minLength: 4,
  maxLength: 10,
});

const backend = setUpBackend();

test(
  'after any order of creates, retries, edits and deletes, XP equals what the remaining records earn',
  async () => {
    const property = fc.asyncProperty(batchesArbitrary, async (batches) => {
      const { player, plan } = await createPlayerWithPlan(backend);
      const idSets = plan.drills
        .slice(0, ID_COUNT)
        .map((drill) => ({ drillId: drill.id, gameId: randomUUID(), mealId: randomUUID() }));

      for (const batch of batches) {
        const replies = await Promise.all(batch.map(({ name, idIndex }) => OPERATIONS[name](player, idSets[idIndex])));
        expect(replies.map((reply) => reply.status)).not.toContain(500);
      }

      const { profile, meals, drills, gameLogs, xpEvents } = await player.pullAll();
      const scoredMeals = meals.filter((meal) => meal.status === 'scored');
      const completedDrills = drills.filter((drill) => drill.completedAt);
      const expectedXp = 10 * scoredMeals.length + 15 * completedDrills.length + 25 * gameLogs.length;
      const expectedSourceIds = [...scoredMeals, ...completedDrills, ...gameLogs].map((record) => record.id);
      expect(profile).toMatchObject({ xp: expectedXp, tier: getTier(expectedXp) });
      expect(xpEvents.map((event) => event.sourceId).sort()).toEqual(expectedSourceIds.sort());
    });
    await fc.assert(property, { seed: SEED, numRuns: RUN_COUNT });
  },
  TIMEOUT_MS,
);
