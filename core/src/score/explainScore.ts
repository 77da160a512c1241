import { compact } from 'es-toolkit';

import { MEAL_SLOT_LABELS, type MealSlot } from '../meals/schema';
import { DAY_LOAD_LABELS, type MealContext } from '../schedule';
import { assessMeal } from './mealAssessment';
import type { MealIntake } from './mealIntake';
import { CEILING_NUTRIENTS, type CeilingNutrient, TARGET_NUTRIENTS, type TargetNutrient } from './mealThresholds';
import { getPrimaryPhase } from './mealTiming';
import type { ScoredFood, ScoreInput } from './scoreInput';

export interface ScoreRow {
  label: string;
  /** The whole grams that counted toward the score. */
  grams: number;
  /** A `target` is met at or above `referenceGrams`, a `ceiling` at or below it. */
  kind: 'target' | 'ceiling';
  referenceGrams: number;
  isMet: boolean;
  sentence: string;
}

export interface ScoreExplanation {
  situation: string;
  rows: ScoreRow[];
  /** Explains any difference between the rows' grams and the meal's macros. */
  notes: string[];
}

const NUTRIENT_LABELS: Record<TargetNutrient | CeilingNutrient, string> = {
  carbs: 'Carbs',
  protein: 'Protein',
  produce: 'Fruit and veggies',
  fat: 'Fat',
  fiber: 'Fiber',
};
const NUTRIENT_BENEFITS: Record<TargetNutrient, string> = {
  carbs: 'keep your legs fresh',
  protein: 'repair and build muscle',
  produce: 'help you stay healthy all season',
};
const MINUTES_PER_HOUR = 60;
const QUICK_CARBS_HOURS = 1.5;
const HALF_HOUR_PRECISION_LIMIT_HOURS = 5;

function formatDuration(hours: number | null): string {
  const exactHours = hours ?? 0;
  const minutes = Math.max(1, Math.round(exactHours * MINUTES_PER_HOUR));
  if (minutes < MINUTES_PER_HOUR) return minutes === 1 ? '1 minute' : `${minutes} minutes`;
  const roundedHours =
    exactHours < HALF_HOUR_PRECISION_LIMIT_HOURS ? Math.round(exactHours * 2) / 2 : Math.round(exactHours);
  return roundedHours === 1 ? '1 hour' : `${roundedHours} hours`;
}

function describeSituation(slot: MealSlot, context: MealContext): string {
  const mealLabel = MEAL_SLOT_LABELS[slot];
  const timeUntilGame = formatDuration(context.hoursUntilGame);
  switch (getPrimaryPhase(context)) {
    case 'preGame':
      if (!context.hoursUntilGame) return `${mealLabel} during the game, when only quick carbs help.`;
      return context.hoursUntilGame <= QUICK_CARBS_HOURS
        ? `${mealLabel} ${timeUntilGame} before tip-off, when quick carbs are all you need.`
        : `${mealLabel} ${timeUntilGame} before tip-off, when carbs that digest easily count most.`;
    case 'prePractice':
      return context.hoursUntilPractice === 0
        ? `${mealLabel} during practice, when only quick carbs help.`
        : `${mealLabel} ${formatDuration(context.hoursUntilPractice)} before practice, when carbs count most.`;
    case 'betweenGames':
      return `Recovery between games: the next tip-off is in ${timeUntilGame}, so protein and extra carbs both count.`;
    case 'postGame':
      return `Recovery ${formatDuration(context.hoursSinceGame)} after the game, when protein repairs and carbs refill.`;
    case 'postPractice':
      return `Recovery ${formatDuration(context.hoursSincePractice)} after practice, when protein repairs and carbs refill.`;
    case 'upcomingGame':
      return `${mealLabel} ${timeUntilGame} before tip-off, when the carbs you eat get stored for the game.`;
    case null:
      return `${mealLabel} on a ${DAY_LOAD_LABELS[context.load].toLowerCase()}, with targets set for your size and the day’s work.`;
  }
}

/** Portions are estimates, so a shortfall of a few grams is not reported. */
const MET_TARGET_FRACTION = 0.95;

function buildTargetRow(nutrient: TargetNutrient, intakeG: number, targetG: number): ScoreRow {
  const label = NUTRIENT_LABELS[nutrient];
  const benefit = NUTRIENT_BENEFITS[nutrient];
  const grams = Math.round(intakeG);
  const referenceGrams = Math.round(targetG);
  const isMet = grams >= referenceGrams * MET_TARGET_FRACTION;
  const sentence = isMet ? `Enough to ${benefit}.` : `Adding ${referenceGrams - grams} g would ${benefit}.`;
  return { label, grams, kind: 'target', referenceGrams, isMet, sentence };
}

function buildCeilingRow(nutrient: CeilingNutrient, intakeG: number, ceilingG: number): ScoreRow {
  const label = NUTRIENT_LABELS[nutrient];
  const grams = Math.round(intakeG);
  const referenceGrams = Math.round(ceilingG);
  const isMet = grams <= referenceGrams;
  const sentence = isMet
    ? `Light on ${label.toLowerCase()}, so it’s easy on your stomach.`
    : `${label} digests slowly, so this much sits better after the game.`;
  return { label, grams, kind: 'ceiling', referenceGrams, isMet, sentence };
}

function listNotes(items: readonly ScoredFood[], intake: MealIntake): string[] {
  const uncountedGrams = Math.round(intake.uncountedCarbsG);
  return compact([
    uncountedGrams > 0 &&
      `Sweet and fried extras only fuel you so far, so ${uncountedGrams} g of their carbs aren’t counted here.`,
    items.some((item) => item.category === 'alcohol') && 'Alcohol slows recovery, so it adds nothing to the score.',
  ]);
}

export function explainScore(input: ScoreInput): ScoreExplanation {
  const { intake, targets, ceilings } = assessMeal(input);
  const targetRows = TARGET_NUTRIENTS.filter((nutrient) => targets[nutrient].relevance > 0).map((nutrient) =>
    buildTargetRow(nutrient, intake[`${nutrient}G`], targets[nutrient].grams),
  );
  const ceilingRows = CEILING_NUTRIENTS.filter((nutrient) => ceilings[nutrient].relevance > 0).map((nutrient) =>
    buildCeilingRow(nutrient, intake[`${nutrient}G`], ceilings[nutrient].grams),
  );
  return {
    situation: describeSituation(input.slot, input.context),
    rows: [...targetRows, ...ceilingRows],
    notes: listNotes(input.items, intake),
  };
}
