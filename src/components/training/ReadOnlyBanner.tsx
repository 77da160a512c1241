import { COMPLETION_WINDOW_MESSAGES, type LocalDate } from '@hoopfed/core';
import type { ReactElement } from 'react';

import { LapsedProBanner } from '@/components/billing/LapsedProBanner';
import { Banner } from '@/components/ui';
import { useProfile } from '@/store/hooks';

import { useWeekAccess } from './useWeekAccess';

/** Says why the drills on `date` cannot be completed. Renders nothing when they can. */
export function ReadOnlyBanner({ date }: { date: LocalDate }): ReactElement | null {
  const { isPro } = useProfile();
  const { completionWindow } = useWeekAccess(date);
  if (!isPro) return <LapsedProBanner message="Your plans and XP stay. Renew to keep training." />;
  if (completionWindow === 'open') return null;
  return <Banner icon="calendar-clock" tone="muted" message={COMPLETION_WINDOW_MESSAGES[completionWindow]} />;
}
