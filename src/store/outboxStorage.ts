import { sortBy } from 'es-toolkit';
import { z } from 'zod';

import type { PhotoStorage } from '../services/storage';
import type { AccountStorage } from './accountStorage';
import type { OutboxEntry } from './outbox';

const KEY_PREFIX = 'outbox/';

const storedEntrySchema = z.object({
  request: z.object({ method: z.string(), path: z.string() }),
  recordKey: z.string(),
  changes: z.array(z.object({ type: z.string(), kind: z.string() })),
  status: z.enum(['queued', 'acknowledged', 'rejected']),
});

/** Represents an unreadable entry as a rejected one, so that the player learns of the loss. */
function buildCorruptEntry(sequence: number): OutboxEntry {
  return {
    sequence,
    request: { method: 'GET', path: '/health' },
    recordKey: `corrupt/${sequence}`,
    changes: [],
    label: 'A change made offline',
    status: 'rejected',
    rejection: {
      code: 'corrupt',
      message: 'This phone couldn’t read it back. Check your latest entries and add it again.',
    },
  };
}

/** Stores each entry under its own key, so that a corrupt value affects no other entry. */
export class OutboxStorage {
  private readonly storage: AccountStorage;
  private readonly photoStorage: PhotoStorage;

  constructor(storage: AccountStorage, photoStorage: PhotoStorage) {
    this.storage = storage;
    this.photoStorage = photoStorage;
  }

  async loadEntries(): Promise<OutboxEntry[]> {
    const keys = await this.storage.listKeys(KEY_PREFIX);
    const values = await this.storage.readValues(keys);
    const entries = values.map((value, index) =>
      storedEntrySchema.safeParse(value).success
        ? (value as OutboxEntry)
        : buildCorruptEntry(Number(keys[index].slice(KEY_PREFIX.length))),
    );
    return sortBy(entries, ['sequence']);
  }

  saveEntry(entry: OutboxEntry): Promise<void> {
    return this.storage.writeValues({ [KEY_PREFIX + entry.sequence]: entry });
  }

  /** Also deletes the entries' photos. */
  async deleteEntries(entries: readonly OutboxEntry[]): Promise<void> {
    await this.storage.deleteKeys(entries.map((entry) => KEY_PREFIX + entry.sequence));
    for (const { photoName } of entries) {
      if (photoName) await this.photoStorage.deletePhoto(photoName);
    }
  }
}
