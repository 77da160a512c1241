import { difference, range, sample } from 'es-toolkit';

import { HANDLE_ADJECTIVES, HANDLE_NOUNS } from '../../data/handleWords';

/** Numbers with a sexual or extremist meaning. */
const EXCLUDED_NUMBERS = [14, 69, 88];
const HANDLE_NUMBERS = difference(range(10, 100), EXCLUDED_NUMBERS);

export function generateHandle(): string {
  return `${sample(HANDLE_ADJECTIVES)}${sample(HANDLE_NOUNS)}${sample(HANDLE_NUMBERS)}`;
}
