import { readFile } from 'node:fs/promises';

import { createPlayerWithMealPlan } from '../support/mealPlans';
import { createPlayer } from '../support/player';
import { expect, test } from './support/fixtures';

function getButton(page, name) {
  return page.getByRole('button', { name });
}

async function fetchPlan(player) {
  return (await player.pullAll()).mealPlans[0];
}

test('a Pro player goes from setup to a checked list', async ({ app, backend, page }) => {
  const player = await createPlayer(backend, { isPro: true, dietaryNeeds: ['nut_allergy'] });
  await app.openPath('/fuel', player);
  await getButton(page, 'Plan my meals').click();
  await page.getByLabel('Supermarkets').fill('Corner shop');
  await page.getByRole('checkbox', { name: 'Aldi' }).click();
  await page.getByRole('radio', { name: /^Minimal/ }).click();
  await page.getByRole('checkbox', { name: 'Pasta' }).click();
  await page.getByRole('checkbox', { name: 'Halal' }).click();
  await getButton(page, 'Build my week').click();

  await getButton(page, /^Shopping list/).click();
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
  await getButton(page, 'See Pro plans').click();
  await expect(page).toHaveURL(/\/paywall$/);
});

test('building offline shows the banner and keeps the answers', async ({ app, backend, page, context }) => {
  await app.openPath('/meal-plan/setup', await createPlayer(backend, { isPro: true }));
  await page.getByLabel('Weekly budget').fill('95');
  await context.setOffline(true);
  await getButton(page, 'Build my week').click();
  await expect(page.getByText('You’re offline. Connect to build your week.').filter({ visible: true })).toBeVisible();
  await expect(page.getByLabel('Weekly budget')).toHaveValue('95');
});

test('Decimal mark: a budget of 60,50 stays 60.50 when saved again untouched', async ({ app, backend, page }) => {
  const player = await createPlayer(backend, { isPro: true });
  await app.openPath('/meal-plan/setup', player);
  await page.getByLabel('Weekly budget').fill('60,50');
  await getButton(page, 'Build my week').click();
  await getButton(page, 'Change my meal plan').click();
  await expect(page.getByLabel('Weekly budget')).toHaveValue('60.50');
  await getButton(page, 'Rebuild my week').click();
  await expect(getButton(page, 'Change my meal plan')).toBeVisible();
  expect((await fetchPlan(player)).budget).toBe(60.5);
});

test('a profile need is removed only after a confirmation', async ({ app, backend, page }) => {
  const player = await createPlayer(backend, { isPro: true, dietaryNeeds: ['nut_allergy', 'vegan'] });
  await app.openPath('/meal-plan/setup', player);
  await page.getByRole('checkbox', { name: 'Nut allergy' }).click();
  await getButton(page, 'Keep it').click();
  await page.getByRole('checkbox', { name: 'Vegan' }).click();
  await getButton(page, 'Turn it off').click();
  await getButton(page, 'Build my week').click();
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
  await getButton(page, 'Swap this meal').click();
  await getButton(page, /g carbs/)
    .first()
    .click();
  await expect(flag).toBeHidden();
});

test('a team meal appears in the week grid', async ({ app, backend, page }) => {
  const { player } = await createPlayerWithMealPlan(backend);
  await app.openPath('/fuel', player);
  await getButton(page, /^Thursday,/).click();
  await page.getByRole('radio', { name: /^Friday/ }).click();
  await getButton(page, /^Swap dinner/).click();
  await getButton(page, /^Team meal/).click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await getButton(page, 'Back').click();
  await expect(getButton(page, /^Friday,/)).toContainText('Team meal');
});

test('a lapsed player logs a planned meal with a free scan', async ({ app, backend, page }) => {
  const { player, plan } = await createPlayerWithMealPlan(backend);
  await backend.setProfileFields(player.profile.id, { proUntil: null });
  await player.logMeal();
  await app.openPath(`/meal-plan/${plan.id}/day?date=2027-01-13`, player);
  await getButton(page, /Lunch ·/).click();
  await getButton(page, /^I ate this/).click();
  await expect(getButton(page, /^Logged/)).toBeVisible();
  await getButton(page, 'Back').click();
  await getButton(page, /Dinner ·/).click();
  await expect(getButton(page, 'Log more with Pro')).toBeVisible();
});

test('the shared list contains only unchecked items', async ({ app, backend, page }) => {
  const { player, plan } = await createPlayerWithMealPlan(backend);
  const [checkedItem, uncheckedItem] = plan.shopping;
  await player.request('PATCH', `/shopping-items/${checkedItem.id}`, { checked: true });
  await app.openPath(`/meal-plan/${plan.id}/shopping`, player);
  const [download] = await Promise.all([page.waitForEvent('download'), getButton(page, 'Share list').click()]);
  const text = await readFile(await download.path(), 'utf8');
  expect(text).toContain(`• ${uncheckedItem.name}:`);
  expect(text).not.toContain(`• ${checkedItem.name}:`);
});
