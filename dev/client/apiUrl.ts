import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { DEFAULT_API_PORT } from '../ports';
import { API_URL_STORAGE_KEY } from './storageKeys';

/** The API runs on the host that served the bundle. */
export function getDevApiUrl(): string {
  const port = process.env.EXPO_PUBLIC_API_PORT ?? DEFAULT_API_PORT;
  if (Platform.OS === 'web') return localStorage.getItem(API_URL_STORAGE_KEY) ?? `http://${location.hostname}:${port}`;
  const [hostname] = (Constants.expoConfig?.hostUri ?? 'localhost').split(':');
  return `http://${hostname}:${port}`;
}
