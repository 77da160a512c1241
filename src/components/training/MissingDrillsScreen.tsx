import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Button, Screen, StatusView } from '@/components/ui';
import { usePlayerState } from '@/store/hooks';

/** Replaces the screen of a drill or a session that is not in the local records. */
export function MissingDrillsScreen({ title }: { title: string }): ReactElement {
  const isHistoryLoaded = usePlayerState((state) => state.isHistoryLoaded);
  return (
    <Screen title={title}>
      {isHistoryLoaded ? (
        <StatusView
          art="clipboard-remove-outline"
          title="No longer in your plan"
          message="Your week has changed since you opened this."
        >
          <Button title="See my week" onPress={() => router.dismissTo('/train')} />
        </StatusView>
      ) : (
        <StatusView art="basketball" title="Loading your week" isLoading />
      )}
    </Screen>
  );
}
