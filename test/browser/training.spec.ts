import { addLocalDays } from '@hoopfed/core';

import { createPlayer } from '../support/player';
import { createPlayerWithPlan } from '../support/training';
import { clickButton, getButton } from './support/controls';
import { expect, test } from './support/fixtures';

function getDrillRow(page, { name }) {
  return page.getByText(name, { exact: true });
}

async function getServerXp(player) {
  return (await player.pullAll()).profile.xp;
}

test('check 9: a free player subscribes, builds a week and earns 15 XP once for a drill', async ({
  app,
  page,
  backend,
}) => {
  const player = await createPlayer(backend);
  await app.openPath('/train', player);
  await clickButton(page, 'See Pro plans');
  await page.getByRole('radio', { name: 'Yearly, $59.99 a year' }).click();
  await clickButton(page, 'Subscribe · $59.99 a year');
  await clickButton(page, 'Set up my week');
  await page.getByRole('radio', { name: 'Handling' }).click();
  await clickButton(page, 'Build my week');
  await expect(getButton(page, 'Start session')).toBeVisible();

  const drill = (await player.pullAll()).drills.find(({ dayIndex, order }) => dayIndex === 2 && order === 0);
  await getDrillRow(page, drill).click();
  await getButton(page, 'Complete · +15 XP').dblclick();
  await expect(page.getByText('Completed Wed, Jan 13 · +15 XP')).toBeVisible();
  await expect.poll(() => getServerXp(player)).toBe(15);
  expect((await player.pullAll()).drills.find(({ id }) => id === drill.id).completedAt).not.toBeNull();

  await player.request('POST', `/drills/${drill.id}/complete`);
  expect(await getServerXp(player)).toBe(15);
});

for (const [outcome, expectedMessage] of [
  ['cancelled', 'Purchase canceled. You weren’t charged.'],
  ['failed', 'The store couldn’t finish that.'],
]) {
  test(`a ${outcome} purchase is reported and leaves the player free`, async ({ app, page, backend }) => {
    const player = await createPlayer(backend);
    await app.openPath('/paywall', player);
    await expect(page.getByText('Renews automatically at $9.99 a month')).toBeVisible();
    await page.evaluate((value) => globalThis.fakeBilling.setOutcome(value), outcome);
    await clickButton(page, /^Subscribe/);
    await expect(page.getByText(expectedMessage)).toBeVisible();
    expect((await player.pullAll()).profile.isPro).toBe(false);
  });
}

test('a drill completed offline syncs on reconnect', async ({ app, page, backend, context }) => {
  const { player, plan } = await createPlayerWithPlan(backend);
  const [drill] = plan.drills;
  await app.openPath('/train', player);
  await expect(getDrillRow(page, drill)).toBeVisible();
  await context.setOffline(true);
  await getDrillRow(page, drill).click();
  await clickButton(page, 'Complete · +15 XP');
  await expect(page.getByText(/^Completed Wed/)).toBeVisible();
  expect(await getServerXp(player)).toBe(0);

  await context.setOffline(false);
  await expect.poll(() => getServerXp(player)).toBe(15);
});

test('building offline shows the banner and keeps the answers', async ({ app, page, backend, context }) => {
  await app.openPath('/training/setup', await createPlayer(backend, { isPro: true }));
  await page.getByRole('radio', { name: 'Defense' }).click();
  await context.setOffline(true);
  await clickButton(page, 'Build my week');
  await expect(page.getByText('You’re offline. Connect to build your week.')).toBeVisible();
  await expect(page.getByRole('radio', { name: 'Defense' })).toBeChecked();
});

test('a game added beside a session prompts a rebuild that clears the conflict', async ({ app, page, backend }) => {
  const { player, plan } = await createPlayerWithPlan(backend);
  const { dayIndex } = plan.sessions.find(({ intensity }) => intensity !== 'light');
  await player.addEvent({ startsAt: `${addLocalDays(plan.weekStart, dayIndex + 1)}T19:00:00-05:00` });
  await app.openPath('/train', player);
  await clickButton(page, 'Rebuild');
  await clickButton(page, /build my week/i);
  await expect(getButton(page, 'Change my plan')).toBeVisible();
  await expect(page.getByText('is now close to a game')).toBeHidden();
});

test('Timer: a set keeps its remaining time across a restart of the app', async ({ app, page, backend }) => {
  const { player, plan } = await createPlayerWithPlan(backend, { focus: 'handling' });
  const drill = plan.drills.find(({ seconds }) => seconds >= 30 && seconds <= 60);
  const startTimeMs = backend.clock.getNow().getTime();
  await app.openPath(`/training/drills/${drill.id}`, player);
  await page.clock.setFixedTime(startTimeMs);
  await clickButton(page, 'Timer');
  await clickButton(page, 'Start now');
  await expect(page.getByRole('timer')).toHaveAccessibleName(/^Work/);

  await page.clock.setFixedTime(startTimeMs + 20_000);
  await page.reload();
  await expect(page.getByRole('timer')).toContainText(`0:${drill.seconds - 20}`);
});

test('a guided session ends in a summary that counts no skipped drill', async ({ app, page, backend }) => {
  const { player, plan } = await createPlayerWithPlan(backend, { sessionMin: 30 });
  const [firstDrill, ...skippedDrills] = plan.drills.filter((drill) => drill.dayIndex === 2);
  await app.openPath('/train', player);
  await page.clock.setFixedTime(backend.clock.getNow());
  await clickButton(page, 'Start session');
  await clickButton(page, 'Start drill');
  const completeButton = getButton(page, 'Complete · +15 XP');
  while (!(await completeButton.isVisible())) {
    const timerText = await page.getByRole('timer').textContent();
    await clickButton(page, /^(Start now|Set done|Skip rest)$/);
    await expect(page.getByRole('timer')).not.toHaveText(timerText);
  }
  await completeButton.click();
  for (const { name } of skippedDrills) {
    await expect(page.getByRole('heading', { name, exact: true })).toBeVisible();
    await clickButton(page, 'Skip this drill');
  }

  await expect(page.getByRole('group', { name: `Minutes ${firstDrill.minutes}` })).toBeVisible();
  await expect.poll(() => getServerXp(player)).toBe(15);
});
