import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Banner } from '@/components/ui';

/** `message` follows the words "Your Pro has ended." */
export function LapsedProBanner({ message }: { message: string }): ReactElement {
  return (
    <Banner
      icon="lock-outline"
      message={`Your Pro has ended. ${message}`}
      action={{ title: 'Renew', onPress: () => router.push('/paywall') }}
    />
  );
}
