import { describe, expect, it } from 'vitest';

import { getAthleteOnDate } from './athleteHistory';
import type { Athlete } from './schema';

const CURRENT_ATHLETE: Athlete = { weightKg: 95, position: 'PG', level: 'college' };
const SNAPSHOTS = [
  { ...CURRENT_ATHLETE, id: 'second', profileId: 'profile', effectiveDate: '2027-01-09', weightKg: 90 },
  { ...CURRENT_ATHLETE, id: 'first', profileId: 'profile', effectiveDate: '2027-01-01', weightKg: 80 },
];

describe('getAthleteOnDate', () => {
  it.each([
    ['before the first snapshot', '2026-12-01', 80],
    ['on the day before a change', '2027-01-08', 80],
    ['on the day of a change', '2027-01-09', 90],
  ])('returns the weight in force %s', (_, date, expected) => {
    expect(getAthleteOnDate(date, SNAPSHOTS, CURRENT_ATHLETE).weightKg).toBe(expected);
  });

  it('returns the current values when there are no snapshots', () => {
    expect(getAthleteOnDate('2027-01-08', [], CURRENT_ATHLETE)).toEqual(CURRENT_ATHLETE);
  });
});
