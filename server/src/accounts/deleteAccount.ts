import { RATE_LIMITS, type RateLimitName } from '@hoopfed/core';
import { compact } from 'es-toolkit';

import { runTransaction } from '../database/pool';
import type { AppDependencies } from '../dependencies';
import { deleteEmailCodes } from './emailCodes';
import { deleteAccountRows } from './queries';
import type { ActiveSession } from './sessions';

const RATE_LIMIT_NAMES = Object.keys(RATE_LIMITS) as RateLimitName[];

/** Deletes every row of the account, then revokes its Apple token. A failed revocation is only logged. */
export async function deleteAccount(
  { apple, database, logger, rateLimiter }: AppDependencies,
  { accountId, profileId }: ActiveSession,
): Promise<void> {
  const account = await runTransaction(database, async (client) => {
    const deletedAccount = await deleteAccountRows(client, accountId);
    if (deletedAccount?.email) await deleteEmailCodes(client, deletedAccount.email);
    return deletedAccount;
  });
  if (!account) return;

  for (const subject of compact([account.email, profileId])) {
    await Promise.all(RATE_LIMIT_NAMES.map((limitName) => rateLimiter.resetCount(limitName, subject)));
  }
  if (apple && account.encryptedRefreshToken) {
    await apple
      .revokeRefreshToken(account.encryptedRefreshToken)
      .catch((error: Error) => logger.warn({ reason: error.message }, 'Apple token revocation failed'));
  }
}
