import AsyncStorage from '@react-native-async-storage/async-storage';
import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import * as SecureStore from 'expo-secure-store';

import type { PhotoStorage, RecordStorage, SessionStorage } from '../storage';
import { deleteCapturedPhotos, deleteSharedFiles } from './cacheDirectories';

const SESSION_KEY = 'hoopfed.session.v1';
// iOS can prewarm the app while the phone is locked, when the default accessibility refuses the read.
const SESSION_OPTIONS: SecureStore.SecureStoreOptions = {
  keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
};
/** An uninstall deletes this AsyncStorage key but not the iOS keychain, so a session without the key is stale. */
const INSTALL_MARKER_KEY = 'hoopfed.installMarker';
const PHOTO_DIRECTORY_NAME = 'queued-photos';

export const secureSessionStorage: SessionStorage = {
  async readSession() {
    const isSameInstall = (await AsyncStorage.getItem(INSTALL_MARKER_KEY)) !== null;
    return isSameInstall ? SecureStore.getItemAsync(SESSION_KEY, SESSION_OPTIONS) : null;
  },
  async writeSession(serializedSession) {
    await SecureStore.setItemAsync(SESSION_KEY, serializedSession, SESSION_OPTIONS);
    await AsyncStorage.setItem(INSTALL_MARKER_KEY, 'true');
  },
  deleteSession: () => SecureStore.deleteItemAsync(SESSION_KEY, SESSION_OPTIONS),
};

// AsyncStorage rejects an empty list.
export const asyncRecordStorage: RecordStorage = {
  listKeys: () => AsyncStorage.getAllKeys(),
  async readValues(keys) {
    if (keys.length === 0) return [];
    const entries = await AsyncStorage.multiGet(keys);
    return entries.map(([, value]) => value ?? null);
  },
  async writeEntries(entries) {
    if (entries.length > 0) await AsyncStorage.multiSet(entries);
  },
  async deleteKeys(keys) {
    if (keys.length > 0) await AsyncStorage.multiRemove(keys);
  },
};

function getPhotoFile(name: string): File {
  return new File(Paths.document, PHOTO_DIRECTORY_NAME, name);
}

export const filePhotoStorage: PhotoStorage = {
  async savePhoto(name, sourceUri) {
    new Directory(Paths.document, PHOTO_DIRECTORY_NAME).create({ idempotent: true });
    await new File(sourceUri).move(getPhotoFile(name));
    deleteCapturedPhotos();
  },
  async getPhotoUri(name) {
    const file = getPhotoFile(name);
    return file.exists ? file.uri : null;
  },
  async getUploadPart(name) {
    const file = getPhotoFile(name);
    return file.exists ? { uri: file.uri, name, type: 'image/jpeg' } : null;
  },
  async deletePhoto(name) {
    const file = getPhotoFile(name);
    if (file.exists) file.delete();
  },
  async clearImageCache() {
    deleteCapturedPhotos();
    deleteSharedFiles();
    await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
  },
};
