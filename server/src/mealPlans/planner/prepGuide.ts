import { type PrepStep, type RecipeIngredient, WEEKDAY_NAMES } from '@hoopfed/core';
import { sortBy } from 'es-toolkit';

import { type Batch, listAmountsToFreeze, listBatchAmounts } from './batches';
import { buildRecipeIngredient, mergeAmounts } from './ingredients';
import { describePacking } from './storageNotes';

type PrepStepContent = Omit<PrepStep, 'id' | 'planId' | 'order'>;

const PACKING_MINUTES = 5;

/** Lists one bag per ingredient and cook day. */
function listFreezerBags(batches: Batch[]): RecipeIngredient[] {
  return WEEKDAY_NAMES.flatMap((weekdayName, dayIndex) => {
    const dayBatches = batches.filter((batch) => batch.cookDayIndex === dayIndex);
    return mergeAmounts(dayBatches.flatMap(listAmountsToFreeze))
      .map(buildRecipeIngredient)
      .map((ingredient) => ({ ...ingredient, name: `${ingredient.name} for ${weekdayName}` }));
  });
}

function buildFreezingSteps(batches: Batch[]): PrepStepContent[] {
  const ingredients = listFreezerBags(batches);
  if (ingredients.length === 0) return [];
  return [
    {
      day: batches[0].shoppingDay,
      title: 'Freeze what you’ll use later',
      text: 'These won’t keep in the fridge. Freeze each in its own bag, marked with its day, and move it to the fridge the day before.',
      minutes: PACKING_MINUTES,
      mealId: null,
      ingredients,
    },
  ];
}

function buildBatchSteps(batch: Batch): PrepStepContent[] {
  const { dish, meals, cookDayIndex } = batch;
  const division = meals.length > 1 ? `Divide it evenly into ${meals.length} containers.` : 'Put it in a container.';
  return [
    {
      day: cookDayIndex,
      title: dish.title,
      text: dish.steps.join(' '),
      minutes: dish.definition.minutes,
      mealId: meals[0].time.id,
      ingredients: listBatchAmounts(meals).map(buildRecipeIngredient),
    },
    {
      day: cookDayIndex,
      title: 'Pack it up',
      text: `${division} ${describePacking(batch, meals)}`,
      minutes: PACKING_MINUTES,
      mealId: null,
      ingredients: [],
    },
  ];
}

/** Each session cooks its longest recipe first. */
export function buildPrepGuide(batches: Batch[], planId: string): PrepStep[] {
  const cookingSteps = sortBy(
    batches.filter((batch) => batch.isInPrepSession),
    ['cookDayIndex', (batch) => -batch.dish.definition.minutes],
  ).flatMap(buildBatchSteps);
  return [...buildFreezingSteps(batches), ...cookingSteps].map((step, index) => ({
    id: `step-${index + 1}`,
    planId,
    order: index + 1,
    ...step,
  }));
}
