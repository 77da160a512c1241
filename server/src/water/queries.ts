import type { HydrationEntry } from '@hoopfed/core';

import { type Database, queryRows } from '../database/pool';

/**
 * Returns false when `entry.id` is already stored or deleted. This is the most frequent write, so it
 * takes the player's lock and inserts in one statement instead of using `runPlayerTransaction`.
 */
export async function insertHydrationEntry(database: Database, entry: HydrationEntry): Promise<boolean> {
  const insertedRows = await queryRows(
    database,
    `WITH profile AS (UPDATE profiles SET rev = rev + 1 WHERE id = $1 RETURNING rev)
     INSERT INTO hydration_entries (profile_id, id, rev, at, local_date, ml)
     SELECT $1, $2, rev, $3, $4, $5 FROM profile
     WHERE NOT has_tombstone($1, 'hydrationEntries', $2, rev)
     ON CONFLICT DO NOTHING
     RETURNING id`,
    [entry.profileId, entry.id, entry.at, entry.localDate, entry.ml],
  );
  return insertedRows.length > 0;
}
