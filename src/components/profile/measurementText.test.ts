import { expect, test } from 'vitest';

import {
  formatHeightText,
  formatWeightText,
  getDefaultUnits,
  parseHeightText,
  parseWeightText,
} from './measurementText';

test.each(['82,5', '82.5', ' 82.5 '])('Decimal mark: "%s" kg is 82.5', (text) => {
  expect(parseWeightText(text, 'metric')).toBe(82.5);
});

test.each(['', 'heavy', '-80'])('"%s" is not a weight', (text) => {
  expect(parseWeightText(text, 'imperial')).toBeNaN();
});

test('Imperial: 225 lb is stored in kilograms and shown unchanged', () => {
  expect(formatWeightText(parseWeightText('225', 'imperial'), 'imperial')).toBe('225');
});

test('Imperial: 182 cm is shown as 6 ft 0 in', () => {
  expect(formatHeightText(182)).toMatchObject({ feet: '6', inches: '0' });
});

test('empty inches count as 0', () => {
  expect(parseHeightText({ feet: '6', inches: '', centimeters: '' }, 'imperial')).toBe(183);
});

test('fractional feet are not a height', () => {
  expect(parseHeightText({ feet: '6.2', inches: '', centimeters: '' }, 'imperial')).toBeNaN();
});

test.each([
  ['US', 'imperial'],
  ['DE', 'metric'],
  [null, 'metric'],
])('region %s defaults to %s units', (regionCode, expectedUnits) => {
  expect(getDefaultUnits(regionCode)).toBe(expectedUnits);
});
