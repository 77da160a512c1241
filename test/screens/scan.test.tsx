import { afterEach, beforeEach, expect, jest, test } from '@jest/globals';
import { useCameraPermissions } from 'expo-camera';
import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { fireEvent, screen, waitFor } from 'expo-router/testing-library';

import { createSignedInPhone, renderApp } from './support/renderApp';

jest.mock('expo-camera', () => ({ CameraView: 'CameraView', useCameraPermissions: jest.fn() }));
jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const requestPermission = jest.fn(async () => {});

function setCameraPermission(status) {
  const permission = { status, granted: status === 'granted', canAskAgain: status !== 'denied' };
  useCameraPermissions.mockReturnValue([permission, requestPermission, jest.fn()]);
}

/** Simulates decoding a 3024 × 4032 photo. Returns the saved files by URI. */
function mockImageManipulator() {
  const files = new Map();
  ImageManipulator.manipulate.mockImplementation((sourceUri) => {
    let { width, height } = files.get(sourceUri) ?? { width: 3024, height: 4032 };
    function resize(size) {
      const scale = size.width ? size.width / width : size.height / height;
      [width, height] = [Math.round(width * scale), Math.round(height * scale)];
    }
    async function saveAsync({ format }) {
      const file = { uri: `file:///cache/${files.size}`, width, height, format };
      files.set(file.uri, file);
      return file;
    }
    return { resize, renderAsync: async () => ({ saveAsync, release: jest.fn() }), release: jest.fn() };
  });
  return files;
}

beforeEach(() => setCameraPermission('granted'));
afterEach(() => {
  jest.clearAllMocks();
});

test('the camera permission is requested only after the explanation', async () => {
  setCameraPermission('undetermined');
  renderApp((await createSignedInPhone()).phone, '/scan');
  const cameraButton = await screen.findByRole('button', { name: 'Use the camera' });
  expect(requestPermission).not.toHaveBeenCalled();
  fireEvent.press(cameraButton);
  await waitFor(() => expect(requestPermission).toHaveBeenCalledTimes(1));
});

test('a denied camera offers the gallery and the system settings', async () => {
  setCameraPermission('denied');
  const services = renderApp((await createSignedInPhone()).phone, '/scan');
  expect(await screen.findByRole('button', { name: 'Choose from gallery' })).toBeOnTheScreen();
  fireEvent.press(screen.getByRole('button', { name: 'Open Settings' }));
  expect(services.openSystemSettings).toHaveBeenCalledTimes(1);
});

test('at the scan limit the camera permission is not read', async () => {
  const { phone, player } = await createSignedInPhone();
  await player.logMeal();
  await player.logMeal();
  renderApp(phone, '/scan');
  await screen.findByText('0 of 2 scans left today');
  expect(useCameraPermissions).not.toHaveBeenCalled();
});

test('the light button enables the torch', async () => {
  renderApp((await createSignedInPhone()).phone, '/scan');
  fireEvent.press(await screen.findByRole('button', { name: 'Turn the light on' }));
  expect(screen.UNSAFE_getByType('CameraView').props.enableTorch).toBe(true);
});

test('a HEIC photo with an unrotated reported size is queued as a JPEG of 1280 px', async () => {
  const files = mockImageManipulator();
  launchImageLibraryAsync.mockResolvedValue({ assets: [{ uri: 'file:///plate.heic', width: 4032, height: 3024 }] });
  const { phone } = await createSignedInPhone();
  const savePhoto = jest.spyOn(phone.services.photoStorage, 'savePhoto');
  renderApp(phone, '/scan');
  fireEvent.press(await screen.findByText('Gallery'));
  await screen.findByText('Why this score');
  expect(files.get(savePhoto.mock.calls[0][1])).toMatchObject({ format: 'jpeg', width: 960, height: 1280 });
});

test('foods can be searched after an offline launch', async () => {
  const { phone } = await createSignedInPhone();
  renderApp(phone, '/meals/new');
  await screen.findByText('Everyday foods');
  screen.unmount();
  phone.isOnline = false;
  renderApp(phone, '/meals/new');
  fireEvent.changeText(await screen.findByLabelText('Search foods'), 'ramen');
  expect(await screen.findByText('Ramen')).toBeOnTheScreen();
});

test('three taps on Log meal create one meal and one award', async () => {
  const { phone, player } = await createSignedInPhone();
  renderApp(phone, '/meals/new');
  fireEvent.press(await screen.findByText('Banana'));
  const logButton = screen.getByText('Log meal · +10 XP');
  fireEvent.press(logButton);
  fireEvent.press(logButton);
  fireEvent.press(logButton);
  await screen.findByText('Why this score');
  await waitFor(async () =>
    expect(await player.pullAll()).toMatchObject({ meals: [{ status: 'scored' }], profile: { xp: 10 } }),
  );
});

test('a time eaten in the future is refused beside the field', async () => {
  const { phone, player } = await createSignedInPhone();
  renderApp(phone, `/meals/${(await player.logMeal()).body.id}`);
  fireEvent.press(await screen.findByText('Time eaten'));
  fireEvent.changeText(screen.getByLabelText('Time'), '18:00');
  fireEvent.press(screen.getByText('Save time'));
  expect(await screen.findByText('That’s still ahead. Pick the time you ate.')).toBeOnTheScreen();
});
