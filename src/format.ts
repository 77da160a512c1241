import {
  countDaysBetween,
  DomainError,
  getLocalTime,
  type Instant,
  type LocalDate,
  WEEKDAY_NAMES,
} from '@hoopfed/core';
import { format, parseISO } from 'date-fns';

import { ApiError } from './services/api';
import { StorageWriteError } from './store/accountStorage';

const INTEGER_FORMAT = new Intl.NumberFormat('en-US', { maximumFractionDigits: 0 });
const RELATIVE_DAY_NAMES = new Map([
  [-1, 'Yesterday'],
  [0, 'Today'],
  [1, 'Tomorrow'],
]);

/** 2340 → "2,340" */
export function formatInteger(value: number): string {
  return INTEGER_FORMAT.format(value);
}

/** (2, 'game') → "2 games" */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatInteger(count)} ${count === 1 ? singular : plural}`;
}

/** `pattern` is a date-fns format. The default gives "Fri, Jan 8". */
export function formatDate(date: LocalDate, pattern = 'EEE, MMM d'): string {
  return format(parseISO(date), pattern);
}

/** 0 → "Mon" */
export function formatShortWeekday(dayIndex: number): string {
  return WEEKDAY_NAMES[dayIndex].slice(0, 3);
}

/** Returns "Yesterday", "Today", "Tomorrow" or the formatted date. */
export function formatRelativeDate(date: LocalDate, today: LocalDate): string {
  return RELATIVE_DAY_NAMES.get(countDaysBetween(today, date)) ?? formatDate(date);
}

/** Returns the wall-clock time in `timeZone`, such as "7:00 PM". */
export function formatTime(instant: Instant, timeZone: string): string {
  return format(parseISO(`2000-01-01T${getLocalTime(instant, timeZone)}`), 'h:mm a');
}

/** Returns user-facing text for any thrown value. */
export function formatError(error: unknown): string {
  const hasUserMessage =
    error instanceof ApiError || error instanceof DomainError || error instanceof StorageWriteError;
  return hasUserMessage ? error.message : 'Something went wrong. Try again.';
}
