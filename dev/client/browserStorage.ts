import { createStore, del, delMany, get, getMany, keys, set, setMany } from 'idb-keyval';

import type { PhotoStorage, RecordStorage, SessionStorage } from '../../src/services/storage';
import { SESSION_STORAGE_KEY } from './storageKeys';

export const browserSessionStorage: SessionStorage = {
  readSession: async () => localStorage.getItem(SESSION_STORAGE_KEY),
  writeSession: async (serializedSession) => localStorage.setItem(SESSION_STORAGE_KEY, serializedSession),
  deleteSession: async () => localStorage.removeItem(SESSION_STORAGE_KEY),
};

export function createBrowserRecordStorage(): RecordStorage {
  const store = createStore('hoopfed-records', 'records');
  return {
    listKeys: () => keys<string>(store),
    readValues: async (valueKeys) =>
      (await getMany<string | undefined>(valueKeys, store)).map((value) => value ?? null),
    writeEntries: (entries) => setMany(entries, store),
    deleteKeys: (valueKeys) => delMany(valueKeys, store),
  };
}

export function createBrowserPhotoStorage(): PhotoStorage {
  const store = createStore('hoopfed-photos', 'photos');
  return {
    async savePhoto(name, sourceUri) {
      const response = await fetch(sourceUri);
      await set(name, await response.blob(), store);
    },
    async getPhotoUri(name) {
      const photo = await get<Blob>(name, store);
      return photo ? URL.createObjectURL(photo) : null;
    },
    getUploadPart: async (name) => (await get<Blob>(name, store)) ?? null,
    deletePhoto: (name) => del(name, store),
    // The browser owns its HTTP cache.
    clearImageCache: async () => undefined,
  };
}
