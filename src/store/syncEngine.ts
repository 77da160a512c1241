import type { SyncPage } from '@hoopfed/core';
import { once } from 'es-toolkit';

import { type Api, ApiError } from '../services/api';
import type { PhotoStorage } from '../services/storage';
import type { LocalStore } from './localStore';
import type { OutboxEntry } from './outbox';
import { buildOutboxRequest } from './outboxRequest';
import { createSerialTask } from './serialTask';

const INITIAL_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 60_000;

/** Photos have their own queue, so that a slow upload delays no other write. */
type QueueName = 'records' | 'photos';

/** Sends a `LocalStore`'s outbox to the server and pulls the server's changes into it. */
export class SyncEngine {
  private readonly store: LocalStore;
  private readonly sendRequest: Api['sendRequest'];
  private readonly photoStorage: PhotoStorage;
  private readonly loadHistoryOnce = once(() => this.store.loadHistory());
  private isStopped = false;
  /** Pushing raises the server's revision and could hide a restored database, so a pull must precede it. */
  private isCursorVerified = false;
  private retryTimer: ReturnType<typeof setTimeout> | null = null;
  private retryDelayMs = INITIAL_RETRY_DELAY_MS;

  /** Pushes the record queue and pulls. A failed request schedules a retry and does not reject. */
  readonly syncRecords = createSerialTask(() =>
    this.retryOnApiError(async () => {
      await this.loadHistoryOnce();
      if (!this.isCursorVerified && this.store.listEntries('queued').length > 0) await this.pullChanges();
      await this.pushQueue('records');
      await this.pullChanges();
    }),
  );

  private readonly syncPhotos = createSerialTask(() => this.retryOnApiError(() => this.pushQueue('photos')));

  constructor(store: LocalStore, sendRequest: Api['sendRequest'], photoStorage: PhotoStorage) {
    this.store = store;
    this.sendRequest = sendRequest;
    this.photoStorage = photoStorage;
  }

  /** Records go first, because the server scores a photo against the schedule. */
  async syncAll(): Promise<void> {
    await this.syncRecords();
    if (this.isCursorVerified) await this.syncPhotos();
    if (this.retryTimer === null) this.retryDelayMs = INITIAL_RETRY_DELAY_MS;
  }

  /** After this call the engine starts no request and ignores replies that are still in flight. */
  stop(): void {
    this.isStopped = true;
    if (this.retryTimer !== null) clearTimeout(this.retryTimer);
  }

  private async retryOnApiError(operation: () => Promise<void>): Promise<void> {
    if (this.isStopped) return;
    const wasVerifiedEarlier = this.isCursorVerified;
    try {
      await operation();
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      // A verification from this run also covers the retry. Otherwise a lossy connection could pull and never push.
      if (wasVerifiedEarlier) this.isCursorVerified = false;
      this.store.state.setState({ syncError: error.message });
      this.scheduleRetry(error);
    }
  }

  private scheduleRetry({ retryAfterMs }: ApiError): void {
    if (this.isStopped || this.retryTimer !== null) return;
    this.retryTimer = setTimeout(
      () => {
        this.retryTimer = null;
        void this.syncAll();
      },
      Math.max(this.retryDelayMs, retryAfterMs),
    );
    this.retryDelayMs = Math.min(this.retryDelayMs * 2, MAX_RETRY_DELAY_MS);
  }

  private async pullChanges(): Promise<void> {
    const acknowledgedEntries = this.store.listEntries('acknowledged');
    let hasMorePages = !this.isStopped;
    while (hasMorePages) {
      const page = await this.sendRequest<SyncPage>({
        method: 'GET',
        path: `/sync?since=${this.store.state.getState().cursor}`,
      });
      if (this.isStopped) return;
      await this.store.applySyncPage(page);
      hasMorePages = page.cursor < page.latestCursor;
    }
    if (this.isStopped) return;
    this.isCursorVerified = true;
    this.store.state.setState({ syncError: null });
    await this.store.removeEntries(acknowledgedEntries);
  }

  /** A retryable response defers only the entries of the same record. A network error or a 401 ends the run. */
  private async pushQueue(queueName: QueueName): Promise<void> {
    const deferredKeys = new Set<string>();
    const isSendable = (entry: OutboxEntry): boolean =>
      (entry.photoName ? 'photos' : 'records') === queueName && !deferredKeys.has(entry.recordKey);

    while (!this.isStopped) {
      const entry = this.store.listEntries('queued').find(isSendable);
      if (!entry) return;
      const error = await this.sendEntry(entry);
      if (this.isStopped) return;
      if (error?.isRetryable) {
        deferredKeys.add(entry.recordKey);
        this.scheduleRetry(error);
      } else if (error && error.code !== 'deleted') {
        await this.store.setEntryStatus(entry, 'rejected', { code: error.code, message: error.message });
      } else {
        await this.store.setEntryStatus(entry, 'acknowledged');
        if (queueName === 'photos') await this.syncRecords();
      }
    }
  }

  /** Resolves with the error that the server returned for this entry, or null on success. */
  private async sendEntry(entry: OutboxEntry): Promise<ApiError | null> {
    try {
      await this.sendRequest(await buildOutboxRequest(entry, this.photoStorage));
      return null;
    } catch (error) {
      if (error instanceof ApiError && !error.isNetworkError && error.status !== 401) return error;
      throw error;
    }
  }
}
