import { randomUUID } from 'node:crypto';
import { userInfo } from 'node:os';

import pg from 'pg';

const MISSING_DATABASE_CODE = '3D000';

export interface TemporaryDatabase {
  url: string;
  drop(): Promise<void>;
}

export function getDevDatabaseUrl(): string {
  return process.env.DATABASE_URL ?? `postgresql://${encodeURIComponent(userInfo().username)}@localhost/hoopfed_dev`;
}

function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = `/${databaseName}`;
  return url.href;
}

async function runStatement(databaseUrl: string, statement: string): Promise<void> {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  try {
    await client.query(statement);
  } finally {
    await client.end();
  }
}

function runAdminStatement(databaseUrl: string, statement: string): Promise<void> {
  return runStatement(replaceDatabaseName(databaseUrl, 'postgres'), statement);
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  try {
    await runStatement(databaseUrl, 'SELECT 1');
  } catch (error) {
    if (!(error instanceof pg.DatabaseError && error.code === MISSING_DATABASE_CODE)) throw error;
    const databaseName = decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
    await runAdminStatement(databaseUrl, `CREATE DATABASE ${pg.escapeIdentifier(databaseName)}`);
  }
}

/** Creates an empty database on the PostgreSQL server of `getDevDatabaseUrl()`. */
export async function createTemporaryDatabase(): Promise<TemporaryDatabase> {
  const databaseName = `hoopfed_test_${randomUUID().replaceAll('-', '')}`;
  const url = replaceDatabaseName(getDevDatabaseUrl(), databaseName);
  await runAdminStatement(url, `CREATE DATABASE ${databaseName}`);
  return { url, drop: () => runAdminStatement(url, `DROP DATABASE ${databaseName} WITH (FORCE)`) };
}
