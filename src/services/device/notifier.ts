import * as Notifications from 'expo-notifications';

import type { Notifier } from '../notifier';

export function createDeviceNotifier(): Notifier {
  return {
    requestPermission: async () => (await Notifications.requestPermissionsAsync()).granted,
    async listScheduled() {
      const requests = await Notifications.getAllScheduledNotificationsAsync();
      return requests.map(({ identifier, content }) => ({
        id: identifier,
        remindAt: String(content.data?.remindAt),
        title: content.title ?? '',
        body: content.body ?? '',
      }));
    },
    async schedule({ id, remindAt, title, body }) {
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        content: { title, body, data: { remindAt } },
        trigger: { type: Notifications.SchedulableTriggerInputTypes.DATE, date: new Date(remindAt) },
      });
    },
    cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),
  };
}
