import { expect, test } from '@jest/globals';
import { fireEvent, screen } from 'expo-router/testing-library';

import { createFakeReminders } from '../support/fakeReminders';
import { postMealPlan } from '../support/mealPlans';
import { createSignedInPhone, renderApp } from './support/renderApp';

async function createPhoneWithPlan() {
  const { phone, player } = await createSignedInPhone({ isPro: true });
  return { phone, plan: (await postMealPlan(player)).body };
}

async function renderShoppingList(reminders) {
  const { phone, plan } = await createPhoneWithPlan();
  renderApp(phone, `/meal-plan/${plan.id}/shopping`, { reminders });
  await screen.findByText('Share list');
  return plan;
}

test('sending the list to Reminders twice adds each item once', async () => {
  const reminders = createFakeReminders();
  const plan = await renderShoppingList(reminders);
  fireEvent.press(screen.getByText('Send to Reminders'));
  fireEvent.press(screen.getByText('Send to Reminders'));
  await screen.findByText('It’s all in Reminders already.');
  expect(await reminders.listReminders()).toHaveLength(plan.shopping.length);
});

test('denied Reminders access shows an explanation', async () => {
  await renderShoppingList(createFakeReminders({ isAllowed: false }));
  fireEvent.press(screen.getByText('Send to Reminders'));
  expect(await screen.findByText(/Reminders access is off/)).toBeOnTheScreen();
});

test('a phone without Reminders does not offer them', async () => {
  await renderShoppingList(null);
  expect(screen.queryByText('Send to Reminders')).toBeNull();
});

test('a meal without swap options shows the empty state', async () => {
  const { phone, plan } = await createPhoneWithPlan();
  phone.interceptRequest = (request, deliverRequest) => (request.path.endsWith('/swaps') ? [] : deliverRequest());
  renderApp(phone, `/meal-plan/${plan.id}/meals/2-dinner`);
  fireEvent.press(await screen.findByLabelText('Swap this meal'));
  expect(await screen.findByText('Nothing else fits here')).toBeOnTheScreen();
});
