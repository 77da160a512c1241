import {
  type AppleCredential,
  createAppleRefusalError,
  createAppleUnavailableError,
  MINUTE_MS,
  type Session,
} from '@hoopfed/core';

import { type Queryable, queryRows } from '../database/pool';
import type { AppDependencies } from '../dependencies';
import { upsertAppleAccount } from './queries';
import { createSession, generateToken, hashToken } from './sessions';

const NONCE_LIFETIME_MS = 10 * MINUTE_MS;

export async function createAppleNonce({ apple, database, clock }: AppDependencies): Promise<string> {
  if (!apple) throw createAppleUnavailableError();
  const nonce = generateToken();
  await queryRows(database, 'INSERT INTO apple_nonces (nonce_hash, expires_at) VALUES ($1, $2)', [
    hashToken(nonce),
    new Date(clock.getNow().getTime() + NONCE_LIFETIME_MS),
  ]);
  return nonce;
}

/** Deletes `nonce`. Throws `invalid_credentials` when it is unknown, used or expired. */
async function consumeNonce(database: Queryable, nonce: string, now: Date): Promise<void> {
  const deletedRows = await queryRows(
    database,
    'DELETE FROM apple_nonces WHERE nonce_hash = $1 AND expires_at > $2 RETURNING nonce_hash',
    [hashToken(nonce), now],
  );
  if (deletedRows.length === 0) throw createAppleRefusalError();
}

/** Identifies the account by the token's subject. Its e-mail claim is neither stored nor matched. */
export async function signInWithApple(
  { apple, database, clock, logger }: AppDependencies,
  { identityToken, authorizationCode }: AppleCredential,
): Promise<Session> {
  if (!apple) throw createAppleUnavailableError();
  const now = clock.getNow();

  function handleAppleFailure(error: Error): never {
    logger.error({ reason: error.message }, 'Request to Apple failed');
    throw createAppleUnavailableError();
  }

  const identity = await apple.verifyIdentityToken(identityToken).catch(handleAppleFailure);
  if (!identity) throw createAppleRefusalError();
  await consumeNonce(database, identity.nonce, now);
  const encryptedRefreshToken = await apple.exchangeAuthorizationCode(authorizationCode).catch(handleAppleFailure);
  const account = await upsertAppleAccount(database, { appleSubject: identity.subject, encryptedRefreshToken }, now);
  return { accountId: account.id, email: null, token: await createSession(database, account.id, now) };
}
