import { createRoute } from '@hono/zod-openapi';
import { profileSchema, purchaseInputSchema } from '@hoopfed/core';

import type { AppDependencies } from '../dependencies';
import { createRouter, defineJsonBody, defineJsonResponses, type Router } from '../http/router';
import { runPlayerTransaction, updateProfile } from '../sync/playerTransaction';
import { createPurchaseOwnerError, extendProUntil, verifyPurchase } from './purchaseRules';
import { savePurchase } from './queries';

export function createBillingRoutes(dependencies: AppDependencies): Router {
  const router = createRouter();

  router.openapi(
    createRoute({
      method: 'post',
      path: '/purchases',
      summary: 'Verify a purchase and start or extend Pro',
      request: { body: defineJsonBody(purchaseInputSchema) },
      responses: defineJsonResponses(profileSchema),
    }),
    async (context) => {
      const purchase = await verifyPurchase(dependencies.purchaseVerifier, context.req.valid('json').proof);
      const profile = await runPlayerTransaction(dependencies, context.get('profileId'), async (transaction) => {
        const isSaved = await savePurchase(transaction, purchase);
        if (!isSaved) throw createPurchaseOwnerError();
        return updateProfile(transaction, {
          proUntil: extendProUntil(transaction.profile.proUntil, purchase.proUntil),
        });
      });
      return context.json(profile, 200);
    },
  );

  return router;
}
