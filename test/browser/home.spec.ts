import { createPlayerWithMealPlan } from '../support/mealPlans';
import { createPlayer } from '../support/player';
import { createPlayerWithPlan } from '../support/training';
import { fillBoxScore } from './support/boxScore';
import { clickButton, getButton } from './support/controls';
import { expect, test } from './support/fixtures';

test('Water: +250, +500, undo and a 32 fl oz bottle make 1,196 ml', async ({ app, backend, page }) => {
  const player = await createPlayer(backend);
  await app.openPath('/', player);
  await clickButton(page, /\+250 ml/);
  await clickButton(page, /\+500 ml/);
  await expect(page.getByText('750 of 2,870 ml')).toBeVisible();
  await clickButton(page, 'Undo last water');
  await clickButton(page, 'Other water amount');
  await page.getByRole('radio', { name: 'fl oz' }).click();
  await page.getByRole('textbox', { name: 'Amount' }).fill('32');
  await clickButton(page, 'Add water');

  await expect(page.getByText('1,196 of 2,870 ml')).toBeVisible();
  const listStoredAmounts = async () => (await player.pullAll()).hydrationEntries.map((entry) => entry.ml).sort();
  await expect.poll(listStoredAmounts).toEqual([250, 946]);
});

test('water is added to and undone on an earlier day', async ({ app, backend, page }) => {
  const player = await createPlayer(backend);
  await app.openPath('/', player);
  for (const name of ['Earlier days', '+500 ml', '+250 ml']) await page.getByRole('button', { name }).click();
  await expect(page.getByText('750 of 2,870 ml')).toBeVisible();
  await clickButton(page, 'Undo last water');
  await expect(page.getByText('500 of 2,870 ml')).toBeVisible();
  await expect.poll(player.pullAll).toMatchObject({ hydrationEntries: [{ localDate: '2027-01-12', ml: 500 }] });
});

test('an open Home rolls over at local midnight', async ({ app, backend, page }) => {
  const player = await createPlayer(backend);
  await player.logWater();
  await app.openPath('/', player);
  await expect(page.getByText('500 of 2,870 ml')).toBeVisible();
  await app.setTime('2027-01-14T00:00:01-05:00');
  await expect(page.getByText('0 of 2,870 ml', { exact: true })).toBeVisible();
});

test('the date picker opens a day 18 months back', async ({ app, backend, page }) => {
  const player = await createPlayer(backend);
  await player.logWater({ at: '2025-07-13T12:00:00-04:00', ml: 1234 });
  await app.openPath('/', player);
  await clickButton(page, 'Earlier days');
  await page.getByLabel('Go to date').fill('2025-07-13');
  await expect(page.getByText('1,234 of 2,870 ml')).toBeVisible();
});

test('the planned lunch is offered until another lunch is logged', async ({ app, backend, page }) => {
  const { player } = await createPlayerWithMealPlan(backend);
  await app.openPath('/', player);
  await expect(getButton(page, /Lunch · 12:30/)).toBeVisible();
  await player.scanMeal();
  await page.reload();
  await expect(getButton(page, /(Snack|Dinner) · \d/)).toBeVisible();
});

test('a game added after the meal plan restores the pre-game advice', async ({ app, backend, page }) => {
  const { player } = await createPlayerWithMealPlan(backend);
  await player.addEvent({ startsAt: '2027-01-13T16:00:00-05:00' });
  await app.openPath('/', player);
  await expect(page.getByText(/^Pre-game meal/)).toBeVisible();
});

test('last night’s game is offered until its box score is saved', async ({ app, backend, page }) => {
  const player = await createPlayer(backend);
  await player.addEvent({ startsAt: '2027-01-12T19:00:00-05:00' });
  await app.openPath('/', player);
  await clickButton(page, /How did you play\?/);
  await fillBoxScore(page, { pts: 12, fgm: 6, fga: 9 });
  await clickButton(page, /Save game/);
  await expect(page).toHaveURL(/\/stats/);
  await clickButton(page, 'Back');
  await expect(getButton(page, /^Rookie, 25 XP/)).toBeVisible();
  await expect(page.getByText('How did you play?')).toBeHidden();
});

test('today’s session opens at its first drill', async ({ app, backend, page }) => {
  const { player } = await createPlayerWithPlan(backend);
  await app.openPath('/', player);
  await clickButton(page, /Today’s session/);
  await expect(page.getByText(/^Drill 1 of/)).toBeVisible();
});
