import sharp from 'sharp';

import { logGame } from '../support/games';
import { createPlayer } from '../support/player';
import { fillBoxScore, getBoxScoreInput } from './support/boxScore';
import { clickButton, getButton } from './support/controls';
import { expect, test } from './support/fixtures';

const ATTEMPTS_MESSAGE = 'Made shots can’t be more than attempts.';

const getStatCard = (page) => page.getByRole('img', { name: /^Stat Card of/ });

test('check 5: 8 made of 5 attempts blocks saving with a message', async ({ app, backend, page }) => {
  const player = await createPlayer(backend);
  await app.openPath('/games/new', player);
  await fillBoxScore(page, { fgm: 8, fga: 5 });
  await clickButton(page, /^Save game/);
  await expect(page.getByRole('alert')).toContainText(ATTEMPTS_MESSAGE);
  await expect(page).toHaveURL(/games\/new$/);
  expect((await player.pullAll()).gameLogs).toEqual([]);
});

test('check 6: games of 20 and 30 points give 25.0 PPG and a season high of 30', async ({ app, backend, page }) => {
  await app.openPath('/stats', await createPlayer(backend));
  for (const pts of [20, 30]) {
    await clickButton(page, 'Log a game');
    await fillBoxScore(page, { pts });
    await clickButton(page, /^Save game/);
  }
  await expect(getStatCard(page)).toContainText(/25\.0\s*PPG/);
  await expect(getStatCard(page)).toContainText(/SEASON HIGH\s*30/);
});

test('lowering the made shots clears the error on the attempts', async ({ app, backend, page }) => {
  await app.openPath('/games/new', await createPlayer(backend));
  await fillBoxScore(page, { fgm: 8, fga: 5, tpa: 1 });
  await expect(page.getByText(ATTEMPTS_MESSAGE)).toBeVisible();
  await fillBoxScore(page, { fgm: 4 });
  await expect(page.getByText(ATTEMPTS_MESSAGE)).toBeHidden();
  await expect(page.getByText('80.0%')).toBeVisible();
});

test('the points warning offers the total of the made shots', async ({ app, backend, page }) => {
  await app.openPath('/games/new', await createPlayer(backend));
  await fillBoxScore(page, { pts: 22, fgm: 8, fga: 15, tpm: 3, tpa: 7, ftm: 5, fta: 6 });
  await clickButton(page, 'Use 24');
  await expect(getBoxScoreInput(page, 'pts')).toHaveValue('24');
});

test('a scheduled game saved offline with three taps syncs once', async ({ app, backend, page, context }) => {
  const player = await createPlayer(backend);
  const event = await player.addEvent({ startsAt: '2027-01-13T00:00:00Z' });
  await app.openPath('/schedule', player);
  await clickButton(page, 'Log box score');
  await fillBoxScore(page, { pts: 12, fgm: 6, fga: 9 });
  await context.setOffline(true);
  await getButton(page, /^Save game/).click({ clickCount: 3 });
  await expect(getStatCard(page)).toContainText('1 GAME');
  await context.setOffline(false);
  await expect.poll(player.pullAll).toMatchObject({
    gameLogs: [{ eventId: event.id, playedOn: '2027-01-12', opponent: 'Northside' }],
    profile: { xp: 25 },
  });
});

test('a game that another phone logged first can be kept as a separate one', async ({ app, backend, page }) => {
  const player = await createPlayer(backend);
  const event = await player.addEvent();
  await app.openPath(`/games/new?eventId=${event.id}`, player);
  await fillBoxScore(page, { pts: 12 });
  await logGame(player, { eventId: event.id });
  await clickButton(page, /^Save game/);
  await clickButton(page, 'Review');
  await clickButton(page, 'Fix');
  await expect(page.getByText(/already has a box score from another phone/)).toBeVisible();
  await clickButton(page, 'Save changes');
  await expect.poll(async () => (await player.pullAll()).gameLogs).toHaveLength(2);
});

test('a correction updates the Stat Card', async ({ app, backend, page }) => {
  const player = await createPlayer(backend);
  await logGame(player);
  await app.openPath('/stats', player);
  await clickButton(page, /^vs Northside/);
  await fillBoxScore(page, { reb: 11 });
  await clickButton(page, 'Save changes');
  await expect(getStatCard(page)).toContainText(/11\.0\s*RPG/);
});

test('deleting a game revokes its XP', async ({ app, backend, page }) => {
  const player = await createPlayer(backend);
  await logGame(player);
  await app.openPath('/stats', player);
  await clickButton(page, /^vs Northside/);
  await clickButton(page, 'Delete game');
  await clickButton(page, 'Delete');
  await expect(page.getByText('No games yet in 2026–27')).toBeVisible();
  await expect.poll(player.pullAll).toMatchObject({ gameLogs: [], profile: { xp: 0 } });
});

test('the season picker shows an earlier season', async ({ app, backend, page }) => {
  const player = await createPlayer(backend);
  await logGame(player, { playedOn: '2026-09-01', pts: 20 });
  await logGame(player, { playedOn: '2026-08-31', pts: 9 });
  await app.openPath('/stats', player);
  await clickButton(page, 'Pick a season');
  await clickButton(page, /^2025–26 season/);
  await expect(getStatCard(page)).toContainText(/9\.0\s*PPG/);
});

for (const deviceScaleFactor of [2, 3]) {
  test.describe(`at a pixel ratio of ${deviceScaleFactor}`, () => {
    test.use({ deviceScaleFactor });

    test('Share exports an opaque PNG of 1080 × 1350 pixels', async ({ app, backend, page }) => {
      const player = await createPlayer(backend);
      await logGame(player);
      await app.openPath('/stats', player);
      const downloadEvent = page.waitForEvent('download');
      await clickButton(page, 'Share');
      const image = sharp(await (await downloadEvent).path());
      expect(await image.metadata()).toMatchObject({ format: 'png', width: 1080, height: 1350 });
      expect((await image.stats()).isOpaque).toBe(true);
    });
  });
}
