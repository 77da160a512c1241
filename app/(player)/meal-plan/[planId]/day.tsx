import { listDaysWithMeals, type MealPlan, WEEKDAY_NAMES } from '@hoopfed/core';
import { router, useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { DayCard } from '@/components/mealPlans/DayCard';
import { useCanEditDay } from '@/components/mealPlans/planHooks';
import { PlanLinks } from '@/components/mealPlans/PlanLinks';
import { PlannedMealRow } from '@/components/mealPlans/PlannedMealRow';
import { SwapMealSheet } from '@/components/mealPlans/SwapMealSheet';
import { MissingPlanScreen } from '@/components/plans/MissingPlanScreen';
import { Card, DAY_LOAD_MARKERS, Screen, WeekStrip } from '@/components/ui';
import { usePlayerStore, useRecord } from '@/store/hooks';

const TITLE = 'Day by Day';

export default function MealPlanDayRoute(): ReactElement {
  const { planId, date } = useLocalSearchParams<{ planId: string; date: string }>();
  const plan = useRecord('mealPlans', planId);
  const dayIndex = plan?.days.findIndex((day) => day.date === date) ?? -1;
  if (!plan || dayIndex === -1) return <MissingPlanScreen title={TITLE} tabPath="/fuel" />;
  return <DayScreen plan={plan} dayIndex={dayIndex} />;
}

function DayScreen({ plan, dayIndex }: { plan: MealPlan; dayIndex: number }): ReactElement {
  const store = usePlayerStore();
  const canEdit = useCanEditDay(plan, dayIndex);
  const [swapMealId, setSwapMealId] = useState<string | null>(null);
  const { date, load, targets, totals } = plan.days[dayIndex];
  const meals = plan.meals.filter((meal) => meal.day === dayIndex);
  const mealToSwap = meals.find((meal) => meal.id === swapMealId);

  return (
    <Screen title={TITLE} onRefresh={() => store.sync()}>
      <WeekStrip
        days={listDaysWithMeals(plan).map((day) => ({ date: day.date, marker: DAY_LOAD_MARKERS[day.load] }))}
        selectedDate={date}
        onSelect={(selectedDate) => router.setParams({ date: selectedDate })}
      />
      <DayCard title={WEEKDAY_NAMES[dayIndex]} load={load} targets={targets} totals={totals} />
      {meals.map((meal) => (
        <Card key={meal.id}>
          <PlannedMealRow plan={plan} meal={meal} onSwap={canEdit ? () => setSwapMealId(meal.id) : undefined} />
        </Card>
      ))}
      <PlanLinks plan={plan} />
      {mealToSwap && <SwapMealSheet plan={plan} meal={mealToSwap} onClose={() => setSwapMealId(null)} />}
    </Screen>
  );
}
