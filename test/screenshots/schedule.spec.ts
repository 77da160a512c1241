import { randomUUID } from 'node:crypto';

import { clickButton, getButton } from '../browser/support/controls';
import { expect, test } from '../browser/support/fixtures';
import { createPlayer } from '../support/player';
import { captureScreen } from './captureScreen';

const BOX_SCORE = { minutes: 28, pts: 22, reb: 5, ast: 7, fgm: 8, fga: 15, tpm: 2, tpa: 5, ftm: 4, fta: 4 };

test('an empty Schedule and its forms', async ({ app, backend, page }) => {
  await app.openPath('/schedule', await createPlayer(backend));
  await expect(getButton(page, 'Add my practices')).toBeVisible();
  await captureScreen(page, 'schedule-empty');

  await clickButton(page, 'Add my practices');
  await captureScreen(page, 'event-new');

  await page.getByLabel('Until').fill('2027-01-01');
  await clickButton(page, 'Save');
  await captureScreen(page, 'event-error');

  await page.getByLabel('Until').fill('2027-03-01');
  await clickButton(page, 'Save');
  await clickButton(page, /Practice, Friday/);
  await expect(page.getByRole('status')).toBeHidden();
  await clickButton(page, 'Delete practice');
  await captureScreen(page, 'event-delete-series');
});

test('a full Schedule week', async ({ app, backend, page, context }) => {
  const player = await createPlayer(backend);
  const addGame = (opponent, startsAt, location) =>
    player.addEvent({ opponent, title: `vs ${opponent}`, startsAt, location });
  const { id: eventId, localDate } = await addGame('Lakeview', '2027-01-11T19:00:00-05:00', 'Main gym');
  await addGame('St. Mary’s Preparatory Academy', '2027-01-12T20:30:00-05:00', 'Eastside Recreation Center');
  await addGame('Northside', '2027-01-16T14:00:00-05:00');
  await player.addEvent({
    type: 'practice',
    title: 'Shootaround',
    opponent: null,
    startsAt: '2027-01-14T18:00:00-05:00',
  });
  await player.request('POST', '/games', { ...BOX_SCORE, id: randomUUID(), eventId, playedOn: localDate });
  await app.openPath('/schedule', player);
  await expect(page.getByText('3 games · 1 practice')).toBeVisible();
  await captureScreen(page, 'schedule');

  await context.setOffline(true);
  await expect(page.getByText('You’re offline.')).toBeVisible();
  await captureScreen(page, 'schedule-offline');
});
