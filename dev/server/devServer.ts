import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import { getRequestListener } from '@hono/node-server';
import { Hono } from 'hono';
import { cors } from 'hono/cors';

import { createApp } from '../../server/src/app';
import { migrateDatabase } from '../../server/src/database/migrate';
import { createDatabase } from '../../server/src/database/pool';
import type { AppDependencies } from '../../server/src/dependencies';
import { loadFoodTable } from '../../server/src/foods/foodTable';
import { createRateLimiter } from '../../server/src/http/rateLimiter';
import { fakePurchaseVerifier } from './fakePurchaseVerifier';

type DevOverrides = Pick<AppDependencies, 'logger' | 'mailer' | 'plateReader'> & Partial<AppDependencies>;

export interface HttpServer {
  port: number;
  close(): Promise<void>;
}

/** Migrates the database at `databaseUrl` and returns the server's dependencies with the fake purchase verifier. */
export async function createDevDependencies(databaseUrl: string, overrides: DevOverrides): Promise<AppDependencies> {
  await migrateDatabase(databaseUrl, overrides.logger);
  const database = createDatabase(databaseUrl, overrides.logger);
  return {
    database,
    clock: { getNow: () => new Date() },
    rateLimiter: createRateLimiter(database),
    foods: loadFoodTable(),
    modelServer: null,
    apple: null,
    purchaseVerifier: fakePurchaseVerifier,
    trustedProxyCount: 0,
    ...overrides,
  };
}

/** Serves the API with CORS enabled, because the browser preview runs on another origin. */
export async function startDevServer(
  dependencies: AppDependencies,
  address: { port: number; host?: string },
): Promise<HttpServer> {
  const app = new Hono()
    .use(cors({ exposeHeaders: ['Retry-After'], maxAge: 3600 }))
    .mount('/', createApp(dependencies).fetch, { replaceRequest: false });
  const server = createServer(getRequestListener(app.fetch)).listen(address);
  await once(server, 'listening');
  return {
    port: (server.address() as AddressInfo).port,
    async close() {
      server.close();
      server.closeAllConnections();
      await once(server, 'close');
    },
  };
}
