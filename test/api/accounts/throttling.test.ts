import { RATE_LIMITS } from '@hoopfed/core';
import { range, uniq } from 'es-toolkit';
import { beforeEach, expect, test } from 'vitest';

import { createApp } from '../../../server/src/app';
import { LOOPBACK_BINDINGS } from '../../support/realBackend';
import { setUpBackend } from '../../support/suites';
import { createAuthClient, generateEmail } from './authClient';

const backend = setUpBackend();
const auth = createAuthClient(backend);

beforeEach(() => backend.database.query('DELETE FROM rate_limits'));

async function exhaustSignInLimit(email) {
  await Promise.all(range(RATE_LIMITS.loginPerEmail.requestCount).map(() => auth.signIn(email, 'wrong password')));
}

/** Exhausts the limit of a request with `firstHeader` as X-Forwarded-For, and returns the status of one with `secondHeader`. */
async function getStatusAfterAddressLimit(trustedProxyCount, firstHeader, secondHeader) {
  const app = createApp({ ...backend.dependencies, trustedProxyCount });
  const postLogout = (header) =>
    app.request('/auth/logout', { method: 'POST', headers: { 'X-Forwarded-For': header } }, LOOPBACK_BINDINGS);
  await postLogout(firstHeader);
  await backend.database.query('UPDATE rate_limits SET points = $1', [RATE_LIMITS.authPerAddress.requestCount]);
  return (await postLogout(secondHeader)).status;
}

test('sign-in is throttled after too many wrong passwords', async () => {
  const { email } = await auth.signUp();
  await exhaustSignInLimit(email);
  expect((await auth.signIn(email)).status).toBe(429);
});

test('an unknown address is throttled like a known one', async () => {
  const email = generateEmail();
  await exhaustSignInLimit(email);
  expect((await auth.signIn(email)).status).toBe(429);
});

test('a password reset clears the sign-in throttle', async () => {
  const { email } = await auth.signUp();
  await exhaustSignInLimit(email);
  await auth.resetPassword(email);
  expect((await auth.signIn(email)).status).toBe(200);
});

test('one address receives a limited number of messages', async () => {
  const email = generateEmail();
  await Promise.all(range(20).map(() => auth.postAuth('reset', { email })));
  expect(backend.mailer.messages).toHaveLength(RATE_LIMITS.codePerEmail.requestCount);
});

test('a team of 15 on one network signs up, mistypes a password and signs in', async () => {
  const statuses = [];
  for (const email of range(15).map(generateEmail)) {
    await auth.signUp(email);
    await auth.signIn(email, 'wrong password');
    statuses.push((await auth.signIn(email)).status);
  }
  expect(uniq(statuses)).toEqual([200]);
});

test('X-Forwarded-For is ignored without a trusted proxy', async () => {
  expect(await getStatusAfterAddressLimit(0, '192.0.2.1', '192.0.2.2')).toBe(429);
});

test('clients behind a trusted proxy have separate limits', async () => {
  expect(await getStatusAfterAddressLimit(1, '192.0.2.1', '192.0.2.2')).toBe(204);
});

test('X-Forwarded-For entries that the client added are ignored', async () => {
  expect(await getStatusAfterAddressLimit(1, '192.0.2.1', '192.0.2.2, 192.0.2.1')).toBe(429);
});
