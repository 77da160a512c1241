import { type Drill, type DrillTimer, getTimerStatus, type TimerStatus } from '@hoopfed/core';
import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { playSuccessHaptic, playTapHaptic } from '@/haptics';
import { useServices } from '@/services/services';

import { TIMER_PHASE_TITLES } from './drillText';

const TICK_INTERVAL_MS = 250;
const WARNING_SECONDS = 3;

/** Tracks `timer`, and signals each interval change and the last seconds before it. */
export function useTimerStatus(timer: DrillTimer, drill: Drill): TimerStatus {
  const { clock } = useServices();
  const [now, setNow] = useState(() => clock.getNow());
  const status = getTimerStatus(timer, drill, now);
  const { phase, setNumber, remainingSeconds } = status;

  useEffect(() => {
    const interval = setInterval(() => setNow(clock.getNow()), TICK_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [clock]);

  useEffect(() => {
    playSuccessHaptic();
    AccessibilityInfo.announceForAccessibility(phase === 'work' ? `Set ${setNumber}. Go.` : TIMER_PHASE_TITLES[phase]);
  }, [phase, setNumber]);

  useEffect(() => {
    if (remainingSeconds !== null && remainingSeconds <= WARNING_SECONDS) playTapHaptic();
  }, [remainingSeconds]);

  return status;
}
