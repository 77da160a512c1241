import { clickButton } from '../browser/support/controls';
import { expect, test } from '../browser/support/fixtures';
import { createPlayer } from '../support/player';
import { captureScreen } from './captureScreen';

test('restore in progress', async ({ app, page, backend }) => {
  await page.route('**/sync?*', () => {});
  await app.openPath('/', await createPlayer(backend));
  await expect(page.getByText('Getting your season ready')).toBeVisible();
  await captureScreen(page, 'restore');
});

test('restore without a connection', async ({ app, page, backend }) => {
  await page.route('**/sync?*', (route) => route.abort());
  await app.openPath('/', await createPlayer(backend));
  await expect(page.getByText('Couldn’t load your account')).toBeVisible();
  await captureScreen(page, 'restore-offline');
});

test('a rejected write', async ({ app, page, backend }) => {
  const json = { code: 'invalid_request', message: 'Enter an amount up to 5,000 ml (169 fl oz).' };
  await page.route('**/hydration', (route) => route.fulfill({ status: 400, json }));
  await app.openPath('/', await createPlayer(backend));
  await clickButton(page, '+250 ml');
  await clickButton(page, 'Review');
  await expect(page.getByText(json.message)).toBeVisible();
  await captureScreen(page, 'sync-issues');
});
