import { clickButton, getButton } from '../browser/support/controls';
import { expect, test } from '../browser/support/fixtures';
import { TEST_START_TIME } from '../support/fakes';
import { createPlayer } from '../support/player';
import { buildPlan, completeDrills, createPlayerWithPlan, NEXT_MONDAY_NOON } from '../support/training';
import { captureScreen } from './captureScreen';

const MONDAY_NOON = '2027-01-11T17:00:00.000Z';
const FRIDAY_EVENING = '2027-01-16T00:00:00.000Z';

/** A week with a Friday game, Monday's session finished and Wednesday's session started. */
async function createStartedWeek(backend) {
  backend.clock.setTime(MONDAY_NOON);
  const player = await createPlayer(backend, { isPro: true, xp: 1000 });
  await player.addEvent({ startsAt: FRIDAY_EVENING });
  const { drills } = (await buildPlan(player)).body;
  backend.clock.setTime(TEST_START_TIME);
  await completeDrills(
    player,
    drills.filter(({ dayIndex, order }) => dayIndex === 0 || (dayIndex === 2 && order === 0)),
  );
  return player;
}

test('the preview, the paywall and the setup', async ({ app, page, backend, context }) => {
  await app.openPath('/train', await createPlayer(backend));
  await expect(page.getByText('Sample week')).toBeVisible();
  await captureScreen(page, 'train-preview');
  await clickButton(page, 'See Pro plans');
  await captureScreen(page, 'paywall');
  await page.evaluate(() => globalThis.fakeBilling.setOutcome('failed'));
  await clickButton(page, /^Subscribe/);
  await captureScreen(page, 'paywall-failed');
  await page.evaluate(() => globalThis.fakeBilling.setOutcome('purchased'));
  await clickButton(page, /^Subscribe/);
  await expect(page.getByText('Let’s plan your week')).toBeVisible();
  await captureScreen(page, 'train-empty');
  await clickButton(page, 'Set up my week');
  await captureScreen(page, 'train-setup');
  await context.setOffline(true);
  await clickButton(page, 'Build my week');
  await captureScreen(page, 'train-setup-offline');
  await context.setOffline(false);
  const pendingRoutes = [];
  await page.route('**/plans/train', (route) => pendingRoutes.push(route));
  await page.getByRole('radio', { name: '6', exact: true }).click();
  await clickButton(page, 'Build my week');
  await captureScreen(page, 'train-building');
  await pendingRoutes[0].continue();
  await expect(getButton(page, 'Plan next week')).toBeVisible();
  await captureScreen(page, 'train-short-week');
});

test('the week', async ({ app, page, backend }) => {
  const player = await createStartedWeek(backend);
  await app.openPath('/train', player);
  await expect(getButton(page, 'Continue session')).toBeVisible();
  await captureScreen(page, 'train');
  await clickButton(page, 'Move this session');
  await captureScreen(page, 'train-move');
  await clickButton(page, 'Close');
  await page.getByRole('radio', { name: /^Friday/ }).click();
  await captureScreen(page, 'train-game-day');

  await backend.setProfileFields(player.profile.id, { proUntil: NEXT_MONDAY_NOON });
  await app.setTime(NEXT_MONDAY_NOON);
  await page.reload();
  await clickButton(page, 'Previous week');
  await expect(page.getByText('Your Pro has ended')).toBeVisible();
  await captureScreen(page, 'train-lapsed');
});

test('a drill', async ({ app, page, backend }) => {
  const { player, plan } = await createPlayerWithPlan(backend);
  const drill = plan.drills.find(({ diagram }) => diagram?.paths.some((path) => path.kind === 'dribble'));
  await app.openPath(`/training/drills/${drill.id}`, player);
  await expect(page.getByRole('img', { name: /^Body map/ })).toBeVisible();
  await captureScreen(page, 'drill');
  await clickButton(page, 'Show female figure');
  await page.getByText(drill.mistake).scrollIntoViewIfNeeded();
  await captureScreen(page, 'drill-coaching');
  await clickButton(page, 'Swap this drill');
  await captureScreen(page, 'drill-swap');
});

test('a guided session', async ({ app, page, backend }) => {
  const { player, plan } = await createPlayerWithPlan(backend, {}, { xp: 1000 });
  const drill = plan.drills.find(({ reps, sets, restSeconds }) => reps !== null && sets > 1 && restSeconds >= 30);
  await completeDrills(
    player,
    plan.drills.filter((other) => other.dayIndex === drill.dayIndex && other !== drill),
  );
  await app.openPath(`/training/sessions/${drill.localDate}`, player);
  await expect(page.getByRole('heading', { name: drill.name })).toBeVisible();
  await captureScreen(page, 'session-drill');
  await clickButton(page, 'Start drill');
  await captureScreen(page, 'session-work');
  await clickButton(page, 'Set done');
  await captureScreen(page, 'session-rest');
  await clickButton(page, 'Skip this drill');
  await captureScreen(page, 'session-summary');
});
