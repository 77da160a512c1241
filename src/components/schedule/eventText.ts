import { type ScheduleEvent, WEEKDAY_NAMES } from '@hoopfed/core';

import { formatTime } from '@/format';

/** Returns the time in the event's own zone, followed by the time in `deviceTimeZone` if that differs. */
export function formatEventTime({ startsAt, timeZone }: ScheduleEvent, deviceTimeZone: string): string {
  const eventTime = formatTime(startsAt, timeZone);
  const deviceTime = formatTime(startsAt, deviceTimeZone);
  return eventTime === deviceTime ? eventTime : `${eventTime} (${deviceTime} here)`;
}

/** 0 → "Mon" */
export function formatShortWeekday(dayIndex: number): string {
  return WEEKDAY_NAMES[dayIndex].slice(0, 3);
}
