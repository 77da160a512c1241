import { type EventType, HOUR_MS, type ScheduleEvent } from '@hoopfed/core';
import { sortBy } from 'es-toolkit';

import { formatTime } from '@/format';
import type { EventReminder } from '@/services/notifier';

/** iOS keeps at most 64 pending notifications per app. */
const MAX_REMINDER_COUNT = 50;
export const REMINDER_LEAD_HOURS: Record<EventType, number> = { game: 3, practice: 1 };
const REMINDER_BODIES: Record<EventType, string> = {
  game: 'Time for your pre-game meal: plenty of carbs, some protein and water.',
  practice: 'Grab a quick carb snack and fill your water bottle.',
};

function getReminderTimeMs({ type, startsAt }: ScheduleEvent): number {
  return Date.parse(startsAt) - REMINDER_LEAD_HOURS[type] * HOUR_MS;
}

/** Lists the earliest reminders that are due after `now`. Each has its event's id and states the start in `timeZone`. */
export function listExpectedReminders(events: readonly ScheduleEvent[], now: Date, timeZone: string): EventReminder[] {
  const upcomingEvents = events.filter((event) => getReminderTimeMs(event) > now.getTime());
  return sortBy(upcomingEvents, [getReminderTimeMs])
    .slice(0, MAX_REMINDER_COUNT)
    .map((event) => ({
      id: event.id,
      remindAt: new Date(getReminderTimeMs(event)).toISOString(),
      title: `${event.title} at ${formatTime(event.startsAt, timeZone)}`,
      body: REMINDER_BODIES[event.type],
    }));
}
