import { defineConfig } from '@playwright/test';

import { BROWSER_CONFIG } from '../browser/support/config';

export default defineConfig({ ...BROWSER_CONFIG, testDir: '.' });
