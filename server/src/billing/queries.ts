import type { Instant } from '@hoopfed/core';

import { type Queryable, queryFirstRow } from '../database/pool';
import type { PlayerScope } from '../sync/playerTransaction';
import type { VerifiedPurchase } from './purchaseVerifier';

/** Returns false, and stores nothing, when `purchase` belongs to another profile. */
export async function savePurchase({ database, profileId }: PlayerScope, purchase: VerifiedPurchase): Promise<boolean> {
  const row = await queryFirstRow(
    database,
    `INSERT INTO purchases (id, profile_id, pro_until) VALUES ($1, $2, $3)
     ON CONFLICT (id) DO UPDATE SET pro_until = greatest(purchases.pro_until, EXCLUDED.pro_until)
     WHERE purchases.profile_id = EXCLUDED.profile_id
     RETURNING id`,
    [purchase.purchaseId, profileId, purchase.proUntil],
  );
  return row !== undefined;
}

/** Returns the end of the player's latest paid period, or null without a purchase. */
export async function findPaidUntil({ database, profileId }: PlayerScope): Promise<Instant | null> {
  const row = await queryFirstRow<{ paidUntil: Instant | null }>(
    database,
    'SELECT max(pro_until) AS "paidUntil" FROM purchases WHERE profile_id = $1',
    [profileId],
  );
  return row?.paidUntil ?? null;
}

/** Ignores case and surrounding spaces in `emailOrHandle`. */
export async function findProfileIdByEmailOrHandle(
  database: Queryable,
  emailOrHandle: string,
): Promise<string | undefined> {
  const row = await queryFirstRow<{ id: string }>(
    database,
    `SELECT profiles.id FROM profiles JOIN accounts ON accounts.id = profiles.auth_id
     WHERE lower(trim($1)) IN (accounts.email, lower(profiles.handle))`,
    [emailOrHandle],
  );
  return row?.id;
}
