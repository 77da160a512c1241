import { describe, expect, it } from 'vitest';

import { parseDecimal } from './numbers';

describe('parseDecimal', () => {
  it.each([
    ['82,5', 82.5],
    ['82.5', 82.5],
    [' 82.5 ', 82.5],
    ['60,50', 60.5],
    [',5', 0.5],
    ['82.', 82],
    ['0,500', 0.5],
    ['1,500', 1500],
    ['1 500', 1500],
    ['1,500.25', 1500.25],
  ])('parses "%s" as %d', (text, expected) => {
    expect(parseDecimal(text)).toBe(expected);
  });

  it.each(['', ' ', '.', 'abc', '-5', '1e3', '0x10', 'Infinity', '1.2.3'])('returns null for "%s"', (text) => {
    expect(parseDecimal(text)).toBeNull();
  });
});
