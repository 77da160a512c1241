import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { Stack } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { useEntitlementCheck } from '@/components/billing/useEntitlementCheck';
import { usePrefetchFoodCatalog } from '@/components/foods/useFoodCatalog';
import { OnboardingFlow } from '@/components/onboarding/OnboardingFlow';
import { TierCelebration } from '@/components/rank/TierCelebration';
import { useEventReminders } from '@/components/schedule/useEventReminders';
import { RestoreView } from '@/components/sync/RestoreView';
import { useSyncTriggers } from '@/hooks/useSyncTriggers';
import { useStackOptions } from '@/navigation';
import { PlayerStoreContext, usePlayerState, useSessionState } from '@/store/hooks';

export { CrashView as ErrorBoundary } from '@/components/CrashView';
export const unstable_settings = { anchor: '(tabs)' };

/** A request fails at once when offline instead of pausing, so that the screen can say so. */
const QUERY_DEFAULTS = {
  queries: { networkMode: 'always', retry: false },
  mutations: { networkMode: 'always' },
} as const;

export default function PlayerLayout(): ReactElement | null {
  const playerStore = useSessionState((state) => state.playerStore);
  const [queryClient] = useState(() => new QueryClient({ defaultOptions: QUERY_DEFAULTS }));
  if (!playerStore) return null;
  return (
    <PlayerStoreContext value={playerStore}>
      <QueryClientProvider client={queryClient}>
        <ProfileGuard />
      </QueryClientProvider>
    </PlayerStoreContext>
  );
}

function ProfileGuard(): ReactElement {
  useSyncTriggers();
  const stackOptions = useStackOptions();
  const restoreProgress = usePlayerState((state) => state.restoreProgress);
  const hasProfile = usePlayerState((state) => state.view.profile !== null);
  // Onboarding stays mounted after it creates the profile, to play the card reveal.
  const [isOnboarding, setIsOnboarding] = useState(false);

  if (restoreProgress !== null) return <RestoreView progress={restoreProgress} />;
  if (!hasProfile && !isOnboarding) setIsOnboarding(true);
  if (!hasProfile || isOnboarding) return <OnboardingFlow onFinish={() => setIsOnboarding(false)} />;
  return (
    <>
      <Stack screenOptions={stackOptions} />
      <TierCelebration />
      <BackgroundTasks />
    </>
  );
}

/** A component of its own, so that the state these hooks read does not re-render the navigator. */
function BackgroundTasks(): null {
  useEntitlementCheck();
  useEventReminders();
  usePrefetchFoodCatalog();
  return null;
}
