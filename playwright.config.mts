import { defineConfig } from '@playwright/test';

import { BROWSER_CONFIG } from './test/browser/support/config';

export default defineConfig({ ...BROWSER_CONFIG, testDir: 'test/browser' });
