import { createReminderAsync, requestRemindersPermissionsAsync } from 'expo-calendar/legacy';

import type { Reminders } from '../reminders';

export const iosReminders: Reminders = {
  requestPermission: async () => (await requestRemindersPermissionsAsync()).granted,
  createReminder: (item) => createReminderAsync(null, item),
};
