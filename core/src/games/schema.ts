import { z } from 'zod';

import { idSchema, LIMITS, localDateSchema, textSchema } from '../common';

const VALUE_MESSAGE = `Enter a whole number from 0 to ${LIMITS.boxScoreValue}.`;
const valueSchema = z.int(VALUE_MESSAGE).min(0, VALUE_MESSAGE).max(LIMITS.boxScoreValue, VALUE_MESSAGE);

export const boxScoreSchema = z.object({
  minutes: valueSchema,
  pts: valueSchema,
  reb: valueSchema,
  ast: valueSchema,
  fgm: valueSchema,
  fga: valueSchema,
  tpm: valueSchema,
  tpa: valueSchema,
  ftm: valueSchema,
  fta: valueSchema,
});
export type BoxScore = z.infer<typeof boxScoreSchema>;

export const gameLogSchema = boxScoreSchema.extend({
  id: idSchema,
  profileId: idSchema,
  eventId: idSchema.nullable().default(null),
  opponent: textSchema.nullable().default(null),
  playedOn: localDateSchema,
});
export type GameLog = z.infer<typeof gameLogSchema>;
