import { createRoute } from '@hono/zod-openapi';
import {
  buildScheduleEvent,
  type EventBatch,
  eventBatchSchema,
  eventIdsSchema,
  type ScheduleEvent,
  scheduleEventSchema,
} from '@hoopfed/core';
import { uniqBy } from 'es-toolkit';
import { z } from 'zod';

import type { AppDependencies } from '../dependencies';
import { createRouter, defineJsonBody, defineJsonResponses, EMPTY_RESPONSES, type Router } from '../http/router';
import { rescoreMeals } from '../meals/history';
import { type PlayerTransaction, runPlayerTransaction } from '../sync/playerTransaction';
import { deleteRecords, listDeletedIds, listRecords, saveRecords } from '../sync/records';

/** Skips deleted ids. In `create` mode it also skips stored ids, so that a retry overwrites no later edit. */
async function saveEvents(
  transaction: PlayerTransaction,
  { events: inputs, changedAt }: EventBatch,
  mode: 'create' | 'replace',
): Promise<ScheduleEvent[]> {
  const ids = inputs.map((input) => input.id);
  const keptEvents = mode === 'create' ? await listRecords(transaction, 'scheduleEvents', 'id = ANY($2)', [ids]) : [];
  const deletedIds = await listDeletedIds(transaction, 'scheduleEvents', ids);
  const skippedIds = new Set([...deletedIds, ...keptEvents.map((event) => event.id)]);
  const savedEvents = uniqBy(inputs, (input) => input.id)
    .filter((input) => !skippedIds.has(input.id))
    .map((input) => buildScheduleEvent(input, transaction.profileId));
  await saveRecords(transaction, 'scheduleEvents', savedEvents);
  await rescoreMeals(transaction, changedAt);
  return [...keptEvents, ...savedEvents];
}

export function createScheduleRoutes(dependencies: AppDependencies): Router {
  const router = createRouter();

  router.openapi(
    createRoute({
      method: 'post',
      path: '/events',
      summary: 'Create games and practices',
      request: { body: defineJsonBody(eventBatchSchema) },
      responses: defineJsonResponses(z.array(scheduleEventSchema)),
    }),
    async (context) => {
      const events = await runPlayerTransaction(dependencies, context.get('profileId'), (transaction) =>
        saveEvents(transaction, context.req.valid('json'), 'create'),
      );
      return context.json(events, 200);
    },
  );

  router.openapi(
    createRoute({
      method: 'put',
      path: '/events',
      summary: 'Replace games and practices',
      request: { body: defineJsonBody(eventBatchSchema) },
      responses: defineJsonResponses(z.array(scheduleEventSchema)),
    }),
    async (context) => {
      const events = await runPlayerTransaction(dependencies, context.get('profileId'), (transaction) =>
        saveEvents(transaction, context.req.valid('json'), 'replace'),
      );
      return context.json(events, 200);
    },
  );

  router.openapi(
    createRoute({
      method: 'post',
      path: '/events/delete',
      summary: 'Delete games and practices',
      request: { body: defineJsonBody(eventIdsSchema) },
      responses: EMPTY_RESPONSES,
    }),
    async (context) => {
      const { ids, changedAt } = context.req.valid('json');
      await runPlayerTransaction(dependencies, context.get('profileId'), async (transaction) => {
        await deleteRecords(transaction, 'scheduleEvents', ids);
        await rescoreMeals(transaction, changedAt);
      });
      return context.body(null, 204);
    },
  );

  return router;
}
