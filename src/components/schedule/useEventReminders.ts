import { useEffect, useMemo } from 'react';

import { showToast } from '@/components/ui';
import { useForegroundListener } from '@/hooks/useForegroundListener';
import { useServices } from '@/services/services';
import { usePlayerState, usePlayerStore, useSessionStore } from '@/store/hooks';

import { createReminderReconciler } from './reminderReconciler';

function showReminderError(): void {
  showToast('Couldn’t update your reminders. We’ll try again next time you open Hoopfed.');
}

/** Reconciles the system's reminders with the schedule after every change and on foreground. */
export function useEventReminders(): void {
  const store = usePlayerStore();
  const sessionStore = useSessionStore();
  const { notifier } = useServices();
  const eventsById = usePlayerState((state) => state.view.records.scheduleEvents);
  const remindersEnabled = usePlayerState((state) => state.view.profile?.remindersEnabled);
  const reconcileReminders = useMemo(
    () => createReminderReconciler(store, notifier, () => sessionStore.state.getState().playerStore === store),
    [store, sessionStore, notifier],
  );

  useEffect(() => {
    reconcileReminders().catch(showReminderError);
  }, [reconcileReminders, eventsById, remindersEnabled]);

  useForegroundListener(() => reconcileReminders().catch(showReminderError));
}
