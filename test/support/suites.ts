import { afterAll, beforeAll, beforeEach, describe } from 'vitest';

import { createMemoryBackend } from '../memoryBackend';
import { startRealBackend } from './realBackend';

/** Returns an object that holds the backend once the suite's `beforeAll` hook has run. */
export function setUpBackend(startBackend = startRealBackend) {
  const backend = {};
  beforeAll(async () => {
    Object.assign(backend, await startBackend());
  });
  beforeEach(() => backend.resetFakes());
  afterAll(() => backend.close());
  return backend;
}

/** Runs `defineTests(backend)` against the real server and against the in-memory backend. */
export function describeContract(title, defineTests) {
  describe(`${title}: real server`, () => defineTests(setUpBackend(startRealBackend)));
  describe(`${title}: in-memory backend`, () => defineTests(setUpBackend(createMemoryBackend)));
}
