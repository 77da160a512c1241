import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { DietConflictBanner } from '@/components/mealPlans/PlanBanners';
import { PrepGuide } from '@/components/mealPlans/PrepGuide';
import { MissingPlanScreen } from '@/components/plans/MissingPlanScreen';
import { Screen } from '@/components/ui';
import { useRecord } from '@/store/hooks';

const TITLE = 'Prep Guide';

export default function PrepGuideRoute(): ReactElement {
  const { planId } = useLocalSearchParams<{ planId: string }>();
  const plan = useRecord('mealPlans', planId);
  if (!plan) return <MissingPlanScreen title={TITLE} tabPath="/fuel" />;
  return (
    <Screen title={TITLE}>
      <DietConflictBanner plan={plan} />
      <PrepGuide plan={plan} />
    </Screen>
  );
}
