import { describe, expect, it } from 'vitest';

import { getAge, getBirthDateError } from './age';

const TODAY = '2027-01-08';

describe('getAge', () => {
  it.each([
    ['2009-01-09', TODAY, 17],
    ['2009-01-08', TODAY, 18],
    ['2008-02-29', '2026-02-28', 17],
    ['2008-02-29', '2026-03-01', 18],
  ])('for a birth on %s is, on %s, %d', (birthDate, today, expected) => {
    expect(getAge(birthDate, today)).toBe(expected);
  });
});

describe('getBirthDateError', () => {
  it('accepts a player on their 13th birthday', () => {
    expect(getBirthDateError('2014-01-08', TODAY)).toBeNull();
  });

  it.each([
    ['2027-01-09', 'future'],
    ['2014-01-09', '13 and up'],
    ['1900-01-01', 'Check the year'],
  ])('rejects %s with a message containing "%s"', (birthDate, expected) => {
    expect(getBirthDateError(birthDate, TODAY)).toContain(expected);
  });

  it('rejects an edit that turns a minor into an adult', () => {
    expect(getBirthDateError('2000-01-01', TODAY, '2011-01-01')).toContain('under 18');
  });

  it('rejects an edit that makes a minor older', () => {
    expect(getBirthDateError('2010-12-31', TODAY, '2011-01-01')).toContain('under 18');
  });

  it('accepts an edit that makes a minor younger', () => {
    expect(getBirthDateError('2012-01-01', TODAY, '2011-01-01')).toBeNull();
  });
});
