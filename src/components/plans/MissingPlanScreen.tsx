import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { MissingRecordScreen } from '@/components/sync/MissingRecordScreen';
import type { IconName } from '@/components/ui';

import type { PlanTabPath } from './planTabs';

const STATUS_ICONS: Record<PlanTabPath, { loading: IconName; missing: IconName }> = {
  '/train': { loading: 'basketball', missing: 'clipboard-remove-outline' },
  '/fuel': { loading: 'silverware-fork-knife', missing: 'silverware-fork-knife' },
};

/** Replaces the screen of a plan, a planned meal, a session or a drill that is not in the local store. */
export function MissingPlanScreen({ title, tabPath }: { title: string; tabPath: PlanTabPath }): ReactElement {
  const icons = STATUS_ICONS[tabPath];
  return (
    <MissingRecordScreen
      title={title}
      loadingStatus={{ art: icons.loading, title: 'Loading your week' }}
      missingStatus={{
        art: icons.missing,
        title: 'No longer in your plan',
        message: 'Your week has changed since you opened this.',
      }}
      action={{ title: 'See my week', onPress: () => router.dismissTo(tabPath) }}
    />
  );
}
