import { noop } from 'es-toolkit';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { showErrorToast } from '@/components/ui';
import { useServices } from '@/services/services';
import { checkEntitlement, retryProEntries } from '@/store/actions/billing';
import { usePlayerStore, useProfile } from '@/store/hooks';

/** Checks the entitlement on launch, on foreground and on a network change, and retries gated writes once Pro starts. */
export function useEntitlementCheck(): void {
  const store = usePlayerStore();
  const { billing, connectivity } = useServices();
  const { isPro, proUntil } = useProfile();

  useEffect(() => {
    if (!billing) return;
    // The next trigger repeats a failed check, and Restore on the paywall reports the reason.
    const startCheck = (): void => void checkEntitlement(store, billing).catch(noop);
    startCheck();
    const unsubscribe = connectivity.subscribe(startCheck);
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') startCheck();
    });
    return () => {
      unsubscribe();
      subscription.remove();
    };
  }, [store, billing, connectivity]);

  useEffect(() => {
    if (isPro) retryProEntries(store).catch(showErrorToast);
  }, [store, isPro, proUntil]);
}
