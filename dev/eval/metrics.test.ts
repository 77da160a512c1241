import { describe, expect, it } from 'vitest';

import { measureHitRate, measureKcalBias, measureKcalError } from './metrics';

const NAMING_SAMPLES = [
  { predictedFoodIds: ['steak', 'apple'], acceptedFoodIds: ['apple'] },
  { predictedFoodIds: ['steak'], acceptedFoodIds: ['apple', 'pear'] },
  { predictedFoodIds: ['steak'], acceptedFoodIds: ['banana'] },
  { predictedFoodIds: [], acceptedFoodIds: ['kiwi'] },
];

const KCAL_SAMPLES = [
  { predictedKcal: 50, expectedKcal: 100 },
  { predictedKcal: 100, expectedKcal: 200 },
  { predictedKcal: 700, expectedKcal: 700 },
];

describe('measureHitRate', () => {
  it('counts a sample when any prediction is accepted', () => {
    expect(measureHitRate(NAMING_SAMPLES, 2).value).toBe(0.25);
  });

  it.each([
    [1, 0.5],
    [2, 0.75],
  ])('scores a constant guess of %i foods as %f', (guessCount, expected) => {
    expect(measureHitRate(NAMING_SAMPLES, guessCount).constantGuessValue).toBe(expected);
  });
});

describe('measureKcalError', () => {
  it('divides the mean absolute error by the mean kcal', () => {
    expect(measureKcalError(KCAL_SAMPLES, 'meanKcal').value).toBeCloseTo(0.15);
  });

  it('divides the mean absolute error by that of guessing the median', () => {
    expect(measureKcalError(KCAL_SAMPLES, 'constantGuessError').value).toBeCloseTo(0.25);
  });
});

describe('measureKcalBias', () => {
  it('is negative when most predictions are low', () => {
    expect(measureKcalBias(KCAL_SAMPLES).value).toBe(-0.5);
  });
});
