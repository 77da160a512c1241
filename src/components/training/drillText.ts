import { type Drill, type DrillCategory, type TimerPhase, XP_POINTS } from '@hoopfed/core';

import type { IconName } from '@/components/ui';

const SECONDS_PER_MINUTE = 60;
/** Shorter durations read better in seconds. */
const MIN_SECONDS_FOR_MINUTES = 120;

export const DRILL_CATEGORY_ICONS: Record<DrillCategory, IconName> = {
  warmup: 'run',
  power: 'arrow-up-bold',
  shooting: 'target',
  handling: 'basketball',
  finishing: 'basketball-hoop',
  defense: 'shield-half-full',
  conditioning: 'heart-pulse',
  strength: 'dumbbell',
  mobility: 'yoga',
  cooldown: 'meditation',
};

export const TIMER_PHASE_TITLES: Record<TimerPhase, string> = {
  countdown: 'Get ready',
  work: 'Work',
  rest: 'Rest',
  finished: 'Nice work',
};

export const COMPLETE_BUTTON_TITLE = `Complete · +${XP_POINTS.drill} XP`;

type SetDose = Pick<Drill, 'reps' | 'repUnit' | 'seconds'>;

/** 75 → "1:15" */
export function formatTimerSeconds(seconds: number): string {
  return `${Math.floor(seconds / SECONDS_PER_MINUTE)}:${String(seconds % SECONDS_PER_MINUTE).padStart(2, '0')}`;
}

/** 45 → "45 s", 180 → "3 min" */
export function formatSeconds(seconds: number): string {
  const isWholeMinutes = seconds >= MIN_SECONDS_FOR_MINUTES && seconds % SECONDS_PER_MINUTE === 0;
  return isWholeMinutes ? `${seconds / SECONDS_PER_MINUTE} min` : `${seconds} s`;
}

/** Returns the work of one set, such as "8 makes" or "45 s". */
export function formatSetAmount({ reps, repUnit, seconds }: SetDose): string {
  return seconds === null ? `${reps} ${repUnit}` : formatSeconds(seconds);
}

/** Returns text such as "4 × 8 makes · 11 min". */
export function formatDose(drill: SetDose & Pick<Drill, 'sets' | 'minutes'>): string {
  return `${drill.sets} × ${formatSetAmount(drill)} · ${drill.minutes} min`;
}
