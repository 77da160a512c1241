import { randomUUID } from 'node:crypto';

import { pino } from 'pino';

import { createTemporaryDatabase } from '../../dev/server/database';
import { createDevDependencies } from '../../dev/server/devServer';
import { createSession } from '../../server/src/accounts/sessions';
import { createApp } from '../../server/src/app';
import { runPlayerTransaction, updateProfile } from '../../server/src/sync/playerTransaction';
import { createBackendFakes } from './fakes';

/** The part of @hono/node-server's bindings from which the server reads the client's IP address. */
export const LOOPBACK_BINDINGS = { incoming: { socket: { remoteAddress: '127.0.0.1' } } };

/** Starts the real server, without a socket, on a temporary PostgreSQL database. */
export async function startRealBackend(overrides = {}) {
  const temporaryDatabase = await createTemporaryDatabase();
  const fakes = createBackendFakes();
  const logger = pino({ level: 'error' });
  const dependencies = await createDevDependencies(temporaryDatabase.url, { ...fakes, logger, ...overrides });
  const { database, clock } = dependencies;
  const app = createApp(dependencies);

  return {
    ...fakes,
    app,
    dependencies,
    database,
    databaseUrl: temporaryDatabase.url,
    fetch: async (path, init) => app.request(path, init, LOOPBACK_BINDINGS),
    /** Creates an account without a password or a profile, and returns its session. */
    async createAccount() {
      const accountId = randomUUID();
      const email = `player-${accountId.slice(0, 8)}@example.com`;
      await database.query('INSERT INTO accounts (id, email, created_at) VALUES ($1, $2, $3)', [
        accountId,
        email,
        clock.getNow(),
      ]);
      return { accountId, email, token: await createSession(database, accountId, clock.getNow()) };
    },
    /** Sets server-owned profile fields such as `xp` and `proUntil`. */
    async setProfileFields(profileId, fields) {
      return runPlayerTransaction(dependencies, profileId, (transaction) => updateProfile(transaction, fields));
    },
    async close() {
      await dependencies.plateReader.close();
      await database.end();
      await temporaryDatabase.drop();
    },
  };
}
