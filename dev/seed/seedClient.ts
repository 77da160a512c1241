import { getInstant, type Instant, type LocalDate } from '@hoopfed/core';

import { createSession } from '../../server/src/accounts/sessions';
import { createApp } from '../../server/src/app';
import type { AppDependencies } from '../../server/src/dependencies';
import { createFakePlateReader } from '../server/fakePlateReader';

export interface SeedClient {
  token: string;
  timeZone: string;
  /** Moves the server's clock to a wall-clock time in `timeZone` and returns that instant. */
  setTime(date: LocalDate, time: string): Instant;
  /** Rejects on any error status. */
  post<Reply>(path: string, body: object): Promise<Reply>;
}

/** Calls the real routes in process with a movable clock, so that seeded history obeys every rule. */
export async function createSeedClient(
  dependencies: AppDependencies,
  accountId: string,
  timeZone: string,
): Promise<SeedClient> {
  let now = dependencies.clock.getNow();
  const token = await createSession(dependencies.database, accountId, now);
  const app = createApp({
    ...dependencies,
    clock: { getNow: () => now },
    plateReader: createFakePlateReader(),
    rateLimiter: { ...dependencies.rateLimiter, countRequest: async () => undefined },
  });

  return {
    token,
    timeZone,
    setTime(date, time) {
      now = new Date(getInstant(date, time, timeZone));
      return now.toISOString();
    },
    async post<Reply>(path: string, body: object) {
      const isForm = body instanceof FormData;
      const response = await app.request(path, {
        method: 'POST',
        headers: { Authorization: `Bearer ${token}`, ...(!isForm && { 'Content-Type': 'application/json' }) },
        body: isForm ? body : JSON.stringify(body),
      });
      if (!response.ok) throw new Error(`POST ${path} responded with ${response.status}: ${await response.text()}`);
      return (await response.json()) as Reply;
    },
  };
}
