import { createHash, randomBytes } from 'node:crypto';

import { DAY_MS } from '@hoopfed/core';

import { type Queryable, queryFirstRow, queryRows } from '../database/pool';

const SESSION_LIFETIME_MS = 90 * DAY_MS;
/** The expiry is extended at most once per interval, so most requests need no write. */
const RENEWAL_INTERVAL_MS = DAY_MS;

export interface ActiveSession {
  accountId: string;
  /** Null until onboarding creates the profile. */
  profileId: string | null;
  /** The profile's current revision, or 0 without a profile. */
  revision: number;
}

export function generateToken(): string {
  return randomBytes(32).toString('base64url');
}

export function hashToken(token: string): Buffer {
  return createHash('sha256').update(token).digest();
}

function getSessionExpiry(now: Date): Date {
  return new Date(now.getTime() + SESSION_LIFETIME_MS);
}

/** Returns the bearer token. Only its hash is stored. */
export async function createSession(database: Queryable, accountId: string, now: Date): Promise<string> {
  const token = generateToken();
  await queryRows(database, 'INSERT INTO sessions (token_hash, account_id, expires_at) VALUES ($1, $2, $3)', [
    hashToken(token),
    accountId,
    getSessionExpiry(now),
  ]);
  return token;
}

/** Finds the unexpired session of `token` and extends its expiry. */
export async function resumeSession(database: Queryable, token: string, now: Date): Promise<ActiveSession | undefined> {
  const tokenHash = hashToken(token);
  const renewalThreshold = new Date(now.getTime() + SESSION_LIFETIME_MS - RENEWAL_INTERVAL_MS);
  const session = await queryFirstRow<ActiveSession & { needsRenewal: boolean }>(
    database,
    `SELECT account_id AS "accountId", profiles.id AS "profileId", coalesce(profiles.rev, 0) AS revision,
            expires_at <= $3 AS "needsRenewal"
     FROM sessions LEFT JOIN profiles ON profiles.auth_id = sessions.account_id
     WHERE token_hash = $1 AND expires_at > $2`,
    [tokenHash, now.toISOString(), renewalThreshold.toISOString()],
  );
  if (session?.needsRenewal) {
    await queryRows(database, 'UPDATE sessions SET expires_at = $2 WHERE token_hash = $1', [
      tokenHash,
      getSessionExpiry(now),
    ]);
  }
  return session;
}

export async function revokeSession(database: Queryable, token: string): Promise<void> {
  await queryRows(database, 'DELETE FROM sessions WHERE token_hash = $1', [hashToken(token)]);
}

export async function revokeAccountSessions(database: Queryable, accountId: string): Promise<void> {
  await queryRows(database, 'DELETE FROM sessions WHERE account_id = $1', [accountId]);
}
