import type { Instant } from '@hoopfed/core';

export interface EventReminder {
  id: string;
  remindAt: Instant;
  title: string;
  body: string;
}

/** Local notifications. Scheduling an existing `id` replaces that reminder. */
export interface Notifier {
  /** Resolves with whether notifications are allowed, without prompting. */
  hasPermission(): Promise<boolean>;
  /** Shows the system prompt if the system still permits one, and resolves with whether notifications are allowed. */
  requestPermission(): Promise<boolean>;
  listScheduled(): Promise<EventReminder[]>;
  /** `remindAt` must be in the future. */
  schedule(event: EventReminder): Promise<void>;
  cancel(id: string): Promise<void>;
}
