import { pick, sortBy } from 'es-toolkit';

import type { LocalDate } from '../common';
import type { Athlete, AthleteSnapshot } from './schema';

export function pickAthlete(source: Athlete): Athlete {
  return pick(source, ['weightKg', 'position', 'level']);
}

/** Dates before the first snapshot use that snapshot. `current` applies only when there are no snapshots. */
export function getAthleteOnDate(date: LocalDate, snapshots: readonly AthleteSnapshot[], current: Athlete): Athlete {
  const orderedSnapshots = sortBy(snapshots, ['effectiveDate']);
  const effectiveSnapshot = orderedSnapshots.findLast((snapshot) => snapshot.effectiveDate <= date);
  return pickAthlete(effectiveSnapshot ?? orderedSnapshots[0] ?? current);
}
