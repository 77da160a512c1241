import { getLocalDate, isProActive, type Profile, type Session } from '@hoopfed/core';

import { ApiError, type ApiRequest } from '../services/api';
import type { Services } from '../services/services';
import { AccountStorage } from './accountStorage';
import { LocalStore } from './localStore';
import type { OutboxEntry, QueuedWrite } from './outbox';
import type { RecordSet } from './recordSet';
import { SyncEngine } from './syncEngine';

export type StoreServices = Pick<Services, 'api' | 'clock' | 'createId' | 'recordStorage' | 'photoStorage'>;

/** The signed-in account's data and its connection to the server. Screens and actions use only this class. */
export class PlayerStore {
  readonly session: Session;
  readonly services: StoreServices;
  /** Per-account storage that sign-out clears. The keys `sync`, `records/*` and `outbox/*` are reserved. */
  readonly storage: AccountStorage;
  readonly state: LocalStore['state'];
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

  loadCache(): Promise<void> {
    const { clock } = this.services;
    return this.localStore.loadRecent(getLocalDate(clock.getNow(), clock.getTimeZone()));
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

  async retryEntry(entry: OutboxEntry): Promise<void> {
    await this.localStore.setEntryStatus(entry, 'queued');
    void this.sync();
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
    try {
      const reply = await this.services.api.sendRequest<Reply>({ ...request, token: this.session.token });
      this.state.setState({ isOffline: false });
      return reply;
    } catch (error) {
      if (error instanceof ApiError) {
        this.state.setState({ isOffline: error.isNetworkError });
        if (error.status === 401) this.onUnauthorized();
      }
      throw error;
    }
  }

  /** Performs a write that needs a connection. Queued records are sent before it, and its effect is pulled after it. */
  async sendAndSync<Reply>(request: ApiRequest): Promise<Reply> {
    if (this.localStore.listEntries('queued').length > 0) await this.syncEngine.syncRecords();
    const reply = await this.sendRequest<Reply>(request);
    await this.syncEngine.syncRecords();
    return reply;
  }

  stopSync(): void {
    this.syncEngine.stop();
  }

  async deleteLocalData(): Promise<void> {
    await this.localStore.removeEntries(this.state.getState().outbox);
    await this.storage.deleteAll();
    await this.services.photoStorage.clearImageCache();
  }
}
