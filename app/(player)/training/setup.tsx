import {
  type Profile,
  TRAINING_DAY_COUNTS,
  type TrainingPlan,
  type TrainingSetup,
  trainingSetupSchema,
} from '@hoopfed/core';
import { isEqual } from 'es-toolkit';
import { type ReactElement, useState } from 'react';

import { PlanSetupScreen } from '@/components/plans/PlanSetupScreen';
import { usePlanBuild } from '@/components/plans/usePlanBuild';
import { useSetupWeek } from '@/components/plans/useSetupWeek';
import { BuildProgress } from '@/components/training/BuildProgress';
import { SetupQuestions } from '@/components/training/SetupQuestions';
import { TrainPreview } from '@/components/training/TrainPreview';
import { Banner } from '@/components/ui';
import { requestTrainingPlan } from '@/store/actions/training';
import { usePlayerStore, useProfile, useRecords } from '@/store/hooks';

const DEFAULT_SETUP: TrainingSetup = { days: 3, sessionMin: 45, location: 'court', hasHoop: true, focus: 'shooting' };

/** Returns the answers of `previousPlan`. A first plan starts from the profile's number of training days. */
function getInitialSetup({ trainingDays }: Profile, previousPlan: TrainingPlan | undefined): TrainingSetup {
  if (previousPlan) return trainingSetupSchema.parse(previousPlan);
  return {
    ...DEFAULT_SETUP,
    days: TRAINING_DAY_COUNTS.find((count) => count === trainingDays.length) ?? DEFAULT_SETUP.days,
  };
}

export default function TrainingSetupRoute(): ReactElement {
  const store = usePlayerStore();
  const profile = useProfile();
  const { weekStart, isCurrentWeek, isRebuild, previousPlan } = useSetupWeek(useRecords('trainingPlans'));
  const [initialSetup] = useState(() => getInitialSetup(profile, previousPlan));
  const [setup, setSetup] = useState(initialSetup);
  const build = usePlanBuild('/train', (answers: TrainingSetup) =>
    requestTrainingPlan(store, { ...answers, weekStart }),
  );

  return (
    <PlanSetupScreen
      title={isCurrentWeek ? 'Plan this week' : 'Plan next week'}
      build={build}
      isRebuild={isRebuild}
      hasUnsavedChanges={!isEqual(setup, initialSetup)}
      preview={<TrainPreview />}
      progress={<BuildProgress isFinished={build.status === 'success'} />}
      onSubmit={() => build.startBuild(setup)}
    >
      {isRebuild && <Banner tone="muted" message="Rebuilding keeps your past days, finished drills and XP." />}
      <SetupQuestions setup={setup} onChange={setSetup} />
    </PlanSetupScreen>
  );
}
