import { z } from 'zod';

import type { Drill } from './drill';

const SECOND_MS = 1000;
/** Time to put the phone down before the first timed set. */
const COUNTDOWN_MS = 5 * SECOND_MS;

/** Holds timestamps rather than a tick count, so it stays correct while the app is suspended or closed. */
export const drillTimerSchema = z.object({
  intervalIndex: z.int().min(0),
  /** The time spent in the interval before `resumedAtMs`. */
  elapsedMs: z.number().min(0),
  /** Epoch milliseconds. Null while paused. */
  resumedAtMs: z.number().nullable(),
});
export type DrillTimer = z.infer<typeof drillTimerSchema>;

type TimerDose = Pick<Drill, 'sets' | 'seconds' | 'restSeconds'>;
export type TimerPhase = 'countdown' | 'work' | 'rest' | 'finished';

interface TimerInterval {
  phase: TimerPhase;
  /** One-based. During a countdown or a rest it is the number of the next set. */
  setNumber: number;
  /** Null for an interval that only the player ends. */
  durationMs: number | null;
}

export interface TimerStatus extends Pick<TimerInterval, 'phase' | 'setNumber'> {
  isPaused: boolean;
  elapsedSeconds: number;
  /** Null for an interval that only the player ends. */
  remainingSeconds: number | null;
}

function listIntervals({ sets, seconds, restSeconds }: TimerDose): TimerInterval[] {
  const intervals: TimerInterval[] = [];
  if (seconds !== null) intervals.push({ phase: 'countdown', setNumber: 1, durationMs: COUNTDOWN_MS });
  for (let setNumber = 1; setNumber <= sets; setNumber += 1) {
    if (setNumber > 1) intervals.push({ phase: 'rest', setNumber, durationMs: restSeconds * SECOND_MS });
    intervals.push({ phase: 'work', setNumber, durationMs: seconds === null ? null : seconds * SECOND_MS });
  }
  return [...intervals, { phase: 'finished', setNumber: sets, durationMs: null }];
}

/** Returns the equivalent timer at `now`, past every interval that has run out. */
function advanceTimer(timer: DrillTimer, intervals: TimerInterval[], now: Date): DrillTimer {
  const runningMs = timer.resumedAtMs === null ? 0 : Math.max(0, now.getTime() - timer.resumedAtMs);
  let elapsedMs = timer.elapsedMs + runningMs;
  let intervalIndex = Math.min(timer.intervalIndex, intervals.length - 1);
  for (const { durationMs } of intervals.slice(intervalIndex)) {
    if (durationMs === null || elapsedMs < durationMs) break;
    elapsedMs -= durationMs;
    intervalIndex += 1;
  }
  return { intervalIndex, elapsedMs, resumedAtMs: timer.resumedAtMs === null ? null : now.getTime() };
}

export function startTimer(now: Date): DrillTimer {
  return { intervalIndex: 0, elapsedMs: 0, resumedAtMs: now.getTime() };
}

export function pauseTimer(timer: DrillTimer, dose: TimerDose, now: Date): DrillTimer {
  return { ...advanceTimer(timer, listIntervals(dose), now), resumedAtMs: null };
}

export function resumeTimer(timer: DrillTimer, now: Date): DrillTimer {
  return { ...timer, resumedAtMs: timer.resumedAtMs ?? now.getTime() };
}

/** Ends the current interval and starts the next one, also when `timer` is paused. */
export function endTimerInterval(timer: DrillTimer, dose: TimerDose, now: Date): DrillTimer {
  const { intervalIndex } = advanceTimer(timer, listIntervals(dose), now);
  return { ...startTimer(now), intervalIndex: intervalIndex + 1 };
}

export function getTimerStatus(timer: DrillTimer, dose: TimerDose, now: Date): TimerStatus {
  const intervals = listIntervals(dose);
  const { intervalIndex, elapsedMs } = advanceTimer(timer, intervals, now);
  const { phase, setNumber, durationMs } = intervals[intervalIndex];
  return {
    phase,
    setNumber,
    isPaused: timer.resumedAtMs === null,
    elapsedSeconds: Math.floor(elapsedMs / SECOND_MS),
    remainingSeconds: durationMs === null ? null : Math.ceil((durationMs - elapsedMs) / SECOND_MS),
  };
}
