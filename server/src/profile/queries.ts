import { createUnauthorizedError, isProActive, type Profile, profileSchema } from '@hoopfed/core';

import { buildJsonObjectSql, convertToRow, quoteColumn } from '../database/columns';
import { type Queryable, queryFirstRow, queryRows } from '../database/pool';

export type StoredProfile = Omit<Profile, 'isPro'>;

const FIELD_NAMES = Object.keys(profileSchema.omit({ isPro: true }).shape);
const COLUMNS = FIELD_NAMES.map(quoteColumn).join(', ');
export const PROFILE_JSON_SQL = buildJsonObjectSql(FIELD_NAMES);

export function addProStatus(profile: StoredProfile, now: Date): Profile {
  return { ...profile, isPro: isProActive(profile.proUntil, now) };
}

/** Throws `unauthorized` if the account was deleted during the request. */
export async function getProfile(database: Queryable, profileId: string, now: Date): Promise<Profile> {
  const row = await queryFirstRow<{ profile: StoredProfile }>(
    database,
    `SELECT ${PROFILE_JSON_SQL} AS profile FROM profiles WHERE id = $1`,
    [profileId],
  );
  if (!row) throw createUnauthorizedError();
  return addProStatus(row.profile, now);
}

export async function findProfileId(database: Queryable, accountId: string): Promise<string | undefined> {
  const row = await queryFirstRow<{ id: string }>(database, 'SELECT id FROM profiles WHERE auth_id = $1', [accountId]);
  return row?.id;
}

/** Inserts nothing when the handle is taken or the account already has a profile. */
export async function insertProfile(database: Queryable, profile: StoredProfile): Promise<void> {
  await queryRows(
    database,
    `INSERT INTO profiles (${COLUMNS})
     SELECT ${COLUMNS} FROM jsonb_populate_record(NULL::profiles, $1)
     ON CONFLICT DO NOTHING`,
    [convertToRow(profile)],
  );
}

export async function updateProfileRow(database: Queryable, profile: StoredProfile): Promise<void> {
  await queryRows(
    database,
    `UPDATE profiles SET (${COLUMNS}) = (SELECT ${COLUMNS} FROM jsonb_populate_record(NULL::profiles, $2))
     WHERE id = $1`,
    [profile.id, convertToRow(profile)],
  );
}
