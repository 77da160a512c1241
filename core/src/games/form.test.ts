import { omit } from 'es-toolkit';
import { expect, test } from 'vitest';

import { buildGameInput } from '../../../test/support/games';
import { buildGameFormValues, createGameFormSchema } from './form';

const GAME = buildGameInput();

function parseForm(values) {
  return createGameFormSchema('2027-01-13').safeParse({ ...buildGameFormValues(GAME), ...values });
}

test('an untouched form gives back the stored game', () => {
  expect(parseForm({}).data).toEqual(omit(GAME, ['id', 'eventId']));
});

test.each([
  ['', 0],
  [' 12 ', 12],
  ['007', 7],
  ['200', 200],
])('"%s" is read as %i', (text, expected) => {
  expect(parseForm({ reb: text }).data.reb).toBe(expected);
});

test.each(['201', '-1', '2,5', '2.5', 'ten'])('"%s" is refused with the allowed range', (text) => {
  expect(parseForm({ reb: text }).error.issues).toMatchObject([
    { path: ['reb'], message: 'Enter a whole number from 0 to 200.' },
  ]);
});

test('a blank opponent is stored as null', () => {
  expect(parseForm({ opponent: '  ' }).data.opponent).toBeNull();
});

test('a date after today is refused', () => {
  expect(parseForm({ playedOn: '2027-01-14' }).error.issues).toMatchObject([{ path: ['playedOn'] }]);
});
