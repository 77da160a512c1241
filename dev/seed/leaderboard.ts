import { TIERS } from '@hoopfed/core';

import { HANDLE_ADJECTIVES, HANDLE_NOUNS } from '../../server/data/handleWords';
import type { Database } from '../../server/src/database/pool';

/**
 * Inserts `playerCount` opted-in players with 10 to 12,000 XP, most of them in the low tiers. A player with 0 XP who
 * opts in afterwards is last. Seeded handles end in 00 to 09 up to 240,000 players, which generated handles never do.
 * Call it once per database.
 */
export async function seedLeaderboard(database: Database, playerCount: number): Promise<void> {
  await database.query(
    `WITH players AS (
       SELECT gen_random_uuid() AS account_id,
              timestamptz '2026-01-01 00:00Z' + index * interval '1 minute' AS created_at,
              10 + 5 * floor(2398 * ((index::bigint * 7919 % 10007) / 10007.0) ^ 4)::integer AS xp,
              adjectives[1 + index % cardinality(adjectives)]
                || nouns[1 + (index / cardinality(adjectives) + 37 * (index % cardinality(adjectives))) % cardinality(nouns)]
                || to_char(index / (cardinality(adjectives) * cardinality(nouns)), 'FM00') AS handle
       FROM generate_series(0, $1 - 1) AS index, (SELECT $2::text[] AS adjectives, $3::text[] AS nouns) AS words
     ), inserted_accounts AS (
       INSERT INTO accounts (id, created_at) SELECT account_id, created_at FROM players
     )
     INSERT INTO profiles (
       id, auth_id, position, level, height_cm, weight_kg, birth_date, training_days, goals, dietary_needs, units,
       time_zone, reminders_enabled, archetype, handle, leaderboard_opt_in, xp, tier, celebrated_tier,
       disclaimer_accepted_at, created_at
     )
     SELECT gen_random_uuid(), account_id, 'PG', 'college', 188, 82, '2000-01-01', '{0,2,4}', '{skills}', '{}', 'metric',
            'America/New_York', true, 'Floor General', handle, true, xp, width_bucket(xp, $4::integer[]) - 1, 0,
            created_at, created_at
     FROM players`,
    [playerCount, HANDLE_ADJECTIVES, HANDLE_NOUNS, TIERS.map((tier) => tier.minimumXp)],
  );
  await database.query('ANALYZE accounts, profiles, leaderboard_entries');
}
