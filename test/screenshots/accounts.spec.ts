import { generateEmail, getMailedCode, getWrongCode, PASSWORD } from '../api/accounts/authClient';
import { fillBodyStep } from '../browser/support/bodyStep';
import { clickButton, fillTextbox, getButton } from '../browser/support/controls';
import { expect, test } from '../browser/support/fixtures';
import { createPlayer } from '../support/player';
import { captureScreen } from './captureScreen';

test('welcome and sign-up', async ({ app, backend, page }) => {
  await app.openPath('/');
  await expect(getButton(page, 'Sign up with email')).toBeVisible();
  await captureScreen(page, 'welcome');
  await clickButton(page, 'Sign up with email');
  await clickButton(page, 'Send my code');
  await captureScreen(page, 'sign-up-errors');
  await fillTextbox(page, 'Email', generateEmail());
  await fillTextbox(page, 'Password', PASSWORD);
  await clickButton(page, 'Send my code');
  await expect(page.getByText('Check your email')).toBeVisible();
  await fillTextbox(page, '6-digit code', getWrongCode(getMailedCode(backend)));
  await expect(page.getByText('That code is wrong')).toBeVisible();
  await captureScreen(page, 'sign-up-code');
});

test('sign-in and password reset', async ({ app, backend, page }) => {
  const player = await createPlayer(backend);
  await player.request('POST', '/auth/logout');
  await app.openPath('/', player);
  await expect(page.getByText('Welcome back')).toBeVisible();
  await captureScreen(page, 'sign-in-expired');
  await clickButton(page, 'Forgot password?');
  await page.route('**/auth/reset', (route) => route.abort(), { times: 1 });
  await clickButton(page, 'Send my code');
  await expect(page.getByText('Can’t reach Hoopfed')).toBeVisible();
  await captureScreen(page, 'reset-offline');
  await clickButton(page, 'Send my code');
  await expect(page.getByText('Check your email')).toBeVisible();
  await captureScreen(page, 'reset-code');
});

test('onboarding', async ({ app, backend, page }) => {
  await app.openPath('/', { session: await backend.createAccount() });
  await clickButton(page, 'Continue');
  await captureScreen(page, 'onboarding-1-errors');
  await fillBodyStep(page);
  await clickButton(page, 'Continue');
  await captureScreen(page, 'onboarding-1-age');
  await clickButton(page, 'Yes, I’m 21');
  await page.getByRole('radio', { name: 'Shooting guard' }).click();
  await captureScreen(page, 'onboarding-2');
  await clickButton(page, 'Continue');
  await page.getByRole('radio', { name: 'College' }).click();
  await captureScreen(page, 'onboarding-3');
  await clickButton(page, 'Continue');
  await page.getByRole('checkbox', { name: 'Mon' }).click();
  await page.getByRole('checkbox', { name: 'Nut allergy' }).click();
  await captureScreen(page, 'onboarding-4');
  await clickButton(page, 'Continue');
  await captureScreen(page, 'onboarding-4-error');
  await page.getByRole('radio', { name: 'Get more explosive' }).click();
  await clickButton(page, 'Continue');
  await captureScreen(page, 'onboarding-5');
});

test('settings', async ({ app, backend, page }) => {
  await app.openPath('/settings', await createPlayer(backend, { isPro: true, xp: 2340, units: 'imperial' }));
  await expect(page.getByText('Hoopfed Pro', { exact: true })).toBeVisible();
  await captureScreen(page, 'settings');
  await clickButton(page, /Delete account/);
  await captureScreen(page, 'settings-delete');
  await clickButton(page, 'Keep my account');
  await getButton(page, /Delete account/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'settings-scrolled');
});

test('settings pages', async ({ app, backend, page }) => {
  await app.openPath('/settings', await createPlayer(backend));
  const titlesByName = {
    profile: 'Edit profile',
    privacy: 'Privacy',
    disclaimers: 'Disclaimers',
    credits: 'Data credits',
  };
  for (const [name, title] of Object.entries(titlesByName)) {
    await clickButton(page, title);
    await captureScreen(page, `settings-${name}`);
    await clickButton(page, 'Back');
  }
});
