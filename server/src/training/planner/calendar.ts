import { addLocalDays, DAYS_PER_WEEK, type EventTiming, type LocalDate } from '@hoopfed/core';
import { range } from 'es-toolkit';

export interface CalendarDay {
  dayIndex: number;
  localDate: LocalDate;
  gameCount: number;
  /** Games and team practices. */
  eventCount: number;
  isBeforeGame: boolean;
  isAfterGame: boolean;
}

/** Returns the seven days from `weekStart`, indexed by `dayIndex`. */
export function buildCalendar(weekStart: LocalDate, events: readonly EventTiming[]): CalendarDay[] {
  const paddedDays = range(-1, DAYS_PER_WEEK + 1).map((dayIndex) => {
    const localDate = addLocalDays(weekStart, dayIndex);
    const dayEvents = events.filter((event) => event.localDate === localDate);
    const gameCount = dayEvents.filter((event) => event.type === 'game').length;
    return { dayIndex, localDate, gameCount, eventCount: dayEvents.length };
  });
  return range(DAYS_PER_WEEK).map((dayIndex) => {
    const [previousDay, day, nextDay] = paddedDays.slice(dayIndex);
    return { ...day, isAfterGame: previousDay.gameCount > 0, isBeforeGame: nextDay.gameCount > 0 };
  });
}

export function isGameDay(day: CalendarDay): boolean {
  return day.gameCount > 0;
}

/** Whether a game falls on the day or on an adjacent day. */
export function isNearGame(day: CalendarDay): boolean {
  return isGameDay(day) || day.isBeforeGame || day.isAfterGame;
}

/** Whether some day has neither an event nor a session. */
export function hasRestDay(calendar: readonly CalendarDay[], sessionDays: readonly number[]): boolean {
  return calendar.some((day) => day.eventCount === 0 && !sessionDays.includes(day.dayIndex));
}
