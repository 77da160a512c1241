import { type Drill, type DrillTimer, drillTimerSchema } from '@hoopfed/core';
import { z } from 'zod';

import { useStoredValue } from '@/hooks/useStoredValue';

const storedTimerSchema = z.object({ drillKey: z.string(), timer: drillTimerSchema }).nullable().catch(null);

/**
 * The persisted timer of `drill`: undefined while it loads, and null when it is stopped. Only one timer is
 * stored, so starting one stops any other.
 */
export function useDrillTimer(
  drill: Drill,
): [timer: DrillTimer | null | undefined, setTimer: (timer: DrillTimer | null) => void] {
  const [storedTimer, setStoredTimer] = useStoredValue('training/timer', storedTimerSchema);
  // A swap keeps the drill's id but changes its dose.
  const drillKey = `${drill.id}/${drill.libraryId}`;
  const setTimer = (timer: DrillTimer | null): void => setStoredTimer(timer && { drillKey, timer });
  if (storedTimer === undefined) return [undefined, setTimer];
  return [storedTimer?.drillKey === drillKey ? storedTimer.timer : null, setTimer];
}
