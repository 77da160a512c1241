import { createRoute } from '@hono/zod-openapi';

import type { AppDependencies } from '../dependencies';
import { requireProfile } from '../http/authentication';
import { createRouter, EMPTY_RESPONSES, ERROR_RESPONSE, type Router } from '../http/router';
import { deleteAccount } from './deleteAccount';
import { createDataArchive } from './dataArchive';

export function createAccountRoutes(dependencies: AppDependencies): Router {
  const router = createRouter();

  router.openapi(
    createRoute({
      method: 'get',
      path: '/account/export',
      summary: 'Download all records and photos as a zip archive',
      middleware: [requireProfile()],
      responses: {
        200: {
          description: 'Success',
          content: { 'application/zip': { schema: { type: 'string', format: 'binary' } } },
        },
        '4XX': ERROR_RESPONSE,
      },
    }),
    async (context) => {
      const profileId = context.get('profileId');
      await dependencies.rateLimiter.countRequest('exportPerPlayer', profileId);
      const archive = await createDataArchive(dependencies, context.get('session').accountId, profileId);
      return context.body(archive, 200, { 'Content-Type': 'application/zip', 'Cache-Control': 'no-store' });
    },
  );

  router.openapi(
    createRoute({
      method: 'delete',
      path: '/account',
      summary: 'Delete the account with all records and photos',
      responses: EMPTY_RESPONSES,
    }),
    async (context) => {
      await deleteAccount(dependencies, context.get('session'));
      return context.body(null, 204);
    },
  );

  return router;
}
