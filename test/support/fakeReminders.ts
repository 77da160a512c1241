import { randomUUID } from 'node:crypto';

import type { ReminderItem, Reminders } from '../../src/services/reminders';

export function createFakeReminders({ isAllowed = true } = {}): Reminders {
  const itemsById = new Map<string, ReminderItem>();
  async function saveReminder(id: string, item: ReminderItem): Promise<string> {
    itemsById.set(id, item);
    return id;
  }
  return {
    requestPermission: async () => isAllowed,
    listReminders: async () => [...itemsById].map(([id, item]) => ({ ...item, id })),
    createReminder: (item) => saveReminder(randomUUID(), item),
    updateReminder: saveReminder,
  };
}
