import { range } from 'es-toolkit';
import { beforeAll, expect, test, vi } from 'vitest';

import { seedLeaderboard } from '../../dev/seed/leaderboard';
import { generateHandle } from '../../server/src/rank/handles';
import { createPlayer } from '../support/player';
import { setUpBackend } from '../support/suites';

vi.mock('../../server/src/rank/handles', { spy: true });

const SEEDED_PLAYER_COUNT = 150;
const backend = setUpBackend();

beforeAll(() => seedLeaderboard(backend.database, SEEDED_PLAYER_COUNT));

async function createListedPlayer() {
  const player = await createPlayer(backend);
  await player.request('PUT', '/leaderboard', { optIn: true });
  return player;
}

test('a player outside the top 100 gets their own row after it, behind an older profile with equal XP', async () => {
  backend.clock.setTime('2026-06-01T00:00:00Z');
  await createListedPlayer();
  backend.clock.advanceTime(1000);
  const { rows } = (await (await createListedPlayer()).request('GET', '/leaderboard')).body;
  expect(rows.map((row) => [row.place, row.isYou])).toEqual([
    ...range(1, 101).map((place) => [place, false]),
    [SEEDED_PLAYER_COUNT + 2, true],
  ]);
});

test('a write that earns no XP does not rewrite the leaderboard entry', async () => {
  const player = await createListedPlayer();
  const getRowVersion = async () =>
    (await backend.database.query('SELECT xmin FROM leaderboard_entries WHERE profile_id = $1', [player.profile.id]))
      .rows[0].xmin;
  const initialVersion = await getRowVersion();
  await player.logWater();
  await player.request('PATCH', '/profile', { weightKg: 85 });
  expect(await getRowVersion()).toBe(initialVersion);
});

test('a generated handle that is taken is replaced by another', async () => {
  const [owner, player] = [await createPlayer(backend), await createPlayer(backend)];
  vi.mocked(generateHandle).mockReturnValueOnce(owner.profile.handle).mockReturnValueOnce('SwiftFalcon42');
  expect((await player.request('POST', '/rank/handle')).body.handle).toBe('SwiftFalcon42');
});
