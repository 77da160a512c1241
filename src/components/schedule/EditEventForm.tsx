import { getEventDetails, listLaterOccurrences, type ScheduleEvent } from '@hoopfed/core';
import { type ReactElement, useState } from 'react';

import { Button, requestConfirmation, Screen, showErrorToast, showToast } from '@/components/ui';
import { formatCount, formatDate } from '@/format';
import { deleteEvents, updateEvents } from '@/store/actions/schedule';
import { usePlayerStore, useRecords } from '@/store/hooks';

import { EventFields } from './EventFields';
import { type SeriesAction, SeriesScopeSheet } from './SeriesScopeSheet';
import { useEventForm } from './useEventForm';

export function EditEventForm({ event }: { event: ScheduleEvent }): ReactElement {
  const store = usePlayerStore();
  const laterEvents = listLaterOccurrences(event, useRecords('scheduleEvents'));
  const hasGameLog = useRecords('gameLogs').some((log) => log.eventId === event.id);
  const [seriesAction, setSeriesAction] = useState<SeriesAction | null>(null);
  const details = getEventDetails(event, store.services.clock.getTimeZone());
  const { form, closeForm } = useEventForm({ ...details, isWeekly: false, repeatDayIndexes: [], repeatUntil: '' });

  function saveEvents(events: ScheduleEvent[]): void {
    const submitForm = form.handleSubmit(async (values) => {
      await updateEvents(store, events, values);
      closeForm(values.date);
    });
    submitForm().catch(showErrorToast);
  }

  /** Closes first, because the route shows its not-found state as soon as the event is deleted. */
  function removeEvents(events: ScheduleEvent[]): void {
    closeForm(event.localDate);
    deleteEvents(store, events).then(
      () => showToast(`${formatCount(events.length, event.type)} deleted.`),
      showErrorToast,
    );
  }

  async function requestSave(): Promise<void> {
    if (laterEvents.length > 0 && form.formState.isDirty) await form.handleSubmit(() => setSeriesAction('save'))();
    else saveEvents([event]);
  }

  async function requestDelete(): Promise<void> {
    if (laterEvents.length > 0) {
      setSeriesAction('delete');
      return;
    }
    const consequence = `${event.title} on ${formatDate(event.localDate)} comes off your schedule.`;
    const isConfirmed = await requestConfirmation({
      title: `Delete this ${event.type}?`,
      message: hasGameLog ? `${consequence} Your box score and XP stay.` : consequence,
      confirmTitle: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) removeEvents([event]);
  }

  return (
    <Screen
      title={`Edit ${event.type}`}
      actions={[{ icon: 'trash-can-outline', label: `Delete ${event.type}`, onPress: requestDelete }]}
      footer={<Button title="Save" onPress={requestSave} isLoading={form.formState.isSubmitting} />}
    >
      <EventFields control={form.control} />
      {seriesAction && (
        <SeriesScopeSheet
          action={seriesAction}
          events={[event, ...laterEvents]}
          onSelect={seriesAction === 'save' ? saveEvents : removeEvents}
          onClose={() => setSeriesAction(null)}
        />
      )}
    </Screen>
  );
}
