import { once } from 'node:events';
import { createServer, type Server } from 'node:http';

import { getRequestListener } from '@hono/node-server';
import { MINUTE_MS } from '@hoopfed/core';
import { pino } from 'pino';

import { deleteExpiredCredentials } from './accounts/cleanup';
import { createApp } from './app';
import { migrateDatabase } from './database/migrate';
import type { AppDependencies } from './dependencies';
import { resumePendingScans } from './meals/pendingScans';
import { createProductionDependencies } from './productionDependencies';
import { readSettings, type Settings, SettingsError } from './settings';

const MAINTENANCE_INTERVAL_MS = 10 * MINUTE_MS;
const SHUTDOWN_TIMEOUT_MS = 25_000;
const IDLE_CONNECTION_POLL_MS = 100;
/** Longer than the usual 60 s idle timeout of a reverse proxy, so that the proxy closes connections first. */
const KEEP_ALIVE_TIMEOUT_MS = 65_000;

function scheduleMaintenance(dependencies: AppDependencies): NodeJS.Timeout {
  const { database, clock, logger } = dependencies;
  async function runMaintenance(): Promise<void> {
    try {
      await deleteExpiredCredentials(database, clock.getNow());
      await resumePendingScans(dependencies);
    } catch (error) {
      logger.warn({ reason: String(error) }, 'Maintenance failed');
    }
  }
  void runMaintenance();
  return setInterval(runMaintenance, MAINTENANCE_INTERVAL_MS);
}

/** Stops accepting connections and waits up to SHUTDOWN_TIMEOUT_MS for requests in flight. */
async function closeServer(server: Server): Promise<void> {
  const idleTimer = setInterval(() => server.closeIdleConnections(), IDLE_CONNECTION_POLL_MS);
  const deadlineTimer = setTimeout(() => server.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
  await once(server.close(), 'close');
  clearInterval(idleTimer);
  clearTimeout(deadlineTimer);
}

async function runServer(settings: Settings): Promise<void> {
  const logger = pino({ level: settings.LOG_LEVEL });
  await migrateDatabase(settings.DATABASE_URL, logger);
  const dependencies = createProductionDependencies(settings, logger);
  const server = createServer(
    { keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS },
    getRequestListener(createApp(dependencies).fetch),
  );
  await once(server.listen(settings.PORT, settings.HOST), 'listening');
  const maintenanceTimer = scheduleMaintenance(dependencies);
  const stopSignal = Promise.race([once(process, 'SIGTERM'), once(process, 'SIGINT')]);
  logger.info({ address: server.address() }, 'Listening');

  await stopSignal;
  clearInterval(maintenanceTimer);
  await closeServer(server);
  await Promise.all([dependencies.plateReader.close(), dependencies.database.end()]);
  logger.info('Stopped');
}

try {
  await runServer(readSettings());
} catch (error) {
  console.error(error instanceof SettingsError ? error.message : error);
  process.exit(1);
}
