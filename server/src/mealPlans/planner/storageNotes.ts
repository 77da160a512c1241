import { DAYS_PER_WEEK, type PlannedMeal, WEEKDAY_NAMES } from '@hoopfed/core';
import { compact, partition } from 'es-toolkit';

import { type Batch, exceedsFridgeLife, listAmountsToFreeze } from './batches';
import { getIngredient } from './ingredients';
import type { WeekMeal } from './plate';

const LIST_FORMAT = new Intl.ListFormat('en-US');

function getWeekdayName(dayIndex: number): string {
  return WEEKDAY_NAMES[(dayIndex + DAYS_PER_WEEK) % DAYS_PER_WEEK];
}

function formatMealNames(meals: WeekMeal[]): string {
  return LIST_FORMAT.format(meals.map(({ time }) => `${getWeekdayName(time.day)}’s ${time.slot}`));
}

/** Says which of `storedMeals` go in the fridge and which in the freezer. */
export function describePacking({ dish, cookDayIndex }: Batch, storedMeals: WeekMeal[]): string {
  const [frozenMeals, chilledMeals] = partition(storedMeals, (meal) => exceedsFridgeLife(meal, cookDayIndex));
  const coolingTime = dish.amounts.some(({ key }) => key === 'rice')
    ? '1 hour, because cooked rice spoils fast'
    : '2 hours';
  return compact([
    chilledMeals.length > 0 && `Chill ${formatMealNames(chilledMeals)}.`,
    frozenMeals.length > 0 && `Freeze ${formatMealNames(frozenMeals)}.`,
    dish.definition.makeAhead === 'reheat' && `Cool it and put it away within ${coolingTime}.`,
  ]).join(' ');
}

function describeThawing(batch: Batch): string | null {
  const names = listAmountsToFreeze(batch).map(({ key }) => getIngredient(key).name);
  if (names.length === 0) return null;
  return `On ${getWeekdayName(batch.cookDayIndex - 1)}, move the ${LIST_FORMAT.format(names)} from the freezer to the fridge.`;
}

function describeStoredMeal(meal: WeekMeal, { dish, cookDayIndex }: Batch): string {
  if (dish.definition.makeAhead !== 'reheat') return 'It’s in the fridge. Keep it cold until you eat.';
  const location = exceedsFridgeLife(meal, cookDayIndex)
    ? 'Move it from the freezer to the fridge the night before.'
    : 'It’s in the fridge.';
  return `${location} Reheat it once, until steaming hot (165°F, 74°C).`;
}

function describeFreshMeal(batch: Batch): string | null {
  const leftoverMeals = batch.meals.slice(1);
  const sentences = compact([
    describeThawing(batch),
    leftoverMeals.length > 0 &&
      `This makes ${batch.meals.length} equal servings. ${describePacking(batch, leftoverMeals)}`,
  ]);
  return sentences.length > 0 ? sentences.join(' ') : null;
}

export type MealSource = Pick<PlannedMeal, 'source' | 'leftoverOfMealId' | 'sourceNote' | 'storageNote'>;

export function describeMealSource(meal: WeekMeal, batch: Batch): MealSource {
  const [firstMeal] = batch.meals;
  const leftoverOfMealId = meal === firstMeal ? null : firstMeal.time.id;
  if (batch.isInPrepSession) {
    return {
      source: 'prep',
      leftoverOfMealId,
      sourceNote: 'Ready from prep',
      storageNote: describeStoredMeal(meal, batch),
    };
  }
  if (leftoverOfMealId !== null) {
    const sourceNote = `${getWeekdayName(firstMeal.time.day)}’s leftovers`;
    return { source: 'leftover', leftoverOfMealId, sourceNote, storageNote: describeStoredMeal(meal, batch) };
  }
  const { makeAhead, minutes } = batch.dish.definition;
  const sourceNote = makeAhead === 'overnight' ? 'Make the night before' : `${minutes} min`;
  return { source: 'fresh', leftoverOfMealId, sourceNote, storageNote: describeFreshMeal(batch) };
}
