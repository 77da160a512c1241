import { MINUTE_MS } from '@hoopfed/core';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { showErrorToast } from '../components/ui';
import { useServices } from '../services/services';
import { syncTimeZone } from '../store/actions/profile';
import { usePlayerState, usePlayerStore } from '../store/hooks';

const SYNC_INTERVAL_MS = MINUTE_MS;

/** Syncs on mount, on foreground, on a network change and on a timer. */
export function useSyncTriggers(): void {
  const store = usePlayerStore();
  const { connectivity } = useServices();
  const hasProfile = usePlayerState((state) => state.view.profile !== null);

  useEffect(() => {
    const startSync = (): void => void store.sync();
    startSync();
    const timer = setInterval(startSync, SYNC_INTERVAL_MS);
    const unsubscribe = connectivity.subscribe(startSync);
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState !== 'active') return;
      syncTimeZone(store).catch(showErrorToast);
      startSync();
    });
    return () => {
      clearInterval(timer);
      unsubscribe();
      subscription.remove();
    };
  }, [store, connectivity]);

  useEffect(() => {
    if (hasProfile) syncTimeZone(store).catch(showErrorToast);
  }, [store, hasProfile]);
}
