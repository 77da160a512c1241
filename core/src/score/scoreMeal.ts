import { clamp, mapValues, sumBy } from 'es-toolkit';

import type { MealContext } from '../schedule';
import { type Curve, evaluateCurve, interpolateValue } from './curve';
import { getMealIntake, type MealIntake } from './mealIntake';
import { getMealTargets, type MealTargets } from './mealTargets';
import { getPhaseWeights } from './mealTiming';
import type { ScoreInput } from './scoreInput';

export const SCORE_PARTS = ['sprints', 'endurance', 'recovery'] as const;
export type ScorePart = (typeof SCORE_PARTS)[number];

export const SCORE_PART_LABELS: Record<ScorePart, string> = {
  sprints: 'Repeated sprints',
  endurance: 'Late-game endurance',
  recovery: 'Recovery',
};

export interface MealScore {
  fuelScore: number;
  parts: Record<ScorePart, number>;
}

export const MAX_SCORE = 100;

/** Below 1, so the first grams toward a target earn more than the last. */
const COVERAGE_EXPONENT = 0.8;

const NUTRIENT_WEIGHTS: Record<ScorePart, { carbs: number; protein: number; produce: number }> = {
  sprints: { carbs: 0.9, protein: 0.1, produce: 0 },
  endurance: { carbs: 0.6, protein: 0, produce: 0.4 },
  recovery: { carbs: 0.1, protein: 0.7, produce: 0.2 },
};

const PART_WEIGHTS: Record<ScorePart, { base: number; preGame: number; postEvent: number }> = {
  sprints: { base: 0.3, preGame: 0.45, postEvent: 0.25 },
  endurance: { base: 0.35, preGame: 0.4, postEvent: 0.3 },
  recovery: { base: 0.35, preGame: 0.15, postEvent: 0.45 },
};

// Each curve maps the grams per kg above a pre-game ceiling to the fraction of a part that is lost.
const FAT_PENALTY_CURVE: Curve = [
  [0, 0],
  [0.3, 0.45],
  [0.8, 0.7],
];
const FIBER_PENALTY_CURVE: Curve = [
  [0, 0],
  [0.25, 0.3],
];

/** Returns the fraction of the credit for `targetG` that `grams` earns, from 0 to 1. */
function getCoverage(grams: number, targetG: number): number {
  return clamp(grams / targetG, 0, 1) ** COVERAGE_EXPONENT;
}

function getPartCoverage(part: ScorePart, intake: MealIntake, targets: MealTargets): number {
  const weights = NUTRIENT_WEIGHTS[part];
  const terms = [
    { weight: weights.carbs, coverage: getCoverage(intake.carbsG, targets.carbsG) },
    { weight: weights.protein * targets.relevance.protein, coverage: getCoverage(intake.proteinG, targets.proteinG) },
    { weight: weights.produce * targets.relevance.produce, coverage: getCoverage(intake.produceG, targets.produceG) },
  ];
  return sumBy(terms, (term) => term.weight * term.coverage) / sumBy(terms, (term) => term.weight);
}

/** Returns the fractions of the sprints and endurance parts that are lost to slow digestion before a game. */
export function getDigestionPenalties(
  intake: MealIntake,
  targets: MealTargets,
  weightKg: number,
): { fat: number; fiber: number } {
  const { ceilings } = targets.relevance;
  return {
    fat: ceilings * evaluateCurve(FAT_PENALTY_CURVE, (intake.fatG - targets.fatCeilingG) / weightKg),
    fiber: ceilings * evaluateCurve(FIBER_PENALTY_CURVE, (intake.fiberG - targets.fiberCeilingG) / weightKg),
  };
}

function getPartWeights(context: MealContext): Record<ScorePart, number> {
  const phases = getPhaseWeights(context);
  const postEventWeight = Math.max(phases.postGame, phases.postPractice, phases.betweenGames);
  return mapValues(PART_WEIGHTS, ({ base, preGame, postEvent }) =>
    interpolateValue(interpolateValue(base, postEvent, postEventWeight), preGame, phases.preGame),
  );
}

export function scoreMeal({ items, slot, context }: ScoreInput): MealScore {
  const intake = getMealIntake(items, context);
  const targets = getMealTargets(slot, context);
  const penalties = getDigestionPenalties(intake, targets, context.weightKg);
  const digestionFactor = (1 - penalties.fat) * (1 - penalties.fiber);
  const parts: Record<ScorePart, number> = {
    sprints: MAX_SCORE * getPartCoverage('sprints', intake, targets) * digestionFactor,
    endurance: MAX_SCORE * getPartCoverage('endurance', intake, targets) * digestionFactor,
    recovery: MAX_SCORE * getPartCoverage('recovery', intake, targets),
  };
  const partWeights = getPartWeights(context);
  return {
    fuelScore: Math.round(sumBy(SCORE_PARTS, (part) => parts[part] * partWeights[part])),
    parts: mapValues(parts, (value) => Math.round(value)),
  };
}
