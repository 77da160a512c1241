import { z } from 'zod';

import {
  getLocalDate,
  idSchema,
  instantSchema,
  LIMITS,
  localDateSchema,
  queuedChangeSchema,
  textSchema,
  timeZoneSchema,
} from '../common';

export const eventTypeSchema = z.enum(['game', 'practice']);
export type EventType = z.infer<typeof eventTypeSchema>;

export const eventInputSchema = z.object({
  id: idSchema,
  type: eventTypeSchema,
  startsAt: instantSchema,
  timeZone: timeZoneSchema,
  title: textSchema.min(1, 'Add a title.'),
  opponent: textSchema.nullable().default(null),
  location: textSchema.nullable().default(null),
  /** Shared by the occurrences of one weekly series. */
  seriesId: idSchema.nullable().default(null),
});
export type EventInput = z.infer<typeof eventInputSchema>;

export const eventBatchSchema = queuedChangeSchema.extend({
  events: z.array(eventInputSchema).min(1).max(LIMITS.eventsPerRequest),
});
export type EventBatch = z.infer<typeof eventBatchSchema>;

export const eventIdsSchema = queuedChangeSchema.extend({ ids: z.array(idSchema).min(1).max(LIMITS.eventsPerRequest) });

export const scheduleEventSchema = eventInputSchema.extend({ profileId: idSchema, localDate: localDateSchema });
export type ScheduleEvent = z.infer<typeof scheduleEventSchema>;

/** The event fields that the day context and the planners read. */
export type EventTiming = Pick<ScheduleEvent, 'type' | 'startsAt' | 'localDate'>;

export function buildScheduleEvent(input: EventInput, profileId: string): ScheduleEvent {
  return { ...input, profileId, localDate: getLocalDate(input.startsAt, input.timeZone) };
}
