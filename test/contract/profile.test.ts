import { DAY_MS, getAthleteOnDate, profileSchema } from '@hoopfed/core';
import { expect, test } from 'vitest';

import { createApiClient, createPlayer, PROFILE_INPUT } from '../support/player';
import { describeContract } from '../support/suites';

describeContract('profile', (backend) => {
  async function submitOnboarding(fields = {}) {
    const client = createApiClient(backend, await backend.createAccount());
    return client.request('POST', '/profile', { ...PROFILE_INPUT, ...fields });
  }

  test('onboarding assigns an archetype and a generated handle', async () => {
    const profile = profileSchema.parse((await submitOnboarding()).body);
    expect(profile).toMatchObject({
      archetype: 'Floor General',
      handle: expect.stringMatching(/^[A-Z][a-z]+[A-Z][a-z]+\d\d$/),
    });
  });

  test('onboarding requires the disclaimer', async () => {
    expect((await submitOnboarding({ disclaimerAccepted: false })).body.fieldErrors).toHaveProperty(
      'disclaimerAccepted',
    );
  });

  test('a repeated onboarding request returns the stored profile', async () => {
    const player = await createPlayer(backend);
    expect((await player.request('POST', '/profile', PROFILE_INPUT)).body).toEqual(player.profile);
  });

  test('Birth date: tomorrow is refused in onboarding', async () => {
    expect((await submitOnboarding({ birthDate: '2027-01-14' })).body.fieldErrors.birthDate).toContain('future');
  });

  test('Birth date: tomorrow is refused in an edit', async () => {
    const player = await createPlayer(backend);
    const { body } = await player.request('PATCH', '/profile', { birthDate: '2027-01-14' });
    expect(body.fieldErrors.birthDate).toContain('future');
  });

  test('an edit cannot turn a minor into an adult', async () => {
    const player = await createPlayer(backend, { birthDate: '2010-06-01' });
    expect((await player.request('PATCH', '/profile', { birthDate: '2000-06-01' })).status).toBe(400);
  });

  test('an edit cannot move a minor’s 18th birthday to tomorrow', async () => {
    const player = await createPlayer(backend, { birthDate: '2012-06-01' });
    await player.request('PATCH', '/profile', { birthDate: '2009-01-14' });
    backend.clock.advanceTime(DAY_MS);
    expect((await player.request('PUT', '/leaderboard', { optIn: true })).body.code).toBe('adults_only');
  });

  test('an edit that makes a minor opts out of the leaderboard', async () => {
    const player = await createPlayer(backend);
    await backend.setProfileFields(player.profile.id, { leaderboardOptIn: true });
    expect((await player.request('PATCH', '/profile', { birthDate: '2010-06-01' })).body.leaderboardOptIn).toBe(false);
  });

  test('an edit ignores server-owned fields', async () => {
    const player = await createPlayer(backend);
    const { body } = await player.request('PATCH', '/profile', {
      xp: 9000,
      tier: 7,
      isPro: true,
      proUntil: '2099-01-01T00:00:00Z',
      handle: 'Typed',
    });
    expect(body).toEqual(player.profile);
  });

  test('a past day keeps the weight that it had', async () => {
    const player = await createPlayer(backend, { weightKg: 80 });
    backend.clock.advanceTime(DAY_MS);
    await player.request('PATCH', '/profile', { weightKg: 90 });
    const { athleteSnapshots, profile } = await player.pullAll();
    const weights = ['2027-01-13', '2027-01-14'].map(
      (date) => getAthleteOnDate(date, athleteSnapshots, profile).weightKg,
    );
    expect(weights).toEqual([80, 90]);
  });

  test('the last weight applies after travel moves the local date back', async () => {
    const player = await createPlayer(backend, { weightKg: 80, timeZone: 'Pacific/Auckland' });
    await player.request('PATCH', '/profile', { weightKg: 90, timeZone: 'America/Los_Angeles' });
    const { athleteSnapshots, profile } = await player.pullAll();
    expect(getAthleteOnDate('2027-01-20', athleteSnapshots, profile).weightKg).toBe(90);
  });

  test('a weight change dated in the future applies from today', async () => {
    const player = await createPlayer(backend, { weightKg: 80 });
    await player.request('PATCH', '/profile', { weightKg: 90, changedAt: '2027-03-01T12:00:00Z' });
    expect((await player.pullAll()).athleteSnapshots).toMatchObject([{ effectiveDate: '2027-01-13', weightKg: 90 }]);
  });
});
