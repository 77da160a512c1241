import { BODY_REGION_LABELS } from '@hoopfed/core';
import { expect, jest, test } from '@jest/globals';
import { fireEvent, screen, waitFor } from 'expo-router/testing-library';

import { completeDrill } from '@/store/actions/training';

import { TEST_START_TIME } from '../support/fakes';
import { launchApp } from '../support/launchApp';
import { buildPlan, findSwappableDrill, NEXT_MONDAY_NOON } from '../support/training';
import { pressButton } from './support/controls';
import { createSignedInPhone, renderApp } from './support/renderApp';

const mockWakeLocks = new Set();
jest.mock('expo-keep-awake', () => {
  const { useEffect } = jest.requireActual('react');
  return {
    useKeepAwake() {
      useEffect(() => {
        const wakeLock = {};
        mockWakeLocks.add(wakeLock);
        return () => void mockWakeLocks.delete(wakeLock);
      }, []);
    },
  };
});

async function createPhoneWithPlan(planFields) {
  const { backend, player, phone } = await createSignedInPhone({ isPro: true });
  const { body: plan } = await buildPlan(player, planFields);
  return { backend, player, phone, plan };
}

test('without billing the paywall says so and shows no price', async () => {
  renderApp((await createSignedInPhone()).phone, '/paywall', { billing: null });
  expect(await screen.findByText(/Purchases aren’t available yet/)).toBeOnTheScreen();
  expect(screen.queryByText(/\$|Subscribe/)).toBeNull();
});

test('an entitlement on the phone starts Pro on launch', async () => {
  const { phone } = await createSignedInPhone();
  await phone.services.billing.purchase('pro.monthly');
  renderApp(phone, '/train');
  expect(await screen.findByRole('button', { name: 'Set up my week' })).toBeOnTheScreen();
});

test('subscribing resends a write that was rejected without Pro', async () => {
  const { backend, player, phone, plan } = await createPhoneWithPlan();
  const { store } = await launchApp(phone);
  await backend.setProfileFields(player.profile.id, { proUntil: null });
  await completeDrill(store, plan.drills[0].id);
  await store.sync();

  renderApp(phone, '/paywall');
  fireEvent.press(await screen.findByRole('button', { name: 'Subscribe · $9.99 a month' }));
  await waitFor(async () => expect((await player.pullAll()).profile.xp).toBe(15));
});

test('a lapsed player can read a drill but not complete it', async () => {
  const { backend, player, phone, plan } = await createPhoneWithPlan();
  await backend.setProfileFields(player.profile.id, { proUntil: TEST_START_TIME });
  renderApp(phone, `/training/drills/${plan.drills[0].id}`);
  expect(await screen.findByText(plan.drills[0].setup)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Complete/ })).toBeNull();
});

test('Screen reader: the body map names its regions', async () => {
  const { phone, plan } = await createPhoneWithPlan();
  const [{ id, bodyRegions }] = plan.drills;
  renderApp(phone, `/training/drills/${id}`);
  const expectedName = `Body map: ${bodyRegions.map((region) => BODY_REGION_LABELS[region]).join(', ')}`;
  expect(await screen.findByRole('img', { name: expectedName })).toBeOnTheScreen();
});

test('Timer: the screen stays awake only during a session', async () => {
  renderApp((await createPhoneWithPlan()).phone, '/train');
  await screen.findByRole('button', { name: 'Start session' });
  expect(mockWakeLocks.size).toBe(0);
  await pressButton('Start session');
  await waitFor(() => expect(mockWakeLocks.size).toBe(1));
  await pressButton('Back');
  await waitFor(() => expect(mockWakeLocks.size).toBe(0));
});

test('a new week offers the last answers', async () => {
  const { backend, phone } = await createPhoneWithPlan({ focus: 'defense' });
  backend.clock.setTime(NEXT_MONDAY_NOON);
  renderApp(phone, '/train');
  await pressButton('Set up my week');
  expect(await screen.findByRole('radio', { name: 'Defense' })).toBeChecked();
});

test('a swap replaces the drill on its screen', async () => {
  const { player, phone, plan } = await createPhoneWithPlan();
  const { drill, options } = await findSwappableDrill(player, plan.drills);
  renderApp(phone, `/training/drills/${drill.id}`);
  await pressButton('Swap this drill');
  fireEvent.press(await screen.findByText(options[0].name));
  expect(await screen.findByRole('heading', { name: options[0].name })).toBeOnTheScreen();
});

test('a moved session is shown on its new day', async () => {
  renderApp((await createPhoneWithPlan()).phone, '/train');
  await pressButton('Move this session');
  fireEvent.press(await screen.findByText('Thursday, Jan 14'));
  expect(await screen.findByRole('radio', { name: /^Thursday/, checked: true })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Start session' })).toBeOnTheScreen();
});
