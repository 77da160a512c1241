import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';

import { playSuccessHaptic } from '@/haptics';

import type { PlanTabPath } from './planTabs';

export interface PlanBuildState {
  status: 'idle' | 'pending' | 'success' | 'error';
  error: Error | null;
}

/** Returns a `startBuild` function that calls `requestPlan` and, on success, returns to the tab at `tabPath`. */
export function usePlanBuild<Setup>(
  tabPath: PlanTabPath,
  requestPlan: (setup: Setup) => Promise<unknown>,
): PlanBuildState & { startBuild(setup: Setup): void } {
  const { mutate, status, error } = useMutation({ mutationFn: requestPlan });

  function showBuiltWeek(): void {
    playSuccessHaptic();
    router.dismissTo(tabPath);
  }

  return { status, error, startBuild: (setup) => mutate(setup, { onSuccess: showBuiltWeek }) };
}
