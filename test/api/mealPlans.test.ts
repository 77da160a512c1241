import { RATE_LIMITS } from '@hoopfed/core';
import { expect, test } from 'vitest';

import { postMealPlan } from '../support/mealPlans';
import { createPlayer } from '../support/player';
import { setUpBackend } from '../support/suites';

const backend = setUpBackend();

test('building a meal plan is refused past the rate limit', async () => {
  const player = await createPlayer(backend, { isPro: true });
  for (let count = 0; count < RATE_LIMITS.planPerPlayer.requestCount; count += 1) {
    await backend.dependencies.rateLimiter.countRequest('planPerPlayer', player.profile.id);
  }
  expect((await postMealPlan(player)).status).toBe(429);
});
