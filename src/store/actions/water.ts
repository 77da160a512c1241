import {
  buildHydrationEntry,
  getInstant,
  getLocalDate,
  type HydrationEntry,
  type Instant,
  type LocalDate,
} from '@hoopfed/core';
import { addMilliseconds } from 'date-fns';
import { sortBy } from 'es-toolkit';

import type { PlayerStore } from '../playerStore';
import { selectRecordsBetween } from '../selectors';

interface WaterOptions {
  id?: string;
  /** Defaults to today. */
  date?: LocalDate;
}

const BACKDATED_ENTRY_TIME = '23:59';

function listDayEntries(store: PlayerStore, date: LocalDate): HydrationEntry[] {
  return selectRecordsBetween('hydrationEntries', store.getRecords().hydrationEntries, date, date);
}

/** Entries for an earlier `date` go in its last minute, 1 ms apart, so that undo removes the latest one. */
function getEntryInstant(store: PlayerStore, date: LocalDate | undefined): Instant {
  const now = store.services.clock.getNow();
  const timeZone = store.services.clock.getTimeZone();
  if (date === undefined || date === getLocalDate(now, timeZone)) return now.toISOString();
  const lastMinuteStart = getInstant(date, BACKDATED_ENTRY_TIME, timeZone);
  return addMilliseconds(lastMinuteStart, listDayEntries(store, date).length).toISOString();
}

export function logWater(
  store: PlayerStore,
  ml: number,
  { id = store.services.createId(), date }: WaterOptions = {},
): Promise<void> {
  const input = { id, at: getEntryInstant(store, date), timeZone: store.services.clock.getTimeZone(), ml };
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
  const lastEntry = sortBy(listDayEntries(store, date), ['at']).at(-1);
  if (lastEntry) await deleteWaterEntry(store, lastEntry.id);
}
