import { describe, expect, it } from 'vitest';

import { getDailyScore } from './dailyScore';

function getScore(mealScores: number[], waterMl: number) {
  return getDailyScore({ mealScores, waterMl, waterTargetMl: 2800 });
}

describe('getDailyScore', () => {
  it('returns null without meals', () => {
    expect(getScore([], 2800)).toBeNull();
  });

  it.each([
    [0, -5, 65],
    [1400, 0, 70],
    [2800, 5, 75],
    [9000, 5, 75],
  ])('adjusts a mean of 70 with %d ml of water by %d', (waterMl, waterAdjustment, fuelScore) => {
    expect(getScore([60, 80], waterMl)).toEqual({ fuelScore, mealMean: 70, waterAdjustment });
  });

  it('rounds once, after the adjustment', () => {
    expect(getScore([70, 71], 2100)).toEqual({ fuelScore: 73, mealMean: 70.5, waterAdjustment: 2.5 });
  });

  it('clamps the score from 0 to 100', () => {
    expect(getScore([2], 0)?.fuelScore).toBe(0);
    expect(getScore([98], 2800)?.fuelScore).toBe(100);
  });
});
