import { sortBy } from 'es-toolkit';

import { getLocalDate, getLocalTime, type Instant, type LocalDate } from '../common';
import { type AthleteSnapshot, getAthleteOnDate, type Profile } from '../profile';
import { type DayContextInput, type EventTiming, getMealContext } from '../schedule';
import { createTip, guessMealSlot, scoreMeal } from '../score';
import { sumMacros } from './items';
import type { Meal, MealItem, MealSlot, ScanInput } from './schema';

/** The records that scoring reads. The dated lists must cover the scored day and both adjacent days. */
export interface PlayerHistory {
  profile: Profile;
  athleteSnapshots: readonly AthleteSnapshot[];
  scheduleEvents: readonly EventTiming[];
  drills: readonly { localDate: LocalDate }[];
  meals: readonly Meal[];
}

export interface MealChange {
  items?: MealItem[];
  slot?: MealSlot;
  takenAt?: Instant;
  suggestedTip?: string;
}

export function getDayContextInput(history: Omit<PlayerHistory, 'meals'>, date: LocalDate): DayContextInput {
  return {
    date,
    athlete: getAthleteOnDate(date, history.athleteSnapshots, history.profile),
    events: history.scheduleEvents,
    hasDrills: history.drills.some((drill) => drill.localDate === date),
  };
}

export function buildPendingMeal({ id, takenAt, timeZone }: ScanInput, profileId: string): Meal {
  return {
    ...sumMacros([]),
    id,
    profileId,
    takenAt,
    timeZone,
    localDate: getLocalDate(takenAt, timeZone),
    status: 'pending',
    photoKey: null,
    title: null,
    items: [],
    slot: null,
    context: null,
    fuelScore: null,
    tip: null,
  };
}

function findPreviousTip(meal: Meal, meals: readonly Meal[]): string | null {
  const earlierMeals = meals.filter(
    (other) => other.id !== meal.id && other.tip !== null && other.takenAt <= meal.takenAt,
  );
  return sortBy(earlierMeals, ['takenAt']).at(-1)?.tip ?? null;
}

/** Keeps the meal's `slot` and `context`, and computes each one that is null. */
function buildScoredMeal(meal: Meal, history: PlayerHistory, suggestedTip?: string): Meal {
  const { items, takenAt, timeZone } = meal;
  const context = meal.context ?? getMealContext(getDayContextInput(history, meal.localDate), takenAt);
  const slot = meal.slot ?? guessMealSlot({ items, localTime: getLocalTime(takenAt, timeZone), context });
  const { fuelScore } = scoreMeal({ items, slot, context });
  const { dietaryNeeds } = history.profile;
  const previousTip = findPreviousTip(meal, history.meals);
  const tip = createTip({ items, slot, context, takenAt, timeZone, dietaryNeeds, previousTip, suggestedTip });
  return { ...meal, ...sumMacros(items), status: 'scored', slot, context, fuelScore, tip };
}

/** A recipe title stops applying once `items` contains none of the meal's foods. */
function getRetainedTitle(meal: Meal, items: readonly MealItem[]): string | null {
  const foodIds = new Set(items.map((item) => item.foodId));
  const isFullyReplaced = meal.items.length > 0 && !meal.items.some((item) => foodIds.has(item.foodId));
  return isFullyReplaced ? null : meal.title;
}

/** Re-scores the meal if it has items. Only a change of `takenAt` recomputes its stored context. */
export function applyMealChange(meal: Meal, change: MealChange, history: PlayerHistory): Meal {
  const { items = meal.items, slot = meal.slot, takenAt = meal.takenAt } = change;
  const context = takenAt === meal.takenAt ? meal.context : null;
  const title = getRetainedTitle(meal, items);
  const changedMeal = {
    ...meal,
    title,
    items,
    slot,
    takenAt,
    context,
    localDate: getLocalDate(takenAt, meal.timeZone),
  };
  return items.length > 0 ? buildScoredMeal(changedMeal, history, change.suggestedTip) : changedMeal;
}

/** Scores a pending meal with the reader's items, or marks it failed when there are none. */
export function applyPlateReading(
  meal: Meal,
  reading: MealChange & { items: MealItem[] },
  history: PlayerHistory,
): Meal {
  return reading.items.length > 0 ? applyMealChange(meal, reading, history) : { ...meal, status: 'failed' };
}

/** Returns the scored meals of `date`, re-scored against the current schedule and profile. */
export function rescoreMealsOnDate(date: LocalDate, history: PlayerHistory): Meal[] {
  const earlierMeals = history.meals.filter((meal) => meal.localDate < date);
  const scoredMeals = history.meals.filter((meal) => meal.localDate === date && meal.status === 'scored');
  const rescoredMeals: Meal[] = [];
  for (const meal of sortBy(scoredMeals, ['takenAt'])) {
    rescoredMeals.push(
      buildScoredMeal({ ...meal, context: null }, { ...history, meals: [...earlierMeals, ...rescoredMeals] }),
    );
  }
  return rescoredMeals;
}
