import { isEqual, pick, sortBy } from 'es-toolkit';

import type { LocalDate } from '../common';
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

/**
 * Builds the snapshot that applies from `changeDate`. If the latest stored snapshot is not older than that date, as
 * after westward travel, the result replaces it, so that the last edit stays in force.
 */
export function buildAthleteSnapshot(
  profile: Profile,
  snapshots: readonly AthleteSnapshot[],
  newId: string,
  changeDate: LocalDate,
): AthleteSnapshot {
  const athlete = pickAthlete(profile);
  const latestSnapshot = sortBy(snapshots, ['effectiveDate']).at(-1);
  if (latestSnapshot && latestSnapshot.effectiveDate >= changeDate) return { ...latestSnapshot, ...athlete };
  return { ...athlete, id: newId, profileId: profile.id, effectiveDate: changeDate };
}

/** Whether a profile edit changes an input of the score or the tip. */
export function requiresRescoring(previous: Profile, next: Profile): boolean {
  return !isEqual(pickAthlete(previous), pickAthlete(next)) || !isEqual(previous.dietaryNeeds, next.dietaryNeeds);
}
