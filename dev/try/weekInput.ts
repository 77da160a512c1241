import { addLocalDays, type EventTiming, type EventType, getInstant } from '@hoopfed/core';
import { snakeCase } from 'es-toolkit';

/** A fixed Monday, so that equal input gives equal output. */
export const WEEK_START = '2027-01-04';
export const TIME_ZONE = 'UTC';

/** Converts spellings such as "High school" and "semi-pro" to enum values. */
export function normalizeEnumValue(value: unknown): unknown {
  return typeof value === 'string' ? snakeCase(value) : value;
}

/** Returns one event per entry of `times` (`HH:mm`) on each of `dayIndexes`. */
export function buildEvents(type: EventType, dayIndexes: number[], times: string[]): EventTiming[] {
  return dayIndexes.flatMap((dayIndex) => {
    const localDate = addLocalDays(WEEK_START, dayIndex);
    return times.map((time) => ({ type, localDate, startsAt: getInstant(localDate, time, TIME_ZONE) }));
  });
}
