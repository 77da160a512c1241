import { getWeekStart, type LocalDate } from '@hoopfed/core';
import { sortBy } from 'es-toolkit';
import { useLocalSearchParams } from 'expo-router';

import { useToday } from '@/hooks/useClock';

interface SetupWeek<Plan> {
  weekStart: LocalDate;
  isCurrentWeek: boolean;
  /** Whether the week already has a plan. */
  isRebuild: boolean;
  /** The plan whose answers prefill the form: the week's own plan, or else the latest one. */
  previousPlan: Plan | undefined;
}

/** Describes the week in the route's `weekStart` parameter, which defaults to the current week. */
export function useSetupWeek<Plan extends { weekStart: LocalDate }>(plans: Plan[]): SetupWeek<Plan> {
  const currentWeekStart = getWeekStart(useToday());
  const { weekStart = currentWeekStart } = useLocalSearchParams<{ weekStart?: string }>();
  const existingPlan = plans.find((plan) => plan.weekStart === weekStart);
  return {
    weekStart,
    isCurrentWeek: weekStart === currentWeekStart,
    isRebuild: existingPlan !== undefined,
    previousPlan: existingPlan ?? sortBy(plans, ['weekStart']).at(-1),
  };
}
