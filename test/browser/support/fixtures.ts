import { test as baseTest, expect } from '@playwright/test';

import { API_URL_STORAGE_KEY, SESSION_STORAGE_KEY } from '../../../dev/client/storageKeys';
import { startDevServer } from '../../../dev/server/devServer';
import { startRealBackend } from '../../support/realBackend';

/** Chromium logs each 4xx response and offline request. react-native-view-shot warns about its file output on web. */
const EXPECTED_CONSOLE_PATTERN = /^Failed to load resource|^Tmpfile is not implemented for web/;

export const test = baseTest.extend({
  /** The real server on a temporary database, shared by the tests of one worker. */
  backend: [
    // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern here.
    async ({}, provide) => {
      const backend = await startRealBackend();
      const server = await startDevServer(backend.dependencies, { host: '127.0.0.1', port: 0 });
      await provide({ ...backend, url: `http://127.0.0.1:${server.port}` });
      await server.close();
      await backend.close();
    },
    { scope: 'worker' },
  ],

  /** Also fails the test on a console problem or on a request to any other host. */
  app: [
    async ({ page, backend }, provide) => {
      const appUrl = process.env.APP_URL;
      const problems = [];
      page.on('pageerror', (error) => problems.push(error.stack));
      page.on('console', (message) => {
        const isProblem = ['error', 'warning'].includes(message.type());
        if (isProblem && !EXPECTED_CONSOLE_PATTERN.test(message.text())) problems.push(message.text());
      });
      page.on('request', (request) => {
        const isAllowed = [appUrl, backend.url, 'blob:', 'data:'].some((prefix) => request.url().startsWith(prefix));
        if (!isAllowed) problems.push(`Unexpected request to ${request.url()}`);
      });
      backend.resetFakes();

      await provide({
        /** Loads `path` at the server's time. `player`, if given, is signed in on the first load. */
        async openPath(path, player) {
          const initialStorage = {
            [API_URL_STORAGE_KEY]: backend.url,
            ...(player && { [SESSION_STORAGE_KEY]: JSON.stringify(player.session) }),
          };
          await page.addInitScript((entries) => {
            if (localStorage.length === 0) Object.assign(localStorage, entries);
          }, initialStorage);
          await page.clock.setSystemTime(backend.clock.getNow());
          await page.goto(appUrl + path);
        },
        /** Moves the server's and the browser's clocks. */
        async setTime(instant) {
          backend.clock.setTime(instant);
          await page.clock.setSystemTime(backend.clock.getNow());
        },
      });
      expect(problems).toEqual([]);
    },
    { auto: true },
  ],
});

export { expect };
