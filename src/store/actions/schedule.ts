import {
  applyEventEdit,
  buildEventBatches,
  buildScheduleEvent,
  type EventDetails,
  type EventFormValues,
  type EventInput,
  getLocalDate,
  type LocalDate,
  type ScheduleEvent,
} from '@hoopfed/core';
import { sortBy } from 'es-toolkit';

import { formatDate } from '../../format';
import type { RecordChange } from '../outbox';
import type { PlayerStore } from '../playerStore';
import { mergeRecords } from '../recordSet';
import { buildRescoreChanges } from './rescoring';

/** All events of a series share a key, so that its writes are sent in order. */
function getRecordKey(event: ScheduleEvent): string {
  return event.seriesId ?? event.id;
}

function describeEvents([firstEvent, ...laterEvents]: readonly ScheduleEvent[]): string {
  const description = `${firstEvent.title} on ${formatDate(firstEvent.localDate)}`;
  return laterEvents.length > 0 ? `${description} and ${laterEvents.length} more` : description;
}

function saveEvents(store: PlayerStore, method: 'POST' | 'PUT', inputs: EventInput[]): Promise<void> {
  const profile = store.getProfile();
  const now = store.services.clock.getNow();
  const events = inputs.map((input) => buildScheduleEvent(input, profile.id));
  // An edit carries the insert too, because it may supersede a create that the server rejected.
  const eventChanges = events.flatMap((event): RecordChange[] => [
    { type: 'insert', kind: 'scheduleEvents', record: event },
    { type: 'update', kind: 'scheduleEvents', id: event.id, fields: event },
  ]);
  const changedRecords = mergeRecords(store.getRecords(), { scheduleEvents: events });
  return store.enqueueWrite({
    request: { method, path: '/events', body: { events: inputs, changedAt: now.toISOString() } },
    recordKey: getRecordKey(events[0]),
    partKeys: events.map((event) => event.id),
    changes: [...eventChanges, ...buildRescoreChanges(profile, changedRecords, now)],
    label: describeEvents(events),
    fixPath: `/events/${events[0].id}`,
  });
}

/** Resolves with the date of the earliest event. Idempotent as long as `getId` returns the same id for the same key. */
export async function createEvents(
  store: PlayerStore,
  values: EventFormValues,
  getId: (key: string) => string,
): Promise<LocalDate> {
  const timeZone = store.services.clock.getTimeZone();
  const batches = buildEventBatches(values, timeZone, getId);
  for (const batch of batches) await saveEvents(store, 'POST', batch);
  const [firstEvent] = sortBy(batches.flat(), ['startsAt']);
  return getLocalDate(firstEvent.startsAt, timeZone);
}

/** `events` is the edited event followed by any occurrences of its series that change with it. */
export function updateEvents(
  store: PlayerStore,
  events: readonly ScheduleEvent[],
  details: EventDetails,
): Promise<void> {
  return saveEvents(store, 'PUT', applyEventEdit(events, details, store.services.clock.getTimeZone()));
}

/** `events` is one event or several occurrences of one series. */
export function deleteEvents(store: PlayerStore, events: readonly ScheduleEvent[]): Promise<void> {
  const now = store.services.clock.getNow();
  const ids = events.map((event) => event.id);
  const deletions = ids.map((id) => ({ type: 'delete', kind: 'scheduleEvents', id }) as const);
  const changedRecords = mergeRecords(store.getRecords(), {}, deletions);
  return store.enqueueWrite({
    request: { method: 'POST', path: '/events/delete', body: { ids, changedAt: now.toISOString() } },
    recordKey: getRecordKey(events[0]),
    partKeys: ids,
    changes: [...deletions, ...buildRescoreChanges(store.getProfile(), changedRecords, now)],
    label: `Delete ${describeEvents(events)}`,
  });
}
