import { createUnauthorizedError } from '@hoopfed/core';

import type { RecordStorage, StorageEntry } from '../services/storage';

/** Part of every key. A release that changes a stored shape increments it and migrates the previous keys. */
const STORAGE_FORMAT_VERSION = 1;

/** `message` is user-facing text. */
export class StorageWriteError extends Error {
  constructor(cause: unknown) {
    super('Couldn’t save to this phone. Free up some space and try again.', { cause });
    this.name = 'StorageWriteError';
  }
}

function parseJson(text: string | null): unknown {
  try {
    return text === null ? undefined : JSON.parse(text);
  } catch {
    return undefined;
  }
}

/** JSON values in the key namespace of one account. */
export class AccountStorage {
  private readonly storage: RecordStorage;
  private readonly namespace: string;
  private isDeleted = false;

  constructor(storage: RecordStorage, accountId: string) {
    this.storage = storage;
    this.namespace = `hoopfed/v${STORAGE_FORMAT_VERSION}/${accountId}/`;
  }

  async listKeys(prefix: string): Promise<string[]> {
    const keys = await this.storage.listKeys();
    return keys.filter((key) => key.startsWith(this.namespace + prefix)).map((key) => key.slice(this.namespace.length));
  }

  /** Returns undefined for a key that is missing or holds invalid JSON. */
  async readValues(keys: string[]): Promise<unknown[]> {
    const texts = await this.storage.readValues(keys.map((key) => this.namespace + key));
    return texts.map(parseJson);
  }

  /** Rejects with a `StorageWriteError`, or with `unauthorized` after `deleteAll`. */
  async writeValues(valuesByKey: Record<string, unknown>): Promise<void> {
    if (this.isDeleted) throw createUnauthorizedError();
    const entries = Object.entries(valuesByKey).map(([key, value]): StorageEntry => [
      this.namespace + key,
      JSON.stringify(value),
    ]);
    try {
      await this.storage.writeEntries(entries);
    } catch (error) {
      throw new StorageWriteError(error);
    }
  }

  deleteKeys(keys: string[]): Promise<void> {
    return this.storage.deleteKeys(keys.map((key) => this.namespace + key));
  }

  /** Also refuses later writes, which a request that is still in flight could make. */
  async deleteAll(): Promise<void> {
    this.isDeleted = true;
    await this.deleteKeys(await this.listKeys(''));
  }
}
