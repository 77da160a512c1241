import { describe, expect, it } from 'vitest';

import { type ProfileInput, profileUpdateSchema } from './schema';
import { applyProfileUpdate, buildProfile, isProActive } from './update';

const NOW = new Date('2027-01-08T20:00:00Z');
const IDENTITY = { id: 'profile', authId: 'account', handle: 'player' };
const INPUT: ProfileInput = {
  position: 'PG',
  level: 'college',
  heightCm: 188,
  weightKg: 82,
  birthDate: '2005-03-14',
  trainingDays: [0, 2],
  goals: ['skills'],
  dietaryNeeds: [],
  units: 'metric',
  timeZone: 'America/New_York',
  remindersEnabled: true,
  disclaimerAccepted: true,
};
const PROFILE = buildProfile(INPUT, IDENTITY, NOW);

describe('buildProfile', () => {
  it('starts on the free plan, with no XP and off the leaderboard', () => {
    expect(PROFILE).toMatchObject({ isPro: false, xp: 0, tier: 0, leaderboardOptIn: false });
  });

  it('rejects a birth date of tomorrow', () => {
    expect(() => buildProfile({ ...INPUT, birthDate: '2027-01-09' }, IDENTITY, NOW)).toThrow('future');
  });

  it('computes the age in the time zone of the player', () => {
    const input = { ...INPUT, birthDate: '2014-01-09' };
    expect(() => buildProfile(input, IDENTITY, NOW)).toThrow('13 and up');
    expect(buildProfile({ ...input, timeZone: 'Pacific/Auckland' }, IDENTITY, NOW).birthDate).toBe('2014-01-09');
  });
});

describe('applyProfileUpdate', () => {
  it('recomputes the archetype', () => {
    expect(applyProfileUpdate(PROFILE, { position: 'C', goals: ['strength'] }, NOW).archetype).toBe('Paint Anchor');
  });

  it('rejects a birth date of tomorrow', () => {
    expect(() => applyProfileUpdate(PROFILE, { birthDate: '2027-01-09' }, NOW)).toThrow('future');
  });

  it('removes a player from the leaderboard when the new birth date makes them a minor', () => {
    const profile = { ...PROFILE, leaderboardOptIn: true };
    expect(applyProfileUpdate(profile, { birthDate: '2011-01-01' }, NOW).leaderboardOptIn).toBe(false);
  });
});

describe('profileUpdateSchema', () => {
  it('strips server-owned fields', () => {
    expect(profileUpdateSchema.parse({ weightKg: 85, xp: 9000, isPro: true })).toEqual({ weightKg: 85 });
  });
});

describe('isProActive', () => {
  it.each([
    [null, false],
    ['2027-01-08T20:00:00.000Z', false],
    ['2027-01-08T20:00:00.001Z', true],
  ])('with proUntil %s is %s', (proUntil, expected) => {
    expect(isProActive(proUntil, NOW)).toBe(expected);
  });
});
