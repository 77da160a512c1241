import { z } from 'zod';

import { getLocalDate, idSchema, instantSchema, LIMITS, localDateSchema, timeZoneSchema } from '../common';

const AMOUNT_MESSAGE = 'Enter an amount up to 5,000 ml (169 fl oz).';

export const hydrationInputSchema = z.object({
  id: idSchema,
  at: instantSchema,
  timeZone: timeZoneSchema,
  ml: z.int(AMOUNT_MESSAGE).min(1, AMOUNT_MESSAGE).max(LIMITS.waterEntryMl, AMOUNT_MESSAGE),
});
export type HydrationInput = z.infer<typeof hydrationInputSchema>;

export const hydrationEntrySchema = hydrationInputSchema
  .omit({ timeZone: true })
  .extend({ profileId: idSchema, localDate: localDateSchema });
export type HydrationEntry = z.infer<typeof hydrationEntrySchema>;

export function buildHydrationEntry({ timeZone, ...fields }: HydrationInput, profileId: string): HydrationEntry {
  return { ...fields, profileId, localDate: getLocalDate(fields.at, timeZone) };
}
