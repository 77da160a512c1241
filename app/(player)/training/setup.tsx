import {
  getWeekStart,
  type Profile,
  TRAINING_DAY_COUNTS,
  type TrainingPlan,
  type TrainingSetup,
  trainingSetupSchema,
} from '@hoopfed/core';
import { useMutation } from '@tanstack/react-query';
import { isEqual, sortBy } from 'es-toolkit';
import { router, useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { OfflineBanner } from '@/components/sync/SyncBanners';
import { BuildProgress } from '@/components/training/BuildProgress';
import { SetupQuestions } from '@/components/training/SetupQuestions';
import { TrainPreview } from '@/components/training/TrainPreview';
import { Banner, Button, Screen } from '@/components/ui';
import { formatError } from '@/format';
import { playSuccessHaptic } from '@/haptics';
import { useToday } from '@/hooks/useClock';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { requestTrainingPlan } from '@/store/actions/training';
import { usePlayerState, usePlayerStore, useProfile, useRecords } from '@/store/hooks';

const DEFAULT_SETUP: TrainingSetup = { days: 3, sessionMin: 45, location: 'court', hasHoop: true, focus: 'shooting' };

/** Returns the answers of `latestPlan`. A first plan starts from the profile's number of training days. */
function getInitialSetup({ trainingDays }: Profile, latestPlan: TrainingPlan | undefined): TrainingSetup {
  if (latestPlan) return trainingSetupSchema.parse(latestPlan);
  return {
    ...DEFAULT_SETUP,
    days: TRAINING_DAY_COUNTS.find((count) => count === trainingDays.length) ?? DEFAULT_SETUP.days,
  };
}

export default function TrainingSetupRoute(): ReactElement {
  const store = usePlayerStore();
  const profile = useProfile();
  const isOffline = usePlayerState((state) => state.isOffline);
  const currentWeekStart = getWeekStart(useToday());
  const { weekStart = currentWeekStart } = useLocalSearchParams<{ weekStart?: string }>();
  const plans = sortBy(useRecords('trainingPlans'), ['weekStart']);
  const existingPlan = plans.find((plan) => plan.weekStart === weekStart);

  const [initialSetup] = useState(() => getInitialSetup(profile, existingPlan ?? plans.at(-1)));
  const [setup, setSetup] = useState(initialSetup);
  const build = useMutation({ mutationFn: () => requestTrainingPlan(store, { ...setup, weekStart }) });
  const isBuilding = build.isPending || build.isSuccess;
  useDiscardGuard(!isBuilding && !isEqual(setup, initialSetup));
  const title = weekStart === currentWeekStart ? 'Plan this week' : 'Plan next week';

  function showBuiltWeek(): void {
    playSuccessHaptic();
    router.dismissTo('/train');
  }

  if (!profile.isPro) {
    return (
      <Screen title={title}>
        <TrainPreview />
      </Screen>
    );
  }
  if (isBuilding) {
    return (
      <Screen title={title}>
        <BuildProgress isFinished={build.isSuccess} />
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
            onPress={() => build.mutate(undefined, { onSuccess: showBuiltWeek })}
          />
        </>
      }
    >
      {existingPlan && <Banner tone="muted" message="Rebuilding keeps your past days, finished drills and XP." />}
      <SetupQuestions setup={setup} onChange={setSetup} />
    </Screen>
  );
}
