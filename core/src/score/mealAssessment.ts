import type { MealContext } from '../schedule';
import { getMealIntake, type MealIntake } from './mealIntake';
import { getMealThresholds, type MealThresholds } from './mealThresholds';
import type { ScoreInput } from './scoreInput';

/** The figures that the score, its explanation and the tip are all derived from. */
export interface MealAssessment extends MealThresholds {
  intake: MealIntake;
  context: MealContext;
}

export function assessMeal({ items, slot, context }: ScoreInput): MealAssessment {
  const thresholds = getMealThresholds(slot, context);
  return { ...thresholds, intake: getMealIntake(items, thresholds.targets.carbs.grams, context), context };
}
