import { formatInTimeZone } from 'date-fns-tz';
import { compact, minBy } from 'es-toolkit';

import { addLocalDays, getInstant, getLocalDate, getLocalTime, HOUR_MS, type Instant, MINUTE_MS } from '../common';
import type { MealSlot } from '../meals';
import type { MealContext } from '../schedule';
import { DAY_START_TIME, getMainMealSlot } from './mealSlot';
import type { TipMenu } from './tipFoods';

export type MealOccasion =
  | 'breakfast'
  | 'lunch'
  | 'dinner'
  | 'bedtimeSnack'
  | 'preGameMeal'
  | 'preGameSnack'
  | 'halftime'
  | 'postGame'
  | 'prePractice'
  | 'postPractice'
  | 'recovery';

export interface NextMeal {
  occasion: MealOccasion;
  menu: TipMenu;
  hoursFromNow: number;
}

interface NextMealInput {
  now: Instant;
  timeZone: string;
  context: MealContext;
  lastMeal: { hoursAgo: number; slot: MealSlot } | null;
}

const ROUTINE_MEALS = [
  { occasion: 'breakfast', menu: 'breakfast', usualTime: '07:30', latestTime: '10:30' },
  { occasion: 'lunch', menu: 'main', usualTime: '12:00', latestTime: '14:30' },
  { occasion: 'dinner', menu: 'main', usualTime: '18:30', latestTime: '21:00' },
] as const;
const EARLIEST_EATING_TIME = '06:00';
const LATEST_BEDTIME_SNACK_TIME = '22:30';

const PRE_GAME_MEAL_LEAD_HOURS = { usual: 3, min: 2 };
const PRE_EVENT_SNACK_LEAD_HOURS = { usual: 1, min: 0.25 };
const RECOVERY_WINDOW_HOURS = 2;
/** The minimum interval between two main meals, and between a snack and any other food. */
const MIN_INTERVAL_HOURS = { mainMeals: 2.5, snack: 1 };
const CLOCK_STEP_MS = 15 * MINUTE_MS;

function addHours(now: Instant, hours: number): Date {
  return new Date(Date.parse(now) + Math.round(hours * HOUR_MS));
}

/** Returns the time `hours` after `now`, rounded down to a quarter hour, as "4 PM" or "4:30 PM". */
export function formatClockTime(now: Instant, hours: number, timeZone: string): string {
  const timeMs = Math.floor(addHours(now, hours).getTime() / CLOCK_STEP_MS) * CLOCK_STEP_MS;
  return formatInTimeZone(timeMs, timeZone, 'h:mm a').replace(':00', '');
}

function getMinDelayHours({ lastMeal }: NextMealInput, size: 'mainMeal' | 'snack'): number {
  if (!lastMeal) return 0;
  const areBothMainMeals = size === 'mainMeal' && lastMeal.slot !== 'snack';
  return Math.max(0, MIN_INTERVAL_HOURS[areBothMainMeals ? 'mainMeals' : 'snack'] - lastMeal.hoursAgo);
}

function planPreGameMeal(input: NextMealInput, hoursUntilGame: number): NextMeal | null {
  if (hoursUntilGame < PRE_GAME_MEAL_LEAD_HOURS.min) return null;
  for (const leadHours of [PRE_GAME_MEAL_LEAD_HOURS.usual, PRE_GAME_MEAL_LEAD_HOURS.min]) {
    const hoursFromNow = Math.max(0, hoursUntilGame - leadHours);
    const localTime = getLocalTime(addHours(input.now, hoursFromNow), input.timeZone);
    if (localTime < EARLIEST_EATING_TIME) continue;
    if (hoursFromNow < getMinDelayHours(input, 'mainMeal')) return null;
    const menu = getMainMealSlot(localTime) === 'breakfast' ? 'breakfast' : 'preGameMeal';
    return { occasion: 'preGameMeal', menu, hoursFromNow };
  }
  return null;
}

/** Returns the hours from now until a pre-event snack, or null when there is no time for one. */
function getSnackDelayHours(input: NextMealInput, hoursUntilEvent: number): number | null {
  const hoursFromNow = Math.max(0, hoursUntilEvent - PRE_EVENT_SNACK_LEAD_HOURS.usual);
  const hasTime = hoursUntilEvent >= PRE_EVENT_SNACK_LEAD_HOURS.min && hoursFromNow >= getMinDelayHours(input, 'snack');
  return hasTime ? hoursFromNow : null;
}

