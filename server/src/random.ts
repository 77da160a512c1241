import { randomInt } from 'node:crypto';

import { unsafeUniformIntDistribution, xoroshiro128plus } from 'pure-rand';

export interface Random {
  /** Returns a value in [0, 1). */
  nextFraction(): number;
  pickItem<T>(items: readonly T[]): T;
}

const FRACTION_RESOLUTION = 2 ** 24;
const SEED_LIMIT = 2 ** 31;

export function generateSeed(): number {
  return randomInt(SEED_LIMIT);
}

export function createRandom(seed: number): Random {
  const generator = xoroshiro128plus(seed);
  // The first outputs of nearby seeds are correlated, and a jump skips past them.
  generator.unsafeJump?.();
  const nextFraction = (): number =>
    unsafeUniformIntDistribution(0, FRACTION_RESOLUTION - 1, generator) / FRACTION_RESOLUTION;
  return { nextFraction, pickItem: (items) => items[Math.floor(nextFraction() * items.length)] };
}
