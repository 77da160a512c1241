import type { AppDependencies } from '../dependencies';
import { createRouter, type Router } from '../http/router';

export function createTrainingRoutes(_dependencies: AppDependencies): Router {
  return createRouter();
}
