import { z } from 'zod';

import { idSchema, instantSchema } from '../common';

export const XP_SOURCES = ['meal', 'drill', 'game'] as const;
export const XP_POINTS = { meal: 10, drill: 15, game: 25 } as const;

export const xpEventSchema = z.object({
  /** Equals `sourceId`, which makes an award unique per source. */
  id: idSchema,
  profileId: idSchema,
  source: z.enum(XP_SOURCES),
  sourceId: idSchema,
  points: z.int(),
  at: instantSchema,
});
export type XpEvent = z.infer<typeof xpEventSchema>;
export type XpSource = XpEvent['source'];

export function buildXpEvent(source: XpSource, sourceId: string, profileId: string, now: Date): XpEvent {
  return { id: sourceId, profileId, source, sourceId, points: XP_POINTS[source], at: now.toISOString() };
}
