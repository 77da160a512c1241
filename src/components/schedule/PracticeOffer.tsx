import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Button, Card, StatusView } from '@/components/ui';
import { formatShortWeekday } from '@/format';
import { useProfile } from '@/store/hooks';

/** The empty state of Schedule. It offers weekly practices on the profile's training days. */
export function PracticeOffer(): ReactElement {
  const { trainingDays } = useProfile();
  const hasTrainingDays = trainingDays.length > 0;
  const dayNames = [...trainingDays].sort().map(formatShortWeekday).join(', ');
  return (
    <Card>
      <StatusView
        art="calendar-month"
        title="Set up your week"
        message={
          hasTrainingDays
            ? `You train ${dayNames}. Put that on the schedule so your scores and tips know when you need fuel.`
            : 'Add your games and practices so your scores and tips know when you need fuel.'
        }
      >
        {hasTrainingDays && (
          <Button
            title="Add my practices"
            icon="whistle"
            onPress={() => router.navigate('/events/new?preset=trainingDays')}
          />
        )}
        <Button
          title="Add a game or practice"
          variant={hasTrainingDays ? 'tinted' : 'primary'}
          onPress={() => router.navigate('/events/new')}
        />
      </StatusView>
    </Card>
  );
}
