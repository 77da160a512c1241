import { getLocalDate, isProActive, type Profile, type Session } from '@hoopfed/core';
import { noop } from 'es-toolkit';

import { ApiError, type ApiRequest } from '../services/api';
import type { Services } from '../services/services';
import { AccountStorage } from './accountStorage';
import { LocalStore } from './localStore';
import type { OutboxEntry, QueuedWrite } from './outbox';
import type { RecordSet } from './recordSet';
import { SyncEngine } from './syncEngine';

const DELETION_KEY = 'isDeletionUnconfirmed';
const PULL_FAILURE_MESSAGE = 'That’s saved, but this phone couldn’t load it yet. It shows up when you’re back online.';

export type StoreServices = Pick<Services, 'api' | 'clock' | 'createId' | 'recordStorage' | 'photoStorage'>;

/** The signed-in account's data and its connection to the server. Screens and actions use only this class. */
export class PlayerStore {
  readonly session: Session;
  readonly services: StoreServices;
  /** Per-account storage that sign-out clears. The keys `sync`, `records/*`, `outbox/*` and DELETION_KEY are reserved. */
  readonly storage: AccountStorage;
  readonly state: LocalStore['state'];
  /** True from an account deletion without a reply until a later request shows that the account still exists. */
  isDeletionUnconfirmed = false;
  private readonly localStore: LocalStore;
  private readonly syncEngine: SyncEngine;
  private readonly onUnauthorized: () => void;

  constructor(session: Session, services: StoreServices, onUnauthorized: () => void) {
    this.session = session;
    this.services = services;
    this.onUnauthorized = onUnauthorized;
    this.storage = new AccountStorage(services.recordStorage, session.accountId);
    this.localStore = new LocalStore(this.storage, services.photoStorage);
    this.state = this.localStore.state;
    this.syncEngine = new SyncEngine(this.localStore, (request) => this.sendRequest(request), services.photoStorage);
  }

  async loadCache(): Promise<void> {
    const { clock } = this.services;
    const [[storedDeletionFlag]] = await Promise.all([
      this.storage.readValues([DELETION_KEY]),
      this.localStore.loadRecent(getLocalDate(clock.getNow(), clock.getTimeZone())),
    ]);
    this.isDeletionUnconfirmed = storedDeletionFlag === true;
  }

  /** Throws before onboarding has created the profile. */
  getProfile(): Profile {
    const { profile } = this.state.getState().view;
    if (!profile) throw new Error('getProfile was called before the profile exists');
    return { ...profile, isPro: isProActive(profile.proUntil, this.services.clock.getNow()) };
  }

  getRecords(): RecordSet {
    return this.state.getState().view.records;
  }

  /** Resolves once `write` is persisted and visible, and sends it in the background. Rejects with a `StorageWriteError`. */
  async enqueueWrite(write: QueuedWrite): Promise<void> {
    await this.localStore.addEntry(write);
    void this.sync();
  }

  /** Also queues the record's later rejected writes, which may have failed only because `entry` did. */
  async retryEntry(entry: OutboxEntry): Promise<void> {
    const retriedEntries = this.localStore
      .listEntries('rejected')
      .filter(({ recordKey, sequence }) => recordKey === entry.recordKey && sequence >= entry.sequence);
    await Promise.all(retriedEntries.map((retriedEntry) => this.localStore.setEntryStatus(retriedEntry, 'queued')));
    void this.sync();
  }

  /** If `entry` sets a whole record, the edits that depend on it are dropped too. */
  discardRejectedEntry(entry: OutboxEntry): Promise<void> {
    return entry.partKeys ? this.localStore.removeEntries([entry]) : this.discardEntries(entry.recordKey);
  }

  /** Drops all outbox entries with `recordKey`, and their photos. */
  discardEntries(recordKey: string): Promise<void> {
    return this.localStore.removeEntries(this.state.getState().outbox.filter((entry) => entry.recordKey === recordKey));
  }

  /** Sends the outbox and pulls. A failed request is retried later and does not reject. */
  sync(): Promise<void> {
    return this.syncEngine.syncAll();
  }

  /** Sends an authenticated request at once, bypassing the outbox. */
  async sendRequest<Reply>(request: ApiRequest): Promise<Reply> {
    const wasDeletionUnconfirmed = this.isDeletionUnconfirmed;
    try {
      const reply = await this.services.api.sendRequest<Reply>({ ...request, token: this.session.token });
      this.state.setState({ isOffline: false });
      if (wasDeletionUnconfirmed) await this.clearDeletionFlag();
      return reply;
    } catch (error) {
      if (error instanceof ApiError) {
        this.state.setState({ isOffline: error.isNetworkError });
        if (error.status === 401) this.onUnauthorized();
      }
      throw error;
    }
  }

  /**
   * Performs a write that needs a connection. Queued records are sent before it, and its effect is pulled after it.
   * Rejects with a retryable `ApiError` if that pull fails.
   */
  async sendAndSync<Reply>(request: ApiRequest): Promise<Reply> {
    if (this.localStore.listEntries('queued').length > 0) await this.syncEngine.syncRecords();
    const reply = await this.sendRequest<Reply>(request);
    await this.syncEngine.syncRecords();
    if (this.state.getState().syncError) throw new ApiError(null, { code: 'network', message: PULL_FAILURE_MESSAGE });
    return reply;
  }

  /** A 401 after an unconfirmed attempt counts as success, because deletion revokes the session. */
  async requestAccountDeletion(): Promise<void> {
    // The app can be killed before the reply arrives. A full disk must not prevent the deletion.
    await this.storage.writeValues({ [DELETION_KEY]: true }).catch(noop);
    try {
      await this.sendRequest({ method: 'DELETE', path: '/account' });
    } catch (error) {
      if (this.isDeletionUnconfirmed && error instanceof ApiError && error.status === 401) return;
      this.isDeletionUnconfirmed = true;
      throw error;
    }
  }

  stopSync(): void {
    this.syncEngine.stop();
  }

  async deleteLocalData(): Promise<void> {
    await this.localStore.removeEntries(this.state.getState().outbox);
    await this.storage.deleteAll();
    await this.services.photoStorage.clearImageCache();
  }

  private async clearDeletionFlag(): Promise<void> {
    this.isDeletionUnconfirmed = false;
    await this.storage.deleteKeys([DELETION_KEY]);
  }
}
