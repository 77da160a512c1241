import { isEqual, pick, sortBy } from 'es-toolkit';

import { getLocalDate, type LocalDate } from '../common';
import type { Athlete, AthleteSnapshot, Profile } from './schema';

export function pickAthlete(source: Athlete): Athlete {
  return pick(source, ['weightKg', 'position', 'level']);
}

/** Dates before the first snapshot use that snapshot. `current` applies only when there are no snapshots. */
export function getAthleteOnDate(date: LocalDate, snapshots: readonly AthleteSnapshot[], current: Athlete): Athlete {
  const orderedSnapshots = sortBy(snapshots, ['effectiveDate']);
  const effectiveSnapshot = orderedSnapshots.findLast((snapshot) => snapshot.effectiveDate <= date);
  return pickAthlete(effectiveSnapshot ?? orderedSnapshots[0] ?? current);
}

/** Builds today's snapshot. It reuses the id of a stored snapshot for today, and takes `newId` otherwise. */
export function buildAthleteSnapshot(
  profile: Profile,
  snapshots: readonly AthleteSnapshot[],
  newId: string,
  now: Date,
): AthleteSnapshot {
  const effectiveDate = getLocalDate(now, profile.timeZone);
  const id = snapshots.find((snapshot) => snapshot.effectiveDate === effectiveDate)?.id ?? newId;
  return { ...pickAthlete(profile), id, profileId: profile.id, effectiveDate };
}

/** Whether a profile edit changes an input of the score or the tip. */
export function requiresRescoring(previous: Profile, next: Profile): boolean {
  return !isEqual(pickAthlete(previous), pickAthlete(next)) || !isEqual(previous.dietaryNeeds, next.dietaryNeeds);
}
