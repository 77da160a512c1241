import { MINUTE_MS } from '@hoopfed/core';
import { strFromU8, unzipSync } from 'fflate';
import { expect, test } from 'vitest';

import { createAuthClient, generateEmail, getWrongCode, PASSWORD } from '../api/accounts/authClient';
import { createPlayer, sendRequest } from '../support/player';
import { describeContract } from '../support/suites';

async function downloadExport(player) {
  return unzipSync((await player.request('GET', '/account/export')).body);
}

describeContract('accounts', (backend) => {
  const auth = createAuthClient(backend);

  async function sendWrongCodes(codeInput, attemptCount) {
    const wrongInput = { ...codeInput, code: getWrongCode(codeInput.code) };
    await Promise.all(Array.from({ length: attemptCount }, () => auth.postAuth('verify', wrongInput)));
  }

  test('the mailed code starts a session', async () => {
    expect(await auth.getSyncStatus(await auth.signUp())).toBe(200);
  });

  test('a sign-up cannot sign in before its code is entered', async () => {
    const email = generateEmail();
    await auth.requestSignUpCode(email);
    expect((await auth.signIn(email)).body.code).toBe('invalid_credentials');
  });

  test('an address ignores case and outer spaces', async () => {
    const email = generateEmail();
    const session = await auth.signUp(` ${email.toUpperCase()} `);
    expect((await auth.signIn(email)).body.accountId).toBe(session.accountId);
  });

  test('a short password is refused with a field error', async () => {
    const { body } = await auth.postAuth('signup', { email: generateEmail(), password: 'short' });
    expect(body.fieldErrors).toEqual({ password: 'Use at least 8 characters.' });
  });

  test('a code pasted with spaces is accepted', async () => {
    const { challengeToken, code } = await auth.requestSignUpCode();
    const reply = await auth.postAuth('verify', { challengeToken, code: ` ${code.slice(0, 3)} ${code.slice(3)}\n` });
    expect(reply.status).toBe(200);
  });

  test('a code expires after 10 minutes', async () => {
    const codeInput = await auth.requestSignUpCode();
    backend.clock.advanceTime(10 * MINUTE_MS);
    expect((await auth.postAuth('verify', codeInput)).body.code).toBe('invalid_code');
  });

  test('a code is accepted on the fifth attempt', async () => {
    const codeInput = await auth.requestSignUpCode();
    await sendWrongCodes(codeInput, 4);
    expect((await auth.postAuth('verify', codeInput)).status).toBe(200);
  });

  test('a code is refused after five wrong attempts', async () => {
    const codeInput = await auth.requestSignUpCode();
    await sendWrongCodes(codeInput, 5);
    expect((await auth.postAuth('verify', codeInput)).body.code).toBe('invalid_code');
  });

  test('a later sign-up with the same address does not replace the password of an earlier one', async () => {
    const email = generateEmail();
    const codeInput = await auth.requestSignUpCode(email, PASSWORD);
    await auth.requestSignUpCode(email, 'another password');
    await auth.postAuth('verify', codeInput);
    expect((await auth.signIn(email, PASSWORD)).status).toBe(200);
  });

  test('a sign-up with a known address gets a challenge and no code', async () => {
    const { email } = await auth.signUp();
    expect(await auth.requestSignUpCode(email)).toEqual({ challengeToken: expect.any(String), code: undefined });
  });

  test('a reset with an unknown address gets a challenge and no code', async () => {
    expect(await auth.requestResetCode(generateEmail())).toEqual({
      challengeToken: expect.any(String),
      code: undefined,
    });
  });

  test('a wrong password and an unknown address get the same reply', async () => {
    const { email } = await auth.signUp();
    const { status, body } = await auth.signIn(email, 'wrong password');
    expect(await auth.signIn(generateEmail())).toMatchObject({ status, body });
  });

  test('a reset replaces the password', async () => {
    const { email } = await auth.signUp();
    await auth.resetPassword(email, 'a new password');
    const replies = [await auth.signIn(email, PASSWORD), await auth.signIn(email, 'a new password')];
    expect(replies.map((reply) => reply.status)).toEqual([400, 200]);
  });

  test('a reset revokes existing sessions', async () => {
    const session = await auth.signUp();
    await auth.resetPassword(session.email);
    expect(await auth.getSyncStatus(session)).toBe(401);
  });

  test('a reset code works once, also for parallel requests', async () => {
    const { email } = await auth.signUp();
    const input = { ...(await auth.requestResetCode(email)), password: PASSWORD };
    const replies = await Promise.all([auth.postAuth('reset/confirm', input), auth.postAuth('reset/confirm', input)]);
    expect(replies.map((reply) => reply.status).sort()).toEqual([200, 400]);
  });

  test('a sign-up code does not reset a password', async () => {
    const email = generateEmail();
    const codeInput = await auth.requestSignUpCode(email);
    await auth.signUp(email);
    expect((await auth.postAuth('reset/confirm', { ...codeInput, password: PASSWORD })).body.code).toBe('invalid_code');
  });

  test('sign-out revokes only its own session', async () => {
    const firstSession = await auth.signUp();
    const secondSession = (await auth.signIn(firstSession.email)).body;
    await sendRequest(backend, 'POST', '/auth/logout', { token: firstSession.token });
    expect([await auth.getSyncStatus(firstSession), await auth.getSyncStatus(secondSession)]).toEqual([401, 200]);
  });

  test.each(['unknown-token', undefined])('sign-out with token %s responds with 204', async (token) => {
    expect((await sendRequest(backend, 'POST', '/auth/logout', { token })).status).toBe(204);
  });

  test('Sign in with Apple is unavailable without an Apple client', async () => {
    expect((await auth.postAuth('apple/nonce')).status).toBe(503);
  });

  test('the export contains the player’s own records', async () => {
    const [player, otherPlayer] = [await createPlayer(backend), await createPlayer(backend)];
    const { body: entry } = await player.logWater();
    await otherPlayer.logWater();
    const files = await downloadExport(player);
    expect(JSON.parse(strFromU8(files['hydration-entries.json']))).toEqual([entry]);
  });

  test('the export contains the full-size photo of a meal', async () => {
    const player = await createPlayer(backend);
    const { body: meal } = await player.scanMeal();
    const { body: expectedPhoto } = await player.request('GET', `/meals/${meal.id}/photo`);
    const files = await downloadExport(player);
    expect(expectedPhoto.equals(files[`photos/2027-01-13-${meal.id}.jpg`])).toBe(true);
  });

  test('a deleted account cannot sign in', async () => {
    const { email, token } = await auth.signUp();
    await sendRequest(backend, 'DELETE', '/account', { token });
    expect((await auth.signIn(email)).body.code).toBe('invalid_credentials');
  });

  test('deletion ends the account’s sessions', async () => {
    const player = await createPlayer(backend);
    await player.request('DELETE', '/account');
    expect(await auth.getSyncStatus(player.session)).toBe(401);
  });
});
