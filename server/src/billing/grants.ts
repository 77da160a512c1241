import { getInstant, type LocalDate, type Profile } from '@hoopfed/core';

import type { AppDependencies } from '../dependencies';
import { runPlayerTransaction, updateProfile } from '../sync/playerTransaction';
import { extendProUntil } from './purchaseRules';
import { findPaidUntil, findProfileIdByEmailOrHandle } from './queries';

/**
 * Grants Pro through `lastDate` in the player's time zone. It replaces an earlier grant but never shortens a
 * paid period. Returns null when no player matches `emailOrHandle`.
 */
export async function grantPro(
  dependencies: Pick<AppDependencies, 'database' | 'clock'>,
  emailOrHandle: string,
  lastDate: LocalDate,
): Promise<Profile | null> {
  const profileId = await findProfileIdByEmailOrHandle(dependencies.database, emailOrHandle);
  if (!profileId) return null;
  return runPlayerTransaction(dependencies, profileId, async (transaction) => {
    const grantedUntil = getInstant(lastDate, '23:59', transaction.profile.timeZone);
    return updateProfile(transaction, { proUntil: extendProUntil(await findPaidUntil(transaction), grantedUntil) });
  });
}
