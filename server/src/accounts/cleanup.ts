import { type Queryable, queryRows } from '../database/pool';

/** Deletes the codes, nonces, sessions and rate-limit counters that have expired at `now`. */
export async function deleteExpiredCredentials(database: Queryable, now: Date): Promise<void> {
  await queryRows(database, 'DELETE FROM email_codes WHERE expires_at <= $1', [now]);
  await queryRows(database, 'DELETE FROM apple_nonces WHERE expires_at <= $1', [now]);
  await queryRows(database, 'DELETE FROM sessions WHERE expires_at <= $1', [now]);
  await queryRows(database, 'DELETE FROM rate_limits WHERE expire <= $1', [now.getTime()]);
}
