import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { DrillDetail } from '@/components/training/DrillDetail';
import { MissingDrillsScreen } from '@/components/training/MissingDrillsScreen';
import { useRecord } from '@/store/hooks';

export default function DrillRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const drill = useRecord('drills', id);
  return drill ? <DrillDetail drill={drill} /> : <MissingDrillsScreen title="Drill" />;
}
