import { zodResolver } from '@hookform/resolvers/zod';
import {
  buildMealPlanFormValues,
  getDefaultMealPlanSetup,
  mealPlanFormSchema,
  type MealPlanSetup,
} from '@hoopfed/core';
import { getLocales } from 'expo-localization';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { FuelPreview } from '@/components/mealPlans/FuelPreview';
import { formatRemainingDays } from '@/components/mealPlans/mealDisplay';
import { useFirstPlannableDay } from '@/components/mealPlans/planHooks';
import { SetupFields } from '@/components/mealPlans/SetupFields';
import { PlanSetupScreen } from '@/components/plans/PlanSetupScreen';
import { usePlanBuild } from '@/components/plans/usePlanBuild';
import { useSetupWeek } from '@/components/plans/useSetupWeek';
import { Banner, StatusView } from '@/components/ui';
import { requestMealPlan, saveDietaryNeeds } from '@/store/actions/mealPlans';
import { usePlayerStore, useProfile, useRecords } from '@/store/hooks';

export default function MealPlanSetupRoute(): ReactElement {
  const store = usePlayerStore();
  const { dietaryNeeds } = useProfile();
  const { weekStart, isCurrentWeek, isRebuild, previousPlan } = useSetupWeek(useRecords('mealPlans'));
  const initialSetup = previousPlan ?? getDefaultMealPlanSetup(getLocales()[0].regionCode);
  const scopeMessage = describeScope(useFirstPlannableDay(weekStart), isRebuild);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(mealPlanFormSchema),
    defaultValues: buildMealPlanFormValues(initialSetup, dietaryNeeds),
    mode: 'onChange',
  });
  const build = usePlanBuild('/fuel', async (setup: MealPlanSetup) => {
    await saveDietaryNeeds(store, setup.dietary);
    await requestMealPlan(store, { ...setup, weekStart });
  });

  return (
    <PlanSetupScreen
      title={isCurrentWeek ? 'Fuel this week' : 'Fuel next week'}
      build={build}
      isRebuild={isRebuild}
      hasUnsavedChanges={formState.isDirty}
      preview={<FuelPreview />}
      progress={
        <StatusView
          art="chef-hat"
          title="Building your week"
          message="Picking meals around your games, then writing your shopping list and prep guide."
          isLoading
        />
      }
      onSubmit={handleSubmit(build.startBuild)}
    >
      {scopeMessage !== null && <Banner tone="muted" message={scopeMessage} />}
      <SetupFields control={control} />
    </PlanSetupScreen>
  );
}

function describeScope(firstDayIndex: number, isRebuild: boolean): string | null {
  if (firstDayIndex === 0) {
    return isRebuild
      ? 'Rebuilding picks new meals for all seven days. Items you’ve checked off stay checked if you still need them.'
      : null;
  }
  const dayNames = formatRemainingDays(firstDayIndex);
  return isRebuild
    ? `Rebuilding gives you new meals and a fresh list for ${dayNames}. Earlier days stay as they are.`
    : `This plan covers ${dayNames}, on that share of your weekly budget.`;
}
