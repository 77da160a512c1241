import { createPlayer } from '../support/player';
import { clickButton, getButton } from './support/controls';
import { expect, test } from './support/fixtures';

async function listStoredStarts(player) {
  return (await player.pullAll()).scheduleEvents.map((event) => event.startsAt).sort();
}

test('a game added offline shows in its week and syncs on reconnect', async ({ app, backend, page, context }) => {
  const player = await createPlayer(backend);
  await app.openPath('/schedule', player);
  await clickButton(page, 'Add a game or practice');
  await context.setOffline(true);
  await page.getByLabel('Opponent').fill('Northside');
  await page.getByLabel('Date').fill('2027-02-05');
  await page.getByLabel('Time').fill('20:30');
  await clickButton(page, 'Save');
  await expect(getButton(page, /vs Northside, Friday, 8:30 PM/)).toBeVisible();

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
  await clickButton(page, 'Save');
  await clickButton(page, 'Next week');
  await expect(getButton(page, 'Practice, Tuesday, 6:00 PM')).toBeVisible();
  await expect.poll(() => listStoredStarts(player)).toEqual(['2027-11-02T22:00:00.000Z', '2027-11-09T23:00:00.000Z']);
});

test.describe('practices added from the offer', () => {
  let player;

  test.beforeEach(async ({ app, backend, page }) => {
    player = await createPlayer(backend, { trainingDays: [4] });
    await app.openPath('/schedule', player);
    await clickButton(page, 'Add my practices');
    await page.getByLabel('Until').fill('2027-01-29');
    await clickButton(page, 'Save');
    await clickButton(page, 'Next week');
    await clickButton(page, /Practice, Friday/);
  });

  test('editing an occurrence and the later ones does not modify the earlier ones', async ({ page }) => {
    await page.getByLabel('Time').fill('16:00');
    await clickButton(page, 'Save');
    await clickButton(page, /^Change this and later ones/);
    await expect(getButton(page, 'Practice, Friday, 4:00 PM')).toBeVisible();
    await expect
      .poll(() => listStoredStarts(player))
      .toEqual(['2027-01-15T23:00:00.000Z', '2027-01-22T21:00:00.000Z', '2027-01-29T21:00:00.000Z']);
  });

  test('deleting one occurrence keeps the others', async ({ page }) => {
    await clickButton(page, 'Delete practice');
    await clickButton(page, /^Delete only this one/);
    await expect(page.getByText('An open week')).toBeVisible();
    await expect.poll(() => listStoredStarts(player)).toEqual(['2027-01-15T23:00:00.000Z', '2027-01-29T23:00:00.000Z']);
  });
});
