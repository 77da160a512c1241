import type { ReactElement } from 'react';

import { Button, LabeledBar, Screen, showErrorToast, StatusView } from '@/components/ui';
import { usePlayerState, usePlayerStore, useSessionStore } from '@/store/hooks';

/** Shown until the first pull on this phone has finished. `progress` runs from 0 to 1. */
export function RestoreView({ progress }: { progress: number }): ReactElement {
  const store = usePlayerStore();
  const sessionStore = useSessionStore();
  const syncError = usePlayerState((state) => state.syncError);
  const hasOutboxEntries = usePlayerState((state) => state.outbox.length > 0);
  return (
    <Screen title="Hoopfed" onBack={null}>
      {syncError ? (
        <StatusView art="cloud-off-outline" title="Couldn’t load your account" message={syncError}>
          <Button title="Try again" onPress={() => store.sync()} />
          {!hasOutboxEntries && (
            <Button title="Sign out" variant="text" onPress={() => sessionStore.signOut().catch(showErrorToast)} />
          )}
        </StatusView>
      ) : (
        <StatusView
          art="cloud-download-outline"
          title="Getting your season ready"
          message="Meals, games and plans on your account come to this phone."
        >
          <LabeledBar label="Loaded" valueText={`${Math.round(progress * 100)}%`} fraction={progress} />
        </StatusView>
      )}
    </Screen>
  );
}
