import { UNREADABLE_PLATE_MESSAGE } from '@hoopfed/core';

import { clickButton, getButton } from '../browser/support/controls';
import { expect } from '../browser/support/fixtures';
import { takePhoto, test } from '../browser/support/scan';
import { createPlayer } from '../support/player';
import { captureScreen } from './captureScreen';

async function captureSheet(page, buttonName, screenshotName) {
  await clickButton(page, buttonName);
  await captureScreen(page, screenshotName);
  await clickButton(page, 'Close');
}

test('camera and reveal', async ({ app, page, backend }) => {
  await page.route(`${backend.url}/meals`, () => {});
  await app.openPath('/scan', await createPlayer(backend));
  await expect(getButton(page, 'Take photo')).toBeEnabled();
  await captureScreen(page, 'scan-camera');
  await takePhoto(page);
  await expect(page.getByText('Reading your plate…')).toBeVisible();
  await captureScreen(page, 'scan-reveal');
});

test('meal result and its corrections', async ({ app, page, backend }) => {
  const player = await createPlayer(backend);
  await player.addEvent({ startsAt: '2027-01-13T16:00:00-05:00' });
  await player.logMeal({
    items: [
      { foodId: 'chicken-curry', grams: 300 },
      { foodId: 'banana', grams: 120 },
    ],
  });
  const { body: meal } = await player.scanMeal();
  await app.openPath(`/meals/${meal.id}`, player);
  await expect(getButton(page, 'White rice on the photo')).toBeVisible();
  await captureScreen(page, 'meal-result');
  await captureSheet(page, 'Why this score', 'meal-explanation');
  await captureSheet(page, 'White rice on the photo', 'meal-item');
  await captureSheet(page, 'That’s not it', 'meal-replace');
  await clickButton(page, 'Add butter');
  await captureSheet(page, /^Time eaten/, 'meal-time');
  await getButton(page, /^Time eaten/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'meal-corrections');
});

test('pending and refused scans, and the limit', async ({ app, page, backend, context }) => {
  const player = await createPlayer(backend);
  await app.openPath('/scan', player);
  await expect(getButton(page, 'Take photo')).toBeEnabled();
  await context.setOffline(true);
  await takePhoto(page);
  await expect(page.getByText('Photo saved')).toBeVisible();
  await captureScreen(page, 'meal-pending');
  await player.scanMeal();
  await player.logMeal();
  await context.setOffline(false);
  await expect(getButton(page, 'Upgrade')).toBeVisible();
  await captureScreen(page, 'meal-refused');
  await clickButton(page, 'Back');
  await getButton(page, 'Type in a meal').scrollIntoViewIfNeeded();
  await captureScreen(page, 'meal-rows');
  await clickButton(page, 'Scan');
  await captureScreen(page, 'scan-limit');
});

test('unreadable plate', async ({ app, page, backend }) => {
  backend.plateReader.readPlate = async () => ({ items: [] });
  const player = await createPlayer(backend);
  const { body: meal } = await player.scanMeal();
  await app.openPath(`/meals/${meal.id}`, player);
  await expect(page.getByText(UNREADABLE_PLATE_MESSAGE)).toBeVisible();
  await captureScreen(page, 'meal-failed');
});

test('denied camera and a typed meal', async ({ app, page, backend, context }) => {
  await context.clearPermissions();
  await context.grantPermissions([]);
  const player = await createPlayer(backend);
  await player.scanMeal();
  await app.openPath('/scan', player);
  await expect(getButton(page, 'Open Settings')).toBeVisible();
  await captureScreen(page, 'scan-denied');
  await clickButton(page, 'Type it in');
  await captureScreen(page, 'meal-new');
  await page.getByLabel('Search foods').fill('xqzzy');
  await expect(page.getByText('No match for that')).toBeVisible();
  await captureScreen(page, 'meal-search-empty');
  await page.getByLabel('Search foods').fill('eggs');
  await captureScreen(page, 'meal-search');
  await clickButton(page, /^Scrambled eggs,/);
  await clickButton(page, /^Oatmeal,/);
  await captureScreen(page, 'meal-draft');
});
