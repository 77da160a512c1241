import { readFile } from 'node:fs/promises';

import { createPlayerWithMealPlan } from '../support/mealPlans';
import { createPlayer } from '../support/player';
import { clickButton, getButton } from './support/controls';
import { expect, test } from './support/fixtures';

async function fetchPlan(player) {
  return (await player.pullAll()).mealPlans[0];
}

test('a Pro player goes from setup to a checked list', async ({ app, backend, page }) => {
  const player = await createPlayer(backend, { isPro: true, dietaryNeeds: ['nut_allergy'] });
  await app.openPath('/fuel', player);
  await clickButton(page, 'Plan my meals');
  await page.getByLabel('Supermarkets').fill('Corner shop');
  await page.getByRole('checkbox', { name: 'Aldi' }).click();
  await page.getByRole('radio', { name: /^Minimal/ }).click();
  await page.getByRole('checkbox', { name: 'Pasta' }).click();
  await page.getByRole('checkbox', { name: 'Halal' }).click();
  await clickButton(page, 'Build my week');

  await clickButton(page, /^Shopping list/);
  await page.getByRole('checkbox').first().click();
  await expect(page.getByRole('heading', { name: /^1 of \d+ in the cart/ })).toBeVisible();
  await page.reload();
  await expect(page.getByRole('checkbox').first()).toBeChecked();
  expect(await fetchPlan(player)).toMatchObject({
    stores: ['Corner shop', 'Aldi'],
    cookEffort: 'minimal',
    likes: ['Pasta'],
    dietary: ['nut_allergy', 'halal'],
  });
});

test('a free player reaches the paywall from a labeled sample', async ({ app, backend, page }) => {
  await app.openPath('/fuel', await createPlayer(backend));
  await expect(page.getByRole('heading', { name: 'Sample day' })).toBeVisible();
  await clickButton(page, 'See Pro plans');
  await expect(page).toHaveURL(/\/paywall$/);
});

test('building offline shows the banner and keeps the answers', async ({ app, backend, page, context }) => {
  await app.openPath('/meal-plan/setup', await createPlayer(backend, { isPro: true }));
  await page.getByLabel('Weekly budget').fill('95');
  await context.setOffline(true);
  await clickButton(page, 'Build my week');
  await expect(page.getByText('You’re offline. Connect to build your week.').filter({ visible: true })).toBeVisible();
  await expect(page.getByLabel('Weekly budget')).toHaveValue('95');
});

test('Decimal mark: a budget of 60,50 stays 60.50 when saved again untouched', async ({ app, backend, page }) => {
  const player = await createPlayer(backend, { isPro: true });
  await app.openPath('/meal-plan/setup', player);
  await page.getByLabel('Weekly budget').fill('60,50');
  await clickButton(page, 'Build my week');
  await clickButton(page, 'Change my meal plan');
  await expect(page.getByLabel('Weekly budget')).toHaveValue('60.50');
  await clickButton(page, 'Rebuild my week');
  await expect(getButton(page, 'Change my meal plan')).toBeVisible();
  expect((await fetchPlan(player)).budget).toBe(60.5);
});

test('a profile need is removed only after a confirmation', async ({ app, backend, page }) => {
  const player = await createPlayer(backend, { isPro: true, dietaryNeeds: ['nut_allergy', 'vegan'] });
  await app.openPath('/meal-plan/setup', player);
  await page.getByRole('checkbox', { name: 'Nut allergy' }).click();
  await clickButton(page, 'Keep it');
  await page.getByRole('checkbox', { name: 'Vegan' }).click();
  await clickButton(page, 'Turn it off');
  await clickButton(page, 'Build my week');
  await expect(getButton(page, 'Change my meal plan')).toBeVisible();
  expect((await fetchPlan(player)).dietary).toEqual(['nut_allergy']);
});

test('a swap clears the flag of a meal that violates a new need', async ({ app, backend, page }) => {
  const { player, plan } = await createPlayerWithMealPlan(backend, { likes: ['chicken'] });
  const meatMeal = plan.meals.find((meal) => meal.slot === 'dinner' && meal.dietTags.includes('meat'));
  await player.request('PATCH', '/profile', { dietaryNeeds: ['vegetarian'] });
  await app.openPath(`/meal-plan/${plan.id}/meals/${meatMeal.id}`, player);
  const flag = page.getByText('Doesn’t fit your needs: vegetarian');
  await expect(flag).toBeVisible();
  await clickButton(page, 'Swap this meal');
  await getButton(page, /g carbs/)
    .first()
    .click();
  await expect(flag).toBeHidden();
});

test('a team meal appears in the week grid', async ({ app, backend, page }) => {
  const { player } = await createPlayerWithMealPlan(backend);
  await app.openPath('/fuel', player);
  await clickButton(page, /^Thursday,/);
  await page.getByRole('radio', { name: /^Friday/ }).click();
  await clickButton(page, /^Swap dinner/);
  await clickButton(page, /^Team meal/);
  await expect(page.getByRole('dialog')).toBeHidden();
  await clickButton(page, 'Back');
  await expect(getButton(page, /^Friday,/)).toContainText('Team meal');
});

test('a lapsed player logs a planned meal with a free scan', async ({ app, backend, page }) => {
  const { player, plan } = await createPlayerWithMealPlan(backend);
  await backend.setProfileFields(player.profile.id, { proUntil: null });
  await player.logMeal();
  await app.openPath(`/meal-plan/${plan.id}/day?date=2027-01-13`, player);
  await clickButton(page, /Lunch ·/);
  await clickButton(page, /^I ate this/);
  await expect(getButton(page, /^Logged/)).toBeVisible();
  await clickButton(page, 'Back');
  await clickButton(page, /Dinner ·/);
  await expect(getButton(page, 'Log more with Pro')).toBeVisible();
});

test('the shared list contains only unchecked items', async ({ app, backend, page }) => {
  const { player, plan } = await createPlayerWithMealPlan(backend);
  const [checkedItem, uncheckedItem] = plan.shopping;
  await player.request('PATCH', `/shopping-items/${checkedItem.id}`, { checked: true });
  await app.openPath(`/meal-plan/${plan.id}/shopping`, player);
  const [download] = await Promise.all([page.waitForEvent('download'), clickButton(page, 'Share list')]);
  const text = await readFile(await download.path(), 'utf8');
  expect(text).toContain(`• ${uncheckedItem.name}:`);
  expect(text).not.toContain(`• ${checkedItem.name}:`);
});
