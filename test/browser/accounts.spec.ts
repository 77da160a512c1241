import { readFile } from 'node:fs/promises';

import { getDayIndex } from '@hoopfed/core';
import { unzipSync } from 'fflate';

import { createAuthClient, generateEmail, getMailedCode, PASSWORD } from '../api/accounts/authClient';
import { logGame } from '../support/games';
import { postMealPlan } from '../support/mealPlans';
import { createApiClient, createPlayer, PROFILE_INPUT } from '../support/player';
import { buildPlan } from '../support/training';
import { fillBodyStep } from './support/bodyStep';
import { clickButton, fillTextbox, getButton, getTab } from './support/controls';
import { expect, test } from './support/fixtures';

const pullProfile = async (player) => (await player.pullAll()).profile;

async function createPlayerWithPassword(backend) {
  const player = createApiClient(backend, await createAuthClient(backend).signUp());
  const { body: profile } = await player.request('POST', '/profile', PROFILE_INPUT);
  await backend.setProfileFields(profile.id, { proUntil: '2099-01-01T00:00:00.000Z' });
  return player;
}

test('a new player signs up, builds a player card and reaches Home', async ({ app, backend, page }) => {
  const email = generateEmail();
  await app.openPath('/');
  await clickButton(page, 'Sign up with email');
  await fillTextbox(page, 'Email', email.toUpperCase());
  await fillTextbox(page, 'Password', PASSWORD);
  await clickButton(page, 'Send my code');
  await expect(page.getByText('Check your email')).toBeVisible();
  await fillTextbox(page, '6-digit code', [...getMailedCode(backend)].join(' '));

  await fillBodyStep(page);
  await clickButton(page, 'Continue');
  await clickButton(page, 'Yes, I’m 21');
  for (const name of ['Center', 'College']) {
    await page.getByRole('radio', { name }).click();
    await clickButton(page, 'Continue');
  }
  await page.getByRole('checkbox', { name: 'Nut allergy' }).click();
  await page.getByRole('radio', { name: 'Get stronger' }).click();
  await clickButton(page, 'Continue');
  await clickButton(page, 'Reveal my card');
  await expect(page.getByText('Accept the disclaimer to continue.')).toBeVisible();
  await page.getByRole('checkbox', { name: 'I understand' }).click();
  await clickButton(page, 'Reveal my card');
  await expect(page.getByText('Paint Anchor')).toBeVisible();
  await clickButton(page, 'Let’s go');

  await expect(getTab(page, 'Home')).toBeVisible();
  const { body: session } = await createAuthClient(backend).signIn(email);
  expect(await pullProfile(createApiClient(backend, session))).toMatchObject({
    heightCm: 206,
    weightKg: 102.06,
    units: 'imperial',
    dietaryNeeds: ['nut_allergy'],
  });
});

test('a player resets a forgotten password with a resent code', async ({ app, backend, page }) => {
  const { email } = (await createPlayerWithPassword(backend)).session;
  await app.openPath('/sign-in');
  await fillTextbox(page, 'Email', email);
  await clickButton(page, 'Forgot password?');
  await clickButton(page, 'Send my code');
  await clickButton(page, 'Send a new code');
  await expect(page.getByText('New code sent')).toBeVisible();
  await fillTextbox(page, '6-digit code', getMailedCode(backend));
  await fillTextbox(page, 'New password', 'a new password');
  await clickButton(page, 'Save and sign in');

  await expect(getTab(page, 'Home')).toBeVisible();
  expect((await createAuthClient(backend).signIn(email, 'a new password')).status).toBe(200);
});

test('Imperial: 225 lb and 6 ft 9 in are unchanged after switching units five times', async ({
  app,
  backend,
  page,
}) => {
  await app.openPath('/settings', await createPlayer(backend, { units: 'imperial' }));
  await clickButton(page, 'Edit profile');
  await fillBodyStep(page);
  for (const name of ['cm, kg', 'ft, lb', 'cm, kg', 'ft, lb', 'cm, kg'])
    await page.getByRole('radio', { name }).click();
  await clickButton(page, 'Save profile');
  await expect(page.getByText('206 cm · 102.1 kg')).toBeVisible();
  await page.getByRole('radio', { name: 'ft, lb' }).click();
  await expect(page.getByText('6 ft 9 in · 225 lb')).toBeVisible();
});

test('Decimal mark: 82,5 kg is unchanged after saving the untouched form in pounds', async ({ app, backend, page }) => {
  const player = await createPlayer(backend, { heightCm: 182 });
  await app.openPath('/settings', player);
  await clickButton(page, 'Edit profile');
  await fillTextbox(page, 'Weight (kg)', '82,5');
  await page.getByRole('radio', { name: 'ft, lb' }).click();
  await clickButton(page, 'Save profile');
  await clickButton(page, 'Edit profile');
  await page.getByRole('radio', { name: 'Center' }).click();
  await clickButton(page, 'Save profile');
  await expect.poll(() => pullProfile(player)).toMatchObject({ position: 'C', weightKg: 82.5, heightCm: 182 });
});

test('the export is a zip file with the records and photos', async ({ app, backend, page }) => {
  const player = await createPlayer(backend);
  const { body: meal } = await player.scanMeal();
  await app.openPath('/settings', player);
  const pendingDownload = page.waitForEvent('download');
  await clickButton(page, /Export my data/);
  const files = unzipSync(await readFile(await (await pendingDownload).path()));
  expect(Object.keys(files)).toEqual(expect.arrayContaining(['meals.json', `photos/2027-01-13-${meal.id}.jpg`]));
});

test('deleting the account warns about the subscription and returns to Welcome', async ({ app, backend, page }) => {
  const player = await createPlayer(backend);
  await app.openPath('/settings', player);
  await clickButton(page, /Delete account/);
  await expect(page.getByText('Cancel it separately')).toBeVisible();
  await clickButton(page, 'Delete everything');
  await expect(page.getByRole('heading', { name: 'Fuel for the fourth quarter.' })).toBeVisible();
  expect(
    (await backend.database.query('SELECT id FROM accounts WHERE id = $1', [player.session.accountId])).rows,
  ).toEqual([]);
});

test('check 12: signing in on a fresh install restores meals, games and plans', async ({ app, backend, page }) => {
  const player = await createPlayerWithPassword(backend);
  const { body: trainingPlan } = await buildPlan(player);
  const { body: mealPlan } = await postMealPlan(player);
  const { body: meal } = await player.scanMeal();
  await logGame(player);

  await app.openPath('/');
  await clickButton(page, 'Sign in');
  await fillTextbox(page, 'Email', player.session.email);
  await fillTextbox(page, 'Password', PASSWORD);
  await clickButton(page, 'Sign in');

  await page.getByRole('button', { name: `scored ${meal.fuelScore}` }).click();
  const photo = page.getByRole('img', { name: 'Your meal photo' });
  await expect.poll(() => photo.evaluate((image) => image.naturalWidth)).toBeGreaterThan(0);
  await clickButton(page, 'Back');

  await getTab(page, 'Train').click();
  const todayDrill = trainingPlan.drills.find((drill) => drill.localDate === meal.localDate);
  await expect(page.getByRole('button', { name: todayDrill.name })).toBeVisible();

  await getTab(page, 'Fuel').click();
  const todayMeal = mealPlan.meals.find(({ day }) => day === getDayIndex(meal.localDate));
  await expect(page.getByRole('button', { name: todayMeal.recipe.title }).first()).toBeVisible();

  await getTab(page, 'Card').click();
  await clickButton(page, /Stat Card/);
  await expect(getButton(page, /Northside/)).toBeVisible();
});
