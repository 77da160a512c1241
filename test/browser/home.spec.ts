import { createPlayer } from '../support/player';
import { expect, test } from './support/fixtures';

test('Water: +250, +500, undo and a 32 fl oz bottle make 1,196 ml', async ({ app, backend, page }) => {
  const player = await createPlayer(backend);
  await app.openPath('/', player);
  await page.getByRole('button', { name: '+250 ml' }).click();
  await page.getByRole('button', { name: '+500 ml' }).click();
  await expect(page.getByText('750 of 2,870 ml')).toBeVisible();
  await page.getByRole('button', { name: 'Undo last water' }).click();
  await page.getByRole('button', { name: 'Other water amount' }).click();
  await page.getByRole('radio', { name: 'fl oz' }).click();
  await page.getByRole('textbox', { name: 'Amount' }).fill('32');
  await page.getByRole('button', { name: 'Add water' }).click();

  await expect(page.getByText('1,196 of 2,870 ml')).toBeVisible();
  const listStoredAmounts = async () => (await player.pullAll()).hydrationEntries.map((entry) => entry.ml).sort();
  await expect.poll(listStoredAmounts).toEqual([250, 946]);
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
  await page.getByRole('button', { name: 'Earlier days' }).click();
  await page.getByLabel('Go to date').fill('2025-07-13');
  await expect(page.getByText('1,234 of 2,870 ml')).toBeVisible();
});
