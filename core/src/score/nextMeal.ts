import { addHours } from 'date-fns';
import { compact, minBy } from 'es-toolkit';

import { addLocalDays, getInstant, getLocalDate, getLocalTime, HOUR_MS, type Instant } from '../common';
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

export interface NextMealInput {
  now: Instant;
  timeZone: string;
  context: MealContext;
  /** A null `slot` is unknown, and counts as a main meal. */
  lastMeal: { hoursAgo: number; slot: MealSlot | null } | null;
}

const ROUTINE_MEALS = [
  { occasion: 'breakfast', menu: 'breakfast', earliestTime: '07:30', latestTime: '10:00' },
  { occasion: 'lunch', menu: 'main', earliestTime: '12:00', latestTime: '14:00' },
  { occasion: 'dinner', menu: 'main', earliestTime: '17:30', latestTime: '21:00' },
] as const;
export const EARLIEST_EATING_TIME = '06:00';
const LATEST_BEDTIME_SNACK_TIME = '22:30';
const LATEST_MAIN_MEAL_TIME = '23:30';

const PRE_GAME_MEAL_LEAD_HOURS = { usual: 3, min: 2 };
const PRE_EVENT_SNACK_LEAD_HOURS = { usual: 1, min: 0.25 };
const RECOVERY_WINDOW_HOURS = 2;
const BEDTIME_SNACK_INTERVAL_HOURS = 2.5;
/** The minimum interval between two main meals, and between a snack and any other food. */
const MIN_INTERVAL_HOURS = { mainMeals: 2.5, snack: 1 };

function getMinDelayHours({ lastMeal }: NextMealInput, size: 'mainMeal' | 'snack'): number {
  if (!lastMeal) return 0;
  const areBothMainMeals = size === 'mainMeal' && lastMeal.slot !== 'snack';
  return Math.max(0, MIN_INTERVAL_HOURS[areBothMainMeals ? 'mainMeals' : 'snack'] - lastMeal.hoursAgo);
}

function planPreGameMeal(input: NextMealInput, hoursUntilGame: number): NextMeal | null {
  const minDelayHours = getMinDelayHours(input, 'mainMeal');
  if (hoursUntilGame - minDelayHours < PRE_GAME_MEAL_LEAD_HOURS.min) return null;
  for (const leadHours of [PRE_GAME_MEAL_LEAD_HOURS.usual, PRE_GAME_MEAL_LEAD_HOURS.min]) {
    const hoursFromNow = Math.max(minDelayHours, hoursUntilGame - leadHours);
    const localTime = getLocalTime(addHours(input.now, hoursFromNow), input.timeZone);
    if (localTime >= EARLIEST_EATING_TIME) {
      const menu = getMainMealSlot(localTime) === 'breakfast' ? 'breakfast' : 'preGameMeal';
      return { occasion: 'preGameMeal', menu, hoursFromNow };
    }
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
  if (hoursSinceEvent > RECOVERY_WINDOW_HOURS) return null;
  const localTime = getLocalTime(now, timeZone);
  const isNight = localTime > LATEST_MAIN_MEAL_TIME || localTime < EARLIEST_EATING_TIME;
  const hasEatenSinceEvent = lastMeal !== null && lastMeal.hoursAgo <= hoursSinceEvent;
  if (hasEatenSinceEvent && (isNight || lastMeal.slot !== 'snack')) return null;
  const mainMenu = getMainMealSlot(localTime) === 'breakfast' ? 'breakfast' : 'main';
  return { occasion: 'recovery', menu: isNight ? 'snack' : mainMenu, hoursFromNow: 0 };
}

function planRoutineMeal(input: NextMealInput): NextMeal {
  const { now, timeZone, context, lastMeal } = input;
  const getHoursUntil = (time: string, dayOffset = 0): number => {
    const instant = getInstant(addLocalDays(getLocalDate(now, timeZone), dayOffset), time, timeZone);
    return (Date.parse(instant) - Date.parse(now)) / HOUR_MS;
  };
  const isLastMealToday = lastMeal !== null && lastMeal.hoursAgo <= -getHoursUntil(DAY_START_TIME);
  const lastMealIndex = isLastMealToday ? ROUTINE_MEALS.findIndex((meal) => meal.occasion === lastMeal.slot) : -1;
  const minDelayHours = getMinDelayHours(input, 'mainMeal');
  const routineMeal = ROUTINE_MEALS.slice(lastMealIndex + 1).find(
    (meal) => minDelayHours < getHoursUntil(meal.latestTime),
  );
  if (routineMeal) {
    const hoursFromNow = Math.max(getHoursUntil(routineMeal.earliestTime), minDelayHours);
    return { occasion: routineMeal.occasion, menu: routineMeal.menu, hoursFromNow };
  }
  const snackDelayHours = Math.max(0, BEDTIME_SNACK_INTERVAL_HOURS - (lastMeal?.hoursAgo ?? Infinity));
  if (context.load !== 'rest' && snackDelayHours <= getHoursUntil(LATEST_BEDTIME_SNACK_TIME)) {
    return { occasion: 'bedtimeSnack', menu: 'snack', hoursFromNow: snackDelayHours };
  }
  return { occasion: 'breakfast', menu: 'breakfast', hoursFromNow: getHoursUntil(ROUTINE_MEALS[0].earliestTime, 1) };
}

/** Returns the player's next chance to eat. Food for an event replaces a regular meal that falls too close to it. */
export function planNextMeal(input: NextMealInput): NextMeal {
  const regularMeal = planRecoveryMeal(input) ?? planRoutineMeal(input);
  const eventMeal = minBy(compact([planGameMeal(input), planPracticeMeal(input)]), (meal) => meal.hoursFromNow);
  if (!eventMeal) return regularMeal;
  const minIntervalHours = MIN_INTERVAL_HOURS[eventMeal.menu === 'preEventSnack' ? 'snack' : 'mainMeals'];
  return eventMeal.hoursFromNow - regularMeal.hoursFromNow >= minIntervalHours ? regularMeal : eventMeal;
}
