import { type ErrorBoundaryProps, router } from 'expo-router';
import type { ReactElement } from 'react';

import { Button, Screen, StatusView } from '@/components/ui';

/** Replaces a screen that threw while rendering. */
export function CrashView({ retry }: ErrorBoundaryProps): ReactElement {
  async function openHome(): Promise<void> {
    router.replace('/');
    await retry();
  }

  return (
    <Screen title="Hoopfed" onBack={null}>
      <StatusView
        art="whistle"
        title="Something went wrong"
        message="That screen couldn’t open. Everything you saved is safe."
      >
        <Button title="Back to Home" onPress={openHome} />
      </StatusView>
    </Screen>
  );
}
