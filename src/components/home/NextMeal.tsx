import {
  type DayLoad,
  findMealConflicts,
  getPlannedMealDate,
  getWeekStart,
  type LocalDate,
  type MealPlan,
} from '@hoopfed/core';
import { memo, type ReactElement } from 'react';

import { useNextPlannedMeal } from '@/components/mealPlans/planHooks';
import { PlannedMealRow } from '@/components/mealPlans/PlannedMealRow';
import { Divider, Text } from '@/components/ui';
import { useProfile, useRecordsBetween } from '@/store/hooks';

import { NextMealAdvice } from './NextMealAdvice';

interface NextMealProps {
  today: LocalDate;
  load: DayLoad;
}

/** Shows the meal plan's next meal of `today` if it still fits `load` and the dietary needs, or else general advice. */
export const NextMeal = memo(function NextMeal({ today, load }: NextMealProps): ReactElement {
  const weekStart = getWeekStart(today);
  const plan = useRecordsBetween('mealPlans', weekStart, weekStart).at(0);
  return plan ? <NextPlannedMeal plan={plan} today={today} load={load} /> : <NextMealAdvice today={today} />;
});

function NextPlannedMeal({ plan, today, load }: NextMealProps & { plan: MealPlan }): ReactElement {
  const meal = useNextPlannedMeal(plan);
  const { dietaryNeeds } = useProfile();
  const isApplicable =
    meal !== undefined &&
    getPlannedMealDate(plan, meal) === today &&
    plan.days[meal.day].load === load &&
    findMealConflicts(meal, dietaryNeeds).length === 0;
  if (!isApplicable) return <NextMealAdvice today={today} />;
  return (
    <>
      <Divider />
      <Text variant="label" color="muted">
        Next on your plan
      </Text>
      <PlannedMealRow plan={plan} meal={meal} />
    </>
  );
}
