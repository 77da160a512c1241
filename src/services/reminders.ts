export interface ReminderItem {
  title: string;
  notes: string;
}

interface StoredReminder extends ReminderItem {
  id: string;
}

/** The iOS Reminders app. */
export interface Reminders {
  /** Resolves with whether access is allowed. The other methods reject without access. */
  requestPermission(): Promise<boolean>;
  /** Includes completed reminders and every list. */
  listReminders(): Promise<StoredReminder[]>;
  /** Adds `item` to the default list and resolves with its id. */
  createReminder(item: ReminderItem): Promise<string>;
  updateReminder(id: string, item: ReminderItem): Promise<string>;
}
