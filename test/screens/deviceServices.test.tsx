import { beforeEach, expect, jest, test } from '@jest/globals';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { NativeDateTimeInput } from '@/services/device/NativeDateTimeInput';
import { deviceSharing } from '@/services/device/sharing';
import { filePhotoStorage, secureSessionStorage } from '@/services/device/storage';
import { ServicesContext } from '@/services/services';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@/components/ui/Icon', () => ({ Icon: () => null }));
jest.mock('expo-image', () => ({ Image: { clearMemoryCache: jest.fn(), clearDiskCache: jest.fn() } }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-secure-store', () => {
  const keychain = new Map();
  return {
    getItemAsync: async (key) => keychain.get(key) ?? null,
    setItemAsync: async (key, value) => void keychain.set(key, value),
  };
});

const TOKYO_CLOCK = { getNow: () => new Date('2027-01-13T03:00:00Z'), getTimeZone: () => 'Asia/Tokyo' };

function createCacheFile(...pathSegments) {
  const file = new File(Paths.cache, ...pathSegments);
  file.create({ intermediates: true, overwrite: true });
  return file;
}

/** Returns the options that the platform's picker received. */
function openPicker(props) {
  render(
    <ServicesContext value={{ clock: TOKYO_CLOCK }}>
      <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
        <NativeDateTimeInput label="Start" {...props} />
      </SafeAreaInsetsContext>
    </ServicesContext>,
  );
  fireEvent.press(screen.getByRole('button'));
  if (Platform.OS === 'android') return DateTimePickerAndroid.open.mock.lastCall[0];
  return screen.UNSAFE_getByType('DateTimePicker').props;
}

beforeEach(() => AsyncStorage.clear());

test('a written session is read back', async () => {
  await secureSessionStorage.writeSession('session');
  expect(await secureSessionStorage.readSession()).toBe('session');
});

test('a session that the keychain kept through an uninstall is ignored', async () => {
  await secureSessionStorage.writeSession('session');
  await AsyncStorage.clear();
  expect(await secureSessionStorage.readSession()).toBeNull();
});

test('saving a photo deletes the camera’s original', async () => {
  const original = createCacheFile('Camera', 'original.jpg');
  await filePhotoStorage.savePhoto('meal.jpg', createCacheFile('ImageManipulator', 'resized.jpg').uri);
  expect(original.exists).toBe(false);
  expect(await filePhotoStorage.getPhotoUri('meal.jpg')).not.toBeNull();
});

test.each([
  ['Stat Card', () => deviceSharing.shareImage(createCacheFile('capture.png').uri, 'card.png')],
  [
    'export',
    () => deviceSharing.shareDownload({ url: 'http://127.0.0.1/export', headers: {} }, 'data.zip', 'application/zip'),
  ],
])('clearing the cache deletes a shared %s', async (_name, shareFile) => {
  await shareFile();
  const sharedFile = new File(shareAsync.mock.lastCall[0]);
  expect(sharedFile.exists).toBe(true);
  await filePhotoStorage.clearImageCache();
  expect(sharedFile.exists).toBe(false);
});

test('the picker opens on the value in the phone’s current time zone', () => {
  expect(openPicker({ mode: 'time', value: '19:00' }).value).toEqual(new Date('2027-01-13T19:00:00+09:00'));
});

test.each([
  ['time', '06:30'],
  ['date', '2027-01-14'],
])('a picked %s is read in the phone’s current time zone', (mode, expectedValue) => {
  const onChange = jest.fn();
  const picker = openPicker({ mode, value: '', onChange });
  act(() => picker.onValueChange({}, new Date('2027-01-14T06:30:00+09:00')));
  if (Platform.OS === 'ios') fireEvent.press(screen.getByRole('button', { name: 'Done' }));
  expect(onChange).toHaveBeenCalledWith(expectedValue);
});

test('the date picker allows birth dates before 1970', () => {
  expect(openPicker({ mode: 'date', value: '', maximumDate: '2027-01-13' }).minimumDate.getUTCFullYear()).toBe(1900);
});
