import {
  type DayContext,
  EVENT_DURATION_MINUTES,
  type EventType,
  formatMixedNumber,
  getLocalTime,
  type MealSlot,
  type PlannedMeal,
} from '@hoopfed/core';
import { sortBy } from 'es-toolkit';

export type MealTime = Pick<
  PlannedMeal,
  'id' | 'day' | 'slot' | 'minuteOfDay' | 'minutesUntilGame' | 'isRecovery' | 'timingNote'
>;

type SlotTime = Pick<MealTime, 'slot' | 'minuteOfDay'>;

interface EventInterval {
  type: EventType;
  startMinute: number;
  endMinute: number;
}

export const HOUR_MINUTES = 60;
const EARLIEST_MEAL_MINUTE = 6 * HOUR_MINUTES;
const DEFAULT_MEAL_HOURS: [MealSlot, number][] = [
  ['breakfast', 7.5],
  ['lunch', 12.5],
  ['dinner', 18.5],
];
/** In order of preference. */
const USUAL_SNACK_MINUTES = [15.5, 10, 21].map((hour) => hour * HOUR_MINUTES);
const FALLBACK_SNACK_MINUTES = [22.25, 14, 17, 11.25, 8.75, 20].map((hour) => hour * HOUR_MINUTES);
/** A day has one snack, plus one for each of these energy targets that it reaches. */
const EXTRA_SNACK_KCAL_THRESHOLDS = [2600, 3500, 4500, 5500];
const MAX_MEALS_PER_DAY = 8;
const MIN_MEAL_GAP_MINUTES = 75;
const POST_EVENT_DELAY_MINUTES = 30;
const PRE_GAME_WINDOW_MINUTES = 240;
const RECOVERY_WINDOW_MINUTES = 120;
const MIN_LEAD_MINUTES = 60;
const EXTRA_SNACK_LEAD_MINUTES = 90;
const MEAL_LEAD_MINUTES: Record<EventType, number> = { game: 180, practice: 120 };

function listEventIntervals(day: DayContext, timeZone: string): EventInterval[] {
  return day.events.map(({ type, startsAt }) => {
    const [hours, minutes] = getLocalTime(startsAt, timeZone).split(':').map(Number);
    const startMinute = hours * HOUR_MINUTES + minutes;
    return { type, startMinute, endMinute: startMinute + EVENT_DURATION_MINUTES[type] };
  });
}

function isBeforeEvent(minute: number, { startMinute }: EventInterval): boolean {
  return minute < startMinute && startMinute - minute <= PRE_GAME_WINDOW_MINUTES;
}

function isAfterEvent(minute: number, { endMinute }: EventInterval): boolean {
  return minute >= endMinute && minute - endMinute <= RECOVERY_WINDOW_MINUTES;
}

function overlapsEvent(minute: number, { startMinute, endMinute }: EventInterval): boolean {
  return minute > startMinute - MIN_LEAD_MINUTES && minute < endMinute;
}

/** Moves a main meal that is close to `event` to the lead time before it, or to just after it. */
function shiftMealMinute(minute: number, earliestMinute: number, event: EventInterval): number {
  const postEventMinute = event.endMinute + POST_EVENT_DELAY_MINUTES;
  if (overlapsEvent(minute, event) || isAfterEvent(minute, event)) return Math.max(earliestMinute, postEventMinute);
  if (!isBeforeEvent(minute, event)) return minute;
  return Math.max(earliestMinute, Math.min(minute, event.startMinute - MEAL_LEAD_MINUTES[event.type]));
}

function scheduleMainMeals(events: EventInterval[]): SlotTime[] {
  const meals: SlotTime[] = [];
  let earliestMinute = EARLIEST_MEAL_MINUTE;
  for (const [slot, hour] of DEFAULT_MEAL_HOURS) {
    let minuteOfDay = Math.max(earliestMinute, hour * HOUR_MINUTES);
    for (const event of events) {
      minuteOfDay = shiftMealMinute(minuteOfDay, earliestMinute, event);
      if (minuteOfDay >= event.endMinute)
        earliestMinute = Math.max(earliestMinute, event.endMinute + POST_EVENT_DELAY_MINUTES);
    }
    meals.push({ slot, minuteOfDay });
    earliestMinute = minuteOfDay + 2 * MIN_MEAL_GAP_MINUTES;
  }
  return meals;
}

