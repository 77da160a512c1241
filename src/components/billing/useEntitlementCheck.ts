import { noop } from 'es-toolkit';
import { useCallback, useEffect } from 'react';

import { showErrorToast } from '@/components/ui';
import { useRecurringTask } from '@/hooks/useRecurringTask';
import { useServices } from '@/services/services';
import { checkEntitlement, retryProEntries } from '@/store/actions/billing';
import { usePlayerStore, useProfile } from '@/store/hooks';

/** A weak signal drops requests without a network change. A check sends nothing unless the server is out of date. */
const CHECK_INTERVAL_MS = 15_000;

/** Checks the entitlement on launch, on foreground, on a network change and on a timer. Retries gated writes once Pro starts. */
export function useEntitlementCheck(): void {
  const store = usePlayerStore();
  const { billing } = useServices();
  const { isPro, proUntil } = useProfile();

  const startCheck = useCallback(() => {
    // The next trigger repeats a failed check, and Restore on the paywall reports the reason.
    if (billing) checkEntitlement(store, billing).catch(noop);
  }, [store, billing]);
  useRecurringTask(startCheck, CHECK_INTERVAL_MS);

  useEffect(() => {
    if (isPro) retryProEntries(store).catch(showErrorToast);
  }, [store, isPro, proUntil]);
}
