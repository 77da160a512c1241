import { range } from 'es-toolkit';
import { describe, expect, it } from 'vitest';

import {
  convertCmToImperial,
  convertFluidOuncesToMl,
  convertImperialToCm,
  convertKgToPounds,
  convertPoundsToKg,
  formatHeight,
  formatWeight,
} from './units';

describe('unit conversion', () => {
  it('round-trips every weight from 67 to 440 lb in steps of 0.1', () => {
    const weights = range(670, 4401).map((tenths) => tenths / 10);
    expect(weights.map(convertPoundsToKg).map(convertKgToPounds)).toEqual(weights);
  });

  it('round-trips every height from 4 ft to 7 ft 11 in', () => {
    const heights = range(4, 8).flatMap((feet) => range(12).map((inches) => ({ feet, inches })));
    expect(heights.map(convertImperialToCm).map(convertCmToImperial)).toEqual(heights);
  });

  it('converts US fluid ounces to whole milliliters', () => {
    expect(convertFluidOuncesToMl(32)).toBe(946);
  });
});

describe('unit formatting', () => {
  it('carries 12 inches into a foot', () => {
    expect(formatHeight(182, 'imperial')).toBe('6 ft 0 in');
  });

  it.each([
    ['metric', '102.1 kg'],
    ['imperial', '225 lb'],
  ] as const)('formats a weight in %s units', (units, expected) => {
    expect(formatWeight(102.06, units)).toBe(expected);
  });
});
