import { logGame } from '../support/games';
import { createPlayer, getPlatePhoto } from '../support/player';
import { clickButton, getButton, getTab } from './support/controls';
import { expect, test } from './support/fixtures';
import { pickPhoto } from './support/scan';

/** Several times the delay after which a due upgrade starts. */
const UPGRADE_TIMEOUT_MS = 2500;

const getUpgrade = (page) => page.getByRole('dialog', { name: 'Card upgrade' });
const getOwnRow = (page) => page.getByRole('group', { name: /^You, number/ });

async function expectNoUpgrade(page) {
  await page.waitForTimeout(UPGRADE_TIMEOUT_MS);
  await expect(getUpgrade(page)).toBeHidden();
}

test('check 7: a 17-year-old has a disabled toggle and no list', async ({ app, backend, page }) => {
  await (await createPlayer(backend)).request('PUT', '/leaderboard', { optIn: true });
  await app.openPath('/card', await createPlayer(backend, { birthDate: '2009-06-01' }));
  await clickButton(page, /^Leaderboard/);
  await expect(page.getByText('Locked until you’re 18')).toBeVisible();
  await expect(page.getByRole('switch')).toBeDisabled();
  await expect(page.getByRole('group', { name: /number \d/i })).toHaveCount(0);
});

test('check 8: an adult who opts in is listed by the generated handle', async ({ app, backend, page }) => {
  const player = await createPlayer(backend);
  await app.openPath('/leaderboard', player);
  await expect(page.getByRole('switch')).not.toBeChecked();
  await page.getByRole('switch').click();
  await expect(getOwnRow(page)).toContainText(player.profile.handle);
  await expect(page.locator('body')).not.toContainText(player.session.email.split('@')[0]);
});

test('a new handle replaces the old one on the leaderboard', async ({ app, backend, page }) => {
  const player = await createPlayer(backend);
  await player.request('PUT', '/leaderboard', { optIn: true });
  await app.openPath('/leaderboard', player);
  await clickButton(page, 'New handle');
  await clickButton(page, 'Get a new handle');
  await expect(getOwnRow(page)).not.toContainText(player.profile.handle);
  await expect(getOwnRow(page)).toContainText((await player.pullAll()).profile.handle);
});

test('check 10: a meal at 195 XP makes Prospect, and the upgrade plays once', async ({ app, backend, page }) => {
  await app.openPath('/', await createPlayer(backend, { xp: 195 }));
  await clickButton(page, 'Scan');
  await pickPhoto(page, await getPlatePhoto());
  await expect(getButton(page, 'Why this score')).toBeVisible();
  await clickButton(page, 'Done');
  await expect(getUpgrade(page)).toContainText('You made Prospect');
  await clickButton(page, 'Keep going');

  await page.reload();
  await getTab(page, 'Card').click();
  await expect(page.getByRole('img', { name: /^Prospect card.*205 XP$/ })).toBeVisible();
  await expectNoUpgrade(page);
});

test('an upgrade is deferred until an open form closes', async ({ app, backend, page }) => {
  const player = await createPlayer(backend, { xp: 195 });
  await logGame(player);
  await app.openPath('/games/new', player);
  await expect(getButton(page, /^Save game/)).toBeVisible();
  await expectNoUpgrade(page);
  await clickButton(page, 'Back');
  await expect(getUpgrade(page)).toBeVisible();
});

test('an upgrade is deferred until an open sheet closes', async ({ app, backend, page }) => {
  const player = await createPlayer(backend, { xp: 195 });
  await app.openPath('/card', player);
  await clickButton(page, /See all tiers/);
  await logGame(player);
  await page.clock.fastForward('01:00');
  await expect(page.getByRole('radio', { name: 'Prospect, 200 XP, earned' })).toBeVisible();
  await expectNoUpgrade(page);
  await clickButton(page, 'Close');
  await expect(getUpgrade(page)).toBeVisible();
});