function addSnacks(mainMeals: SlotTime[], events: EventInterval[], targetKcal: number): SlotTime[] {
  const meals = [...mainMeals];
  const addSnackIfFree = (minuteOfDay: number): void => {
    const isFree =
      meals.length < MAX_MEALS_PER_DAY &&
      minuteOfDay >= EARLIEST_MEAL_MINUTE &&
      meals.every((meal) => Math.abs(meal.minuteOfDay - minuteOfDay) >= MIN_MEAL_GAP_MINUTES) &&
      !events.some((event) => overlapsEvent(minuteOfDay, event));
    if (isFree) meals.push({ slot: 'snack', minuteOfDay });
  };

  for (const game of events.filter((event) => event.type === 'game')) {
    if (!meals.some((meal) => isAfterEvent(meal.minuteOfDay, game)))
      addSnackIfFree(game.endMinute + POST_EVENT_DELAY_MINUTES);
    for (const leadMinutes of [MEAL_LEAD_MINUTES.game, MIN_LEAD_MINUTES]) {
      if (!meals.some((meal) => isBeforeEvent(meal.minuteOfDay, game))) addSnackIfFree(game.startMinute - leadMinutes);
    }
  }

  const snackCount = 1 + EXTRA_SNACK_KCAL_THRESHOLDS.filter((threshold) => targetKcal >= threshold).length;
  const preEventMinutes = events.map((event) => event.startMinute - EXTRA_SNACK_LEAD_MINUTES);
  const lateMinute = Math.max(...meals.map((meal) => meal.minuteOfDay)) + MIN_MEAL_GAP_MINUTES;
  for (const minute of [...USUAL_SNACK_MINUTES, ...preEventMinutes, ...FALLBACK_SNACK_MINUTES, lateMinute]) {
    if (meals.length < mainMeals.length + snackCount) addSnackIfFree(minute);
  }
  return sortBy(meals, ['minuteOfDay']);
}

function describeTiming(minutesUntilGame: number | null, precedingEventType: EventType | undefined): string | null {
  if (minutesUntilGame !== null) {
    const countdown = `${formatMixedNumber(minutesUntilGame / HOUR_MINUTES)} h before tip-off`;
    return precedingEventType === 'game' ? `Between games, ${countdown}` : countdown;
  }
  if (precedingEventType === undefined) return null;
  return precedingEventType === 'game' ? 'Recovery after the game' : 'After practice';
}

/** Returns the day's meals in time order, placed around its games and practices. */
export function buildTimetable(day: DayContext, dayIndex: number, timeZone: string): MealTime[] {
  const events = listEventIntervals(day, timeZone);
  const games = events.filter((event) => event.type === 'game');
  const meals = addSnacks(scheduleMainMeals(events), events, day.targets.kcal);

  return meals.map(({ slot, minuteOfDay }, index) => {
    const earlierMeals = meals.slice(0, index);
    const isFirstMealAfter = (event: EventInterval): boolean =>
      minuteOfDay >= event.endMinute && earlierMeals.every((meal) => meal.minuteOfDay < event.endMinute);
    const precedingEvent =
      games.find(isFirstMealAfter) ??
      events.find((event) => isFirstMealAfter(event) && isAfterEvent(minuteOfDay, event));
    const nextGame = games.find((game) => isBeforeEvent(minuteOfDay, game));
    const minutesUntilGame = nextGame ? nextGame.startMinute - minuteOfDay : null;
    const slotOrdinal = earlierMeals.filter((meal) => meal.slot === slot).length + 1;
    return {
      id: slotOrdinal === 1 ? `${dayIndex}-${slot}` : `${dayIndex}-${slot}-${slotOrdinal}`,
      day: dayIndex,
      slot,
      minuteOfDay,
      minutesUntilGame,
      isRecovery: precedingEvent?.type === 'game',
      timingNote: describeTiming(minutesUntilGame, precedingEvent?.type),
    };
  });
}
