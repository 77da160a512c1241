import { differenceBy, differenceWith, isEqual } from 'es-toolkit';
import { createStore } from 'zustand/vanilla';

import type { EventReminder, Notifier } from '@/services/notifier';
import type { PlayerStore } from '@/store/playerStore';
import { createSerialTask } from '@/store/serialTask';

import { listExpectedReminders } from './reminderPlan';

/** `isBlocked` is true while there are reminders to schedule and the system denies notifications. */
export const reminderStatusStore = createStore(() => ({ isBlocked: false }));

function selectExpectedReminders(store: PlayerStore): EventReminder[] {
  const { profile, records } = store.state.getState().view;
  if (!profile?.remindersEnabled) return [];
  const { clock } = store.services;
  return listExpectedReminders(records.scheduleEvents.values(), clock.getNow(), clock.getTimeZone());
}

/**
 * Returns a serialized task that makes the notifier's list equal the expected reminders.
 * It requests permission once, when the first reminder is expected, and changes nothing once `isSignedIn` returns false.
 */
export function createReminderReconciler(
  store: PlayerStore,
  notifier: Notifier,
  isSignedIn: () => boolean,
): () => Promise<void> {
  let hasRequestedPermission = false;

  function resolvePermission(): Promise<boolean> {
    if (hasRequestedPermission) return notifier.hasPermission();
    hasRequestedPermission = true;
    return notifier.requestPermission();
  }

  async function scheduleReminder(reminder: EventReminder): Promise<void> {
    if (!isSignedIn()) return;
    await notifier.schedule(reminder);
    // Sign-out may have cleared the notifier's list while this call was in flight.
    if (!isSignedIn()) await notifier.cancel(reminder.id);
  }

  return createSerialTask(async () => {
    const isBlocked = selectExpectedReminders(store).length > 0 && !(await resolvePermission());
    const scheduledReminders = await notifier.listScheduled();
    if (!isSignedIn()) return;
    reminderStatusStore.setState({ isBlocked });

    // Selected again because the permission dialog can stay open for any length of time.
    const expectedReminders = isBlocked ? [] : selectExpectedReminders(store);
    for (const { id } of differenceBy(scheduledReminders, expectedReminders, (reminder) => reminder.id)) {
      await notifier.cancel(id);
    }
    for (const reminder of differenceWith(expectedReminders, scheduledReminders, isEqual)) {
      await scheduleReminder(reminder);
    }
  });
}
