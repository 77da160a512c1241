import type { MealPlan, PlannedMeal } from '@hoopfed/core';
import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { LogMealButton } from '@/components/mealPlans/LogMealButton';
import { useCanEditDay } from '@/components/mealPlans/planHooks';
import { RecipeDetail } from '@/components/mealPlans/RecipeDetail';
import { SwapMealSheet } from '@/components/mealPlans/SwapMealSheet';
import { MissingPlanScreen } from '@/components/plans/MissingPlanScreen';
import { Screen } from '@/components/ui';
import { useRecord } from '@/store/hooks';

const TITLE = 'Recipe';

export default function RecipeRoute(): ReactElement {
  const { planId, mealId } = useLocalSearchParams<{ planId: string; mealId: string }>();
  const plan = useRecord('mealPlans', planId);
  const meal = plan?.meals.find(({ id }) => id === mealId);
  if (!plan || !meal) return <MissingPlanScreen title={TITLE} tabPath="/fuel" />;
  return <RecipeScreen plan={plan} meal={meal} />;
}

function RecipeScreen({ plan, meal }: { plan: MealPlan; meal: PlannedMeal }): ReactElement {
  const canEdit = useCanEditDay(plan, meal.day);
  const [isSwapOpen, setIsSwapOpen] = useState(false);
  return (
    <Screen
      title={TITLE}
      actions={
        canEdit ? [{ icon: 'swap-horizontal', label: 'Swap this meal', onPress: () => setIsSwapOpen(true) }] : []
      }
      footer={<LogMealButton plan={plan} meal={meal} />}
    >
      <RecipeDetail meal={meal} />
      {isSwapOpen && <SwapMealSheet plan={plan} meal={meal} onClose={() => setIsSwapOpen(false)} />}
    </Screen>
  );
}
