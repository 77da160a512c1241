import { getInstant, type LocalDate } from '../common';
import type { Athlete } from '../profile';
import type { EventTiming, EventType } from './schema';

export const TIME_ZONE = 'America/New_York';
export const THURSDAY = '2027-01-07';
export const FRIDAY = '2027-01-08';
export const SATURDAY = '2027-01-09';
export const SUNDAY = '2027-01-10';

export const GUARD: Athlete = { weightKg: 82, position: 'PG', level: 'college' };
export const CENTER: Athlete = { weightKg: 110, position: 'C', level: 'college' };

export function buildEvent(type: EventType, localDate: LocalDate, time: string): EventTiming {
  return { type, localDate, startsAt: getInstant(localDate, time, TIME_ZONE) };
}
