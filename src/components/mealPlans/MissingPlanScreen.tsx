import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Button, Screen, StatusView } from '@/components/ui';
import { usePlayerState } from '@/store/hooks';

/** Replaces the screen of a plan or a planned meal that is not in the local records. */
export function MissingPlanScreen({ title }: { title: string }): ReactElement {
  const isHistoryLoaded = usePlayerState((state) => state.isHistoryLoaded);
  return (
    <Screen title={title}>
      {isHistoryLoaded ? (
        <StatusView
          art="silverware-fork-knife"
          title="No longer in your plan"
          message="Your week has changed since you opened this."
        >
          <Button title="See my week" onPress={() => router.dismissTo('/fuel')} />
        </StatusView>
      ) : (
        <StatusView art="silverware-fork-knife" title="Loading your week" isLoading />
      )}
    </Screen>
  );
}
