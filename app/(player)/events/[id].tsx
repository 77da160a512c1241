import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { EditEventForm } from '@/components/schedule/EditEventForm';
import { MissingRecordScreen } from '@/components/sync/MissingRecordScreen';
import { useRecord } from '@/store/hooks';

export default function EditEventRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const event = useRecord('scheduleEvents', id);
  if (event) return <EditEventForm key={event.id} event={event} />;
  return (
    <MissingRecordScreen
      title="Schedule"
      loadingStatus={{ art: 'calendar-month', title: 'Loading your schedule' }}
      missingStatus={{
        art: 'calendar-remove',
        title: 'No longer on your schedule',
        message: 'This game or practice was deleted.',
      }}
      action={{ title: 'See my schedule', onPress: () => router.dismissTo('/schedule') }}
    />
  );
}
