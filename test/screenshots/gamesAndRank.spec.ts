import { addLocalDays, TIERS } from '@hoopfed/core';

import { seedLeaderboard } from '../../dev/seed/leaderboard';
import { fillBoxScore } from '../browser/support/boxScore';
import { clickButton, getButton } from '../browser/support/controls';
import { expect, test } from '../browser/support/fixtures';
import { logGame } from '../support/games';
import { createPlayer } from '../support/player';
import { captureScreen } from './captureScreen';

const OPPONENTS = ['Northside', 'Lakeview', 'Central', null, 'Riverside Community College'];
const MADE_FIELD_GOALS = [4, 7, 5, 8, 3, 6, 9, 5, 12, 7, 11, 6, 5, 9];
const UPGRADE_ANIMATION_MS = 1500;

async function logSeason(player) {
  for (const [index, fgm] of MADE_FIELD_GOALS.entries()) {
    await logGame(player, {
      playedOn: addLocalDays('2026-10-10', 7 * index),
      opponent: OPPONENTS[index % OPPONENTS.length],
      fgm,
      pts: 2 * fgm + 6,
      reb: 3 + (index % 4),
      ast: 4 + ((3 * index) % 8),
    });
  }
}

test('the eight Player Cards', async ({ app, backend, page }) => {
  const player = await createPlayer(backend, { xp: 2340 });
  await logGame(player);
  await app.openPath('/card', player);
  await expect(page.getByText('20.0 PPG this season')).toBeVisible();
  await captureScreen(page, 'player-card');

  await clickButton(page, /See all tiers/);
  await captureScreen(page, 'tiers');
  for (const [tier, { name }] of TIERS.entries()) {
    await page.getByRole('radio', { name }).click();
    await page
      .getByRole('dialog')
      .getByRole('img', { name })
      .screenshot({ path: `screenshots/tier-${tier}.png` });
  }
});

test('card upgrade', async ({ app, backend, page }) => {
  const player = await createPlayer(backend, { xp: 7990, level: 'high_school', position: 'SG' });
  await backend.setProfileFields(player.profile.id, { handle: 'SparklingMongoose40' });
  await logGame(player, { tpm: 0, tpa: 0, fgm: 12, pts: 28, reb: 20, ast: 10 });
  await app.openPath('/stats', player);
  await expect(page.getByText('You made Apex')).toBeVisible();
  await page.waitForTimeout(UPGRADE_ANIMATION_MS);
  await captureScreen(page, 'card-upgrade');
  await clickButton(page, 'Keep going');
  await captureScreen(page, 'stat-card-first-game');
});

test('Stat Card', async ({ app, backend, page }) => {
  const player = await createPlayer(backend, { xp: 1990 });
  await logSeason(player);
  await logGame(player, { playedOn: '2026-03-01' });
  await app.openPath('/stats', player);
  await expect(getButton(page, 'Share')).toBeVisible();
  await captureScreen(page, 'stat-card');

  const downloadEvent = page.waitForEvent('download');
  await clickButton(page, 'Share');
  await (await downloadEvent).saveAs('screenshots/stat-card-export.png');

  await getButton(page, /November 21:/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'stat-card-games');
  await clickButton(page, 'Pick a season');
  await captureScreen(page, 'season-picker');
});

test('Game Log', async ({ app, backend, page }) => {
  const player = await createPlayer(backend);
  const event = await player.addEvent({ startsAt: '2027-01-09T00:00:00Z', location: 'Central Gym' });
  await app.openPath(`/games/new?eventId=${event.id}`, player);
  await expect(page.getByText('vs Northside').last()).toBeVisible();
  await captureScreen(page, 'game-log-empty');

  await fillBoxScore(page, { minutes: 31, pts: 22, reb: 5, ast: 8, fgm: 8, fga: 5, tpm: 3, tpa: 7, ftm: 5, fta: 6 });
  await captureScreen(page, 'game-log-error');
  await page.getByLabel('Field goals attempted').fill('15');
  await captureScreen(page, 'game-log-warning');
});

test('empty Stat Card and XP history', async ({ app, backend, page }) => {
  const player = await createPlayer(backend);
  await app.openPath('/card', player);
  await clickButton(page, /^Stat Card/);
  await captureScreen(page, 'stat-card-empty');
  await clickButton(page, 'Back');
  await clickButton(page, /^XP history/);
  await captureScreen(page, 'xp-history-empty');

  await player.logMeal();
  await logGame(player);
  await app.setTime('2027-01-14T13:10:00Z');
  await player.logMeal();
  await page.reload();
  await expect(page.getByText('45 XP', { exact: true }).last()).toBeVisible();
  await captureScreen(page, 'xp-history');
});

test('leaderboard', async ({ app, backend, page }) => {
  await seedLeaderboard(backend.database, 20);
  await app.openPath('/leaderboard', await createPlayer(backend, { xp: 240 }));
  await expect(page.getByText('See where you stand')).toBeVisible();
  await captureScreen(page, 'leaderboard-off');

  const leaderboardUrl = `${backend.url}/leaderboard`;
  await page.route(leaderboardUrl, (route) => (route.request().method() === 'GET' ? route.abort() : route.continue()));
  await page.getByRole('switch').click();
  await expect(getButton(page, 'Try again')).toBeVisible();
  await captureScreen(page, 'leaderboard-offline');

  await page.unroute(leaderboardUrl);
  await clickButton(page, 'Try again');
  await expect(page.getByText('Top 100 by XP')).toBeVisible();
  await captureScreen(page, 'leaderboard');
});

test('locked leaderboard', async ({ app, backend, page }) => {
  await app.openPath('/leaderboard', await createPlayer(backend, { birthDate: '2009-06-01' }));
  await expect(page.getByText('Locked until you’re 18')).toBeVisible();
  await captureScreen(page, 'leaderboard-locked');
});
