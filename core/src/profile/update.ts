import { createFieldError, getLocalDate, type Instant } from '../common';
import { getBirthDateError, isAdult } from './age';
import { getArchetype } from './archetype';
import type { Profile, ProfileInput, ProfileUpdate } from './schema';

export function isProActive(proUntil: Instant | null, now: Date): boolean {
  return proUntil !== null && proUntil > now.toISOString();
}

/** Throws a `DomainError` when `input.birthDate` is invalid. */
export function buildProfile(
  input: ProfileInput,
  identity: Pick<Profile, 'id' | 'authId' | 'handle'>,
  now: Date,
): Profile {
  const { disclaimerAccepted, ...editableFields } = input;
  const birthDateError = getBirthDateError(input.birthDate, getLocalDate(now, input.timeZone));
  if (birthDateError) throw createFieldError('birthDate', birthDateError);
  return {
    ...editableFields,
    ...identity,
    archetype: getArchetype(input.position, input.goals[0]),
    leaderboardOptIn: false,
    xp: 0,
    tier: 0,
    celebratedTier: 0,
    isPro: false,
    proUntil: null,
    disclaimerAcceptedAt: now.toISOString(),
    createdAt: now.toISOString(),
  };
}

/** Throws a `DomainError` when `update.birthDate` is invalid. */
export function applyProfileUpdate(profile: Profile, update: ProfileUpdate, now: Date): Profile {
  const merged = { ...profile, ...update };
  const today = getLocalDate(now, merged.timeZone);
  if (merged.birthDate !== profile.birthDate) {
    const birthDateError = getBirthDateError(merged.birthDate, today, profile.birthDate);
    if (birthDateError) throw createFieldError('birthDate', birthDateError);
  }
  return {
    ...merged,
    archetype: getArchetype(merged.position, merged.goals[0]),
    leaderboardOptIn: merged.leaderboardOptIn && isAdult(merged.birthDate, today),
  };
}
