import { mapValues } from 'es-toolkit';
import { z } from 'zod';

import { type LocalDate, localDateSchema, parseDecimal, textSchema } from '../common';
import { FUTURE_GAME_MESSAGE } from './gameLog';
import { type BoxScoreField, boxScoreSchema, checkShotLimits, type GameInput } from './schema';

export type GameFormValues = Record<BoxScoreField | 'opponent' | 'playedOn', string>;
export type GameFormResult = Omit<GameInput, 'id' | 'eventId'>;
/** A stored game, or the fields of a new one that are known before its form opens. */
export type GameDraft = Pick<GameInput, 'id' | 'eventId' | 'opponent' | 'playedOn'> & Partial<GameInput>;

/** Returns 0 for blank text and null for text that is not a number. */
export function parseBoxScoreValue(text: string): number | null {
  return text.trim() === '' ? 0 : parseDecimal(text);
}

const typedValueSchemas = mapValues(boxScoreSchema.shape, (valueSchema) =>
  z.string().transform(parseBoxScoreValue).pipe(valueSchema),
);

/** Parses the ten box score fields from text. */
export const typedBoxScoreSchema = z.object(typedValueSchemas).superRefine(checkShotLimits);

export function createGameFormSchema(today: LocalDate): z.ZodType<GameFormResult, GameFormValues> {
  return typedBoxScoreSchema.safeExtend({
    opponent: textSchema.transform((opponent) => opponent || null),
    playedOn: localDateSchema.refine((playedOn) => playedOn <= today, FUTURE_GAME_MESSAGE),
  });
}

export function buildGameFormValues(draft: GameDraft): GameFormValues {
  return {
    ...mapValues(boxScoreSchema.shape, (_schema, field) => String(draft[field] ?? '')),
    opponent: draft.opponent ?? '',
    playedOn: draft.playedOn,
  };
}
