import { upperFirst } from 'es-toolkit';

import { getDayIndex, getLocalDate, getLocalTime, HOUR_MS, type Instant } from '../common';
import type { DietaryNeed } from '../foods';
import type { MealSlot } from '../meals';
import type { MealContext } from '../schedule';
import { getMainMealSlot, isUsualMealTime } from './mealSlot';
import { type NextMealInput, planNextMeal } from './nextMeal';
import { describeMealTime, describePlate, getNextMealTargets, type NextMealTextInput } from './nextMealText';

export interface NextMealAdviceInput {
  now: Instant;
  timeZone: string;
  /** The meal context at `now`. */
  context: MealContext;
  dietaryNeeds: readonly DietaryNeed[];
  /** Only decides which meal comes next. Amounts never depend on what was logged. */
  lastMealAt: Instant | null;
  /** When absent, as for a pending scan, the slot is inferred from `lastMealAt`. */
  lastMealSlot?: MealSlot | null;
}

const CARBS_STEP_G = 10;

function getLastMeal({ now, timeZone, lastMealAt, lastMealSlot }: NextMealAdviceInput): NextMealInput['lastMeal'] {
  if (lastMealAt === null) return null;
  const localTime = getLocalTime(lastMealAt, timeZone);
  return {
    hoursAgo: Math.max(0, Date.parse(now) - Date.parse(lastMealAt)) / HOUR_MS,
    slot: lastMealSlot ?? (isUsualMealTime(localTime) ? getMainMealSlot(localTime) : null),
  };
}

export function createNextMealAdvice(input: NextMealAdviceInput): string {
  const { now, timeZone, context, dietaryNeeds } = input;
  const nextMeal = planNextMeal({ now, timeZone, context, lastMeal: getLastMeal(input) });
  // Constant while a meal is pending. Lunch and dinner share a menu, so dinner takes the next variant.
  const variantIndex = getDayIndex(getLocalDate(now, timeZone)) + (nextMeal.occasion === 'dinner' ? 1 : 0);
  const textInput: NextMealTextInput = { nextMeal, now, timeZone, context, dietaryNeeds, variantIndex };
  const mealTime = describeMealTime(textInput);
  const plate = describePlate(textInput);
  switch (nextMeal.occasion) {
    case 'preGameMeal': {
      const carbsG = Math.round(getNextMealTargets(textInput).carbs.grams / CARBS_STEP_G) * CARBS_STEP_G;
      return `Pre-game meal ${mealTime}: about ${carbsG} g of carbs. Start with ${plate}.`;
    }
    case 'preGameSnack':
      return `Top off for tip-off with ${plate} ${mealTime}.`;
    case 'halftime':
      return `Pack ${plate} for halftime, and keep sipping water.`;
    case 'prePractice':
      return `Fuel up for practice with ${plate} ${mealTime}.`;
    case 'postGame':
    case 'postPractice':
    case 'recovery':
      return `Refuel ${mealTime} with ${plate}.`;
    case 'bedtimeSnack':
      return `Recover overnight with ${plate} ${mealTime}.`;
    case 'breakfast':
    case 'lunch':
    case 'dinner': {
      const action = `${upperFirst(mealTime)}, start with ${plate}.`;
      return context.hoursUntilGame === null ? action : `Stock up for the game. ${action}`;
    }
  }
}
