import { generateEmail, getMailedCode, PASSWORD } from '../api/accounts/authClient';
import { createPlayer } from '../support/player';
import { clickButton, fillTextbox, getButton } from './support/controls';
import { expect, test } from './support/fixtures';

async function dropResponse(route) {
  await route.fetch();
  await route.abort();
}

test('sign-up continues after the response to a correct code is lost', async ({ app, backend, page }) => {
  await page.route(`${backend.url}/auth/verify`, dropResponse, { times: 1 });
  await app.openPath('/sign-up');
  await fillTextbox(page, 'Email', generateEmail());
  await fillTextbox(page, 'Password', PASSWORD);
  await clickButton(page, 'Send my code');
  await expect(page.getByText('Check your email')).toBeVisible();
  await fillTextbox(page, '6-digit code', getMailedCode(backend));
  await expect(page.getByText('Can’t reach Hoopfed.')).toBeVisible();

  await clickButton(page, 'Confirm');
  await expect(page.getByLabel('Birth date')).toBeVisible();
});

test('Pro starts without a tap after the purchase request is dropped', async ({ app, backend, page }) => {
  await page.route(`${backend.url}/purchases`, (route) => route.abort());
  await app.openPath('/train', await createPlayer(backend));
  await clickButton(page, 'See Pro plans');
  await clickButton(page, /^Subscribe/);
  await expect(page.getByText('The store has your purchase.')).toBeVisible();

  await page.unroute(`${backend.url}/purchases`);
  await expect(getButton(page, 'Set up my week')).toBeVisible();
});
