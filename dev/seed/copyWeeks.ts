import { getLocalDate, getTier, getWeekStart, RECORD_KINDS } from '@hoopfed/core';
import pg from 'pg';

import { queryRows } from '../../server/src/database/pool';
import { type PlayerTransaction, updateProfile } from '../../server/src/sync/playerTransaction';
import { RECORD_TABLES } from '../../server/src/sync/recordTables';

const { DATE, TIMESTAMPTZ, UUID } = pg.types.builtins;

/** Ids are hashed with `copy_number`, so the references between the rows of one copy stay intact. */
function buildCopiedValueSql({ name, dataTypeID }: pg.FieldDef, revisionsPerWeek: number): string {
  const column = pg.escapeIdentifier(name);
  if (name === 'rev') return `rev + copy_number * ${revisionsPerWeek}`;
  if (dataTypeID === UUID && name !== 'profile_id') return `md5(${column}::text || copy_number)::uuid`;
  if (dataTypeID === DATE || dataTypeID === TIMESTAMPTZ) return `${column} - copy_number * interval '1 week'`;
  return column;
}

/**
 * Copies last week's records and photos into the `copyCount` weeks before it, in SQL, which is far faster than
 * `seedHistory`. The player's history must start on last week's Monday.
 */
export async function copyLastWeek(transaction: PlayerTransaction, copyCount: number): Promise<void> {
  const { database, profileId, profile, now } = transaction;
  const weekStart = getWeekStart(getLocalDate(now, profile.timeZone));
  const [{ revisionsPerWeek }] = await queryRows<{ revisionsPerWeek: number }>(
    database,
    'SELECT min(rev) AS "revisionsPerWeek" FROM schedule_events WHERE profile_id = $1 AND local_date >= $2',
    [profileId, weekStart],
  );

  async function copyRows(tableName: string, conditionSql: string): Promise<void> {
    const { fields } = await database.query(`SELECT * FROM ${tableName} LIMIT 0`);
    await database.query(
      `INSERT INTO ${tableName}
       SELECT ${fields.map((field) => buildCopiedValueSql(field, revisionsPerWeek)).join(', ')}
       FROM generate_series(1, $3) AS copy_number, ${tableName}
       WHERE profile_id = $1 AND ${conditionSql}
       ORDER BY copy_number`,
      [profileId, weekStart, copyCount],
    );
  }

  for (const kind of RECORD_KINDS.filter((candidate) => candidate !== 'athleteSnapshots')) {
    await copyRows(RECORD_TABLES[kind].tableName, `${RECORD_TABLES[kind].dateColumn} < $2`);
  }
  await copyRows('meal_photos', 'meal_id IN (SELECT id FROM meals WHERE profile_id = $1 AND local_date < $2)');

  const [{ xp }] = await queryRows<{ xp: number }>(
    database,
    `UPDATE profiles SET rev = rev + $2 WHERE id = $1
     RETURNING (SELECT sum(points) FROM xp_events WHERE profile_id = $1) AS xp`,
    [profileId, copyCount * revisionsPerWeek],
  );
  await updateProfile(transaction, { xp, tier: getTier(xp), celebratedTier: getTier(xp) });
}
