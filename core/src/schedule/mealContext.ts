import { z } from 'zod';

import { HOUR_MS, type Instant, MINUTE_MS } from '../common';
import { athleteSchema, pickAthlete } from '../profile';
import { type DayContextInput, dayLoadSchema, getDayLoad } from './dayContext';
import type { EventTiming, EventType } from './schema';

export const EVENT_DURATION_MINUTES: Record<EventType, number> = { game: 120, practice: 90 };
/** Events further than this from a meal do not affect it. */
const EVENT_WINDOW_HOURS = 24;

/**
 * The inputs of a meal's score other than its items and slot. `hoursUntil*` is measured to an event's
 * start and is 0 during the event. `hoursSince*` is measured from its end. Null means none within 24 hours.
 */
export const mealContextSchema = athleteSchema.extend({
  load: dayLoadSchema,
  hoursUntilGame: z.number().nullable(),
  hoursSinceGame: z.number().nullable(),
  hoursUntilPractice: z.number().nullable(),
  hoursSincePractice: z.number().nullable(),
});
export type MealContext = z.infer<typeof mealContextSchema>;

export function getEventEndMs(event: EventTiming): number {
  return Date.parse(event.startsAt) + EVENT_DURATION_MINUTES[event.type] * MINUTE_MS;
}

function getShortestIntervalHours(intervalsMs: number[]): number | null {
  const hours = Math.min(...intervalsMs) / HOUR_MS;
  return hours <= EVENT_WINDOW_HOURS ? hours : null;
}

function getHoursUntilNext(events: EventTiming[], timeMs: number): number | null {
  const unfinishedEvents = events.filter((event) => getEventEndMs(event) > timeMs);
  return getShortestIntervalHours(unfinishedEvents.map((event) => Math.max(0, Date.parse(event.startsAt) - timeMs)));
}

function getHoursSinceLast(events: EventTiming[], timeMs: number): number | null {
  const finishedEvents = events.filter((event) => getEventEndMs(event) <= timeMs);
  return getShortestIntervalHours(finishedEvents.map((event) => timeMs - getEventEndMs(event)));
}

export function getMealContext(day: DayContextInput, takenAt: Instant): MealContext {
  const timeMs = Date.parse(takenAt);
  const games = day.events.filter((event) => event.type === 'game');
  const practices = day.events.filter((event) => event.type === 'practice');
  return {
    ...pickAthlete(day.athlete),
    load: getDayLoad(day),
    hoursUntilGame: getHoursUntilNext(games, timeMs),
    hoursSinceGame: getHoursSinceLast(games, timeMs),
    hoursUntilPractice: getHoursUntilNext(practices, timeMs),
    hoursSincePractice: getHoursSinceLast(practices, timeMs),
  };
}
