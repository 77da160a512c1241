import { getTier, type Profile, type RecordKind, type RecordOf, type SyncPage } from '@hoopfed/core';
import { isSubset, sumBy, uniq } from 'es-toolkit';

import type { ApiRequest } from '../services/api';
import { type AnyRecord, type RecordSet, RecordSetBuilder } from './recordSet';

type ChangeOf<Kind extends RecordKind> =
  | { type: 'insert'; kind: Kind; record: RecordOf<Kind> }
  | { type: 'update'; kind: Kind; id: string; fields: Partial<RecordOf<Kind>> }
  | { type: 'delete'; kind: Kind; id: string };

/** An insert is skipped when the record exists and an update when it does not, so replaying is idempotent. */
export type RecordChange = { [Kind in RecordKind]: ChangeOf<Kind> }[RecordKind];

/** An idempotent request together with its expected effect. */
export interface QueuedWrite {
  request: Pick<ApiRequest, 'method' | 'path' | 'body'>;
  /** Writes with the same key are sent in order. Usually the record's id. */
  recordKey: string;
  /** The field names, or the event ids of a series, that the request sets. Undefined if it sets the whole record. */
  partKeys?: string[];
  changes: RecordChange[];
  profileChanges?: Partial<Profile>;
  /** User-facing text that identifies the write in the "Couldn't sync" list. */
  label: string;
  /** The route that the list's Fix button opens. */
  fixPath?: string;
  /** Makes the request a multipart upload of this stored photo plus the fields of `request.body`. */
  photoName?: string;
}

export interface OutboxEntry extends QueuedWrite {
  sequence: number;
  /** An `acknowledged` entry stays until a pull has delivered its effect. */
  status: 'queued' | 'acknowledged' | 'rejected';
  rejection?: { code: string; message: string };
}

export interface PlayerData {
  profile: Profile | null;
  records: RecordSet;
}

/** Kinds that the server creates only as the result of an accepted write. */
const DERIVED_KINDS: RecordKind[] = ['xpEvents', 'scanCharges', 'athleteSnapshots'];

/** A rejected entry still shows the record that the player created, so that it can be fixed. */
function listEffectiveChanges({ status, changes }: OutboxEntry): RecordChange[] {
  if (status !== 'rejected') return changes;
  return changes.filter((change) => change.type === 'insert' && !DERIVED_KINDS.includes(change.kind));
}

function getChangedId(change: RecordChange): string {
  return change.type === 'insert' ? change.record.id : change.id;
}

function applyChanges(records: RecordSet, changes: RecordChange[]): RecordSet {
  const builder = new RecordSetBuilder(records);
  for (const change of changes) {
    const currentRecord = builder.findRecord(change.kind, getChangedId(change));
    if (change.type === 'insert' && !currentRecord) builder.setRecord(change.kind, change.record);
    if (change.type === 'update' && currentRecord)
      builder.setRecord(change.kind, { ...currentRecord, ...change.fields } as AnyRecord);
    if (change.type === 'delete' && currentRecord) builder.deleteRecord(change.kind, change.id);
  }
  return builder.build();
}

/** Returns the server's data with the outbox applied on top. XP follows the changes to `xpEvents`. */
export function replayOutbox(confirmed: PlayerData, outbox: readonly OutboxEntry[]): PlayerData {
  if (!confirmed.profile || outbox.length === 0) return confirmed;
  const changes = outbox.flatMap(listEffectiveChanges);
  const records = applyChanges(confirmed.records, changes);

  let profile = confirmed.profile;
  for (const { status, profileChanges } of outbox) {
    if (profileChanges && status !== 'rejected') profile = { ...profile, ...profileChanges };
  }

  const xpEventIds = uniq(changes.filter((change) => change.kind === 'xpEvents').map(getChangedId));
  const sumPoints = ({ xpEvents }: RecordSet): number => sumBy(xpEventIds, (id) => xpEvents.get(id)?.points ?? 0);
  const xp = profile.xp + sumPoints(records) - sumPoints(confirmed.records);
  return { records, profile: xp === profile.xp ? profile : { ...profile, xp, tier: getTier(xp) } };
}

/** Whether a later entry of `outbox` sets everything that `entry` sets. */
export function isSuperseded(entry: OutboxEntry, outbox: readonly OutboxEntry[]): boolean {
  return outbox
    .filter(({ recordKey, sequence }) => recordKey === entry.recordKey && sequence > entry.sequence)
    .some(({ partKeys }) => !partKeys || (entry.partKeys && isSubset(partKeys, entry.partKeys)));
}

/** Whether `entry` has visible changes and `deletions` lists every record that they apply to. */
export function changesOnlyDeletedRecords(entry: OutboxEntry, deletions: SyncPage['deletions']): boolean {
  const changes = listEffectiveChanges(entry);
  const isDeleted = (change: RecordChange): boolean =>
    deletions.some(({ kind, id }) => kind === change.kind && id === getChangedId(change));
  return changes.length > 0 && changes.every(isDeleted);
}

/** Whether the server rejected `entry` for a reason that Pro removes. */
export function requiresPro({ rejection }: OutboxEntry): boolean {
  return rejection?.code === 'scan_limit' || rejection?.code === 'pro_required';
}
