import { createUnauthorizedError, RECORD_KINDS, type SyncPage } from '@hoopfed/core';

import { queryFirstRow } from '../database/pool';
import { addProStatus, PROFILE_JSON_SQL, type StoredProfile } from '../profile/queries';
import type { PlayerScope } from './playerTransaction';
import { RECORD_TABLES } from './recordTables';

type Changes = Pick<SyncPage, 'latestCursor' | 'profile' | 'records' | 'deletions'>;

const REVISION_RANGE_SQL = 'profile_id = $1 AND rev > $2 AND rev <= $3';

const RECORD_LISTS_SQL = RECORD_KINDS.map((kind) => {
  const { tableName, jsonSql } = RECORD_TABLES[kind];
  return `'${kind}', (SELECT coalesce(json_agg(${jsonSql}), '[]') FROM ${tableName} WHERE ${REVISION_RANGE_SQL})`;
}).join(', ');

// A single statement reads all tables from one snapshot.
const CHANGES_SQL = `
  SELECT rev AS "latestCursor",
         ${PROFILE_JSON_SQL} AS profile,
         json_build_object(${RECORD_LISTS_SQL}) AS records,
         (SELECT coalesce(json_agg(json_build_object('kind', kind, 'id', id)), '[]')
          FROM tombstones WHERE ${REVISION_RANGE_SQL}) AS deletions
  FROM profiles WHERE id = $1`;

export async function readChanges(
  { database, profileId }: PlayerScope,
  range: { afterRevision: number; throughRevision: number },
  now: Date,
): Promise<Changes> {
  const row = await queryFirstRow<Omit<Changes, 'profile'> & { profile: StoredProfile }>(database, CHANGES_SQL, [
    profileId,
    range.afterRevision,
    range.throughRevision,
  ]);
  if (!row) throw createUnauthorizedError();
  return { ...row, profile: addProStatus(row.profile, now) };
}
