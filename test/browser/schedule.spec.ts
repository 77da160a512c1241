import { createPlayer } from '../support/player';
import { expect, test } from './support/fixtures';

async function listStoredStarts(player) {
  return (await player.pullAll()).scheduleEvents.map((event) => event.startsAt).sort();
}

test('a game added offline shows in its week and syncs on reconnect', async ({ app, backend, page, context }) => {
  const player = await createPlayer(backend);
  await app.openPath('/schedule', player);
  await page.getByRole('button', { name: 'Add a game or practice' }).click();
  await context.setOffline(true);
  await page.getByLabel('Opponent').fill('Northside');
  await page.getByLabel('Date').fill('2027-02-05');
  await page.getByLabel('Time').fill('20:30');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByRole('button', { name: 'vs Northside, Friday, 8:30 PM' })).toBeVisible();

  await context.setOffline(false);
  await expect.poll(() => listStoredStarts(player)).toEqual(['2027-02-06T01:30:00.000Z']);
});

test('Clock change: a weekly 18:00 practice from 2 November is at 18:00 on 9 November', async ({
  app,
  backend,
  page,
}) => {
  const player = await createPlayer(backend);
  await app.openPath('/events/new', player);
  await page.getByRole('radio', { name: 'Practice' }).click();
  await page.getByRole('switch', { name: 'Repeat weekly' }).click();
  await page.getByLabel('Until').fill('2027-11-09');
  await page.getByLabel('Date').fill('2027-11-02');
  await page.getByLabel('Time').fill('18:00');
  await page.getByRole('button', { name: 'Save' }).click();
  await page.getByRole('button', { name: 'Next week' }).click();
  await expect(page.getByRole('button', { name: 'Practice, Tuesday, 6:00 PM' })).toBeVisible();
  await expect.poll(() => listStoredStarts(player)).toEqual(['2027-11-02T22:00:00.000Z', '2027-11-09T23:00:00.000Z']);
});

test.describe('practices added from the offer', () => {
  let player;

  test.beforeEach(async ({ app, backend, page }) => {
    player = await createPlayer(backend, { trainingDays: [4] });
    await app.openPath('/schedule', player);
    await page.getByRole('button', { name: 'Add my practices' }).click();
    await page.getByLabel('Until').fill('2027-01-29');
    await page.getByRole('button', { name: 'Save' }).click();
    await page.getByRole('button', { name: 'Next week' }).click();
    await page.getByRole('button', { name: 'Practice, Friday' }).click();
  });

  test('a change to this and later ones leaves earlier ones alone', async ({ page }) => {
    await page.getByLabel('Time').fill('16:00');
    await page.getByRole('button', { name: 'Save' }).click();
    await page.getByRole('button', { name: 'Change this and later ones' }).click();
    await expect(page.getByRole('button', { name: 'Practice, Friday, 4:00 PM' })).toBeVisible();
    await expect
      .poll(() => listStoredStarts(player))
      .toEqual(['2027-01-15T23:00:00.000Z', '2027-01-22T21:00:00.000Z', '2027-01-29T21:00:00.000Z']);
  });

  test('deleting only this one keeps the others', async ({ page }) => {
    await page.getByRole('button', { name: 'Delete practice' }).click();
    await page.getByRole('button', { name: 'Delete only this one' }).click();
    await expect(page.getByText('An open week')).toBeVisible();
    await expect.poll(() => listStoredStarts(player)).toEqual(['2027-01-15T23:00:00.000Z', '2027-01-29T23:00:00.000Z']);
  });
});
