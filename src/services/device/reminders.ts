import {
  createReminderAsync,
  getRemindersAsync,
  requestRemindersPermissionsAsync,
  updateReminderAsync,
} from 'expo-calendar/legacy';

import type { Reminders } from '../reminders';

/** expo-calendar rejects an empty `calendarIds` array, and searches every list when it holds only null. */
const ALL_LIST_IDS = [null];

export const iosReminders: Reminders = {
  requestPermission: async () => (await requestRemindersPermissionsAsync()).granted,
  async listReminders() {
    const reminders = await getRemindersAsync(ALL_LIST_IDS, null, null, null);
    return reminders.flatMap(({ id, title, notes }) => (id ? { id, title: title ?? '', notes: notes ?? '' } : []));
  },
  createReminder: (item) => createReminderAsync(null, item),
  updateReminder: updateReminderAsync,
};
