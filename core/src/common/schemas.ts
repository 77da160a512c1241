import { getTimezoneOffset } from 'date-fns-tz';
import { z } from 'zod';

import { LIMITS } from './limits';

const SUPPORTED_YEAR_PATTERN = /^(19|20)\d\d-/;
const UNSUPPORTED_YEAR_MESSAGE = 'Pick a date between 1900 and 2099.';
const TIME_ZONE_NAME_PATTERN = /^[A-Z][\w+\-/]{0,63}$/;
/** Matches text without control characters or unpaired surrogates, which PostgreSQL cannot store. */
const PRINTABLE_TEXT_PATTERN = /^[^\p{Cc}\p{Cs}]*$/u;

export const idSchema = z.uuid().toLowerCase();
export const idParamsSchema = z.object({ id: idSchema });
export const dayIndexSchema = z.int().min(0).max(6);
export const localDateSchema = z.iso.date('Pick a date.').regex(SUPPORTED_YEAR_PATTERN, UNSUPPORTED_YEAR_MESSAGE);

/** Accepts any ISO 8601 offset and normalizes the value to an `Instant`. */
export const instantSchema = z.iso
  .datetime({ offset: true, abort: true })
  .regex(SUPPORTED_YEAR_PATTERN, UNSUPPORTED_YEAR_MESSAGE)
  .overwrite((value) => new Date(value).toISOString());

/** `changedAt` is when the player made a change that was queued. It defaults to the time of the request. */
export const queuedChangeSchema = z.object({ changedAt: instantSchema.optional() });

const knownTimeZones = new Set<string>();

/** Caches valid names, because `Intl` is slow and most writes carry a time zone. */
function isKnownTimeZone(timeZone: string): boolean {
  if (!knownTimeZones.has(timeZone) && !Number.isNaN(getTimezoneOffset(timeZone))) knownTimeZones.add(timeZone);
  return knownTimeZones.has(timeZone);
}

export const timeZoneSchema = z
  .string()
  .regex(TIME_ZONE_NAME_PATTERN, { error: 'Unknown time zone.', abort: true })
  .refine(isKnownTimeZone, 'Unknown time zone.');

/** One line of user-entered text with whitespace collapsed. */
export const textSchema = z
  .string()
  .overwrite((text) => text.replace(/\s+/g, ' ').trim())
  .max(LIMITS.textLength, `Keep it to ${LIMITS.textLength} characters.`)
  .regex(PRINTABLE_TEXT_PATTERN, 'That text has a character we can’t save.');
