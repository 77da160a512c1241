import { once } from 'es-toolkit';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { Notifier } from '../notifier';

const CHANNEL_ID = 'event-reminders';
const FOREGROUND_BEHAVIOR = {
  shouldShowBanner: true,
  shouldShowList: true,
  shouldPlaySound: true,
  shouldSetBadge: false,
};

async function createAndroidChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Game and practice reminders',
    importance: Notifications.AndroidImportance.HIGH,
  });
}

export function createDeviceNotifier(): Notifier {
  // Without a handler, a notification that is due while the app is open is not shown.
  Notifications.setNotificationHandler({ handleNotification: async () => FOREGROUND_BEHAVIOR });
  const createChannelOnce = once(createAndroidChannel);

  return {
    hasPermission: async () => (await Notifications.getPermissionsAsync()).granted,
    async requestPermission() {
      await createChannelOnce();
      return (await Notifications.requestPermissionsAsync()).granted;
    },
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
      await createChannelOnce();
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        // iOS stores a date trigger as an interval, so `listScheduled` reads the instant from `data`.
        content: { title, body, sound: true, data: { remindAt } },
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.DATE,
          date: new Date(remindAt),
          channelId: CHANNEL_ID,
        },
      });
    },
    cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),
  };
}
