import type { Portion } from '@hoopfed/core';
import pluralize from 'pluralize';

/** Units that `pluralize` gets wrong. */
const IRREGULAR_PLURALS = new Map([
  ['oz', 'oz'],
  ['fl oz', 'fl oz'],
  ['tbsp', 'tbsp'],
  ['tsp', 'tsp'],
]);

export function buildPortion(unit: string, grams: number): Portion {
  return { unit, unitPlural: IRREGULAR_PLURALS.get(unit) ?? pluralize(unit), grams };
}
