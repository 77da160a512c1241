import { createRoute } from '@hono/zod-openapi';
import {
  createNotFoundError,
  idParamsSchema,
  manualMealInputSchema,
  mealSchema,
  mealUpdateSchema,
  photoQuerySchema,
  scanInputSchema,
} from '@hoopfed/core';
import { z } from 'zod';

import type { AppDependencies } from '../dependencies';
import {
  createRouter,
  defineJsonBody,
  defineJsonResponses,
  EMPTY_RESPONSES,
  ERROR_RESPONSE,
  type Router,
} from '../http/router';
import { runPlayerTransaction } from '../sync/playerTransaction';
import { createManualMeal, deleteMeal, updateMeal } from './edit';
import { findMealPhoto } from './photos';
import { scanMeal } from './scan';

const BINARY_SCHEMA = { type: 'string', format: 'binary' } as const;
const scanFormSchema = scanInputSchema.extend({
  photo: z.instanceof(File, { error: 'Add a photo.' }).meta(BINARY_SCHEMA),
});

export function createMealRoutes(dependencies: AppDependencies): Router {
  const { database, foods, rateLimiter } = dependencies;
  const router = createRouter();

  router.openapi(
    createRoute({
      method: 'post',
      path: '/meals',
      summary: 'Scan a meal photo',
      request: { body: { required: true, content: { 'multipart/form-data': { schema: scanFormSchema } } } },
      responses: defineJsonResponses(mealSchema),
    }),
    async (context) => {
      const { photo, ...input } = context.req.valid('form');
      const profileId = context.get('profileId');
      await rateLimiter.countRequest('scanPerPlayer', profileId);
      const meal = await scanMeal(dependencies, profileId, input, new Uint8Array(await photo.arrayBuffer()));
      return context.json(meal, 200);
    },
  );

  router.openapi(
    createRoute({
      method: 'post',
      path: '/meals/manual',
      summary: 'Log a meal from food ids and grams',
      request: { body: defineJsonBody(manualMealInputSchema) },
      responses: defineJsonResponses(mealSchema),
    }),
    async (context) => {
      const meal = await runPlayerTransaction(dependencies, context.get('profileId'), (transaction) =>
        createManualMeal(transaction, foods, context.req.valid('json')),
      );
      return context.json(meal, 200);
    },
  );

  router.openapi(
    createRoute({
      method: 'patch',
      path: '/meals/{id}',
      summary: 'Edit and re-score a meal',
      request: { params: idParamsSchema, body: defineJsonBody(mealUpdateSchema) },
      responses: defineJsonResponses(mealSchema),
    }),
    async (context) => {
      const meal = await runPlayerTransaction(dependencies, context.get('profileId'), (transaction) =>
        updateMeal(transaction, foods, context.req.valid('param').id, context.req.valid('json')),
      );
      return context.json(meal, 200);
    },
  );

  router.openapi(
    createRoute({
      method: 'delete',
      path: '/meals/{id}',
      summary: 'Delete a meal and revoke its XP',
      request: { params: idParamsSchema },
      responses: EMPTY_RESPONSES,
    }),
    async (context) => {
      await runPlayerTransaction(dependencies, context.get('profileId'), (transaction) =>
        deleteMeal(transaction, context.req.valid('param').id),
      );
      return context.body(null, 204);
    },
  );

  router.openapi(
    createRoute({
      method: 'get',
      path: '/meals/{id}/photo',
      summary: 'Get a meal’s photo or thumbnail',
      request: { params: idParamsSchema, query: photoQuerySchema },
      responses: {
        200: { description: 'Success', content: { 'image/jpeg': { schema: BINARY_SCHEMA } } },
        '4XX': ERROR_RESPONSE,
      },
    }),
    async (context) => {
      const scope = { database, profileId: context.get('profileId') };
      const image = await findMealPhoto(scope, context.req.valid('param').id, context.req.valid('query').size);
      if (!image) throw createNotFoundError();
      return context.body(image, 200, {
        'Content-Type': 'image/jpeg',
        'Cache-Control': 'private, max-age=31536000, immutable',
        Vary: 'Authorization',
      });
    },
  );

  return router;
}
