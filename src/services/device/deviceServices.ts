import { openSettings } from 'expo-linking';
import { Platform } from 'react-native';

import type { Services } from '../services';
import { iosAppleSignIn } from './appleSignIn';
import { createCommonServices } from './commonServices';
import { NativeDateTimeInput } from './NativeDateTimeInput';
import { createDeviceNotifier } from './notifier';
import { iosReminders } from './reminders';
import { deviceSharing } from './sharing';
import { asyncRecordStorage, filePhotoStorage, secureSessionStorage } from './storage';

export function createDeviceServices(apiUrl: string): Omit<Services, 'billing'> {
  const isIos = Platform.OS === 'ios';
  return {
    ...createCommonServices(apiUrl),
    sessionStorage: secureSessionStorage,
    recordStorage: asyncRecordStorage,
    photoStorage: filePhotoStorage,
    notifier: createDeviceNotifier(),
    sharing: deviceSharing,
    reminders: isIos ? iosReminders : null,
    appleSignIn: isIos ? iosAppleSignIn : null,
    openSystemSettings: openSettings,
    DateTimeInput: NativeDateTimeInput,
  };
}
