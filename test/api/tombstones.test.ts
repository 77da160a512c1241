import { randomUUID } from 'node:crypto';

import { expect, test, vi } from 'vitest';

import { runPlayerTransaction } from '../../server/src/sync/playerTransaction';
import { deleteRecords } from '../../server/src/sync/records';
import { createPlayer } from '../support/player';
import { setUpBackend } from '../support/suites';

const backend = setUpBackend();

async function countLockWaiters() {
  const { rowCount } = await backend.database.query(
    "SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'",
  );
  return rowCount;
}

test('a water entry is refused if its deletion commits while the insert waits for the player’s lock', async () => {
  const player = await createPlayer(backend);
  const id = randomUUID();
  let reply;
  await runPlayerTransaction(backend.dependencies, player.profile.id, async (transaction) => {
    await deleteRecords(transaction, 'hydrationEntries', [id]);
    reply = player.logWater({ id });
    await vi.waitUntil(countLockWaiters, { timeout: 30_000 });
  });
  expect((await reply).status).toBe(410);
});
