import { assertPro } from '../billing';
import { DomainError, getLocalDate, getWeekStart, HOUR_MS, type LocalDate } from '../common';
import type { Profile } from '../profile';
import type { Drill } from './drill';

/** Lets a session that starts late on Sunday finish after midnight. */
const COMPLETION_GRACE_MS = 2 * HOUR_MS;

export type CompletionWindow = 'upcoming' | 'open' | 'closed';

export const COMPLETION_WINDOW_MESSAGES = {
  upcoming: 'This is next week’s work. It opens on Monday.',
  closed: 'That week is over, so its drills can’t be completed.',
} as const;

/** A drill dated `drillDate` can be completed on any day of its week. */
export function getCompletionWindow(drillDate: LocalDate, now: Date, timeZone: string): CompletionWindow {
  const weekStart = getWeekStart(drillDate);
  if (getLocalDate(now, timeZone) < weekStart) return 'upcoming';
  const graceDate = getLocalDate(new Date(now.getTime() - COMPLETION_GRACE_MS), timeZone);
  return getWeekStart(graceDate) > weekStart ? 'closed' : 'open';
}

/** Throws a `DomainError` unless `profile` is Pro and `completedAt` is within the drill's completion window. */
export function buildCompletedDrill(drill: Drill, profile: Profile, completedAt: Date): Drill {
  assertPro(profile);
  const completionWindow = getCompletionWindow(drill.localDate, completedAt, profile.timeZone);
  if (completionWindow !== 'open') throw new DomainError('conflict', COMPLETION_WINDOW_MESSAGES[completionWindow]);
  return { ...drill, completedAt: completedAt.toISOString() };
}
