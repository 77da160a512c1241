import { expect, jest, test } from '@jest/globals';
import { signInAsync } from 'expo-apple-authentication';
import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { BackHandler, Button, Platform } from 'react-native';

import { iosAppleSignIn } from '@/services/device/appleSignIn';
import { logWater } from '@/store/actions/water';

import { createMemoryBackend } from '../memoryBackend';
import { launchApp } from '../support/launchApp';
import { createPhone } from '../support/phone';
import { pressButton } from './support/controls';
import { createSignedInPhone, renderApp } from './support/renderApp';

jest.mock('expo-apple-authentication', () => ({ signInAsync: jest.fn() }));
jest.mock('expo-localization', () => ({ getLocales: () => [{ regionCode: 'DE' }] }));

const TOMORROW = '2027-01-14';
const FUTURE_DATE_MESSAGE = 'Your birth date can’t be in the future.';

async function enterText(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

async function submitBodyStep(birthDate) {
  const backend = createMemoryBackend();
  renderApp(createPhone(backend, await backend.createAccount()));
  await enterText('Birth date', birthDate);
  await enterText('Height (cm)', '182');
  await enterText('Weight (kg)', '82,5');
  await pressButton('Continue');
}

test('Sign in with Apple leads a new player to onboarding', async () => {
  const backend = createMemoryBackend();
  backend.state.apple = { verifyIdentityToken: async (identityToken) => JSON.parse(identityToken) };
  signInAsync.mockImplementation(async ({ nonce }) => ({
    identityToken: JSON.stringify({ subject: 'subject-1', nonce }),
    authorizationCode: 'code',
  }));
  const appleSignIn = { ...iosAppleSignIn, Button: ({ onPress }) => <Button title="Apple" onPress={onPress} /> };
  renderApp(createPhone(backend), '/welcome', { appleSignIn });
  await pressButton(/apple/i);
  expect(await screen.findByText('Start with you')).toBeOnTheScreen();
});

test('canceling Apple’s sheet is not an error', async () => {
  signInAsync.mockRejectedValue(Object.assign(new Error('Canceled'), { code: 'ERR_REQUEST_CANCELED' }));
  expect(await iosAppleSignIn.requestCredential('nonce')).toBeNull();
});

test('a 401 opens sign-in with the address filled in', async () => {
  const { phone, player } = await createSignedInPhone();
  await player.request('POST', '/auth/logout');
  renderApp(phone);
  expect(await screen.findByLabelText('Email')).toHaveDisplayValue(player.session.email);
});

test('Birth date: tomorrow is refused in onboarding', async () => {
  await submitBodyStep(TOMORROW);
  expect(await screen.findByText(FUTURE_DATE_MESSAGE)).toBeOnTheScreen();
});

test('Birth date: tomorrow is refused in Settings', async () => {
  renderApp((await createSignedInPhone()).phone, '/settings/profile');
  await enterText('Birth date', TOMORROW);
  await pressButton('Save profile');
  expect(await screen.findByText(FUTURE_DATE_MESSAGE)).toBeOnTheScreen();
});

if (Platform.OS === 'android') {
  test('the back button returns to the previous onboarding step with its answers', async () => {
    const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
    await submitBodyStep('2005-04-12');
    await pressButton('Yes, I’m 21');
    await screen.findByText('Where do you play?');
    const [, handleBackPress] = addEventListener.mock.lastCall;
    act(() => void handleBackPress());
    expect(screen.getByLabelText('Weight (kg)')).toHaveDisplayValue('82.5');
  });
}

test('sign-out warns about unsent work', async () => {
  const { phone } = await createSignedInPhone();
  const { store } = await launchApp(phone);
  phone.isOnline = false;
  await logWater(store, 250);
  store.stopSync();
  renderApp(phone, '/settings');
  await pressButton('Sign out');
  expect(await screen.findByText('1 change not backed up')).toBeOnTheScreen();
});

test('turning reminders on without permission offers the system settings', async () => {
  const { phone } = await createSignedInPhone({ remindersEnabled: false });
  phone.services.notifier.requestPermission = async () => false;
  const { openSystemSettings } = renderApp(phone, '/settings');
  fireEvent(await screen.findByLabelText('Fueling reminders'), 'valueChange', true);
  await pressButton('Open Settings');
  await waitFor(() => expect(openSystemSettings).toHaveBeenCalled());
});
