import { addDays, differenceInCalendarDays, getISODay, lightFormat, parseISO } from 'date-fns';
import { formatInTimeZone, fromZonedTime } from 'date-fns-tz';

/** A calendar day as `YYYY-MM-DD`. String order equals date order. */
export type LocalDate = string;
/** A UTC timestamp in the format of `Date.toISOString()`. String order equals time order. */
export type Instant = string;

export const DAYS_PER_WEEK = 7;
export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;
export const WEEKDAY_NAMES = ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday', 'Sunday'] as const;

const LOCAL_DATE_FORMAT = 'yyyy-MM-dd';
const MAX_CACHED_MINUTE_COUNT = 1000;

const wallClockCache = new Map<string, { date: LocalDate; time: string }>();

/** Caches results by minute, because `Intl` is slow and most calls ask for the current time. */
function getWallClock(instant: Instant | Date, timeZone: string): { date: LocalDate; time: string } {
  const cacheKey = `${timeZone} ${Math.floor(new Date(instant).getTime() / MINUTE_MS)}`;
  const cachedWallClock = wallClockCache.get(cacheKey);
  if (cachedWallClock) return cachedWallClock;
  const [date, time] = formatInTimeZone(instant, timeZone, `${LOCAL_DATE_FORMAT} HH:mm`).split(' ');
  if (wallClockCache.size >= MAX_CACHED_MINUTE_COUNT) wallClockCache.clear();
  wallClockCache.set(cacheKey, { date, time });
  return { date, time };
}

export function getLocalDate(instant: Instant | Date, timeZone: string): LocalDate {
  return getWallClock(instant, timeZone).date;
}

/** Returns the wall-clock time of `instant` in `timeZone` as `HH:mm`. */
export function getLocalTime(instant: Instant | Date, timeZone: string): string {
  return getWallClock(instant, timeZone).time;
}

/** Returns the instant at which the wall clock in `timeZone` shows `time` (`HH:mm`) on `date`. */
export function getInstant(date: LocalDate, time: string, timeZone: string): Instant {
  return fromZonedTime(`${date}T${time}:00`, timeZone).toISOString();
}

export function addLocalDays(date: LocalDate, dayCount: number): LocalDate {
  return lightFormat(addDays(parseISO(date), dayCount), LOCAL_DATE_FORMAT);
}

/** The result is negative when `endDate` precedes `startDate`. */
export function countDaysBetween(startDate: LocalDate, endDate: LocalDate): number {
  return differenceInCalendarDays(parseISO(endDate), parseISO(startDate));
}

/** Returns 0 for Monday through 6 for Sunday. */
export function getDayIndex(date: LocalDate): number {
  return getISODay(parseISO(date)) - 1;
}

export function getWeekStart(date: LocalDate): LocalDate {
  return addLocalDays(date, -getDayIndex(date));
}

export function listWeekDates(weekStart: LocalDate): LocalDate[] {
  return Array.from({ length: DAYS_PER_WEEK }, (_, dayIndex) => addLocalDays(weekStart, dayIndex));
}
