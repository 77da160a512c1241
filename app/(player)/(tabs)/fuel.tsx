import { getDayIndex, getWeekStart, type LocalDate } from '@hoopfed/core';
import type { ReactElement } from 'react';

import { openSetup } from '@/components/mealPlans/openSetup';
import { UnplannedMealWeek } from '@/components/mealPlans/UnplannedMealWeek';
import { WeekOverview } from '@/components/mealPlans/WeekOverview';
import { useCanEditWeek } from '@/components/plans/useCanEditWeek';
import { useWeekSelection } from '@/components/plans/useWeekSelection';
import { SyncBanners } from '@/components/sync/SyncBanners';
import { Button, Screen, WeekNavigator } from '@/components/ui';
import { useToday } from '@/hooks/useClock';
import { usePlayerStore, useProfile, useRecords } from '@/store/hooks';

/** From Thursday on, the tab offers to plan next week, in time for the weekend's shopping. */
const NEXT_WEEK_OFFER_DAY_INDEX = 3;

/** Keyed by the week, so that the selection returns to the current week on Monday. */
export default function FuelRoute(): ReactElement {
  const today = useToday();
  return <FuelTab key={getWeekStart(today)} today={today} />;
}

function FuelTab({ today }: { today: LocalDate }): ReactElement {
  const store = usePlayerStore();
  const { isPro } = useProfile();
  const plans = useRecords('mealPlans');
  const { weekStart, setWeekStart, plan, firstWeekStart, nextWeekStart, hasNextWeekPlan } = useWeekSelection(
    plans,
    today,
  );
  const canEdit = useCanEditWeek(weekStart);
  const isLateInWeek = weekStart === getWeekStart(today) && getDayIndex(today) >= NEXT_WEEK_OFFER_DAY_INDEX;

  function openNextWeekSetup(): void {
    setWeekStart(nextWeekStart);
    openSetup(nextWeekStart);
  }

  const nextWeekButton = isPro && isLateInWeek && !hasNextWeekPlan && (
    <Button title="Plan next week" icon="calendar-arrow-right" variant="tinted" onPress={openNextWeekSetup} />
  );

  return (
    <Screen
      title="Fuel My Week"
      actions={
        plan && canEdit
          ? [{ icon: 'tune-variant', label: 'Change my meal plan', onPress: () => openSetup(weekStart) }]
          : []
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
        <>
          {nextWeekButton}
          <WeekOverview plan={plan} />
        </>
      ) : (
        <UnplannedMealWeek weekStart={weekStart} secondaryAction={nextWeekButton} />
      )}
    </Screen>
  );
}
