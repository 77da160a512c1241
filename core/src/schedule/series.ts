import { pickBy, sortBy } from 'es-toolkit';

import { addLocalDays, countDaysBetween } from '../common';
import { buildEventFields, type EventDetails, type EventFormValues, getEventDetails } from './eventForm';
import { listWeeklyDates } from './recurrence';
import type { EventInput, ScheduleEvent } from './schema';

/**
 * Returns one batch for a single event, or one batch per weekday, each of which is a series of its own.
 * `getId` must return the same id for the same key, so that submitting `values` twice yields the same events.
 */
export function buildEventBatches(
  values: EventFormValues,
  timeZone: string,
  getId: (key: string) => string,
): EventInput[][] {
  if (!values.isWeekly) return [[{ ...buildEventFields(values, timeZone), id: getId(values.date), seriesId: null }]];
  return values.repeatDayIndexes.map((dayIndex) => {
    const seriesId = getId(`series/${dayIndex}`);
    return listWeeklyDates(dayIndex, values.date, values.repeatUntil).map((date) => ({
      ...buildEventFields({ ...values, date }, timeZone),
      id: getId(date),
      seriesId,
    }));
  });
}

/** Lists the events of the same series that start after `event`, in order. */
export function listLaterOccurrences(event: ScheduleEvent, events: readonly ScheduleEvent[]): ScheduleEvent[] {
  if (event.seriesId === null) return [];
  const laterEvents = events.filter((other) => other.seriesId === event.seriesId && other.startsAt > event.startsAt);
  return sortBy(laterEvents, ['startsAt']);
}

/**
 * Applies the difference between `details` and the first of `events` to all of them. A changed date moves
 * each by the same number of days, and an unchanged field keeps each event's own value.
 */
export function applyEventEdit(
  events: readonly ScheduleEvent[],
  details: EventDetails,
  timeZone: string,
): EventInput[] {
  const originalDetails = getEventDetails(events[0], timeZone);
  const changedDetails = pickBy(details, (value, name) => value !== originalDetails[name]);
  const dayOffset = countDaysBetween(originalDetails.date, details.date);
  return events.map((event) => {
    const eventDetails = getEventDetails(event, timeZone);
    const date = addLocalDays(eventDetails.date, dayOffset);
    const fields = buildEventFields({ ...eventDetails, ...changedDetails, date }, timeZone);
    // An unmoved event keeps its time zone, and with it its `localDate`.
    const isMoved = fields.startsAt !== event.startsAt;
    return { ...fields, id: event.id, seriesId: event.seriesId, timeZone: isMoved ? timeZone : event.timeZone };
  });
}
