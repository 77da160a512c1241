import type { AppDependencies } from '../dependencies';
import { createRouter, type Router } from '../http/router';

export function createAuthRoutes(_dependencies: AppDependencies): Router {
  return createRouter();
}
