import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { Banner, showErrorToast } from '@/components/ui';
import { useServices } from '@/services/services';

import { reminderStatusStore } from './reminderReconciler';

export function BlockedRemindersBanner(): ReactElement | null {
  const { openSystemSettings } = useServices();
  const { isBlocked } = useStore(reminderStatusStore);
  if (!isBlocked) return null;
  return (
    <Banner
      icon="bell-off-outline"
      message="Notifications are off, so we can’t remind you when to eat."
      action={{ title: 'Turn on', onPress: () => openSystemSettings().catch(showErrorToast) }}
    />
  );
}
