import { createRoute } from '@hono/zod-openapi';
import { profileInputSchema, profileSchema, profileUpdateSchema } from '@hoopfed/core';

import type { AppDependencies } from '../dependencies';
import { requireProfile } from '../http/authentication';
import { createRouter, defineJsonBody, defineJsonResponses, type Router } from '../http/router';
import { runPlayerTransaction } from '../sync/playerTransaction';
import { createProfile, editProfile } from './profiles';

export function createProfileRoutes(dependencies: AppDependencies): Router {
  const router = createRouter();

  router.openapi(
    createRoute({
      method: 'post',
      path: '/profile',
      summary: 'Create the profile at the end of onboarding',
      request: { body: defineJsonBody(profileInputSchema) },
      responses: defineJsonResponses(profileSchema),
    }),
    async (context) => {
      const profile = await createProfile(dependencies, context.get('session').accountId, context.req.valid('json'));
      return context.json(profile, 200);
    },
  );

  router.openapi(
    createRoute({
      method: 'patch',
      path: '/profile',
      summary: 'Edit the profile',
      middleware: [requireProfile()],
      request: { body: defineJsonBody(profileUpdateSchema) },
      responses: defineJsonResponses(profileSchema),
    }),
    async (context) => {
      const { changedAt, ...update } = context.req.valid('json');
      const profile = await runPlayerTransaction(dependencies, context.get('profileId'), (transaction) =>
        editProfile(transaction, update, changedAt),
      );
      return context.json(profile, 200);
    },
  );

  return router;
}
