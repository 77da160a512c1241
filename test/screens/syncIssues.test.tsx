import { expect, test } from '@jest/globals';
import { fireEvent, screen } from 'expo-router/testing-library';

import { ApiError } from '@/services/api';
import { logWater } from '@/store/actions/water';

import { launchApp } from '../support/launchApp';
import { createSignedInPhone, renderApp } from './support/renderApp';

async function createPhoneWithRejectedWrite() {
  const { phone, player } = await createSignedInPhone();
  await player.scanMeal();
  phone.interceptRequest = (request, deliverRequest) => {
    if (request.path === '/hydration') throw new ApiError(400, { code: 'invalid_request', message: 'Too much water.' });
    return deliverRequest();
  };
  const { store } = await launchApp(phone);
  await logWater(store, 250);
  await store.sync();
  return phone;
}

test('a rejected write is listed with the server’s reason', async () => {
  renderApp(await createPhoneWithRejectedWrite(), '/sync-issues');
  expect(await screen.findByText('Too much water.')).toBeOnTheScreen();
});

test('a confirmed discard empties the list', async () => {
  renderApp(await createPhoneWithRejectedWrite(), '/sync-issues');
  fireEvent.press(await screen.findByRole('button', { name: 'Discard' }));
  await screen.findByText('Discard this?');
  fireEvent.press(screen.getByRole('button', { name: 'Discard' }));
  expect(await screen.findByText('All clear')).toBeOnTheScreen();
});

test('a first launch without a connection offers a retry', async () => {
  const { phone } = await createSignedInPhone();
  phone.isOnline = false;
  renderApp(phone, '/sync-issues');
  const retryButton = await screen.findByRole('button', { name: 'Try again' });
  phone.isOnline = true;
  fireEvent.press(retryButton);
  expect(await screen.findByText('All clear')).toBeOnTheScreen();
});
