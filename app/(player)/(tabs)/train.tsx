import { addLocalDays, DAYS_PER_WEEK, getDayIndex, getWeekStart, type LocalDate } from '@hoopfed/core';
import { sortBy } from 'es-toolkit';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { SyncBanners } from '@/components/sync/SyncBanners';
import { EmptyWeek } from '@/components/training/EmptyWeek';
import { TrainingWeek } from '@/components/training/TrainingWeek';
import { Button, Screen, WeekNavigator } from '@/components/ui';
import { useWeekAccess } from '@/components/training/useWeekAccess';
import { useToday } from '@/hooks/useClock';
import { usePlayerStore, useProfile, useRecords } from '@/store/hooks';

/** From Friday on, the tab offers to plan next week. */
const NEXT_WEEK_OFFER_DAY_INDEX = 4;

/** Keyed by the date, so that the selection returns to today at midnight. */
export default function TrainRoute(): ReactElement {
  const today = useToday();
  return <TrainTab key={today} today={today} />;
}

function TrainTab({ today }: { today: LocalDate }): ReactElement {
  const store = usePlayerStore();
  const { isPro } = useProfile();
  const currentWeekStart = getWeekStart(today);
  const nextWeekStart = addLocalDays(currentWeekStart, DAYS_PER_WEEK);
  const [weekStart, setWeekStart] = useState(currentWeekStart);
  const { canEdit } = useWeekAccess(weekStart);

  const plans = sortBy(useRecords('trainingPlans'), ['weekStart']);
  const plan = plans.find((candidate) => candidate.weekStart === weekStart);
  const hasNextWeekPlan = plans.some((candidate) => candidate.weekStart === nextWeekStart);
  const isShortWeek = plan !== undefined && plan.sessions.length < plan.days;
  const offersNextWeek =
    canEdit && !hasNextWeekPlan && (isShortWeek || getDayIndex(today) >= NEXT_WEEK_OFFER_DAY_INDEX);

  function openSetup(setupWeekStart: LocalDate): void {
    setWeekStart(setupWeekStart);
    router.push(`/training/setup?weekStart=${setupWeekStart}`);
  }

  return (
    <Screen
      title="Train"
      actions={
        plan && canEdit ? [{ icon: 'tune-variant', label: 'Change my plan', onPress: () => openSetup(weekStart) }] : []
      }
      onRefresh={() => store.sync()}
    >
      {plan && <SyncBanners />}
      {(isPro || plans.length > 0) && (
        <WeekNavigator
          weekStart={weekStart}
          onChange={setWeekStart}
          firstWeekStart={
            plans.find((candidate) => candidate.weekStart < currentWeekStart)?.weekStart ?? currentWeekStart
          }
          lastWeekStart={nextWeekStart}
        />
      )}
      {plan ? (
        <TrainingWeek
          key={plan.id}
          plan={plan}
          summaryAction={
            offersNextWeek && (
              <Button title="Plan next week" variant="tinted" onPress={() => openSetup(nextWeekStart)} />
            )
          }
        />
      ) : (
        <EmptyWeek weekStart={weekStart} hasOtherPlans={plans.length > 0} onSetUp={() => openSetup(weekStart)} />
      )}
    </Screen>
  );
}
