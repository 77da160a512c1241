import { createUnauthorizedError, type Profile } from '@hoopfed/core';

import { type Queryable, queryFirstRow, runTransaction } from '../database/pool';
import type { AppDependencies } from '../dependencies';
import { addProStatus, PROFILE_JSON_SQL, type StoredProfile, updateProfileRow } from '../profile/queries';

/** Restricts record queries to one player's rows. */
export interface PlayerScope {
  database: Queryable;
  profileId: string;
}

export interface PlayerTransaction extends PlayerScope {
  profile: Profile;
  /** Stored in the `rev` column of every row that the transaction writes. */
  revision: number;
  now: Date;
}

/** Increments the profile's revision, which locks its row until the transaction of `client` ends. */
export async function lockPlayer(client: Queryable, profileId: string, now: Date): Promise<PlayerTransaction> {
  const row = await queryFirstRow<{ revision: number; profile: StoredProfile }>(
    client,
    `UPDATE profiles SET rev = rev + 1 WHERE id = $1 RETURNING rev AS revision, ${PROFILE_JSON_SQL} AS profile`,
    [profileId],
  );
  if (!row) throw createUnauthorizedError();
  return { database: client, profileId, now, revision: row.revision, profile: addProStatus(row.profile, now) };
}

/**
 * Runs `callback` while holding the player's lock. A player's revisions therefore commit in order,
 * which keeps the sync cursor, the scan limit and XP correct under concurrent requests.
 */
export function runPlayerTransaction<Result>(
  { database, clock }: Pick<AppDependencies, 'database' | 'clock'>,
  profileId: string,
  callback: (transaction: PlayerTransaction) => Promise<Result>,
): Promise<Result> {
  return runTransaction(database, async (client) => callback(await lockPlayer(client, profileId, clock.getNow())));
}

/** Stores `changes` and applies them to `transaction.profile`. */
export async function updateProfile(transaction: PlayerTransaction, changes: Partial<StoredProfile>): Promise<Profile> {
  transaction.profile = addProStatus({ ...transaction.profile, ...changes }, transaction.now);
  await updateProfileRow(transaction.database, transaction.profile);
  return transaction.profile;
}
