import { buildHydrationEntry, type LocalDate } from '@hoopfed/core';
import { sortBy } from 'es-toolkit';

import type { PlayerStore } from '../playerStore';
import { selectRecordsBetween } from '../selectors';

export function logWater(store: PlayerStore, ml: number, id = store.services.createId()): Promise<void> {
  const { clock } = store.services;
  const input = { id, at: clock.getNow().toISOString(), timeZone: clock.getTimeZone(), ml };
  return store.enqueueWrite({
    request: { method: 'POST', path: '/hydration', body: input },
    recordKey: id,
    changes: [{ type: 'insert', kind: 'hydrationEntries', record: buildHydrationEntry(input, store.getProfile().id) }],
    label: 'Water',
  });
}

export function deleteWaterEntry(store: PlayerStore, id: string): Promise<void> {
  return store.enqueueWrite({
    request: { method: 'DELETE', path: `/hydration/${id}` },
    recordKey: id,
    changes: [{ type: 'delete', kind: 'hydrationEntries', id }],
    label: 'Undo water',
  });
}

/** Deletes the most recent entry of `date`, if there is one. */
export async function undoLastWaterEntry(store: PlayerStore, date: LocalDate): Promise<void> {
  const entries = selectRecordsBetween('hydrationEntries', store.getRecords().hydrationEntries, date, date);
  const lastEntry = sortBy(entries, ['at']).at(-1);
  if (lastEntry) await deleteWaterEntry(store, lastEntry.id);
}
