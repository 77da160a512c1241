import {
  applyEventEdit,
  buildEventBatches,
  buildScheduleEvent,
  type EventDetails,
  type EventFormValues,
  type EventInput,
  getLocalDate,
  type LocalDate,
  rescoreMealsOnDate,
  type ScheduleEvent,
} from '@hoopfed/core';
import { sortBy } from 'es-toolkit';

import { formatDate } from '../../format';
import type { RecordChange } from '../outbox';
import type { PlayerStore } from '../playerStore';
import { mergeRecords, type RecordSet } from '../recordSet';
import { selectPlayerHistory } from '../selectors';

/** All events of a series share a key, so that its writes are sent in order. */
function getRecordKey(event: ScheduleEvent): string {
  return event.seriesId ?? event.id;
}

function describeEvents([firstEvent, ...laterEvents]: readonly ScheduleEvent[]): string {
  const description = `${firstEvent.title} on ${formatDate(firstEvent.localDate)}`;
  return laterEvents.length > 0 ? `${description} and ${laterEvents.length} more` : description;
}

/** Re-scores today's meals against `records`, as the server does after a schedule change. */
function buildRescoreChanges(store: PlayerStore, records: RecordSet): RecordChange[] {
  const profile = store.getProfile();
  const today = getLocalDate(store.services.clock.getNow(), profile.timeZone);
  const meals = rescoreMealsOnDate(today, selectPlayerHistory(profile, records, today));
  return meals.map(({ id, context, fuelScore, tip }) => ({
    type: 'update',
    kind: 'meals',
    id,
    fields: { context, fuelScore, tip },
  }));
}

function saveEvents(store: PlayerStore, method: 'POST' | 'PUT', inputs: EventInput[]): Promise<void> {
  const profileId = store.getProfile().id;
  const events = inputs.map((input) => buildScheduleEvent(input, profileId));
  const eventChanges = events.map((event): RecordChange =>
    method === 'POST'
      ? { type: 'insert', kind: 'scheduleEvents', record: event }
      : { type: 'update', kind: 'scheduleEvents', id: event.id, fields: event },
  );
  const changedRecords = mergeRecords(store.getRecords(), { scheduleEvents: events });
  return store.enqueueWrite({
    request: { method, path: '/events', body: { events: inputs } },
    recordKey: getRecordKey(events[0]),
    changes: [...eventChanges, ...buildRescoreChanges(store, changedRecords)],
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
  const ids = events.map((event) => event.id);
  const deletions = ids.map((id) => ({ type: 'delete', kind: 'scheduleEvents', id }) as const);
  const changedRecords = mergeRecords(store.getRecords(), {}, deletions);
  return store.enqueueWrite({
    request: { method: 'POST', path: '/events/delete', body: { ids } },
    recordKey: getRecordKey(events[0]),
    changes: [...deletions, ...buildRescoreChanges(store, changedRecords)],
    label: `Delete ${describeEvents(events)}`,
  });
}
