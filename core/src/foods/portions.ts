import { clamp, minBy, range } from 'es-toolkit';

import { LIMITS } from '../common';
import type { Portion } from './schema';

interface Fraction {
  value: number;
  glyph: string;
}

const FRACTIONS: [Fraction, ...Fraction[]] = [
  { value: 0, glyph: '' },
  { value: 1 / 4, glyph: '¼' },
  { value: 1 / 3, glyph: '⅓' },
  { value: 1 / 2, glyph: '½' },
  { value: 2 / 3, glyph: '⅔' },
  { value: 3 / 4, glyph: '¾' },
  { value: 1, glyph: '' },
];

/** Positive values below this midpoint of ⅛ and ¼ display as ⅛, so that no food reads as 0. */
const MAX_EIGHTH_VALUE = 3 / 16;
/** Values up to this midpoint of 1 and 1¼ display as at most 1 and take the singular unit. */
const MAX_SINGULAR_VALUE = 9 / 8;
const MAX_FRACTIONAL_VALUE = 10;

/** The unit counts that `stepPortion` offers besides whole numbers. */
const FRACTIONAL_STEP_COUNTS = [0.25, 0.5, 0.75, 1.5, 2.5];

/** Rounds a non-negative `value` to the nearest kitchen fraction, such as "¾", "1½" or "12". */
export function formatFraction(value: number): string {
  if (value > 0 && value < MAX_EIGHTH_VALUE) return '⅛';
  const integerPart = Math.floor(value);
  const { glyph } = minBy(FRACTIONS, (fraction) => Math.abs(integerPart + fraction.value - value));
  if (glyph === '' || value > MAX_FRACTIONAL_VALUE) return String(Math.round(value));
  return integerPart === 0 ? glyph : `${integerPart}${glyph}`;
}

export function formatPortion(grams: number, portion: Portion): string {
  const unitCount = grams / portion.grams;
  return `${formatFraction(unitCount)} ${unitCount > MAX_SINGULAR_VALUE ? portion.unitPlural : portion.unit}`;
}

/**
 * Returns the next household amount above (`direction` 1) or below (-1) `grams`, in whole grams from 1 to
 * `LIMITS.itemGrams`. Returns `grams`, rounded, when no further step exists.
 */
export function stepPortion(grams: number, portion: Portion, direction: 1 | -1): number {
  const currentGrams = clamp(Math.round(grams), 1, LIMITS.itemGrams);
  const currentText = formatPortion(currentGrams, portion);
  const nearestCount = Math.round(currentGrams / portion.grams);
  const candidates = [...FRACTIONAL_STEP_COUNTS, ...range(nearestCount - 2, nearestCount + 3)]
    .map((unitCount) => Math.min(Math.round(unitCount * portion.grams), LIMITS.itemGrams))
    .filter((stepGrams) => stepGrams > 0 && Math.sign(stepGrams - currentGrams) === direction)
    .filter((stepGrams) => formatPortion(stepGrams, portion) !== currentText);
  return minBy(candidates, (stepGrams) => Math.abs(stepGrams - currentGrams)) ?? currentGrams;
}
