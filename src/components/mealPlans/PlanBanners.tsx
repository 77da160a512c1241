import { DAYS_PER_WEEK, findMealConflicts, getPlannedMealDate, type MealPlan } from '@hoopfed/core';
import type { ReactElement } from 'react';

import { useCanEditWeek } from '@/components/plans/useCanEditWeek';
import { Banner } from '@/components/ui';
import { formatCount, formatDate } from '@/format';
import { useToday } from '@/hooks/useClock';
import { useDayContexts } from '@/hooks/useDayContexts';
import { useProfile } from '@/store/hooks';

import { openSetup } from './openSetup';

/** Counts the meals from today on that violate the profile's current dietary needs. */
export function DietConflictBanner({ plan }: { plan: MealPlan }): ReactElement | null {
  const { dietaryNeeds } = useProfile();
  const today = useToday();
  const canEdit = useCanEditWeek(plan.weekStart);
  const conflictCount = plan.meals.filter(
    (meal) => getPlannedMealDate(plan, meal) >= today && findMealConflicts(meal, dietaryNeeds).length > 0,
  ).length;
  if (conflictCount === 0) return null;
  return (
    <Banner
      icon="alert"
      message={`Your dietary needs changed. ${formatCount(conflictCount, 'meal no longer fits', 'meals no longer fit')}.`}
      action={canEdit ? { title: 'Rebuild', onPress: () => openSetup(plan.weekStart) } : undefined}
    />
  );
}

/** Names the days from today on whose load differs from the one that the plan was built for. */
export function ScheduleChangeBanner({ plan }: { plan: MealPlan }): ReactElement | null {
  const today = useToday();
  const canEdit = useCanEditWeek(plan.weekStart);
  const changedDays = useDayContexts(plan.weekStart, DAYS_PER_WEEK).filter(
    ({ date, load }, dayIndex) => date >= today && load !== plan.days[dayIndex].load,
  );
  if (!canEdit || changedDays.length === 0) return null;
  const dayNames = changedDays.map(({ date }) => formatDate(date, 'EEE')).join(', ');
  return (
    <Banner
      icon="calendar-sync"
      tone="water"
      message={`Your schedule changed (${dayNames}). Rebuild to fuel for it.`}
      action={{ title: 'Rebuild', onPress: () => openSetup(plan.weekStart) }}
    />
  );
}

export function CheckLabelsBanner(): ReactElement {
  return (
    <Banner
      icon="tag-search-outline"
      tone="muted"
      message="Brands differ, so check labels for allergens and for any certification you need."
    />
  );
}
