import { z } from 'zod';

import { DomainError, getLocalDate } from '../common';
import { ADULT_AGE, isAdult, type Profile } from '../profile';

export const LEADERBOARD_SIZE = 100;

export const leaderboardOptInSchema = z.object({ optIn: z.boolean() });

const leaderboardRowSchema = z.object({ place: z.int(), handle: z.string(), tier: z.int(), isYou: z.boolean() });
export type LeaderboardRow = z.infer<typeof leaderboardRowSchema>;

/** The top `LEADERBOARD_SIZE` rows, followed by the player's own row if it is not among them. */
export const leaderboardSchema = z.object({ rows: z.array(leaderboardRowSchema) });
export type Leaderboard = z.infer<typeof leaderboardSchema>;

export function canJoinLeaderboard(profile: Profile, now: Date): boolean {
  return isAdult(profile.birthDate, getLocalDate(now, profile.timeZone));
}

export function assertCanJoinLeaderboard(profile: Profile, now: Date): void {
  if (!canJoinLeaderboard(profile, now)) {
    throw new DomainError('adults_only', `The leaderboard is for players ${ADULT_AGE} and over.`);
  }
}

export function assertCanViewLeaderboard(profile: Profile, now: Date): void {
  assertCanJoinLeaderboard(profile, now);
  if (!profile.leaderboardOptIn) throw new DomainError('conflict', 'Join the leaderboard to see who’s on it.');
}
