import { createRoute } from '@hono/zod-openapi';
import {
  buildCompletedDrill,
  type Drill,
  drillCompletionInputSchema,
  drillSchema,
  drillSwapInputSchema,
  drillSwapOptionSchema,
  idParamsSchema,
  type Instant,
  planWithDrillsSchema,
  sessionMoveInputSchema,
  trainingPlanInputSchema,
} from '@hoopfed/core';
import { min } from 'date-fns';
import { z } from 'zod';

import type { AppDependencies } from '../dependencies';
import { createRouter, defineJsonBody, defineJsonResponses, type Router } from '../http/router';
import { awardXp } from '../rank/xp';
import { type PlayerTransaction, runPlayerTransaction } from '../sync/playerTransaction';
import { getRecord, saveRecords } from '../sync/records';
import { buildTrainingPlan, getPlanOfDrill, loadTrainingHistory, saveWeekUpdate } from './plans';
import { buildMoveUpdate, buildSwapUpdate, listSwapOptions } from './weekRecords';

/** A repeated request returns the stored drill, even after Pro has lapsed. */
async function completeDrill(transaction: PlayerTransaction, drillId: string, completedAt?: Instant): Promise<Drill> {
  const { profile, now } = transaction;
  const drill = await getRecord(transaction, 'drills', drillId);
  if (drill.completedAt) return drill;
  const completedDrill = buildCompletedDrill(drill, profile, min([completedAt ?? now, now]));
  await saveRecords(transaction, 'drills', [completedDrill]);
  await awardXp(transaction, 'drill', drillId);
  return completedDrill;
}

export function createTrainingRoutes(dependencies: AppDependencies): Router {
  const { database, clock, rateLimiter } = dependencies;
  const router = createRouter();

  router.openapi(
    createRoute({
      method: 'post',
      path: '/plans/train',
      summary: 'Build or rebuild the drill plan of this week or next week',
      request: { body: defineJsonBody(trainingPlanInputSchema) },
      responses: defineJsonResponses(planWithDrillsSchema),
    }),
    async (context) => {
      const profileId = context.get('profileId');
      await rateLimiter.countRequest('planPerPlayer', profileId);
      return context.json(await buildTrainingPlan(dependencies, profileId, context.req.valid('json')), 200);
    },
  );

  router.openapi(
    createRoute({
      method: 'post',
      path: '/plans/train/{id}/move',
      summary: 'Move a session to another day',
      request: { params: idParamsSchema, body: defineJsonBody(sessionMoveInputSchema) },
      responses: defineJsonResponses(planWithDrillsSchema),
    }),
    async (context) => {
      const profileId = context.get('profileId');
      await rateLimiter.countRequest('planPerPlayer', profileId);
      const week = await runPlayerTransaction(dependencies, profileId, async (transaction) => {
        const plan = await getRecord(transaction, 'trainingPlans', context.req.valid('param').id);
        const history = await loadTrainingHistory(transaction, transaction.now);
        return saveWeekUpdate(transaction, buildMoveUpdate(history, plan, context.req.valid('json')));
      });
      return context.json(week, 200);
    },
  );

  router.openapi(
    createRoute({
      method: 'post',
      path: '/drills/{id}/complete',
      summary: 'Complete a drill',
      request: { params: idParamsSchema, body: { ...defineJsonBody(drillCompletionInputSchema), required: false } },
      responses: defineJsonResponses(drillSchema),
    }),
    async (context) => {
      const drill = await runPlayerTransaction(dependencies, context.get('profileId'), (transaction) =>
        completeDrill(transaction, context.req.valid('param').id, context.req.valid('json').completedAt),
      );
      return context.json(drill, 200);
    },
  );

  router.openapi(
    createRoute({
      method: 'get',
      path: '/drills/{id}/swaps',
      summary: 'List the drills that can replace a drill',
      request: { params: idParamsSchema },
      responses: defineJsonResponses(z.array(drillSwapOptionSchema)),
    }),
    async (context) => {
      const scope = { database, profileId: context.get('profileId') };
      const drillId = context.req.valid('param').id;
      await rateLimiter.countRequest('planPerPlayer', scope.profileId);
      const plan = await getPlanOfDrill(scope, drillId);
      const history = await loadTrainingHistory(scope, clock.getNow());
      return context.json(listSwapOptions(history, plan, drillId), 200);
    },
  );

  router.openapi(
    createRoute({
      method: 'post',
      path: '/drills/{id}/swap',
      summary: 'Replace a drill',
      request: { params: idParamsSchema, body: defineJsonBody(drillSwapInputSchema) },
      responses: defineJsonResponses(planWithDrillsSchema),
    }),
    async (context) => {
      const profileId = context.get('profileId');
      const drillId = context.req.valid('param').id;
      const { libraryId } = context.req.valid('json');
      await rateLimiter.countRequest('planPerPlayer', profileId);
      const week = await runPlayerTransaction(dependencies, profileId, async (transaction) => {
        const plan = await getPlanOfDrill(transaction, drillId);
        const history = await loadTrainingHistory(transaction, transaction.now);
        return saveWeekUpdate(transaction, buildSwapUpdate(history, plan, drillId, libraryId));
      });
      return context.json(week, 200);
    },
  );

  return router;
}
