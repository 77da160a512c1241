import { listDrillsOnDate } from '@hoopfed/core';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { GuidedSession } from '@/components/training/GuidedSession';
import { MissingDrillsScreen } from '@/components/training/MissingDrillsScreen';
import { useRecords } from '@/store/hooks';

export default function SessionRoute(): ReactElement {
  const { date } = useLocalSearchParams<{ date: string }>();
  const drills = listDrillsOnDate(useRecords('drills'), date);
  return drills.length > 0 ? <GuidedSession date={date} drills={drills} /> : <MissingDrillsScreen title="Session" />;
}