function planGameMeal(input: NextMealInput): NextMeal | null {
  const { hoursUntilGame } = input.context;
  if (hoursUntilGame === null) return null;
  if (hoursUntilGame === 0) return { occasion: 'postGame', menu: 'main', hoursFromNow: 0 };
  const preGameMeal = planPreGameMeal(input, hoursUntilGame);
  if (preGameMeal) return preGameMeal;
  const hoursFromNow = getSnackDelayHours(input, hoursUntilGame);
  return hoursFromNow === null
    ? { occasion: 'halftime', menu: 'halftime', hoursFromNow: hoursUntilGame }
    : { occasion: 'preGameSnack', menu: 'preEventSnack', hoursFromNow };
}

function planPracticeMeal(input: NextMealInput): NextMeal | null {
  const { hoursUntilPractice } = input.context;
  if (hoursUntilPractice === null) return null;
  const hoursFromNow = getSnackDelayHours(input, hoursUntilPractice);
  return hoursFromNow === null
    ? { occasion: 'postPractice', menu: 'snack', hoursFromNow: hoursUntilPractice }
    : { occasion: 'prePractice', menu: 'preEventSnack', hoursFromNow };
}

function planRecoveryMeal({ now, timeZone, context, lastMeal }: NextMealInput): NextMeal | null {
  const hoursSinceEvent = Math.min(context.hoursSinceGame ?? Infinity, context.hoursSincePractice ?? Infinity);
  const hasRecoveryMeal = lastMeal !== null && lastMeal.slot !== 'snack' && lastMeal.hoursAgo <= hoursSinceEvent;
  if (hoursSinceEvent > RECOVERY_WINDOW_HOURS || hasRecoveryMeal) return null;
  const menu = getMainMealSlot(getLocalTime(now, timeZone)) === 'breakfast' ? 'breakfast' : 'main';
  return { occasion: 'recovery', menu, hoursFromNow: 0 };
}

function planRoutineMeal(input: NextMealInput): NextMeal {
  const { now, timeZone, context, lastMeal } = input;
  const localTime = getLocalTime(now, timeZone);
  const getHoursUntil = (time: string, dayOffset = 0): number => {
    const instant = getInstant(addLocalDays(getLocalDate(now, timeZone), dayOffset), time, timeZone);
    return (Date.parse(instant) - Date.parse(now)) / HOUR_MS;
  };
  const isLastMealToday = lastMeal !== null && lastMeal.hoursAgo <= -getHoursUntil(DAY_START_TIME);
  const lastMealIndex = isLastMealToday ? ROUTINE_MEALS.findIndex((meal) => meal.occasion === lastMeal.slot) : -1;
  const routineMeal = ROUTINE_MEALS.slice(lastMealIndex + 1).find((meal) => localTime < meal.latestTime);
  if (routineMeal) {
    const hoursFromNow = Math.max(getHoursUntil(routineMeal.usualTime), getMinDelayHours(input, 'mainMeal'));
    return { occasion: routineMeal.occasion, menu: routineMeal.menu, hoursFromNow };
  }
  const snackDelayHours = getMinDelayHours(input, 'mainMeal');
  if (context.load !== 'rest' && snackDelayHours <= getHoursUntil(LATEST_BEDTIME_SNACK_TIME)) {
    return { occasion: 'bedtimeSnack', menu: 'snack', hoursFromNow: snackDelayHours };
  }
  return { occasion: 'breakfast', menu: 'breakfast', hoursFromNow: getHoursUntil(ROUTINE_MEALS[0].usualTime, 1) };
}

/** Returns the player's next chance to eat. Food for an event replaces a regular meal that falls too close to it. */
export function planNextMeal(input: NextMealInput): NextMeal {
  const regularMeal = planRecoveryMeal(input) ?? planRoutineMeal(input);
  const eventMeal = minBy(compact([planGameMeal(input), planPracticeMeal(input)]), (meal) => meal.hoursFromNow);
  if (!eventMeal) return regularMeal;
  const minIntervalHours = MIN_INTERVAL_HOURS[eventMeal.menu === 'preEventSnack' ? 'snack' : 'mainMeals'];
  return eventMeal.hoursFromNow - regularMeal.hoursFromNow >= minIntervalHours ? regularMeal : eventMeal;
}
