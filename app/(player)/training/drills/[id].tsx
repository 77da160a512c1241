import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { MissingPlanScreen } from '@/components/plans/MissingPlanScreen';
import { DrillDetail } from '@/components/training/DrillDetail';
import { useRecord } from '@/store/hooks';

export default function DrillRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const drill = useRecord('drills', id);
  return drill ? <DrillDetail drill={drill} /> : <MissingPlanScreen title="Drill" tabPath="/train" />;
}
