import { createRoute } from '@hono/zod-openapi';
import { buildHydrationEntry, hydrationEntrySchema, hydrationInputSchema, idParamsSchema } from '@hoopfed/core';

import type { AppDependencies } from '../dependencies';
import { createRouter, defineJsonBody, defineJsonResponses, EMPTY_RESPONSES, type Router } from '../http/router';
import { runPlayerTransaction } from '../sync/playerTransaction';
import { deleteRecords, getRecord } from '../sync/records';
import { insertHydrationEntry } from './queries';

export function createWaterRoutes(dependencies: AppDependencies): Router {
  const { database } = dependencies;
  const router = createRouter();

  router.openapi(
    createRoute({
      method: 'post',
      path: '/hydration',
      summary: 'Log water',
      request: { body: defineJsonBody(hydrationInputSchema) },
      responses: defineJsonResponses(hydrationEntrySchema),
    }),
    async (context) => {
      const profileId = context.get('profileId');
      const entry = buildHydrationEntry(context.req.valid('json'), profileId);
      const isInserted = await insertHydrationEntry(database, entry);
      return context.json(
        isInserted ? entry : await getRecord({ database, profileId }, 'hydrationEntries', entry.id),
        200,
      );
    },
  );

  router.openapi(
    createRoute({
      method: 'delete',
      path: '/hydration/{id}',
      summary: 'Delete a water entry',
      request: { params: idParamsSchema },
      responses: EMPTY_RESPONSES,
    }),
    async (context) => {
      await runPlayerTransaction(dependencies, context.get('profileId'), (transaction) =>
        deleteRecords(transaction, 'hydrationEntries', [context.req.valid('param').id]),
      );
      return context.body(null, 204);
    },
  );

  return router;
}
