import { randomUUID } from 'node:crypto';

import {
  applyProfileUpdate,
  buildAthleteSnapshot,
  buildProfile,
  getTrustedDate,
  type Instant,
  type Profile,
  type ProfileInput,
  type ProfileUpdate,
  requiresRescoring,
} from '@hoopfed/core';

import { runTransaction } from '../database/pool';
import type { AppDependencies } from '../dependencies';
import { rescoreMeals } from '../meals/history';
import { generateHandle } from '../rank/handles';
import { lockPlayer, type PlayerTransaction, updateProfile } from '../sync/playerTransaction';
import { listRecords, saveRecords } from '../sync/records';
import { findProfileId, insertProfile } from './queries';

async function saveAthleteSnapshot(transaction: PlayerTransaction, changedAt?: Instant): Promise<void> {
  const { profile, now } = transaction;
  const snapshots = await listRecords(transaction, 'athleteSnapshots');
  await saveRecords(transaction, 'athleteSnapshots', [
    buildAthleteSnapshot(profile, snapshots, randomUUID(), getTrustedDate(changedAt, profile, now)),
  ]);
}

/** Returns the stored profile if the account already has one. */
export function createProfile(
  { database, clock }: AppDependencies,
  accountId: string,
  input: ProfileInput,
): Promise<Profile> {
  const now = clock.getNow();
  return runTransaction(database, async (client) => {
    let profileId = await findProfileId(client, accountId);
    // Repeats only when the generated handle is taken.
    while (!profileId) {
      await insertProfile(
        client,
        buildProfile(input, { id: randomUUID(), authId: accountId, handle: generateHandle() }, now),
      );
      profileId = await findProfileId(client, accountId);
    }
    const transaction = await lockPlayer(client, profileId, now);
    await saveAthleteSnapshot(transaction);
    return transaction.profile;
  });
}

export async function editProfile(
  transaction: PlayerTransaction,
  update: ProfileUpdate,
  changedAt?: Instant,
): Promise<Profile> {
  const previousProfile = transaction.profile;
  const profile = await updateProfile(transaction, applyProfileUpdate(previousProfile, update, transaction.now));
  if (requiresRescoring(previousProfile, profile)) {
    await saveAthleteSnapshot(transaction, changedAt);
    await rescoreMeals(transaction, changedAt);
  }
  return profile;
}
