export interface ReminderItem {
  title: string;
  notes: string;
}

/** The iOS Reminders app. */
export interface Reminders {
  /** Resolves with whether access is allowed. */
  requestPermission(): Promise<boolean>;
  /** Resolves with the new reminder's id. */
  createReminder(item: ReminderItem): Promise<string>;
}
