import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { EditEventForm } from '@/components/schedule/EditEventForm';
import { Button, Screen, StatusView } from '@/components/ui';
import { usePlayerState, useRecord } from '@/store/hooks';

export default function EditEventRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const event = useRecord('scheduleEvents', id);
  const isHistoryLoaded = usePlayerState((state) => state.isHistoryLoaded);
  if (event) return <EditEventForm key={event.id} event={event} />;
  return (
    <Screen title="Schedule">
      {isHistoryLoaded ? (
        <StatusView
          art="calendar-remove"
          title="No longer on your schedule"
          message="This game or practice was deleted."
        >
          <Button title="See your schedule" onPress={() => router.dismissTo('/schedule')} />
        </StatusView>
      ) : (
        <StatusView art="calendar-month" title="Loading your schedule" isLoading />
      )}
    </Screen>
  );
}
