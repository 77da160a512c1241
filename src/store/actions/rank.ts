import type { Leaderboard, Profile } from '@hoopfed/core';

import type { PlayerState } from '../localStore';
import type { PlayerStore } from '../playerStore';

export function fetchLeaderboard(store: PlayerStore): Promise<Leaderboard> {
  return store.sendRequest({ method: 'GET', path: '/leaderboard' });
}

/** Needs a connection, so that the app never shows a player as hidden while the server still lists them. */
export function setLeaderboardOptIn(store: PlayerStore, optIn: boolean): Promise<Profile> {
  return store.sendAndSync({ method: 'PUT', path: '/leaderboard', body: { optIn } });
}

export function regenerateHandle(store: PlayerStore): Promise<Profile> {
  return store.sendAndSync({ method: 'POST', path: '/rank/handle' });
}

/** Returns the tier whose upgrade is due: confirmed by the server, not undone by a queued write, and not yet played. */
export function selectUncelebratedTier({ confirmed, view }: PlayerState): number | null {
  if (!confirmed.profile || !view.profile) return null;
  const earnedTier = Math.min(confirmed.profile.tier, view.profile.tier);
  const celebratedTier = Math.max(confirmed.profile.celebratedTier, view.profile.celebratedTier);
  return earnedTier > celebratedTier ? earnedTier : null;
}

export function markTierCelebrated(store: PlayerStore, tier: number): Promise<void> {
  return store.enqueueWrite({
    request: { method: 'PUT', path: '/rank/celebrated-tier', body: { tier } },
    recordKey: 'profile/celebratedTier',
    changes: [],
    profileChanges: { celebratedTier: tier },
    label: 'Card upgrade',
  });
}
