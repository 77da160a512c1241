import { getDayIndex, type LocalDate } from '@hoopfed/core';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { useCanEditWeek } from '@/components/plans/useCanEditWeek';
import { useWeekSelection } from '@/components/plans/useWeekSelection';
import { SyncBanners } from '@/components/sync/SyncBanners';
import { TrainingWeek } from '@/components/training/TrainingWeek';
import { UnplannedTrainingWeek } from '@/components/training/UnplannedTrainingWeek';
import { Button, Screen, WeekNavigator } from '@/components/ui';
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
  const plans = useRecords('trainingPlans');
  const { weekStart, setWeekStart, plan, firstWeekStart, nextWeekStart, hasNextWeekPlan } = useWeekSelection(
    plans,
    today,
  );
  const canEdit = useCanEditWeek(weekStart);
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
          firstWeekStart={firstWeekStart}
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
        <UnplannedTrainingWeek
          weekStart={weekStart}
          hasOtherPlans={plans.length > 0}
          onSetUp={() => openSetup(weekStart)}
        />
      )}
    </Screen>
  );
}
