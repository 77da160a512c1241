import { noop } from 'es-toolkit';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { showErrorToast } from '@/components/ui';
import { useServices } from '@/services/services';
import { checkEntitlement, retryProEntries } from '@/store/actions/billing';
import { usePlayerStore, useProfile } from '@/store/hooks';

/** A weak signal drops requests without a network change. A check sends nothing unless the server is out of date. */
const CHECK_INTERVAL_MS = 15_000;

/** Checks the entitlement on launch, on foreground, on a network change and on a timer. Retries gated writes once Pro starts. */
export function useEntitlementCheck(): void {
  const store = usePlayerStore();
  const { billing, connectivity } = useServices();
  const { isPro, proUntil } = useProfile();

  useEffect(() => {
    if (!billing) return;
    // The next trigger repeats a failed check, and Restore on the paywall reports the reason.
    const startCheck = (): void => void checkEntitlement(store, billing).catch(noop);
    startCheck();
    const timer = setInterval(startCheck, CHECK_INTERVAL_MS);
    const unsubscribe = connectivity.subscribe(startCheck);
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') startCheck();
    });
    return () => {
      clearInterval(timer);
      unsubscribe();
      subscription.remove();
    };
  }, [store, billing, connectivity]);

  useEffect(() => {
    if (isPro) retryProEntries(store).catch(showErrorToast);
  }, [store, isPro, proUntil]);
}
