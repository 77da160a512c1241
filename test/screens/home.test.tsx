import { explainScore } from '@hoopfed/core';
import { expect, test } from '@jest/globals';
import { fireEvent, screen } from 'expo-router/testing-library';

import { queueScan } from '@/store/actions/meals';

import { launchApp } from '../support/launchApp';
import { createSignedInPhone, renderApp } from './support/renderApp';

/** Scores 70 as an 80 kg guard's rest-day lunch. */
const LUNCH_ITEMS = [
  { foodId: 'white-rice', grams: 240 },
  { foodId: 'chicken-breast', grams: 120 },
];

/** A rest day with a meal mean of 70 and the full water target of 2,800 ml, which scores 75. */
async function createPhoneWithScoredDay() {
  const { backend, player, phone } = await createSignedInPhone({ weightKg: 80 });
  await player.logMeal({ items: LUNCH_ITEMS });
  await player.logWater({ ml: 2800 });
  return { backend, player, phone };
}

test('Screen reader: the ring, the water bar and the chart state their values', async () => {
  const { phone } = await createPhoneWithScoredDay();
  renderApp(phone);
  expect(await screen.findByRole('img', { name: 'Fuel Score 75 of 100' })).toBeOnTheScreen();
  expect(screen.getByRole('progressbar', { name: 'Water 2,800 of 2,800 ml' })).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'Wednesday, January 13, score 75, Rest day' })).toBeChecked();
});

test('New targets: a day keeps its score after a later weight change', async () => {
  const { backend, player, phone } = await createPhoneWithScoredDay();
  backend.clock.setTime('2027-01-14T09:00:00-05:00');
  await player.request('PATCH', '/profile', { weightKg: 90 });
  renderApp(phone);
  await screen.findByLabelText('Water 0 of 3,150 ml');
  fireEvent.press(screen.getByLabelText('Earlier days'));
  expect(screen.getByLabelText('Fuel Score 75 of 100')).toBeOnTheScreen();
});

test('Travel: a late meal and water in Los Angeles keep their day and score in New York', async () => {
  const timeZone = 'America/Los_Angeles';
  const { backend, player, phone } = await createSignedInPhone({ timeZone });
  backend.clock.setTime('2027-01-15T22:30:00-08:00');
  await player.logMeal({ timeZone });
  await player.logWater({ timeZone });
  phone.timeZone = timeZone;
  renderApp(phone);
  const scoreLabel = (await screen.findByLabelText(/^Fuel Score \d+ of 100$/)).props['aria-label'];
  screen.unmount();

  phone.timeZone = 'America/New_York';
  renderApp(phone);
  await screen.findByLabelText('No Fuel Score yet');
  fireEvent.press(screen.getByLabelText(/^Friday, January 15/));
  expect(screen.getByLabelText(scoreLabel)).toBeOnTheScreen();
  expect(screen.getByLabelText('Water 500 of 2,870 ml')).toBeOnTheScreen();
});

test('Midnight: a 00:20 dinner between two games is Saturday’s scan and is judged as recovery', async () => {
  const { backend, player, phone } = await createSignedInPhone();
  await player.addEvent({ startsAt: '2027-01-15T20:30:00-05:00' });
  await player.addEvent({ startsAt: '2027-01-16T14:00:00-05:00' });
  backend.clock.setTime('2027-01-16T00:20:00-05:00');
  const { body: dinner } = await player.logMeal();
  renderApp(phone);
  expect(await screen.findByLabelText(/^Saturday, January 16, score \d+, Back-to-back$/)).toBeOnTheScreen();
  expect((await player.pullAll()).scanCharges).toMatchObject([{ localDate: '2027-01-16' }]);
  expect(explainScore(dinner).situation).toMatch(/^Recovery between games/);
});

test('a pending scan is listed without counting toward the score', async () => {
  const { phone } = await createSignedInPhone();
  const { store } = await launchApp(phone);
  phone.isOnline = false;
  await queueScan(store, 'file:///plate.jpg');
  store.stopSync();
  renderApp(phone);
  expect(await screen.findByLabelText(/, Pending$/)).toBeOnTheScreen();
  expect(screen.getByLabelText('No Fuel Score yet')).toBeOnTheScreen();
});

test('a water tap shows in fluid ounces while offline', async () => {
  const { phone } = await createSignedInPhone({ units: 'imperial' });
  renderApp(phone);
  const addButton = await screen.findByText('+500 ml');
  phone.isOnline = false;
  fireEvent.press(addButton);
  expect(await screen.findByLabelText('Water 17 of 97 fl oz')).toBeOnTheScreen();
});
