import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Banner } from '@/components/ui';
import { formatCount } from '@/format';
import { usePlayerState, useRejectedEntries } from '@/store/hooks';

/** Renders nothing while the server is reachable. `message` follows the words "You’re offline." */
export function OfflineBanner({ message }: { message: string }): ReactElement | null {
  const isOffline = usePlayerState((state) => state.isOffline);
  return isOffline ? <Banner icon="cloud-off-outline" message={`You’re offline. ${message}`} /> : null;
}

/** Reports a missing connection, rejected writes and full storage. */
export function SyncBanners(): ReactElement {
  const rejectedCount = useRejectedEntries().length;
  const hasStorageError = usePlayerState((state) => state.hasStorageError);
  return (
    <>
      <OfflineBanner message="What you log is saved here and syncs later." />
      {rejectedCount > 0 && (
        <Banner
          tone="error"
          icon="sync-alert"
          message={`Couldn’t sync ${formatCount(rejectedCount, 'change')}.`}
          action={{ title: 'Review', onPress: () => router.push('/sync-issues') }}
        />
      )}
      {hasStorageError && (
        <Banner
          tone="error"
          icon="harddisk-remove"
          message="This phone is out of space. Free some up to keep logging."
        />
      )}
    </>
  );
}
