import type { Drill, Level, WeekPhase } from '@hoopfed/core';
import { range } from 'es-toolkit';

import type { AmountRange, LibraryDrill, ShotRange } from '../../../data/drills';

export const MAX_DRILL_MINUTES = 15;

const MINUTE_SECONDS = 60;
/** The time to read a drill, fetch its equipment and get into position. */
const SETUP_SECONDS = 30;
const TIMED_SET_STEP_SECONDS = 5;

/** The multiplier of the amount per set. */
const PHASE_FACTORS: Record<WeekPhase, number> = { build_1: 1, build_2: 1.1, build_3: 1.2, deload: 1 };

/** Estimated unguarded make rates. They only convert a number of makes to a duration. */
const MAKE_RATES: Record<ShotRange, Record<Level, number>> = {
  rim: { rec: 0.7, high_school: 0.78, college: 0.85, semi_pro: 0.88, pro: 0.9 },
  paint: { rec: 0.5, high_school: 0.56, college: 0.65, semi_pro: 0.7, pro: 0.75 },
  free_throw: { rec: 0.58, high_school: 0.66, college: 0.75, semi_pro: 0.78, pro: 0.82 },
  mid: { rec: 0.38, high_school: 0.45, college: 0.55, semi_pro: 0.6, pro: 0.65 },
  three: { rec: 0.28, high_school: 0.35, college: 0.45, semi_pro: 0.5, pro: 0.55 },
};

export type Prescription = Pick<
  Drill,
  'sets' | 'reps' | 'repUnit' | 'seconds' | 'restSeconds' | 'minutes' | 'jumpCount'
>;

interface SetPrescription extends Pick<Prescription, 'reps' | 'repUnit' | 'seconds' | 'jumpCount'> {
  workSeconds: number;
}

function scaleAmount([lowest, highest]: AmountRange, drill: LibraryDrill, level: Level, phase: WeekPhase): number {
  // Equal bounds mark an amount that the drill's steps depend on, so it does not progress.
  if (lowest === highest) return lowest;
  const levelFraction = drill.levels.indexOf(level) / (drill.levels.length - 1);
  return (lowest + (highest - lowest) * levelFraction) * PHASE_FACTORS[phase];
}

function prescribeSet(drill: LibraryDrill, level: Level, phase: WeekPhase): SetPrescription {
  const { dose } = drill;
  if ('seconds' in dose) {
    const stepCount = Math.round(scaleAmount(dose.seconds, drill, level, phase) / TIMED_SET_STEP_SECONDS);
    const seconds = stepCount * TIMED_SET_STEP_SECONDS;
    return { reps: null, repUnit: null, seconds, workSeconds: seconds, jumpCount: 0 };
  }
  const sideCount = dose.each ? 2 : 1;
  const unitSuffix = dose.each ? ` each ${dose.each}` : '';
  if ('makes' in dose) {
    const makes = Math.round(scaleAmount(dose.makes, drill, level, phase));
    const attemptCount = (makes * sideCount) / MAKE_RATES[dose.range][level];
    const workSeconds = attemptCount * dose.secondsPerShot;
    return { reps: makes, repUnit: `makes${unitSuffix}`, seconds: null, workSeconds, jumpCount: 0 };
  }
  const reps = Math.round(scaleAmount(dose.reps, drill, level, phase));
  return {
    reps,
    repUnit: `${dose.unit ?? 'reps'}${unitSuffix}`,
    seconds: null,
    workSeconds: reps * sideCount * dose.secondsPerRep,
    jumpCount: reps * sideCount * (dose.jumpsPerRep ?? 0),
  };
}

/** Lists the allowed set counts of `drill` with their durations, shortest first. `level` must be in `drill.levels`. */
export function listPrescriptions(drill: LibraryDrill, level: Level, phase: WeekPhase): Prescription[] {
  const { reps, repUnit, seconds, workSeconds, jumpCount } = prescribeSet(drill, level, phase);
  const { sets: nominalSets, restSeconds } = drill.dose;
  const prescriptions = range(Math.ceil(nominalSets / 2), nominalSets + 2).map((sets) => ({
    sets,
    reps,
    repUnit,
    seconds,
    restSeconds,
    minutes: Math.round((SETUP_SECONDS + sets * workSeconds + (sets - 1) * restSeconds) / MINUTE_SECONDS),
    jumpCount: sets * jumpCount,
  }));
  return prescriptions.filter(({ minutes }) => minutes <= MAX_DRILL_MINUTES);
}
