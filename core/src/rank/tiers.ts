/** A profile's `tier` is an index into this list. */
export const TIERS = [
  { name: 'Rookie', minimumXp: 0 },
  { name: 'Prospect', minimumXp: 200 },
  { name: 'Starter', minimumXp: 500 },
  { name: 'Sixth Man', minimumXp: 1000 },
  { name: 'Playmaker', minimumXp: 1800 },
  { name: 'Captain', minimumXp: 3000 },
  { name: 'All-Star', minimumXp: 5000 },
  { name: 'Apex', minimumXp: 8000 },
] as const;

export interface TierProgress {
  tier: number;
  /** Null at the highest tier. */
  nextTier: (typeof TIERS)[number] | null;
  /** Progress from the current threshold to the next, from 0 to 1. */
  fraction: number;
}

export function getTier(xp: number): number {
  return TIERS.findLastIndex((tier) => xp >= tier.minimumXp);
}

export function getTierProgress(xp: number): TierProgress {
  const tier = getTier(xp);
  const { minimumXp } = TIERS[tier];
  const nextTier = TIERS.at(tier + 1) ?? null;
  return { tier, nextTier, fraction: nextTier ? (xp - minimumXp) / (nextTier.minimumXp - minimumXp) : 1 };
}
