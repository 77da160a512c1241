import { clamp, mean } from 'es-toolkit';

import { MAX_SCORE } from './scoreMeal';

export interface DailyScoreInput {
  mealScores: readonly number[];
  waterMl: number;
  waterTargetMl: number;
}

/** Only `fuelScore` is rounded. */
export interface DailyScore {
  fuelScore: number;
  mealMean: number;
  waterAdjustment: number;
}

const WATER_ADJUSTMENT_RANGE = 10;
const MIN_WATER_ADJUSTMENT = -5;

/** Returns null when `mealScores` is empty. */
export function getDailyScore({ mealScores, waterMl, waterTargetMl }: DailyScoreInput): DailyScore | null {
  if (mealScores.length === 0) return null;
  const mealMean = mean(mealScores);
  const waterAdjustment = Math.min(waterMl / waterTargetMl, 1) * WATER_ADJUSTMENT_RANGE + MIN_WATER_ADJUSTMENT;
  return { fuelScore: Math.round(clamp(mealMean + waterAdjustment, 0, MAX_SCORE)), mealMean, waterAdjustment };
}
