import type { AppDependencies } from '../dependencies';
import { createRouter, type Router } from '../http/router';

export function createRankRoutes(_dependencies: AppDependencies): Router {
  return createRouter();
}
