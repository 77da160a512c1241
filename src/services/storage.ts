/** Holds the serialized session in the platform's secure storage. */
export interface SessionStorage {
  readSession(): Promise<string | null>;
  writeSession(serializedSession: string): Promise<void>;
  deleteSession(): Promise<void>;
}

export type StorageEntry = [key: string, value: string];

/** Key-value storage for cached records and the outbox. */
export interface RecordStorage {
  listKeys(): Promise<readonly string[]>;
  /** Returns one value per key, in order, with null for a missing key. */
  readValues(keys: string[]): Promise<(string | null)[]>;
  writeEntries(entries: StorageEntry[]): Promise<void>;
  deleteKeys(keys: string[]): Promise<void>;
}

/** React Native's FormData takes a file reference where a browser's takes a Blob. */
export type UploadPart = Blob | { uri: string; name: string; type: string };

/** Holds photos until they are uploaded. Names are relative, because iOS moves the app's directory on updates. */
export interface PhotoStorage {
  savePhoto(name: string, sourceUri: string): Promise<void>;
  /** Returns null when the photo is missing. */
  getPhotoUri(name: string): Promise<string | null>;
  /** Returns null when the photo is missing. */
  getUploadPart(name: string): Promise<UploadPart | null>;
  deletePhoto(name: string): Promise<void>;
  /** Removes cached photos, shared Stat Cards and data exports. */
  clearImageCache(): Promise<void>;
}
