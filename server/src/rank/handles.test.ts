import { expect, test } from 'vitest';

import { HANDLE_ADJECTIVES, HANDLE_NOUNS } from '../../data/handleWords';
import { generateHandle } from './handles';

const HANDLES = Array.from({ length: 5000 }, generateHandle);

test.each([
  ['adjectives', HANDLE_ADJECTIVES],
  ['nouns', HANDLE_NOUNS],
])('there are at least 150 distinct %s', (_name, words) => {
  expect(new Set(words).size).toBeGreaterThanOrEqual(150);
});

test('a handle is two capitalized words and two digits', () => {
  expect(HANDLES.filter((handle) => !/^([A-Z][a-z]+){2}\d\d$/.test(handle))).toEqual([]);
});

test('no handle ends in an excluded number', () => {
  expect(HANDLES.filter((handle) => /(14|69|88)$/.test(handle))).toEqual([]);
});
