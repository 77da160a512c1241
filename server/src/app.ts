import { createNotFoundError } from '@hoopfed/core';

import { createAccountRoutes } from './accounts/accountRoutes';
import { createAuthRoutes } from './accounts/authRoutes';
import { createBillingRoutes } from './billing/routes';
import type { AppDependencies } from './dependencies';
import { createFoodRoutes } from './foods/routes';
import { createGameRoutes } from './games/routes';
import { requireProfile, requireSession } from './http/authentication';
import { limitBodySize } from './http/bodyLimit';
import { createErrorHandler, sendError } from './http/errors';
import { logRequests } from './http/requestLog';
import { createRouter, type Router } from './http/router';
import { createMealPlanRoutes } from './mealPlans/routes';
import { createMealRoutes } from './meals/routes';
import { createHealthRoutes } from './operations/healthRoutes';
import { serveOpenApiDocument } from './operations/openApi';
import { createProfileRoutes } from './profile/routes';
import { createRankRoutes } from './rank/routes';
import { createScheduleRoutes } from './schedule/routes';
import { createSyncRoutes } from './sync/routes';
import { createTrainingRoutes } from './training/routes';
import { createWaterRoutes } from './water/routes';

/** A middleware applies to the routes mounted after it, so the order below defines each route's access level. */
export function createApp(dependencies: AppDependencies): Router {
  const app = createRouter();
  app.onError(createErrorHandler(dependencies.logger));
  app.notFound((context) => sendError(context, createNotFoundError()));
  app.use(logRequests(dependencies.logger), limitBodySize());

  serveOpenApiDocument(app);
  app.route('/', createHealthRoutes(dependencies));
  app.route('/', createAuthRoutes(dependencies));

  app.use(requireSession(dependencies));
  app.route('/', createSyncRoutes(dependencies));
  app.route('/', createAccountRoutes(dependencies));
  app.route('/', createProfileRoutes(dependencies));

  app.use(requireProfile());
  app.route('/', createMealRoutes(dependencies));
  app.route('/', createFoodRoutes(dependencies));
  app.route('/', createWaterRoutes(dependencies));
  app.route('/', createScheduleRoutes(dependencies));
  app.route('/', createGameRoutes(dependencies));
  app.route('/', createRankRoutes(dependencies));
  app.route('/', createBillingRoutes(dependencies));
  app.route('/', createTrainingRoutes(dependencies));
  app.route('/', createMealPlanRoutes(dependencies));

  return app;
}
