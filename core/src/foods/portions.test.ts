import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { LIMITS } from '../common';
import { formatFraction, formatPortion, stepPortion } from './portions';

const CUP = { unit: 'cup', unitPlural: 'cups', grams: 158 };
const OUNCE = { unit: 'oz', unitPlural: 'oz', grams: 28.35 };

const gramsArbitrary = fc.integer({ min: 1, max: LIMITS.itemGrams });
const portionArbitrary = fc.double({ min: 1, max: 750, noNaN: true }).map((grams) => ({ ...CUP, grams }));

describe('formatFraction', () => {
  it.each([
    [0, '0'],
    [0.01, '⅛'],
    [0.25, '¼'],
    [0.34, '⅓'],
    [0.95, '1'],
    [1.5, '1½'],
    [2.68, '2⅔'],
    [12.4, '12'],
  ])('formats %d as %s', (value, expected) => {
    expect(formatFraction(value)).toBe(expected);
  });
});

describe('formatPortion', () => {
  it.each([
    [79, '½ cup'],
    [165, '1 cup'],
    [237, '1½ cups'],
    [316, '2 cups'],
  ])('formats %d g as %s', (grams, expected) => {
    expect(formatPortion(grams, CUP)).toBe(expected);
  });
});

describe('stepPortion', () => {
  it.each([
    [79, 1, '¾ cup'],
    [158, 1, '1½ cups'],
    [474, 1, '4 cups'],
    [158, -1, '¾ cup'],
    [200, -1, '1 cup'],
  ] as const)('steps %d g by %d to %s', (grams, direction, expected) => {
    expect(formatPortion(stepPortion(grams, CUP, direction), CUP)).toBe(expected);
  });

  it('skips a step that would display the same amount', () => {
    expect(formatPortion(stepPortion(155, CUP, 1), CUP)).toBe('1½ cups');
  });

  it('returns to the initial grams after a step up and a step down', () => {
    expect(stepPortion(stepPortion(113, OUNCE, 1), OUNCE, -1)).toBe(113);
  });

  it('stays at the smallest step', () => {
    expect(stepPortion(40, CUP, -1)).toBe(40);
  });

  it('increases any amount below half the limit', () => {
    fc.assert(
      fc.property(fc.integer({ min: 1, max: LIMITS.itemGrams / 2 }), portionArbitrary, (grams, portion) => {
        expect(stepPortion(grams, portion, 1)).toBeGreaterThan(grams);
      }),
    );
  });

  it('returns an integer from 1 to the item limit', () => {
    fc.assert(
      fc.property(gramsArbitrary, portionArbitrary, fc.constantFrom<1 | -1>(1, -1), (grams, portion, direction) => {
        const steppedGrams = stepPortion(grams, portion, direction);
        expect(steppedGrams).toSatisfy(Number.isInteger);
        expect(steppedGrams).toBeGreaterThanOrEqual(1);
        expect(steppedGrams).toBeLessThanOrEqual(LIMITS.itemGrams);
      }),
    );
  });
});
