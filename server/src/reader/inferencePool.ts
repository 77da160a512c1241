import { DomainError } from '@hoopfed/core';
import { Piscina } from 'piscina';

import type { PlatePrediction } from './plateModel';

const MAX_PENDING_SCANS_PER_WORKER = 16;
const BUSY_RETRY_SECONDS = 5;
const FAILURE_RETRY_SECONDS = 30;

interface InferencePoolOptions {
  workerUrl: URL;
  workerCount: number;
  onFailure: (error: unknown) => void;
}

interface InferencePool {
  /** Rejects with an `unavailable` DomainError when the queue is full or the worker fails. */
  predictPlate(photo: Uint8Array): Promise<PlatePrediction>;
  close(): Promise<void>;
}

/** Piscina replaces a worker that crashes or exits. */
export function createInferencePool({ workerUrl, workerCount, onFailure }: InferencePoolOptions): InferencePool {
  const pool = new Piscina<Uint8Array, PlatePrediction>({
    filename: workerUrl.href,
    minThreads: workerCount,
    maxThreads: workerCount,
    // The worker registers its own TypeScript loader, which conflicts with one inherited from the command line.
    execArgv: [],
  });
  pool.on('error', onFailure);
  let pendingCount = 0;

  async function predictPlate(photo: Uint8Array): Promise<PlatePrediction> {
    if (pendingCount >= MAX_PENDING_SCANS_PER_WORKER * workerCount) {
      throw new DomainError('unavailable', 'The scanner is busy. Try again in a few seconds.', {
        retryAfterSeconds: BUSY_RETRY_SECONDS,
      });
    }
    pendingCount += 1;
    try {
      return await pool.run(photo);
    } catch (error) {
      onFailure(error);
      throw new DomainError('unavailable', 'The scanner is down right now. Try again soon or add items manually.', {
        retryAfterSeconds: FAILURE_RETRY_SECONDS,
      });
    } finally {
      pendingCount -= 1;
    }
  }

  return { predictPlate, close: () => pool.close() };
}
