import { createRoute } from '@hono/zod-openapi';
import { buildEmptySyncPage, syncPageSchema, syncQuerySchema } from '@hoopfed/core';

import type { AppDependencies } from '../dependencies';
import { createRouter, defineJsonResponses, type Router } from '../http/router';
import { readChanges } from './queries';

const REVISIONS_PER_PAGE = 1000;

export function createSyncRoutes({ database, clock }: AppDependencies): Router {
  const router = createRouter();

  router.openapi(
    createRoute({
      method: 'get',
      path: '/sync',
      summary: 'Get one page of the changes after a cursor',
      request: { query: syncQuerySchema },
      responses: defineJsonResponses(syncPageSchema),
    }),
    async (context) => {
      const { since } = context.req.valid('query');
      const { profileId, revision } = context.get('session');
      if (!profileId) return context.json({ ...buildEmptySyncPage(0), isReset: since > 0 }, 200);
      if (since === revision) return context.json(buildEmptySyncPage(revision), 200);

      const isReset = since > revision;
      const afterRevision = isReset ? 0 : since;
      const throughRevision = afterRevision + REVISIONS_PER_PAGE;
      const changes = await readChanges({ database, profileId }, { afterRevision, throughRevision }, clock.getNow());
      return context.json({ ...changes, isReset, cursor: Math.min(throughRevision, changes.latestCursor) }, 200);
    },
  );

  return router;
}
