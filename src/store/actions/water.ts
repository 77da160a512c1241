import { buildHydrationEntry } from '@hoopfed/core';

import type { PlayerStore } from '../playerStore';

export function logWater(store: PlayerStore, ml: number): Promise<void> {
  const { clock, createId } = store.services;
  const input = { id: createId(), at: clock.getNow().toISOString(), timeZone: clock.getTimeZone(), ml };
  return store.enqueueWrite({
    request: { method: 'POST', path: '/hydration', body: input },
    recordKey: input.id,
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
