import { COMPLETION_WINDOW_MESSAGES, type LocalDate } from '@hoopfed/core';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Banner } from '@/components/ui';
import { useProfile } from '@/store/hooks';

import { useWeekAccess } from './useWeekAccess';

/** Says why the drills on `date` cannot be completed. Renders nothing when they can. */
export function ReadOnlyBanner({ date }: { date: LocalDate }): ReactElement | null {
  const { isPro } = useProfile();
  const { completionWindow } = useWeekAccess(date);
  if (!isPro) {
    return (
      <Banner
        icon="lock-outline"
        message="Your Pro has ended. Your plans and XP stay. Renew to keep training."
        action={{ title: 'Renew', onPress: () => router.push('/paywall') }}
      />
    );
  }
  if (completionWindow === 'open') return null;
  return <Banner icon="calendar-clock" tone="muted" message={COMPLETION_WINDOW_MESSAGES[completionWindow]} />;
}
