import { afterEach, beforeEach, expect, jest, test } from '@jest/globals';
import { userEvent } from '@testing-library/react-native';
import { screen } from 'expo-router/testing-library';

import { PrivacyButton } from '@/components/auth/PrivacyButton';
import { StatusTiles } from '@/components/home/StatusTiles';
import { TierLadder } from '@/components/rank/TierLadder';
import { ProfileSummaryCard } from '@/components/settings/ProfileSummaryCard';

import { createMemoryBackend } from '../memoryBackend';
import { createPhone } from '../support/phone';
import { pressButton } from './support/controls';
import { createSignedInPhone, renderApp } from './support/renderApp';

jest.mock('@/components/auth/PrivacyButton', () => ({ PrivacyButton: jest.fn() }));
jest.mock('@/components/home/StatusTiles', () => ({ StatusTiles: jest.fn() }));
jest.mock('@/components/rank/TierLadder', () => ({ TierLadder: jest.fn() }));
jest.mock('@/components/settings/ProfileSummaryCard', () => ({ ProfileSummaryCard: jest.fn() }));

const HOME_HEADING = 'Today’s Fuel Score';

function throwRenderError() {
  throw new Error('Render failure');
}

beforeEach(() => {
  for (const component of [PrivacyButton, StatusTiles, TierLadder, ProfileSummaryCard]) component.mockReturnValue(null);
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
});

afterEach(() => {
  console.error.mockRestore();
});

test('a screen that throws offers navigation to Home', async () => {
  ProfileSummaryCard.mockImplementation(throwRenderError);
  renderApp((await createSignedInPhone()).phone);
  await pressButton('Settings');
  await pressButton('Back to Home');
  expect(await screen.findByText(HOME_HEADING)).toBeOnTheScreen();
});

test('a tab that throws offers navigation to Home', async () => {
  TierLadder.mockImplementation(throwRenderError);
  renderApp((await createSignedInPhone()).phone, '/card');
  await pressButton('Back to Home');
  expect(await screen.findByText(HOME_HEADING)).toBeOnTheScreen();
});

test('a screen that throws when a link opens it offers navigation to Home', async () => {
  ProfileSummaryCard.mockImplementation(throwRenderError);
  renderApp((await createSignedInPhone()).phone, '/settings');
  await pressButton('Back to Home');
  expect(await screen.findByText(HOME_HEADING)).toBeOnTheScreen();
});

test('a screen that throws while signed out offers navigation to Welcome', async () => {
  PrivacyButton.mockImplementation(throwRenderError);
  renderApp(createPhone(createMemoryBackend()));
  await pressButton('Sign up with email');
  await pressButton('Back to Home');
  expect(await screen.findByRole('button', { name: 'Sign up with email' })).toBeOnTheScreen();
});

test('the other tabs stay reachable while Home throws', async () => {
  StatusTiles.mockImplementation(throwRenderError);
  renderApp((await createSignedInPhone()).phone);
  await screen.findByText('Something went wrong');
  await userEvent.press(screen.getByLabelText('Card'));
  expect(await screen.findByText('Player Card')).toBeOnTheScreen();
});
