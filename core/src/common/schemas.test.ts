import { describe, expect, it } from 'vitest';

import { LIMITS } from './limits';
import { instantSchema, localDateSchema, textSchema, timeZoneSchema } from './schemas';

describe('localDateSchema', () => {
  it('accepts a leap day', () => {
    expect(localDateSchema.parse('2028-02-29')).toBe('2028-02-29');
  });

  it.each(['2027-02-29', '2027-13-01', '0000-01-01', '2100-01-01', '1/8/2027'])('rejects %s', (text) => {
    expect(localDateSchema.safeParse(text).success).toBe(false);
  });
});

describe('instantSchema', () => {
  it('normalizes an offset to UTC', () => {
    expect(instantSchema.parse('2027-01-15T22:30:00-08:00')).toBe('2027-01-16T06:30:00.000Z');
  });

  it.each(['tomorrow', '2027-01-15T22:30:00', '9999-01-01T00:00:00Z'])('rejects %s', (text) => {
    expect(instantSchema.safeParse(text).success).toBe(false);
  });
});

describe('timeZoneSchema', () => {
  it.each(['UTC', 'America/Argentina/Buenos_Aires', 'Etc/GMT+5'])('accepts %s', (timeZone) => {
    expect(timeZoneSchema.parse(timeZone)).toBe(timeZone);
  });

  it.each(['', 'Mars/Olympus', '+05:00'])('rejects "%s"', (timeZone) => {
    expect(timeZoneSchema.safeParse(timeZone).success).toBe(false);
  });
});

describe('textSchema', () => {
  it('collapses whitespace', () => {
    expect(textSchema.parse('  North \n side ')).toBe('North side');
  });

  it('keeps accents and emoji', () => {
    expect(textSchema.parse('Žalgiris 🏀')).toBe('Žalgiris 🏀');
  });

  it.each([
    ['a null character', 'a\u0000b'],
    ['an unpaired surrogate', 'a\ud83c'],
    ['text over the length limit', 'a'.repeat(LIMITS.textLength + 1)],
  ])('rejects %s', (_, text) => {
    expect(textSchema.safeParse(text).success).toBe(false);
  });
});
