import type { ShoppingItem } from '@hoopfed/core';
import { expect, test } from 'vitest';

import { createFakeReminders } from '../../../test/support/fakeReminders';
import { exportToReminders, formatListText } from './shoppingExport';

const RICE = {
  name: 'Rice',
  aisle: 'Grains and cereal',
  weekStart: '2027-01-11',
  ownedPackCount: 0,
  purchase: { packCount: 1, packName: 'bag', packQty: 900, unit: 'g' },
} as ShoppingItem;
const BANANAS: ShoppingItem = {
  ...RICE,
  name: 'Bananas',
  aisle: 'Produce',
  purchase: { packCount: 6, packName: null, packQty: 1, unit: 'piece' },
};

test('the shared text lists items by aisle in the requested units', () => {
  expect(formatListText('2027-01-11', [RICE, BANANAS], 'imperial')).toBe(
    'Hoopfed shopping list, week of Jan 11, 2027\n\nProduce\n• Bananas: 6\n\nGrains and cereal\n• Rice: 1 bag (2 lb)',
  );
});

test('the shared text omits the packs that the player already has', () => {
  expect(formatListText('2027-01-11', [{ ...BANANAS, ownedPackCount: 4 }], 'metric')).toContain('• Bananas: 2');
});

test('a second export creates only the new items', async () => {
  const reminders = createFakeReminders();
  await exportToReminders(reminders, [RICE], 'metric');
  expect(await exportToReminders(reminders, [RICE, BANANAS], 'metric')).toEqual({ createdCount: 1, updatedCount: 0 });
});

test('a changed amount updates the existing reminder', async () => {
  const reminders = createFakeReminders();
  await exportToReminders(reminders, [RICE], 'metric');
  await exportToReminders(reminders, [{ ...RICE, purchase: { ...RICE.purchase, packCount: 2 } }], 'metric');
  expect(await reminders.listReminders()).toMatchObject([{ title: 'Rice', notes: expect.stringMatching(/^2 bags/) }]);
});

test('the same item of another week gets its own reminder', async () => {
  const reminders = createFakeReminders();
  await exportToReminders(reminders, [RICE], 'metric');
  await exportToReminders(reminders, [{ ...RICE, weekStart: '2027-01-18' }], 'metric');
  expect(await reminders.listReminders()).toHaveLength(2);
});

test('the player’s own reminder with the same title is not modified', async () => {
  const reminders = createFakeReminders();
  await reminders.createReminder({ title: 'Rice', notes: 'For Grandma' });
  await exportToReminders(reminders, [RICE], 'metric');
  expect((await reminders.listReminders())[0].notes).toBe('For Grandma');
});
