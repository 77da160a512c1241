import { createRoute } from '@hono/zod-openapi';

import type { AppDependencies } from '../dependencies';
import { createRouter, EMPTY_RESPONSES, type Router } from '../http/router';

export function createHealthRoutes(_dependencies: AppDependencies): Router {
  const router = createRouter();
  router.openapi(
    createRoute({
      method: 'get',
      path: '/health',
      summary: 'Check that the process is running',
      responses: EMPTY_RESPONSES,
    }),
    (context) => context.body(null, 204),
  );
  return router;
}
