import { createRoute } from '@hono/zod-openapi';
import {
  idParamsSchema,
  mealPlanInputSchema,
  mealStatusInputSchema,
  mealSwapInputSchema,
  mealSwapSchema,
  plannedMealParamsSchema,
  planWithShoppingSchema,
  shoppingItemSchema,
  shoppingItemUpdateSchema,
} from '@hoopfed/core';
import { z } from 'zod';

import type { AppDependencies } from '../dependencies';
import { createRouter, defineJsonBody, defineJsonResponses, type Router } from '../http/router';
import { getProfile } from '../profile/queries';
import { runPlayerTransaction } from '../sync/playerTransaction';
import { getRecord, saveRecords } from '../sync/records';
import { changeMealStatus, listSwapOptions, swapMeal } from './planRecords';
import { buildAndSavePlan, editAndSavePlan } from './plans';

export function createMealPlanRoutes(dependencies: AppDependencies): Router {
  const { database, clock, foods, rateLimiter } = dependencies;
  const router = createRouter();

  // The wildcard also matches `/plans/fuel` itself.
  router.use('/plans/fuel/*', async (context, next) => {
    await rateLimiter.countRequest('planPerPlayer', context.get('profileId'));
    await next();
  });

  router.openapi(
    createRoute({
      method: 'post',
      path: '/plans/fuel',
      summary: 'Build or rebuild the meal plan of this week or next week',
      request: { body: defineJsonBody(mealPlanInputSchema) },
      responses: defineJsonResponses(planWithShoppingSchema),
    }),
    async (context) =>
      context.json(await buildAndSavePlan(dependencies, context.get('profileId'), context.req.valid('json')), 200),
  );

  router.openapi(
    createRoute({
      method: 'get',
      path: '/plans/fuel/{id}/meals/{mealId}/swaps',
      summary: 'List the recipes that can replace a planned meal',
      request: { params: plannedMealParamsSchema },
      responses: defineJsonResponses(z.array(mealSwapSchema)),
    }),
    async (context) => {
      const profileId = context.get('profileId');
      const { id, mealId } = context.req.valid('param');
      const profile = await getProfile(database, profileId, clock.getNow());
      const plan = await getRecord({ database, profileId }, 'mealPlans', id);
      return context.json(listSwapOptions({ profile, plan, mealId, foodTable: foods }), 200);
    },
  );

  router.openapi(
    createRoute({
      method: 'post',
      path: '/plans/fuel/{id}/meals/{mealId}/swap',
      summary: 'Replace a planned meal',
      request: { params: plannedMealParamsSchema, body: defineJsonBody(mealSwapInputSchema) },
      responses: defineJsonResponses(planWithShoppingSchema),
    }),
    async (context) => {
      const plan = await editAndSavePlan(dependencies, context.get('profileId'), context.req.valid('param'), (target) =>
        swapMeal(target, context.req.valid('json').recipeId),
      );
      return context.json(plan, 200);
    },
  );

  router.openapi(
    createRoute({
      method: 'patch',
      path: '/plans/fuel/{id}/meals/{mealId}',
      summary: 'Mark a meal as planned, as a team meal or as eaten out',
      request: { params: plannedMealParamsSchema, body: defineJsonBody(mealStatusInputSchema) },
      responses: defineJsonResponses(planWithShoppingSchema),
    }),
    async (context) => {
      const plan = await editAndSavePlan(dependencies, context.get('profileId'), context.req.valid('param'), (target) =>
        changeMealStatus(target, context.req.valid('json').status),
      );
      return context.json(plan, 200);
    },
  );

  router.openapi(
    createRoute({
      method: 'patch',
      path: '/shopping-items/{id}',
      summary: 'Check or uncheck a shopping item, with or without Pro',
      request: { params: idParamsSchema, body: defineJsonBody(shoppingItemUpdateSchema) },
      responses: defineJsonResponses(shoppingItemSchema),
    }),
    async (context) => {
      const item = await runPlayerTransaction(dependencies, context.get('profileId'), async (transaction) => {
        const storedItem = await getRecord(transaction, 'shoppingItems', context.req.valid('param').id);
        const updatedItem = { ...storedItem, checked: context.req.valid('json').checked };
        await saveRecords(transaction, 'shoppingItems', [updatedItem]);
        return updatedItem;
      });
      return context.json(item, 200);
    },
  );

  return router;
}
