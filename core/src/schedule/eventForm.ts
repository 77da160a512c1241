import { z } from 'zod';

import {
  countDaysBetween,
  dayIndexSchema,
  getInstant,
  getLocalDate,
  getLocalTime,
  LIMITS,
  localDateSchema,
  textSchema,
} from '../common';
import { listWeeklyDates, MAX_REPEAT_DAYS } from './recurrence';
import { type EventInput, type EventType, eventTypeSchema } from './schema';

export const EVENT_TYPE_LABELS: Record<EventType, string> = { game: 'Game', practice: 'Practice' };

const GAME_TITLE_PREFIX = 'vs ';
const MAX_OPPONENT_LENGTH = LIMITS.textLength - GAME_TITLE_PREFIX.length;

/** One event as the player enters it. `opponent` applies only to a game and `title` only to a practice. */
const eventDetailsSchema = z.object({
  type: eventTypeSchema,
  date: localDateSchema,
  time: z.iso.time({ precision: -1, error: 'Pick a time.' }),
  opponent: z
    .string()
    .trim()
    .max(MAX_OPPONENT_LENGTH, `Keep it to ${MAX_OPPONENT_LENGTH} characters.`)
    .pipe(textSchema),
  title: textSchema,
  location: textSchema,
});
export type EventDetails = z.infer<typeof eventDetailsSchema>;

const eventFormFieldsSchema = eventDetailsSchema.extend({
  isWeekly: z.boolean(),
  repeatDayIndexes: z.array(dayIndexSchema),
  /** The inclusive last date. It is validated only when `isWeekly` is true. */
  repeatUntil: z.string(),
});
export type EventFormValues = z.infer<typeof eventFormFieldsSchema>;

function findRepeatUntilError({ date, repeatUntil, repeatDayIndexes }: EventFormValues): string | null {
  if (!localDateSchema.safeParse(repeatUntil).success) return 'Pick the last day.';
  if (repeatUntil < date) return 'Pick a day after the first one.';
  if (countDaysBetween(date, repeatUntil) > MAX_REPEAT_DAYS) return 'Repeat for up to a year at a time.';
  const hasEmptySeries = repeatDayIndexes.some((dayIndex) => listWeeklyDates(dayIndex, date, repeatUntil).length === 0);
  return hasEmptySeries ? 'That ends before one of your days comes up. Pick a later day.' : null;
}

export const eventFormSchema = eventFormFieldsSchema.superRefine((values, context) => {
  if (!values.isWeekly || !localDateSchema.safeParse(values.date).success) return;
  if (values.repeatDayIndexes.length === 0) {
    context.addIssue({ code: 'custom', path: ['repeatDayIndexes'], message: 'Pick at least one day.' });
  }
  const message = findRepeatUntilError(values);
  if (message) context.addIssue({ code: 'custom', path: ['repeatUntil'], message });
});

/** `date` and `time` of the result are the wall-clock values in `timeZone`. */
export function getEventDetails(event: EventInput, timeZone: string): EventDetails {
  return {
    type: event.type,
    date: getLocalDate(event.startsAt, timeZone),
    time: getLocalTime(event.startsAt, timeZone),
    opponent: event.opponent ?? '',
    title: event.type === 'practice' ? event.title : '',
    location: event.location ?? '',
  };
}

function buildEventTitle({ type, opponent, title }: EventDetails): string {
  if (type === 'practice') return title || EVENT_TYPE_LABELS.practice;
  return opponent ? GAME_TITLE_PREFIX + opponent : EVENT_TYPE_LABELS.game;
}

export function buildEventFields(details: EventDetails, timeZone: string): Omit<EventInput, 'id' | 'seriesId'> {
  const { type, date, time, opponent, location } = details;
  return {
    type,
    startsAt: getInstant(date, time, timeZone),
    timeZone,
    title: buildEventTitle(details),
    opponent: type === 'game' && opponent ? opponent : null,
    location: location || null,
  };
}
