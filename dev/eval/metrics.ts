import { countBy, maxBy, meanBy, median, medianBy, uniq } from 'es-toolkit';

/** Fractions, where 1 is 100%. */
export interface Measurement {
  value: number;
  /** What the best answer that ignores the photo scores. */
  constantGuessValue: number;
  sampleCount: number;
}

export interface NamingSample {
  predictedFoodIds: string[];
  acceptedFoodIds: string[];
}

export interface KcalSample {
  predictedKcal: number;
  expectedKcal: number;
}

/** Greedy maximum coverage: how many samples the best fixed list of `guessCount` foods matches. */
function countConstantGuessHits(samples: readonly NamingSample[], guessCount: number): number {
  const hitCounts = countBy(
    samples.flatMap((sample) => uniq(sample.acceptedFoodIds)),
    (foodId) => foodId,
  );
  const bestGuess = maxBy(Object.entries(hitCounts), ([, hitCount]) => hitCount);
  if (guessCount === 0 || !bestGuess) return 0;
  const [foodId, hitCount] = bestGuess;
  const missedSamples = samples.filter((sample) => !sample.acceptedFoodIds.includes(foodId));
  return hitCount + countConstantGuessHits(missedSamples, guessCount - 1);
}

/** The fraction of samples with an accepted food among their predictions, of which there are at most `guessCount`. */
export function measureHitRate(samples: readonly NamingSample[], guessCount: number): Measurement {
  const isHit = ({ predictedFoodIds, acceptedFoodIds }: NamingSample): boolean =>
    predictedFoodIds.some((foodId) => acceptedFoodIds.includes(foodId));
  return {
    value: samples.filter(isHit).length / samples.length,
    constantGuessValue: countConstantGuessHits(samples, guessCount) / samples.length,
    sampleCount: samples.length,
  };
}

export function measureMissRate(samples: readonly NamingSample[]): Measurement {
  const { value, constantGuessValue, sampleCount } = measureHitRate(samples, 1);
  return { value: 1 - value, constantGuessValue: 1 - constantGuessValue, sampleCount };
}

/** The mean absolute error divided by `reference`. The best constant guess is the median. */
export function measureKcalError(
  samples: readonly KcalSample[],
  reference: 'meanKcal' | 'constantGuessError',
): Measurement {
  const medianKcal = medianBy(samples, (sample) => sample.expectedKcal);
  const readerError = meanBy(samples, (sample) => Math.abs(sample.predictedKcal - sample.expectedKcal));
  const constantGuessError = meanBy(samples, (sample) => Math.abs(medianKcal - sample.expectedKcal));
  const divisor = reference === 'meanKcal' ? meanBy(samples, (sample) => sample.expectedKcal) : constantGuessError;
  return {
    value: readerError / divisor,
    constantGuessValue: constantGuessError / divisor,
    sampleCount: samples.length,
  };
}

/** The median signed relative error. */
export function measureKcalBias(samples: readonly KcalSample[]): Measurement {
  const ratios = samples.map((sample) => sample.predictedKcal / sample.expectedKcal);
  return { value: median(ratios) - 1, constantGuessValue: 0, sampleCount: samples.length };
}

/** The fraction of photos with no items. The constant guess never refuses. */
export function measureRefusalRate(itemCounts: readonly number[]): Measurement {
  const refusalCount = itemCounts.filter((itemCount) => itemCount === 0).length;
  return { value: refusalCount / itemCounts.length, constantGuessValue: 0, sampleCount: itemCounts.length };
}
