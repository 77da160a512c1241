import { clickButton, getButton } from '../browser/support/controls';
import { expect, test } from '../browser/support/fixtures';
import { TEST_START_TIME } from '../support/fakes';
import { createPlayerWithMealPlan, postMealPlan } from '../support/mealPlans';
import { createPlayer } from '../support/player';
import { captureScreen } from './captureScreen';

/** Builds the plan on the Sunday before the test week, so that it covers seven days. */
async function postFullWeekPlan(backend, player, fields = {}) {
  backend.clock.setTime('2027-01-10T12:00:00-05:00');
  await postMealPlan(player, { ...fields, weekStart: '2027-01-11' });
  backend.clock.setTime(TEST_START_TIME);
}

test('Fuel My Week for a free player', async ({ app, backend, page }) => {
  await app.openPath('/fuel', await createPlayer(backend));
  await expect(page.getByText('Sample day')).toBeVisible();
  await captureScreen(page, 'fuel-preview');
});

test('the meal plan setup', async ({ app, backend, page, context }) => {
  await app.openPath('/fuel', await createPlayer(backend, { isPro: true, dietaryNeeds: ['nut_allergy'] }));
  await expect(getButton(page, 'Plan my meals')).toBeVisible();
  await captureScreen(page, 'fuel-empty');

  await clickButton(page, 'Plan my meals');
  await page.getByRole('checkbox', { name: 'Aldi' }).click();
  await captureScreen(page, 'fuel-setup');

  await context.setOffline(true);
  await expect(page.getByText('You’re offline.').last()).toBeVisible();
  await page.getByText('These always come before').scrollIntoViewIfNeeded();
  await captureScreen(page, 'fuel-setup-offline');
});

test('a planned week', async ({ app, backend, page }) => {
  const player = await createPlayer(backend, { isPro: true });
  await player.addEvent({ type: 'practice', title: 'Practice', opponent: null, startsAt: '2027-01-12T17:00:00-05:00' });
  await player.addEvent({ startsAt: '2027-01-15T19:00:00-05:00' });
  await player.addEvent({ startsAt: '2027-01-16T14:00:00-05:00' });
  await postFullWeekPlan(backend, player, { likes: ['pasta'] });
  await app.openPath('/fuel', player);
  await expect(page.getByText('Up next')).toBeVisible();
  await captureScreen(page, 'fuel-week');

  await clickButton(page, /^Friday,/);
  await captureScreen(page, 'fuel-day');

  await clickButton(page, /^Swap dinner/);
  await expect(getButton(page, /g carbs/).first()).toBeVisible();
  await captureScreen(page, 'fuel-swap');

  await clickButton(page, 'Close');
  await clickButton(page, /Dinner ·/);
  await captureScreen(page, 'fuel-recipe');
});

test('the Shopping List and the Prep Guide', async ({ app, backend, page }) => {
  const player = await createPlayer(backend, { isPro: true, units: 'imperial' });
  await postFullWeekPlan(backend, player);
  await app.openPath('/fuel', player);
  await clickButton(page, /^Shopping list/);
  for (const index of [0, 1, 3]) await page.getByRole('checkbox').nth(index).click();
  await captureScreen(page, 'fuel-shopping');

  await page.getByText('All prices are estimates.').scrollIntoViewIfNeeded();
  await captureScreen(page, 'fuel-shopping-pantry');

  await clickButton(page, 'Back');
  await clickButton(page, /^Prep guide/);
  await captureScreen(page, 'fuel-prep');
});

test('a week that is over budget after the needs changed', async ({ app, backend, page, context }) => {
  const { player } = await createPlayerWithMealPlan(backend, { budget: 30 });
  await player.request('PATCH', '/profile', { dietaryNeeds: ['dairy_free'] });
  await app.openPath('/fuel', player);
  await expect(page.getByText('Your dietary needs changed.')).toBeVisible();
  await captureScreen(page, 'fuel-week-flagged');

  await clickButton(page, /^Thursday,/);
  await captureScreen(page, 'fuel-day-flagged');

  await context.setOffline(true);
  await clickButton(page, /^Swap dinner/);
  await expect(getButton(page, 'Try again')).toBeVisible();
  await captureScreen(page, 'fuel-swap-offline');
});
