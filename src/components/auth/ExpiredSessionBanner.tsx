import type { ReactElement } from 'react';

import { Banner } from '@/components/ui';
import { useSessionState } from '@/store/hooks';

export function ExpiredSessionBanner(): ReactElement | null {
  const isExpired = useSessionState((state) => state.expiredAccount !== null);
  if (!isExpired) return null;
  return (
    <Banner
      icon="shield-check-outline"
      message="You were signed out. Anything you logged is safe on this phone and syncs when you sign back in."
    />
  );
}
