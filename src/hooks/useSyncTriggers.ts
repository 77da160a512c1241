import { MINUTE_MS } from '@hoopfed/core';
import { useCallback, useEffect } from 'react';

import { showErrorToast } from '../components/ui';
import { syncTimeZone } from '../store/actions/profile';
import { usePlayerState, usePlayerStore } from '../store/hooks';
import { useForegroundListener } from './useForegroundListener';
import { useRecurringTask } from './useRecurringTask';

const SYNC_INTERVAL_MS = MINUTE_MS;

/** Syncs on mount, on foreground, on a network change and on a timer. */
export function useSyncTriggers(): void {
  const store = usePlayerStore();
  const hasProfile = usePlayerState((state) => state.view.profile !== null);
  const startSync = useCallback(() => void store.sync(), [store]);

  useForegroundListener(() => syncTimeZone(store).catch(showErrorToast));
  useRecurringTask(startSync, SYNC_INTERVAL_MS);

  useEffect(() => {
    if (hasProfile) syncTimeZone(store).catch(showErrorToast);
  }, [store, hasProfile]);
}
