import { getLocalDate, type LocalDate, MINUTE_MS } from '@hoopfed/core';
import { useMemo, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { useServices } from '../services/services';

const POLL_INTERVAL_MS = 5000;

function subscribeToClock(listener: () => void): () => void {
  const timer = setInterval(listener, POLL_INTERVAL_MS);
  const subscription = AppState.addEventListener('change', listener);
  return () => {
    clearInterval(timer);
    subscription.remove();
  };
}

/** The current time truncated to the minute. The component re-renders when the minute changes. */
export function useNow(): Date {
  const { clock } = useServices();
  const epochMinute = useSyncExternalStore(subscribeToClock, () => Math.floor(clock.getNow().getTime() / MINUTE_MS));
  return useMemo(() => new Date(epochMinute * MINUTE_MS), [epochMinute]);
}

/** The device's calendar day. The component re-renders at local midnight. */
export function useToday(): LocalDate {
  const { clock } = useServices();
  return useSyncExternalStore(subscribeToClock, () => getLocalDate(clock.getNow(), clock.getTimeZone()));
}
