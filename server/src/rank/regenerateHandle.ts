import type { Profile } from '@hoopfed/core';
import { retry } from 'es-toolkit';
import pg from 'pg';

import type { AppDependencies } from '../dependencies';
import { runPlayerTransaction, updateProfile } from '../sync/playerTransaction';
import { generateHandle } from './handles';

const MAX_RETRY_COUNT = 20;

function isHandleCollision(error: unknown): boolean {
  return error instanceof pg.DatabaseError && error.constraint === 'profiles_handle_key';
}

/** A unique violation aborts its transaction, so each attempt runs in a new one. */
export function regenerateHandle(dependencies: AppDependencies, profileId: string): Promise<Profile> {
  return retry(
    () =>
      runPlayerTransaction(dependencies, profileId, (transaction) =>
        updateProfile(transaction, { handle: generateHandle() }),
      ),
    { retries: MAX_RETRY_COUNT, shouldRetry: isHandleCollision },
  );
}
