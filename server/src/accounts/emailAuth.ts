import {
  type Challenge,
  type CodeInput,
  createInvalidCodeError,
  createInvalidCredentialsError,
  type Credentials,
  DomainError,
  type PasswordResetInput,
  type Session,
} from '@hoopfed/core';

import { runTransaction } from '../database/pool';
import type { AppDependencies } from '../dependencies';
import { buildCodeMessage } from './codeMessage';
import { type CodeRequest, consumeEmailCode, createEmailCode, deleteEmailCodes } from './emailCodes';
import { hashPassword, verifyPassword } from './passwords';
import { findAccountByEmail, findAccountById, insertEmailAccount, updatePasswordHash } from './queries';
import { createSession, revokeAccountSessions } from './sessions';

/** Stores one code and sends one message for a known and an unknown address alike, so reply and duration are equal. */
export async function sendEmailCode(
  { database, clock, logger, mailer, rateLimiter }: AppDependencies,
  request: CodeRequest,
): Promise<Challenge> {
  const { purpose, email } = request;
  await rateLimiter.countRequest('codePerEmail', email);
  const hasAccount = (await findAccountByEmail(database, email)) !== undefined;
  const { challengeToken, code } = await createEmailCode(database, request, clock.getNow());
  try {
    await mailer.sendMail({ to: email, ...buildCodeMessage(purpose, code, hasAccount) });
  } catch (error) {
    // The message of an SMTP error can contain the recipient, so only its code is logged.
    logger.error({ errorCode: (error as NodeJS.ErrnoException).code }, 'Mail delivery failed');
    await rateLimiter.refundRequest('codePerEmail', email);
    throw new DomainError(
      'unavailable',
      'We couldn’t send the email. Check the address, or try again in a few minutes.',
    );
  }
  return { challengeToken };
}

export async function completeSignUp({ database, clock }: AppDependencies, input: CodeInput): Promise<Session> {
  const now = clock.getNow();
  const request = await consumeEmailCode(database, 'sign_up', input, now);
  const account = await insertEmailAccount(database, request, now);
  if (!account) throw createInvalidCodeError();
  return { accountId: account.id, email: account.email, token: await createSession(database, account.id, now) };
}

export async function signInWithPassword(
  { database, clock, rateLimiter }: AppDependencies,
  { email, password }: Credentials,
): Promise<Session> {
  await rateLimiter.countRequest('loginPerEmail', email);
  const account = await findAccountByEmail(database, email);
  const isPasswordValid = await verifyPassword(password, account?.passwordHash ?? null);
  if (!account || !isPasswordValid) throw createInvalidCredentialsError();
  await rateLimiter.resetCount('loginPerEmail', email);

  return runTransaction(database, async (client) => {
    // A reset or a deletion can commit while the password is being verified.
    const lockedAccount = await findAccountById(client, account.id);
    if (lockedAccount?.passwordHash !== account.passwordHash) throw createInvalidCredentialsError();
    return { accountId: account.id, email, token: await createSession(client, account.id, clock.getNow()) };
  });
}

/** Revokes all sessions and codes of the account, clears its sign-in throttle and returns a new session. */
export async function resetPassword(
  { database, clock, rateLimiter }: AppDependencies,
  input: PasswordResetInput,
): Promise<Session> {
  const now = clock.getNow();
  const { email } = await consumeEmailCode(database, 'password_reset', input, now);
  const passwordHash = await hashPassword(input.password);
  await rateLimiter.resetCount('loginPerEmail', email);

  return runTransaction(database, async (client) => {
    const account = await updatePasswordHash(client, email, passwordHash);
    if (!account) throw createInvalidCodeError();
    await revokeAccountSessions(client, account.id);
    await deleteEmailCodes(client, email);
    return { accountId: account.id, email, token: await createSession(client, account.id, now) };
  });
}
