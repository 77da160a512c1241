import { createFieldError, DomainError, getLocalDate } from '../common';
import type { Profile } from '../profile';
import type { GameInput, GameLog } from './schema';

export const FUTURE_GAME_MESSAGE = 'The game date can’t be in the future.';

/**
 * Throws a `DomainError` if `input.playedOn` is after today in the player's time zone, or if another log in
 * `storedGames` has `input.eventId`.
 */
export function buildGameLog(
  input: GameInput,
  profile: Pick<Profile, 'id' | 'timeZone'>,
  storedGames: readonly GameLog[],
  now: Date,
): GameLog {
  if (input.playedOn > getLocalDate(now, profile.timeZone)) throw createFieldError('playedOn', FUTURE_GAME_MESSAGE);
  if (input.eventId && storedGames.some((game) => game.eventId === input.eventId && game.id !== input.id)) {
    throw new DomainError('conflict', 'This game already has a box score.');
  }
  return { ...input, profileId: profile.id };
}
