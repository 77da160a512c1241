import { LEADERBOARD_SIZE, type LeaderboardRow } from '@hoopfed/core';

import { type Queryable, queryRows } from '../database/pool';

/** Orders by XP, then by the older profile. Only a player outside the top rows needs the count. */
export function listLeaderboardRows(database: Queryable, profileId: string): Promise<LeaderboardRow[]> {
  return queryRows<LeaderboardRow>(
    database,
    `WITH top_entries AS (
       SELECT profile_id, row_number() OVER (ORDER BY xp DESC, profile_created_at, profile_id) AS place
       FROM leaderboard_entries
       ORDER BY xp DESC, profile_created_at, profile_id
       LIMIT ${LEADERBOARD_SIZE}
     ), own_entry AS (
       SELECT own.profile_id, 1 + (
         SELECT count(*) FROM leaderboard_entries AS other
         WHERE other.xp > own.xp
            OR (other.xp = own.xp
                AND (other.profile_created_at, other.profile_id) < (own.profile_created_at, own.profile_id))
       ) AS place
       FROM leaderboard_entries AS own
       WHERE own.profile_id = $1 AND own.profile_id NOT IN (SELECT profile_id FROM top_entries)
     )
     SELECT place, handle, tier, profile_id = $1 AS "isYou"
     FROM (TABLE top_entries UNION ALL TABLE own_entry) AS entries
     JOIN profiles ON profiles.id = profile_id
     ORDER BY place`,
    [profileId],
  );
}
