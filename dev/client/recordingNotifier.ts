import type { EventReminder, Notifier } from '../../src/services/notifier';

/** Keeps scheduled reminders in memory and shows none. */
export function createRecordingNotifier(): Notifier {
  const remindersById = new Map<string, EventReminder>();
  return {
    hasPermission: async () => true,
    requestPermission: async () => true,
    listScheduled: async () => [...remindersById.values()],
    async schedule(reminder) {
      remindersById.set(reminder.id, reminder);
    },
    async cancel(id) {
      remindersById.delete(id);
    },
  };
}
