import { zodResolver } from '@hookform/resolvers/zod';
import {
  buildMealPlanFormValues,
  getDefaultMealPlanSetup,
  getWeekStart,
  mealPlanFormSchema,
  type MealPlanSetup,
} from '@hoopfed/core';
import { useMutation } from '@tanstack/react-query';
import { sortBy } from 'es-toolkit';
import { getLocales } from 'expo-localization';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { FuelPreview } from '@/components/mealPlans/FuelPreview';
import { formatRemainingDays } from '@/components/mealPlans/mealDisplay';
import { useFirstPlannableDay } from '@/components/mealPlans/planHooks';
import { SetupFields } from '@/components/mealPlans/SetupFields';
import { OfflineBanner } from '@/components/sync/SyncBanners';
import { Banner, Button, Screen, StatusView } from '@/components/ui';
import { formatError } from '@/format';
import { playSuccessHaptic } from '@/haptics';
import { useToday } from '@/hooks/useClock';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { requestMealPlan, saveDietaryNeeds } from '@/store/actions/mealPlans';
import { usePlayerState, usePlayerStore, useProfile, useRecords } from '@/store/hooks';

export default function MealPlanSetupRoute(): ReactElement {
  const store = usePlayerStore();
  const { isPro, dietaryNeeds } = useProfile();
  const isOffline = usePlayerState((state) => state.isOffline);
  const today = useToday();
  const currentWeekStart = getWeekStart(today);
  const { weekStart = currentWeekStart } = useLocalSearchParams<{ weekStart?: string }>();
  const plans = sortBy(useRecords('mealPlans'), ['weekStart']);
  const existingPlan = plans.find((plan) => plan.weekStart === weekStart);
  const initialSetup = existingPlan ?? plans.at(-1) ?? getDefaultMealPlanSetup(getLocales()[0].regionCode);
  const title = weekStart === currentWeekStart ? 'Fuel this week' : 'Fuel next week';
  const scopeMessage = describeScope(useFirstPlannableDay(weekStart), existingPlan !== undefined);

  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(mealPlanFormSchema),
    defaultValues: buildMealPlanFormValues(initialSetup, dietaryNeeds),
    mode: 'onChange',
  });
  const build = useMutation({
    async mutationFn(setup: MealPlanSetup) {
      await saveDietaryNeeds(store, setup.dietary);
      await requestMealPlan(store, { ...setup, weekStart });
    },
  });
  const isBuilding = build.isPending || build.isSuccess;
  useDiscardGuard(formState.isDirty && !isBuilding);

  function showBuiltWeek(): void {
    playSuccessHaptic();
    router.dismissTo('/fuel');
  }

  if (!isPro) {
    return (
      <Screen title={title}>
        <FuelPreview />
      </Screen>
    );
  }
  if (isBuilding) {
    return (
      <Screen title={title}>
        <StatusView
          art="chef-hat"
          title="Building your week"
          message="Picking meals around your games, then writing your shopping list and prep guide."
          isLoading
        />
      </Screen>
    );
  }
  return (
    <Screen
      title={title}
      footer={
        <>
          <OfflineBanner message="Connect to build your week." />
          {build.isError && !isOffline && <Banner tone="error" message={formatError(build.error)} />}
          <Button
            title={existingPlan ? 'Rebuild my week' : 'Build my week'}
            onPress={handleSubmit((setup) => build.mutate(setup, { onSuccess: showBuiltWeek }))}
          />
        </>
      }
    >
      {scopeMessage !== null && <Banner tone="muted" message={scopeMessage} />}
      <SetupFields control={control} />
    </Screen>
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
