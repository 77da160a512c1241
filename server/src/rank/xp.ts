import { buildXpEvent, getTier, type XpSource } from '@hoopfed/core';

import { type PlayerTransaction, updateProfile } from '../sync/playerTransaction';
import { deleteRecords, listRecords, saveRecords } from '../sync/records';

async function addXp(transaction: PlayerTransaction, points: number): Promise<void> {
  const xp = transaction.profile.xp + points;
  await updateProfile(transaction, { xp, tier: getTier(xp) });
}

/** Does nothing if `sourceId` already has an award. */
export async function awardXp(transaction: PlayerTransaction, source: XpSource, sourceId: string): Promise<void> {
  const [existingEvent] = await listRecords(transaction, 'xpEvents', 'id = $2', [sourceId]);
  if (existingEvent) return;
  const event = buildXpEvent(source, sourceId, transaction.profileId, transaction.now);
  await saveRecords(transaction, 'xpEvents', [event]);
  await addXp(transaction, event.points);
}

/** Does nothing if `sourceId` has no award from `source`. */
export async function revokeXp(transaction: PlayerTransaction, source: XpSource, sourceId: string): Promise<void> {
  const [event] = await listRecords(transaction, 'xpEvents', 'id = $2 AND source = $3', [sourceId, source]);
  if (!event) return;
  await deleteRecords(transaction, 'xpEvents', [event.id]);
  await addXp(transaction, -event.points);
}
