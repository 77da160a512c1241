import pg from 'pg';
import type { Logger } from 'pino';

export type Database = pg.Pool;
/** The pool, or the client of an open transaction. */
export type Queryable = pg.Pool | pg.PoolClient;

const CONNECTION_TIMEOUT_MS = 10_000;

const { builtins, getTypeParser, setTypeParser } = pg.types;
const parseTimestamp: (text: string) => Date = getTypeParser(builtins.TIMESTAMPTZ);
setTypeParser(builtins.TIMESTAMPTZ, (text) => parseTimestamp(text).toISOString());
setTypeParser(builtins.DATE, String);
setTypeParser(builtins.NUMERIC, Number);
setTypeParser(builtins.INT8, Number);

export function createDatabase(databaseUrl: string, logger: Logger): Database {
  const pool = new pg.Pool({ connectionString: databaseUrl, connectionTimeoutMillis: CONNECTION_TIMEOUT_MS });
  const logConnectionError = (error: Error): void => logger.warn({ reason: error.message }, 'Database connection lost');
  // An unhandled 'error' event ends the process. The pool emits it for idle clients, a checked-out client for itself.
  pool.on('error', logConnectionError);
  pool.on('acquire', (client) => client.on('error', logConnectionError));
  pool.on('release', (_error, client) => client.off('error', logConnectionError));
  return pool;
}

const statementNames = new Map<string, string>();

/** Runs `text` as a prepared statement, so `text` must not contain request data. */
export async function queryRows<Row extends object>(
  database: Queryable,
  text: string,
  values: unknown[] = [],
): Promise<Row[]> {
  const name = statementNames.get(text) ?? `statement_${statementNames.size}`;
  statementNames.set(text, name);
  const result = await database.query<Row>({ name, text, values });
  return result.rows;
}

export async function queryFirstRow<Row extends object>(
  database: Queryable,
  text: string,
  values: unknown[] = [],
): Promise<Row | undefined> {
  const rows = await queryRows<Row>(database, text, values);
  return rows.at(0);
}

export async function runTransaction<Result>(
  database: Database,
  callback: (client: pg.PoolClient) => Promise<Result>,
): Promise<Result> {
  const client = await database.connect();
  let isConnectionBroken = false;
  try {
    await client.query('BEGIN');
    const result = await callback(client);
    await client.query('COMMIT');
    return result;
  } catch (error) {
    await client.query('ROLLBACK').catch(() => {
      isConnectionBroken = true;
    });
    throw error;
  } finally {
    client.release(isConnectionBroken);
  }
}
