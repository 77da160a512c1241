import type { Instant } from '@hoopfed/core';

import { type Queryable, queryFirstRow, queryRows } from '../database/pool';

export interface Account {
  id: string;
  email: string | null;
  passwordHash: string | null;
  appleSubject: string | null;
  encryptedRefreshToken: string | null;
  createdAt: Instant;
}

const ACCOUNT_COLUMNS = `id, email, password_hash AS "passwordHash", apple_subject AS "appleSubject",
  apple_refresh_token_encrypted AS "encryptedRefreshToken", created_at AS "createdAt"`;

export function findAccountByEmail(database: Queryable, email: string): Promise<Account | undefined> {
  return queryFirstRow(database, `SELECT ${ACCOUNT_COLUMNS} FROM accounts WHERE email = $1`, [email]);
}

/** Inside a transaction, the row cannot change until the transaction ends. */
export function findAccountById(database: Queryable, accountId: string): Promise<Account | undefined> {
  return queryFirstRow(database, `SELECT ${ACCOUNT_COLUMNS} FROM accounts WHERE id = $1 FOR SHARE`, [accountId]);
}

/** Returns undefined when `email` already has an account. */
export function insertEmailAccount(
  database: Queryable,
  { email, passwordHash }: Pick<Account, 'email' | 'passwordHash'>,
  now: Date,
): Promise<Account | undefined> {
  return queryFirstRow(
    database,
    `INSERT INTO accounts (email, password_hash, created_at) VALUES ($1, $2, $3)
     ON CONFLICT (email) DO NOTHING RETURNING ${ACCOUNT_COLUMNS}`,
    [email, passwordHash, now],
  );
}

export async function upsertAppleAccount(
  database: Queryable,
  { appleSubject, encryptedRefreshToken }: Pick<Account, 'appleSubject' | 'encryptedRefreshToken'>,
  now: Date,
): Promise<Account> {
  const [account] = await queryRows<Account>(
    database,
    `INSERT INTO accounts (apple_subject, apple_refresh_token_encrypted, created_at) VALUES ($1, $2, $3)
     ON CONFLICT (apple_subject) DO UPDATE SET apple_refresh_token_encrypted = $2 RETURNING ${ACCOUNT_COLUMNS}`,
    [appleSubject, encryptedRefreshToken, now],
  );
  return account;
}

export function updatePasswordHash(
  database: Queryable,
  email: string,
  passwordHash: string,
): Promise<Account | undefined> {
  return queryFirstRow(
    database,
    `UPDATE accounts SET password_hash = $2 WHERE email = $1 RETURNING ${ACCOUNT_COLUMNS}`,
    [email, passwordHash],
  );
}

/** Foreign keys cascade to every session, record and photo. Returns the deleted account. */
export async function deleteAccountRows(client: Queryable, accountId: string): Promise<Account | undefined> {
  // A player transaction locks the profile before its foreign key check locks the account. The same order avoids a deadlock.
  await queryRows(client, 'DELETE FROM profiles WHERE auth_id = $1', [accountId]);
  return queryFirstRow(client, `DELETE FROM accounts WHERE id = $1 RETURNING ${ACCOUNT_COLUMNS}`, [accountId]);
}
