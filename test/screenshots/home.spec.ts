import { addLocalDays, getInstant } from '@hoopfed/core';

import { clickButton } from '../browser/support/controls';
import { expect, test } from '../browser/support/fixtures';
import { TEST_START_TIME, TEST_TIME_ZONE } from '../support/fakes';
import { createPlayer } from '../support/player';
import { captureScreen } from './captureScreen';

const TODAY = '2027-01-13';

async function createPlayerWithWeek(backend) {
  backend.clock.setTime('2027-01-01T12:00:00Z');
  const player = await createPlayer(backend, { isPro: true, xp: 2260 });
  await player.addEvent({ startsAt: '2027-01-09T19:00:00-05:00' });
  await player.addEvent({ startsAt: '2027-01-11T18:00:00-05:00', type: 'practice', title: 'Practice', opponent: null });
  await player.addEvent({ startsAt: '2027-01-13T19:00:00-05:00' });
  for (const [dayOffset, riceGrams] of [
    [-6, 350],
    [-5, 120],
    [-4, 450],
    [-2, 380],
    [-1, 320],
  ]) {
    backend.clock.setTime(getInstant(addLocalDays(TODAY, dayOffset), '12:30', TEST_TIME_ZONE));
    const items = [
      { foodId: 'white-rice', grams: riceGrams },
      { foodId: 'chicken-breast', grams: 120 },
    ];
    await player.logMeal({ items });
    await player.logWater({ ml: 2500 });
  }
  backend.clock.setTime(TEST_START_TIME);
  await player.logMeal({ takenAt: '2027-01-13T08:05:00-05:00' });
  await player.scanMeal();
  await player.logWater({ ml: 2000 });
  return player;
}

test('Home on a game day and on an earlier day', async ({ app, backend, page }) => {
  await app.openPath('/', await createPlayerWithWeek(backend));
  await expect(page.getByText('Today’s Fuel Score')).toBeVisible();
  await captureScreen(page, 'home');

  await page.mouse.move(150, 300);
  await page.mouse.wheel(0, 2000);
  await captureScreen(page, 'home-chart');

  await page.getByRole('radio', { name: 'Saturday, January 9' }).click();
  await captureScreen(page, 'home-earlier-day');
});

test('Home of a new free player', async ({ app, backend, page, context }) => {
  const player = await createPlayer(backend, { units: 'imperial' });
  await app.openPath('/', player);
  await expect(page.getByText('Snap your first plate')).toBeVisible();
  await captureScreen(page, 'home-new-player');

  await clickButton(page, 'Other water amount');
  await page.getByRole('textbox').fill('500');
  await clickButton(page, 'Add water');
  await captureScreen(page, 'home-water-amount');

  await player.scanMeal();
  await page.getByRole('textbox').fill('32');
  await clickButton(page, 'Add water');
  await expect(page.getByText('190 to Prospect')).toBeVisible();
  await context.setOffline(true);
  await clickButton(page, /\+250 ml/);
  await expect(page.getByText('You’re offline.')).toBeVisible();
  await captureScreen(page, 'home-offline');
});
