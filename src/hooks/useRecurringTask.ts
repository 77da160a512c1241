import { useEffect } from 'react';

import { useServices } from '../services/services';
import { useForegroundListener } from './useForegroundListener';

/** Calls `startTask` on mount, on foreground, on a network change and every `intervalMs`. `startTask` must be memoized. */
export function useRecurringTask(startTask: () => void, intervalMs: number): void {
  const { connectivity } = useServices();
  useForegroundListener(startTask);

  useEffect(() => {
    startTask();
    const timer = setInterval(startTask, intervalMs);
    const unsubscribe = connectivity.subscribe(startTask);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [startTask, intervalMs, connectivity]);
}
