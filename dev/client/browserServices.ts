import { showToast } from '../../src/components/ui';
import { createCommonServices } from '../../src/services/device/commonServices';
import type { Services } from '../../src/services/services';
import { BrowserDateTimeInput } from './BrowserDateTimeInput';
import { browserSharing } from './browserSharing';
import { browserSessionStorage, createBrowserPhotoStorage, createBrowserRecordStorage } from './browserStorage';
import { createRecordingNotifier } from './recordingNotifier';

export function createBrowserServices(apiUrl: string): Omit<Services, 'billing'> {
  return {
    ...createCommonServices(apiUrl),
    sessionStorage: browserSessionStorage,
    recordStorage: createBrowserRecordStorage(),
    photoStorage: createBrowserPhotoStorage(),
    notifier: createRecordingNotifier(),
    sharing: browserSharing,
    reminders: null,
    appleSignIn: null,
    openSystemSettings: async () => showToast('In a browser, change permissions from the address bar.'),
    DateTimeInput: BrowserDateTimeInput,
  };
}
