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
export type BoxScoreField = keyof BoxScore;
/** In the order in which a box score is entered. */
export const BOX_SCORE_FIELDS = boxScoreSchema.keyof().options;

const ATTEMPTS_MESSAGE = 'Made shots can’t be more than attempts.';

/** `field` must not exceed `limitField`. The issue is reported on `errorField`, the one that is entered later. */
const SHOT_LIMITS = [
  { field: 'fgm', limitField: 'fga', errorField: 'fga', message: ATTEMPTS_MESSAGE },
  { field: 'tpm', limitField: 'tpa', errorField: 'tpa', message: ATTEMPTS_MESSAGE },
  { field: 'ftm', limitField: 'fta', errorField: 'fta', message: ATTEMPTS_MESSAGE },
  { field: 'tpm', limitField: 'fgm', errorField: 'tpm', message: 'Made threes can’t be more than made field goals.' },
] as const;

export function checkShotLimits(boxScore: BoxScore, context: z.RefinementCtx): void {
  for (const { field, limitField, errorField, message } of SHOT_LIMITS) {
    if (boxScore[field] > boxScore[limitField]) context.addIssue({ code: 'custom', path: [errorField], message });
  }
}

export const gameLogSchema = boxScoreSchema.extend({
  id: idSchema,
  profileId: idSchema,
  eventId: idSchema.nullable().default(null),
  opponent: textSchema.nullable().default(null),
  playedOn: localDateSchema,
});
export type GameLog = z.infer<typeof gameLogSchema>;

export const gameInputSchema = gameLogSchema.omit({ profileId: true }).superRefine(checkShotLimits);
export type GameInput = z.infer<typeof gameInputSchema>;

export const gameUpdateSchema = gameLogSchema.omit({ id: true, profileId: true }).superRefine(checkShotLimits);
