import { createDeletedError, createNotFoundError, type LocalDate, type RecordKind, type RecordOf } from '@hoopfed/core';

import { convertToRow } from '../database/columns';
import { queryRows } from '../database/pool';
import type { PlayerScope, PlayerTransaction } from './playerTransaction';
import { RECORD_TABLES } from './recordTables';

/** `conditionSql` is constant SQL whose parameters start at `$2`. It may end with ORDER BY and LIMIT. */
export async function listRecords<Kind extends RecordKind>(
  { database, profileId }: PlayerScope,
  kind: Kind,
  conditionSql = 'TRUE',
  values: unknown[] = [],
): Promise<RecordOf<Kind>[]> {
  const { tableName, jsonSql } = RECORD_TABLES[kind];
  const rows = await queryRows<{ record: RecordOf<Kind> }>(
    database,
    `SELECT ${jsonSql} AS record FROM (SELECT * FROM ${tableName} WHERE profile_id = $1) AS owned WHERE ${conditionSql}`,
    [profileId, ...values],
  );
  return rows.map((row) => row.record);
}

/** Both bounds are inclusive. */
export function listRecordsBetween<Kind extends RecordKind>(
  scope: PlayerScope,
  kind: Kind,
  startDate: LocalDate,
  endDate: LocalDate,
): Promise<RecordOf<Kind>[]> {
  return listRecords(scope, kind, `${RECORD_TABLES[kind].dateColumn} BETWEEN $2 AND $3`, [startDate, endDate]);
}

export async function listDeletedIds(
  { database, profileId }: PlayerScope,
  kind: RecordKind,
  ids: string[],
): Promise<string[]> {
  const rows = await queryRows<{ id: string }>(
    database,
    'SELECT id FROM tombstones WHERE profile_id = $1 AND kind = $2 AND id = ANY($3)',
    [profileId, kind, ids],
  );
  return rows.map((row) => row.id);
}

/** Returns undefined for an unknown `id`, and throws `deleted` for one with a tombstone. */
export async function findRecord<Kind extends RecordKind>(
  scope: PlayerScope,
  kind: Kind,
  id: string,
): Promise<RecordOf<Kind> | undefined> {
  const [record] = await listRecords(scope, kind, 'id = $2', [id]);
  if (record) return record;
  const deletedIds = await listDeletedIds(scope, kind, [id]);
  if (deletedIds.length > 0) throw createDeletedError();
  return undefined;
}

/** Throws `not_found` for an unknown `id`, and `deleted` for one with a tombstone. */
export async function getRecord<Kind extends RecordKind>(
  scope: PlayerScope,
  kind: Kind,
  id: string,
): Promise<RecordOf<Kind>> {
  const record = await findRecord(scope, kind, id);
  if (!record) throw createNotFoundError();
  return record;
}

/** Inserts or replaces `records`. Callers check tombstones first when the ids come from a client. */
export async function saveRecords<Kind extends RecordKind>(
  { database, profileId, revision }: PlayerTransaction,
  kind: Kind,
  records: readonly RecordOf<Kind>[],
): Promise<void> {
  if (records.length === 0) return;
  const { tableName, columnList, assignmentList } = RECORD_TABLES[kind];
  await queryRows(
    database,
    `WITH saved AS (
       INSERT INTO ${tableName} (rev, ${columnList})
       SELECT $2, ${columnList} FROM jsonb_populate_recordset(NULL::${tableName}, $3)
       ON CONFLICT (profile_id, id) DO UPDATE SET rev = EXCLUDED.rev, ${assignmentList}
       RETURNING id
     )
     DELETE FROM tombstones WHERE profile_id = $1 AND kind = $4 AND id IN (SELECT id FROM saved)`,
    [profileId, revision, JSON.stringify(records.map((record) => convertToRow({ ...record, profileId }))), kind],
  );
}

/** Also writes a tombstone for an id without a row, so that a create that arrives later is refused. */
export async function deleteRecords(
  { database, profileId, revision }: PlayerTransaction,
  kind: RecordKind,
  ids: string[],
): Promise<void> {
  if (ids.length === 0) return;
  await queryRows(
    database,
    `WITH deleted AS (DELETE FROM ${RECORD_TABLES[kind].tableName} WHERE profile_id = $1 AND id = ANY($3))
     INSERT INTO tombstones (profile_id, kind, id, rev) SELECT $1, $2, unnest($3::uuid[]), $4
     ON CONFLICT DO NOTHING`,
    [profileId, kind, ids, revision],
  );
}
