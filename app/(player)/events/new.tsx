import { localDateSchema } from '@hoopfed/core';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { NewEventForm } from '@/components/schedule/NewEventForm';
import { useToday } from '@/hooks/useClock';
import { useProfile } from '@/store/hooks';

export default function NewEventRoute(): ReactElement {
  const { date, preset } = useLocalSearchParams<{ date?: string; preset?: 'trainingDays' }>();
  const today = useToday();
  const { trainingDays } = useProfile();
  return (
    <NewEventForm
      initialDate={localDateSchema.safeParse(date).data ?? today}
      practiceDayIndexes={preset === 'trainingDays' ? trainingDays : undefined}
    />
  );
}
