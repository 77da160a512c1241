import { DomainError, RATE_LIMITS, type RateLimitName } from '@hoopfed/core';
import { mapValues } from 'es-toolkit';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';

import { hashToken } from '../accounts/sessions';
import type { Database } from '../database/pool';

export interface RateLimiter {
  /** Counts one request by `subject`, and throws `rate_limited` past the limit. */
  countRequest(limitName: RateLimitName, subject: string): Promise<void>;
  /** Reverses one `countRequest`. */
  refundRequest(limitName: RateLimitName, subject: string): Promise<void>;
  resetCount(limitName: RateLimitName, subject: string): Promise<void>;
}

/** Subjects are e-mail and IP addresses, so only their hashes are stored. */
function hashSubject(subject: string): string {
  return hashToken(subject).toString('hex');
}

function createRateLimitError(delayMs: number): DomainError {
  const retryAfterSeconds = Math.ceil(delayMs / 1000);
  return new DomainError('rate_limited', `Too many tries. Try again in ${Math.ceil(retryAfterSeconds / 60)} min.`, {
    retryAfterSeconds,
  });
}

/** Counters are stored in PostgreSQL, so all instances enforce one limit. */
export function createRateLimiter(database: Database): RateLimiter {
  const limiters = mapValues(
    RATE_LIMITS,
    ({ requestCount, windowSeconds }, limitName) =>
      new RateLimiterPostgres({
        storeClient: database,
        storeType: 'pool',
        tableName: 'rate_limits',
        tableCreated: true,
        clearExpiredByTimeout: false,
        keyPrefix: limitName,
        points: requestCount,
        duration: windowSeconds,
      }),
  );

  return {
    async countRequest(limitName, subject) {
      try {
        await limiters[limitName].consume(hashSubject(subject));
      } catch (rejection) {
        throw rejection instanceof RateLimiterRes ? createRateLimitError(rejection.msBeforeNext) : rejection;
      }
    },
    async refundRequest(limitName, subject) {
      await limiters[limitName].reward(hashSubject(subject));
    },
    async resetCount(limitName, subject) {
      await limiters[limitName].delete(hashSubject(subject));
    },
  };
}
