import { listDrillsOnDate } from '@hoopfed/core';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { MissingPlanScreen } from '@/components/plans/MissingPlanScreen';
import { GuidedSession } from '@/components/training/GuidedSession';
import { useRecords } from '@/store/hooks';

export default function SessionRoute(): ReactElement {
  const { date } = useLocalSearchParams<{ date: string }>();
  const drills = listDrillsOnDate(useRecords('drills'), date);
  if (drills.length === 0) return <MissingPlanScreen title="Session" tabPath="/train" />;
  return <GuidedSession date={date} drills={drills} />;
}
