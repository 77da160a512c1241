import { sortBy, sumBy } from 'es-toolkit';

import type { LocalDate } from '../common';
import type { Drill } from './drill';

/** Returns the drills of the session on `date` in running order. */
export function listDrillsOnDate(drills: readonly Drill[], date: LocalDate): Drill[] {
  return sortBy(
    drills.filter((drill) => drill.localDate === date),
    ['order'],
  );
}

export function isDrillCompleted({ completedAt }: Pick<Drill, 'completedAt'>): boolean {
  return completedAt !== null;
}

export function sumDrillMinutes(drills: readonly Pick<Drill, 'minutes'>[]): number {
  return sumBy(drills, (drill) => drill.minutes);
}
