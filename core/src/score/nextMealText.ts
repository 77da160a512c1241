import { addHours, roundToNearestMinutes } from 'date-fns';
import { formatInTimeZone } from 'date-fns-tz';

import { getLocalDate, getLocalTime, type Instant } from '../common';
import type { DietaryNeed } from '../foods';
import type { MealSlot } from '../meals';
import type { MealContext } from '../schedule';
import { getMealThresholds, type MealThresholds, type TargetNutrient } from './mealThresholds';
import { EARLIEST_EATING_TIME, type MealOccasion, type NextMeal } from './nextMeal';
import { describeServings } from './servings';
import type { TipMenu } from './tipFoods';

/** The inputs of a sentence about `nextMeal`. */
export interface NextMealTextInput {
  nextMeal: NextMeal;
  now: Instant;
  timeZone: string;
  context: MealContext;
  dietaryNeeds: readonly DietaryNeed[];
  /** A non-negative integer that selects among equally suitable foods and phrases. */
  variantIndex: number;
}

export const MENU_CONTENTS: Record<TipMenu, { slot: MealSlot; nutrients: TargetNutrient[] }> = {
  breakfast: { slot: 'breakfast', nutrients: ['carbs', 'protein', 'produce'] },
  main: { slot: 'dinner', nutrients: ['carbs', 'protein', 'produce'] },
  snack: { slot: 'snack', nutrients: ['protein', 'carbs'] },
  preGameMeal: { slot: 'lunch', nutrients: ['carbs', 'protein'] },
  preEventSnack: { slot: 'snack', nutrients: ['carbs'] },
  halftime: { slot: 'snack', nutrients: ['carbs'] },
};

/** The occasions before an event have a clock time instead. */
const OCCASION_PHRASES: Partial<Record<MealOccasion, string>> = {
  breakfast: 'at breakfast',
  lunch: 'at lunch',
  dinner: 'at dinner',
  bedtimeSnack: 'before bed',
  halftime: 'at halftime',
  postGame: 'after the game',
  postPractice: 'after practice',
  recovery: 'within the hour',
};

/** A meal that is due sooner than this is due now. */
const DUE_NOW_HOURS = 0.25;

/** Returns the targets that `nextMeal` will be scored against. */
export function getNextMealTargets({ nextMeal, context }: NextMealTextInput): MealThresholds['targets'] {
  const { occasion, menu, hoursFromNow } = nextMeal;
  const subtractDelay = (hours: number | null): number | null => (hours === null ? null : hours - hoursFromNow);
  const nextMealContext: MealContext = {
    ...context,
    hoursUntilGame: occasion === 'postGame' ? null : subtractDelay(context.hoursUntilGame),
    hoursUntilPractice: occasion === 'postPractice' ? null : subtractDelay(context.hoursUntilPractice),
  };
  return getMealThresholds(MENU_CONTENTS[menu].slot, nextMealContext).targets;
}

/** Returns a whole meal in household amounts, such as "a bagel, three eggs and an orange". */
export function describePlate(input: NextMealTextInput): string {
  const { nextMeal, dietaryNeeds, variantIndex } = input;
  const targets = getNextMealTargets(input);
  const servings = MENU_CONTENTS[nextMeal.menu].nutrients.map((nutrient) =>
    describeServings({
      nutrient,
      nutrientGrams: targets[nutrient].grams,
      menu: nextMeal.menu,
      dietaryNeeds,
      variantIndex,
    }),
  );
  return servings.length === 1 ? servings[0] : `${servings.slice(0, -1).join(', ')} and ${servings.at(-1)}`;
}

function describeClockTime({ nextMeal, now, timeZone }: NextMealTextInput): string {
  if (nextMeal.hoursFromNow < DUE_NOW_HOURS) return 'right now';
  const time = roundToNearestMinutes(addHours(now, nextMeal.hoursFromNow), { nearestTo: 15 });
  if (getLocalTime(time, timeZone) < EARLIEST_EATING_TIME) return 'before you head out';
  const clockTime = formatInTimeZone(time, timeZone, 'h:mm a').replace(':00', '');
  return getLocalDate(time, timeZone) === getLocalDate(now, timeZone) ? `at ${clockTime}` : `tomorrow at ${clockTime}`;
}

/** Returns an adverbial phrase in lowercase, such as "at dinner" or "at 4:30 PM". */
export function describeMealTime(input: NextMealTextInput): string {
  return OCCASION_PHRASES[input.nextMeal.occasion] ?? describeClockTime(input);
}
