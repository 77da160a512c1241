import { z } from 'zod';

import type { Profile } from '../profile';
import { TIERS } from './tiers';

export const celebratedTierSchema = z.object({
  tier: z
    .int()
    .min(0)
    .max(TIERS.length - 1),
});

/** Returns the `celebratedTier` after the upgrade to `playedTier`. It never falls, and rises at most to `profile.tier`. */
export function raiseCelebratedTier(profile: Pick<Profile, 'tier' | 'celebratedTier'>, playedTier: number): number {
  return Math.max(profile.celebratedTier, Math.min(playedTier, profile.tier));
}
