import { PREP_SESSIONS, type PrepSession, type PrepStep } from '@hoopfed/core';
import { compact, sortBy, uniq } from 'es-toolkit';

import { type Batch, listAmountsToFreeze, listBatchAmounts } from './batches';
import { buildRecipeIngredient } from './ingredients';
import { describePacking, describeThawing } from './storageNotes';

type PrepStepContent = Omit<PrepStep, 'id' | 'planId' | 'order'>;

const PACKING_MINUTES = 5;

function buildFreezingSteps(batches: Batch[]): PrepStepContent[] {
  const orderedBatches = sortBy(batches, ['cookDayIndex']);
  const amounts = orderedBatches.flatMap(listAmountsToFreeze);
  if (amounts.length === 0) return [];
  const thawingSentences = uniq(compact(orderedBatches.map(describeThawing)));
  return [
    {
      session: 'sunday',
      title: 'Freeze what you’ll use later',
      text: ['These won’t keep in the fridge, so freeze each amount in its own bag.', ...thawingSentences].join(' '),
      minutes: PACKING_MINUTES,
      mealId: null,
      ingredients: amounts.map(buildRecipeIngredient),
    },
  ];
}

function buildBatchSteps(batch: Batch, session: PrepSession): PrepStepContent[] {
  const { dish, meals } = batch;
  const division = meals.length > 1 ? `Divide it evenly into ${meals.length} containers.` : 'Put it in a container.';
  return [
    {
      session,
      title: dish.title,
      text: dish.steps.join(' '),
      minutes: dish.definition.minutes,
      mealId: meals[0].time.id,
      ingredients: listBatchAmounts(meals).map(buildRecipeIngredient),
    },
    {
      session,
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
  const cookingSteps = PREP_SESSIONS.flatMap((session) => {
    const sessionBatches = batches.filter((batch) => batch.session === session);
    return sortBy(sessionBatches, [(batch) => -batch.dish.definition.minutes]).flatMap((batch) =>
      buildBatchSteps(batch, session),
    );
  });
  return [...buildFreezingSteps(batches), ...cookingSteps].map((step, index) => ({
    id: `step-${index + 1}`,
    planId,
    order: index + 1,
    ...step,
  }));
}
