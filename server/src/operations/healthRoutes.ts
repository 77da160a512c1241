import { createRoute } from '@hono/zod-openapi';
import { DomainError } from '@hoopfed/core';

import type { AppDependencies } from '../dependencies';
import { createRouter, EMPTY_RESPONSES, ERROR_RESPONSE, type Router } from '../http/router';

export function createHealthRoutes({ database }: AppDependencies): Router {
  const router = createRouter();

  router.openapi(
    createRoute({
      method: 'get',
      path: '/health',
      summary: 'Check that the process is running',
      security: [],
      responses: EMPTY_RESPONSES,
    }),
    (context) => context.body(null, 204),
  );

  router.openapi(
    createRoute({
      method: 'get',
      path: '/ready',
      summary: 'Check that the database answers',
      security: [],
      responses: { ...EMPTY_RESPONSES, 503: ERROR_RESPONSE },
    }),
    async (context) => {
      await database.query('SELECT 1').catch(() => {
        throw new DomainError('unavailable', 'The database is unreachable.');
      });
      return context.body(null, 204);
    },
  );

  return router;
}
