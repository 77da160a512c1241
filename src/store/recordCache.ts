import {
  getRecordDate,
  type LocalDate,
  profileSchema,
  RECORD_KINDS,
  type RecordKind,
  type SyncPage,
} from '@hoopfed/core';
import { chunk, partition } from 'es-toolkit';
import { z } from 'zod';

import type { AccountStorage } from './accountStorage';
import type { PlayerData } from './outbox';
import { getMonth } from './recordCollection';
import { type AnyRecord, EMPTY_RECORD_SET, type RecordSet, RecordSetBuilder } from './recordSet';

const SYNC_STATE_KEY = 'sync';
const SHARD_KEY_PREFIX = 'records/';
/** Bounds the time for which parsing blocks the JavaScript thread. */
const SHARDS_PER_READ = 6;

const syncStateSchema = z.object({ cursor: z.int(), profile: profileSchema });
const shardSchema = z.array(
  z.custom<AnyRecord>((value) => typeof value === 'object' && value !== null && 'id' in value),
);

export interface CachedData extends PlayerData {
  cursor: number;
}

/** A shard holds one kind's records of one month. */
function getShardKey(kind: RecordKind, record: AnyRecord): string {
  return `${SHARD_KEY_PREFIX}${kind}/${getMonth(getRecordDate(kind, record))}`;
}

function parseShardKey(shardKey: string): { kind: RecordKind; month: string } {
  const [, kind, month] = shardKey.split('/');
  return { kind: kind as RecordKind, month };
}

/** The persistent copy of the records that the server has confirmed. */
export class RecordCache {
  /** True once a shard was unreadable. Only a pull from cursor 0 restores its records. */
  hasCorruptShard = false;
  private readonly storage: AccountStorage;
  private readonly dirtyShardKeys = new Set<string>();
  private olderShardKeys: string[] = [];

  constructor(storage: AccountStorage) {
    this.storage = storage;
  }

  /** Loads the months from `startDate` on, so that launch time does not grow with history. */
  async loadRecent(startDate: LocalDate): Promise<CachedData> {
    const [shardKeys, [storedState]] = await Promise.all([
      this.storage.listKeys(SHARD_KEY_PREFIX),
      this.storage.readValues([SYNC_STATE_KEY]),
    ]);
    const [recentKeys, olderKeys] = partition(shardKeys, (key) => {
      const { kind, month } = parseShardKey(key);
      // An old athlete snapshot can still be the one in force today.
      return kind === 'athleteSnapshots' || month >= getMonth(startDate);
    });
    this.olderShardKeys = olderKeys;
    const syncState = syncStateSchema.safeParse(storedState).data ?? { cursor: 0, profile: null };
    return { ...syncState, records: await this.addShards(EMPTY_RECORD_SET, recentKeys) };
  }

  /** Returns `records` plus the months that `loadRecent` skipped. */
  loadOlder(records: RecordSet): Promise<RecordSet> {
    return this.addShards(records, this.olderShardKeys);
  }

  /** Marks the shards that `page` changes, including the shard that a moved or deleted record leaves. */
  markDirty(previousRecords: RecordSet, page: SyncPage): void {
    const markPreviousShard = (kind: RecordKind, id: string): void => {
      const previousRecord = previousRecords[kind].get(id);
      if (previousRecord) this.dirtyShardKeys.add(getShardKey(kind, previousRecord));
    };
    for (const kind of RECORD_KINDS) {
      for (const record of page.records[kind] ?? []) {
        this.dirtyShardKeys.add(getShardKey(kind, record));
        markPreviousShard(kind, record.id);
      }
    }
    for (const { kind, id } of page.deletions) markPreviousShard(kind, id);
  }

  /** Writes the cursor last, so that an interrupted save is repeated by the next pull. */
  async saveChanges({ cursor, profile, records }: CachedData): Promise<void> {
    const shards = [...this.dirtyShardKeys].map((key) => {
      const { kind, month } = parseShardKey(key);
      return [key, records[kind].listMonth(month)];
    });
    await this.storage.writeValues(Object.fromEntries(shards));
    this.dirtyShardKeys.clear();
    await this.storage.writeValues({ [SYNC_STATE_KEY]: { cursor, profile } });
  }

  async deleteAll(): Promise<void> {
    await this.storage.deleteKeys([SYNC_STATE_KEY, ...(await this.storage.listKeys(SHARD_KEY_PREFIX))]);
  }

  private async addShards(base: RecordSet, shardKeys: string[]): Promise<RecordSet> {
    const builder = new RecordSetBuilder(base);
    for (const keys of chunk(shardKeys, SHARDS_PER_READ)) {
      const values = await this.storage.readValues(keys).catch(() => []);
      keys.forEach((key, index) => {
        const shard = shardSchema.safeParse(values[index]);
        const { kind } = parseShardKey(key);
        if (shard.success) {
          for (const record of shard.data) builder.setRecord(kind, record);
        } else {
          this.hasCorruptShard = true;
          this.dirtyShardKeys.add(key);
        }
      });
    }
    return builder.build();
  }
}
