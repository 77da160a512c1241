import { fileURLToPath } from 'node:url';

import { findChromiumPath } from '../../../dev/chromium';
import { TEST_TIME_ZONE } from '../../support/fakes';

export const BROWSER_CONFIG = {
  testMatch: '**/*.spec.ts',
  globalSetup: fileURLToPath(new URL('globalSetup.ts', import.meta.url)),
  timeout: 180_000,
  expect: { timeout: 30_000 },
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'en-US',
    timezoneId: TEST_TIME_ZONE,
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromiumPath() },
  },
};
