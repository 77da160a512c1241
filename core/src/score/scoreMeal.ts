import { mapValues, sumBy } from 'es-toolkit';

import type { MealContext } from '../schedule';
import { type Curve, evaluateCurve, interpolateValue } from './curve';
import { assessMeal, type MealAssessment } from './mealAssessment';
import { CEILING_NUTRIENTS, type CeilingNutrient, TARGET_NUTRIENTS, type TargetNutrient } from './mealThresholds';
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

/** Maps the fraction of a target that was eaten to its credit. The first grams earn more than the last. */
const COVERAGE_CURVE: Curve = [
  [0, 0],
  [0.5, 0.65],
  [1, 1],
];

const NUTRIENT_WEIGHTS: Record<ScorePart, Record<TargetNutrient, number>> = {
  sprints: { carbs: 0.9, protein: 0.1, produce: 0 },
  endurance: { carbs: 0.6, protein: 0, produce: 0.4 },
  recovery: { carbs: 0.1, protein: 0.7, produce: 0.2 },
};

const PART_WEIGHTS: Record<ScorePart, { base: number; preGame: number; postEvent: number }> = {
  sprints: { base: 0.3, preGame: 0.45, postEvent: 0.25 },
  endurance: { base: 0.35, preGame: 0.4, postEvent: 0.3 },
  recovery: { base: 0.35, preGame: 0.15, postEvent: 0.45 },
};

/** Each curve maps the grams per kg above a ceiling to the fraction of a part that is lost. */
const PENALTY_CURVES: Record<CeilingNutrient, Curve> = {
  fat: [
    [0, 0],
    [0.3, 0.45],
    [0.8, 0.7],
  ],
  fiber: [
    [0, 0],
    [0.25, 0.4],
  ],
  protein: [
    [0, 0],
    [0.4, 0.4],
  ],
};

/** The weight of a waived nutrient passes to carbs. */
function getPartCoverage(part: ScorePart, { intake, targets }: MealAssessment): number {
  const getCoverage = (nutrient: TargetNutrient): number =>
    evaluateCurve(COVERAGE_CURVE, intake[`${nutrient}G`] / targets[nutrient].grams);
  return sumBy(TARGET_NUTRIENTS, (nutrient) => {
    const coverage = interpolateValue(getCoverage('carbs'), getCoverage(nutrient), targets[nutrient].relevance);
    return NUTRIENT_WEIGHTS[part][nutrient] * coverage;
  });
}

/** Returns the fraction of the sprints and endurance parts that remains after the pre-game penalties. */
function getDigestionFactor({ intake, ceilings, context }: MealAssessment): number {
  let factor = 1;
  for (const nutrient of CEILING_NUTRIENTS) {
    const excessGPerKg = (intake[`${nutrient}G`] - ceilings[nutrient].grams) / context.weightKg;
    factor *= 1 - ceilings[nutrient].relevance * evaluateCurve(PENALTY_CURVES[nutrient], excessGPerKg);
  }
  return factor;
}

function getPartWeights(context: MealContext): Record<ScorePart, number> {
  const phases = getPhaseWeights(context);
  const postEventWeight = Math.max(phases.postGame, phases.postPractice, phases.betweenGames);
  return mapValues(PART_WEIGHTS, ({ base, preGame, postEvent }) =>
    interpolateValue(interpolateValue(base, postEvent, postEventWeight), preGame, phases.preGame),
  );
}

export function scoreAssessment(assessment: MealAssessment): MealScore {
  const digestionFactor = getDigestionFactor(assessment);
  const parts: Record<ScorePart, number> = {
    sprints: MAX_SCORE * getPartCoverage('sprints', assessment) * digestionFactor,
    endurance: MAX_SCORE * getPartCoverage('endurance', assessment) * digestionFactor,
    recovery: MAX_SCORE * getPartCoverage('recovery', assessment),
  };
  const partWeights = getPartWeights(assessment.context);
  return {
    fuelScore: Math.round(sumBy(SCORE_PARTS, (part) => parts[part] * partWeights[part])),
    parts: mapValues(parts, (value) => Math.round(value)),
  };
}

export function scoreMeal(input: ScoreInput): MealScore {
  return scoreAssessment(assessMeal(input));
}
