import { expect, jest, test } from '@jest/globals';
import * as Notifications from 'expo-notifications';
import { router } from 'expo-router';
import { fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { Platform } from 'react-native';

import { createDeviceNotifier } from '@/services/device/notifier';

import { createSignedInPhone, renderApp } from './support/renderApp';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
}));

async function openNewEventForm(phone) {
  renderApp(phone, '/schedule');
  fireEvent.press(await screen.findByLabelText('Add a game or practice'));
  fireEvent.changeText(await screen.findByLabelText('Opponent'), 'Northside');
}

test('a triple tap on Save adds one game with one reminder', async () => {
  const { phone } = await createSignedInPhone();
  await openNewEventForm(phone);
  const saveButton = screen.getByLabelText('Save');
  fireEvent.press(saveButton);
  fireEvent.press(saveButton);
  fireEvent.press(saveButton);
  await screen.findByText('1 game');
  await waitFor(async () => expect(await phone.services.notifier.listScheduled()).toHaveLength(1));
});

test('saving returns to the existing tabs instead of stacking new ones', async () => {
  const { phone } = await createSignedInPhone();
  await openNewEventForm(phone);
  fireEvent.press(screen.getByLabelText('Save'));
  await screen.findByText('1 game');
  expect(router.canDismiss()).toBe(false);
});

test('Back asks before it discards what was typed', async () => {
  const { phone } = await createSignedInPhone();
  await openNewEventForm(phone);
  fireEvent.press(screen.getByLabelText('Back'));
  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test('games on consecutive days are marked as a back-to-back', async () => {
  const { player, phone } = await createSignedInPhone();
  for (const day of [11, 15, 16]) await player.addEvent({ startsAt: `2027-01-${day}T19:00:00-05:00` });
  renderApp(phone, '/schedule');
  expect(await screen.findAllByText('Back-to-back')).toHaveLength(2);
});

test('only a past game offers its box score', async () => {
  const { player, phone } = await createSignedInPhone();
  const pastGame = await player.addEvent({ startsAt: '2027-01-11T19:00:00-05:00' });
  await player.addEvent({ startsAt: '2027-01-13T19:00:00-05:00' });
  renderApp(phone, '/schedule');
  fireEvent.press(await screen.findByLabelText('Log box score'));
  await waitFor(() => expect(screen).toHavePathnameWithParams(`/games/new?eventId=${pastGame.id}`));
});

test('denied notifications lead to the system settings', async () => {
  const { player, phone } = await createSignedInPhone();
  await player.addEvent({ startsAt: '2027-01-15T19:00:00-05:00' });
  const notifier = {
    ...phone.services.notifier,
    hasPermission: async () => false,
    requestPermission: async () => false,
  };
  const services = renderApp(phone, '/schedule', { notifier });
  fireEvent.press(await screen.findByText('Turn on'));
  expect(services.openSystemSettings).toHaveBeenCalled();
});

test('the device notifier schedules by id and date, and creates a channel only on Android', async () => {
  const remindAt = '2027-01-13T21:00:00.000Z';
  await createDeviceNotifier().schedule({ id: 'event-id', remindAt, title: 'Game', body: 'Time to eat' });
  expect(Notifications.setNotificationChannelAsync).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
  expect(Notifications.scheduleNotificationAsync.mock.calls).toMatchObject([
    [{ identifier: 'event-id', trigger: { type: 'date', date: new Date(remindAt) } }],
  ]);
});
