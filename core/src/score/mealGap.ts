import { maxBy } from 'es-toolkit';

import type { MealAssessment } from './mealAssessment';
import { CEILING_NUTRIENTS, type CeilingNutrient, TARGET_NUTRIENTS, type TargetNutrient } from './mealThresholds';
import { scoreAssessment } from './scoreMeal';

/** `changeG` is the change in intake that reaches the threshold. */
export type MealGap =
  | { kind: 'target'; nutrient: TargetNutrient; changeG: number }
  | { kind: 'ceiling'; nutrient: CeilingNutrient; changeG: number };

const MIN_GAP_POINTS = 6;

function listGaps({ intake, targets, ceilings }: MealAssessment): MealGap[] {
  const targetGaps = TARGET_NUTRIENTS.map((nutrient): MealGap => {
    return { kind: 'target', nutrient, changeG: targets[nutrient].grams - intake[`${nutrient}G`] };
  });
  const ceilingGaps = CEILING_NUTRIENTS.map((nutrient): MealGap => {
    return { kind: 'ceiling', nutrient, changeG: ceilings[nutrient].grams - intake[`${nutrient}G`] };
  });
  return [...targetGaps.filter((gap) => gap.changeG > 0), ...ceilingGaps.filter((gap) => gap.changeG < 0)];
}

/** Returns the Fuel Score points that closing `gap` would add. */
function getGapPoints(gap: MealGap, assessment: MealAssessment): number {
  const intake = { ...assessment.intake };
  intake[`${gap.nutrient}G`] += gap.changeG;
  return scoreAssessment({ ...assessment, intake }).fuelScore - scoreAssessment(assessment).fuelScore;
}

/** Returns the gap that costs the most points, or null when every gap is negligible. */
export function findLargestGap(assessment: MealAssessment): MealGap | null {
  const largestGap = maxBy(listGaps(assessment), (gap) => getGapPoints(gap, assessment));
  return largestGap && getGapPoints(largestGap, assessment) >= MIN_GAP_POINTS ? largestGap : null;
}
