import { createRoute } from '@hono/zod-openapi';
import {
  assertCanJoinLeaderboard,
  assertCanViewLeaderboard,
  celebratedTierSchema,
  leaderboardOptInSchema,
  leaderboardSchema,
  profileSchema,
  raiseCelebratedTier,
} from '@hoopfed/core';

import type { AppDependencies } from '../dependencies';
import { createRouter, defineJsonBody, defineJsonResponses, type Router } from '../http/router';
import { getProfile } from '../profile/queries';
import { runPlayerTransaction, updateProfile } from '../sync/playerTransaction';
import { listLeaderboardRows } from './queries';
import { regenerateHandle } from './regenerateHandle';

export function createRankRoutes(dependencies: AppDependencies): Router {
  const { database, clock } = dependencies;
  const router = createRouter();

  router.openapi(
    createRoute({
      method: 'get',
      path: '/leaderboard',
      summary: 'List the top players and the player’s own row',
      responses: defineJsonResponses(leaderboardSchema),
    }),
    async (context) => {
      const now = clock.getNow();
      const profile = await getProfile(database, context.get('profileId'), now);
      assertCanViewLeaderboard(profile, now);
      return context.json({ rows: await listLeaderboardRows(database, profile.id) }, 200);
    },
  );

  router.openapi(
    createRoute({
      method: 'put',
      path: '/leaderboard',
      summary: 'Join or leave the leaderboard',
      request: { body: defineJsonBody(leaderboardOptInSchema) },
      responses: defineJsonResponses(profileSchema),
    }),
    async (context) => {
      const { optIn } = context.req.valid('json');
      const profile = await runPlayerTransaction(dependencies, context.get('profileId'), (transaction) => {
        if (optIn) assertCanJoinLeaderboard(transaction.profile, transaction.now);
        return updateProfile(transaction, { leaderboardOptIn: optIn });
      });
      return context.json(profile, 200);
    },
  );

  router.openapi(
    createRoute({
      method: 'post',
      path: '/rank/handle',
      summary: 'Replace the handle with a newly generated one',
      responses: defineJsonResponses(profileSchema),
    }),
    async (context) => context.json(await regenerateHandle(dependencies, context.get('profileId')), 200),
  );

  router.openapi(
    createRoute({
      method: 'put',
      path: '/rank/celebrated-tier',
      summary: 'Record that a card upgrade has played',
      request: { body: defineJsonBody(celebratedTierSchema) },
      responses: defineJsonResponses(profileSchema),
    }),
    async (context) => {
      const { tier } = context.req.valid('json');
      const profile = await runPlayerTransaction(dependencies, context.get('profileId'), (transaction) =>
        updateProfile(transaction, { celebratedTier: raiseCelebratedTier(transaction.profile, tier) }),
      );
      return context.json(profile, 200);
    },
  );

  return router;
}
