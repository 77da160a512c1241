import { addLocalDays, type LocalDate, type SyncPage } from '@hoopfed/core';
import { sortBy } from 'es-toolkit';
import { createStore } from 'zustand/vanilla';

import type { PhotoStorage } from '../services/storage';
import type { AccountStorage } from './accountStorage';
import {
  changesOnlyDeletedRecords,
  isSuperseded,
  type OutboxEntry,
  type PlayerData,
  type QueuedWrite,
  replayOutbox,
} from './outbox';
import { OutboxStorage } from './outboxStorage';
import { RecordCache } from './recordCache';
import { EMPTY_RECORD_SET, mergeRecords } from './recordSet';

/** Covers Home's seven-day chart. */
const RECENT_DAY_COUNT = 8;
const EMPTY_DATA: PlayerData = { profile: null, records: EMPTY_RECORD_SET };

export interface PlayerState {
  /** The server's data as of `cursor`. */
  confirmed: PlayerData;
  outbox: readonly OutboxEntry[];
  /** `confirmed` with `outbox` replayed on top. Screens show this. */
  view: PlayerData;
  cursor: number;
  /** Progress of the first pull on this phone, from 0 to 1. Null once it has finished. */
  restoreProgress: number | null;
  /** False for a moment after launch, while months before the last week are still loading. */
  isHistoryLoaded: boolean;
  /** Whether the most recent request got no response. */
  isOffline: boolean;
  /** The user-facing reason why the most recent sync failed. */
  syncError: string | null;
  hasStorageError: boolean;
}

/** One account's records and outbox, in memory and in the phone's storage. It performs no network I/O. */
export class LocalStore {
  readonly state = createStore<PlayerState>(() => ({
    confirmed: EMPTY_DATA,
    outbox: [],
    view: EMPTY_DATA,
    cursor: 0,
    restoreProgress: 0,
    isHistoryLoaded: false,
    isOffline: false,
    syncError: null,
    hasStorageError: false,
  }));

  private readonly cache: RecordCache;
  private readonly outboxStorage: OutboxStorage;
  private lastSequence = 0;

  constructor(storage: AccountStorage, photoStorage: PhotoStorage) {
    this.cache = new RecordCache(storage);
    this.outboxStorage = new OutboxStorage(storage, photoStorage);
  }

  async loadRecent(today: LocalDate): Promise<void> {
    const [{ cursor, ...confirmed }, outbox] = await Promise.all([
      this.cache.loadRecent(addLocalDays(today, -RECENT_DAY_COUNT)),
      this.outboxStorage.loadEntries(),
    ]);
    this.lastSequence = outbox.at(-1)?.sequence ?? 0;
    this.updateData({ confirmed, outbox, cursor, restoreProgress: confirmed.profile ? null : 0 });
  }

  /** Must finish before the first `applySyncPage`. */
  async loadHistory(): Promise<void> {
    const records = await this.cache.loadOlder(this.state.getState().confirmed.records);
    const { confirmed, cursor } = this.state.getState();
    this.updateData({
      confirmed: { ...confirmed, records },
      cursor: this.cache.hasCorruptShard ? 0 : cursor,
      isHistoryLoaded: true,
    });
  }

  /** Rejects with a `StorageWriteError` and changes nothing if the write cannot be persisted. */
  async addEntry(write: QueuedWrite): Promise<void> {
    this.lastSequence += 1;
    const entry: OutboxEntry = { ...write, sequence: this.lastSequence, status: 'queued' };
    await this.outboxStorage.saveEntry(entry);
    this.updateData({ outbox: sortBy([...this.state.getState().outbox, entry], ['sequence']) });
    await this.removeSupersededRejections();
  }

  listEntries(status: OutboxEntry['status']): OutboxEntry[] {
    return this.state.getState().outbox.filter((entry) => entry.status === status);
  }

  /** Does nothing if the entry has been removed. */
  async setEntryStatus(
    entry: OutboxEntry,
    status: OutboxEntry['status'],
    rejection?: OutboxEntry['rejection'],
  ): Promise<void> {
    const { outbox } = this.state.getState();
    if (!outbox.some(({ sequence }) => sequence === entry.sequence)) return;
    const updatedEntry = { ...entry, status, rejection };
    this.updateData({ outbox: outbox.map((other) => (other.sequence === entry.sequence ? updatedEntry : other)) });
    // If this write fails, the entry is sent again after a restart, which is harmless.
    await this.outboxStorage.saveEntry(updatedEntry).catch(() => this.state.setState({ hasStorageError: true }));
    await this.removeSupersededRejections();
  }

  async removeEntries(entries: readonly OutboxEntry[]): Promise<void> {
    if (entries.length === 0) return;
    const sequences = new Set(entries.map((entry) => entry.sequence));
    this.updateData({ outbox: this.state.getState().outbox.filter((entry) => !sequences.has(entry.sequence)) });
    await this.outboxStorage.deleteEntries(entries);
  }

  async applySyncPage(page: SyncPage): Promise<void> {
    if (page.isReset) await this.cache.deleteAll();
    await this.removeEntries(
      this.listEntries('rejected').filter((entry) => changesOnlyDeletedRecords(entry, page.deletions)),
    );
    const { confirmed, restoreProgress, hasStorageError } = this.state.getState();
    const base = page.isReset ? EMPTY_DATA : confirmed;
    const isRestoring = restoreProgress !== null && page.cursor < page.latestCursor;
    const progress = { cursor: page.cursor, restoreProgress: isRestoring ? page.cursor / page.latestCursor : null };
    if (!page.profile && !page.isReset && !hasStorageError) {
      this.state.setState(progress);
      return;
    }

    const merged = {
      profile: page.profile ?? base.profile,
      records: mergeRecords(base.records, page.records, page.deletions),
    };
    this.cache.markDirty(base.records, page);
    this.updateData({ ...progress, confirmed: merged });
    try {
      await this.cache.saveChanges({ ...merged, cursor: page.cursor });
      this.state.setState({ hasStorageError: false });
    } catch {
      // The shards stay dirty, and the next pull saves them again.
      this.state.setState({ hasStorageError: true });
    }
  }

  private removeSupersededRejections(): Promise<void> {
    const { outbox } = this.state.getState();
    return this.removeEntries(this.listEntries('rejected').filter((entry) => isSuperseded(entry, outbox)));
  }

  private updateData(changes: Partial<PlayerState>): void {
    const { confirmed, outbox } = { ...this.state.getState(), ...changes };
    this.state.setState({ ...changes, view: replayOutbox(confirmed, outbox) });
  }
}
