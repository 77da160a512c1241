import { hash } from 'node:crypto';

import { createRoute } from '@hono/zod-openapi';
import { foodSchema, textSchema } from '@hoopfed/core';
import { once } from 'es-toolkit';
import { etag } from 'hono/etag';
import { z } from 'zod';

import type { AppDependencies } from '../dependencies';
import { createRouter, defineJsonResponses, type Router } from '../http/router';

const SEARCH_RESULT_COUNT = 30;

export function createFoodRoutes({ foods }: Pick<AppDependencies, 'foods'>): Router {
  const router = createRouter();
  // Without this header, the `etag` middleware hashes the whole catalog on each request.
  const getCatalogEtag = once(() => `"${hash('sha1', JSON.stringify(foods.everydayFoods))}"`);

  router.openapi(
    createRoute({
      method: 'get',
      path: '/foods',
      summary: 'Search all foods',
      request: { query: z.object({ query: textSchema }) },
      responses: defineJsonResponses(z.array(foodSchema)),
    }),
    (context) => context.json(foods.searchFoods(context.req.valid('query').query, SEARCH_RESULT_COUNT), 200),
  );

  router.openapi(
    createRoute({
      method: 'get',
      path: '/foods/catalog',
      summary: 'List the everyday foods, which the app caches for offline search',
      middleware: [etag()],
      responses: defineJsonResponses(z.array(foodSchema)),
    }),
    (context) =>
      context.json(foods.everydayFoods, 200, { 'Cache-Control': 'private, no-cache', ETag: getCatalogEtag() }),
  );

  return router;
}
