import { randomUUID } from 'node:crypto';

import { RATE_LIMITS } from '@hoopfed/core';
import { expect, test } from 'vitest';

import { createApp } from '../../server/src/app';
import { startFakeModelServer } from '../support/fakeModelServer';
import { createApiClient, createPlayer } from '../support/player';
import { setUpBackend } from '../support/suites';
import { buildPlan, completeDrills, createPlayerWithPlan } from '../support/training';

const backend = setUpBackend();

test('a drill completed while the model server is working survives the rebuild', async () => {
  const { player, plan } = await createPlayerWithPlan(backend);
  const [drill] = plan.drills;
  const { modelServer } = await startFakeModelServer(async () => {
    await completeDrills(player, [drill]);
    return { sessions: [] };
  });
  const app = createApp({ ...backend.dependencies, modelServer });

  const { body } = await buildPlan(createApiClient({ fetch: app.request }, player.session), { focus: 'defense' });
  expect(body.drills.filter(({ completedAt }) => completedAt).map(({ id }) => id)).toEqual([drill.id]);
});

test('concurrent builds store one plan', async () => {
  const player = await createPlayer(backend, { isPro: true });
  const replies = await Promise.all([buildPlan(player), buildPlan(player), buildPlan(player)]);
  const { trainingPlans, drills } = await player.pullAll();
  expect(replies.map(({ body }) => body.id)).toEqual(replies.map(() => trainingPlans[0].id));
  expect(replies.map(({ body }) => new Set(body.drills))).toContainEqual(new Set(drills));
});

test('a recent game with weak free throws shapes the plan', async () => {
  const player = await createPlayer(backend, { isPro: true });
  const boxScore = { minutes: 30, pts: 14, reb: 3, ast: 5, fgm: 4, fga: 8, tpm: 0, tpa: 0, ftm: 6, fta: 15 };
  await player.request('POST', '/games', {
    ...boxScore,
    id: randomUUID(),
    playedOn: '2027-01-09',
    timeZone: player.profile.timeZone,
  });
  const { body } = await buildPlan(player);
  expect(body.sessions.map((session) => session.note).join(' ')).toContain('40%');
});

test('building is rate limited per player', async () => {
  const player = await createPlayer(backend, { isPro: true });
  for (let index = 0; index < RATE_LIMITS.planPerPlayer.requestCount; index += 1) {
    await backend.dependencies.rateLimiter.countRequest('planPerPlayer', player.profile.id);
  }
  expect((await buildPlan(player)).status).toBe(429);
});
