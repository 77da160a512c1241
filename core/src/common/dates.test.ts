import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';

import {
  addLocalDays,
  countDaysBetween,
  getDayIndex,
  getInstant,
  getLocalDate,
  getLocalTime,
  getWeekStart,
  listWeekDates,
} from './dates';

describe('time zone conversion', () => {
  const instant = '2027-01-16T06:30:00.000Z';

  it.each([
    ['America/Los_Angeles', '2027-01-15', '22:30'],
    ['America/New_York', '2027-01-16', '01:30'],
    ['Asia/Kathmandu', '2027-01-16', '12:15'],
  ])('converts between an instant and the wall clock in %s', (timeZone, date, time) => {
    expect([getLocalDate(instant, timeZone), getLocalTime(instant, timeZone)]).toEqual([date, time]);
    expect(getInstant(date, time, timeZone)).toBe(instant);
  });

  it('keeps the wall-clock time across a daylight saving change', () => {
    expect(getInstant('2027-11-02', '18:00', 'America/New_York')).toBe('2027-11-02T22:00:00.000Z');
    expect(getInstant('2027-11-09', '18:00', 'America/New_York')).toBe('2027-11-09T23:00:00.000Z');
  });
});

describe.each(['UTC', 'America/Los_Angeles', 'Pacific/Auckland'])('calendar arithmetic on a host in %s', (timeZone) => {
  beforeEach(() => {
    vi.stubEnv('TZ', timeZone);
  });
  afterEach(() => {
    vi.unstubAllEnvs();
  });

  it.each([
    ['2027-12-31', 1, '2028-01-01'],
    ['2028-03-01', -1, '2028-02-29'],
    ['2027-11-07', 1, '2027-11-08'],
  ])('moves %s by %d days to %s', (date, dayCount, expected) => {
    expect(addLocalDays(date, dayCount)).toBe(expected);
  });

  it('counts a 23-hour day as one day', () => {
    expect(countDaysBetween('2027-03-14', '2027-03-15')).toBe(1);
  });

  it('starts the week of a Sunday on the preceding Monday', () => {
    expect(getWeekStart('2027-01-10')).toBe('2027-01-04');
  });

  it('lists each day once in the week of a daylight saving change', () => {
    expect(listWeekDates('2027-11-01').map(getDayIndex)).toEqual([0, 1, 2, 3, 4, 5, 6]);
  });
});
