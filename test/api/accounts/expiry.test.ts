import { DAY_MS } from '@hoopfed/core';
import { expect, test } from 'vitest';

import { deleteExpiredCredentials } from '../../../server/src/accounts/cleanup';
import { setUpBackend } from '../../support/suites';
import { createAuthClient } from './authClient';

const backend = setUpBackend();
const auth = createAuthClient(backend);

test('a session expires 90 days after its last use', async () => {
  const session = await auth.signUp();
  backend.clock.advanceTime(90 * DAY_MS);
  expect(await auth.getSyncStatus(session)).toBe(401);
});

test('using a session extends it', async () => {
  const session = await auth.signUp();
  backend.clock.advanceTime(89 * DAY_MS);
  await auth.getSyncStatus(session);
  backend.clock.advanceTime(89 * DAY_MS);
  expect(await auth.getSyncStatus(session)).toBe(200);
});

test('clean-up keeps unexpired sessions and codes', async () => {
  const session = await auth.signUp();
  const codeInput = await auth.requestSignUpCode();
  await deleteExpiredCredentials(backend.database, backend.clock.getNow());
  expect([await auth.getSyncStatus(session), (await auth.postAuth('verify', codeInput)).status]).toEqual([200, 200]);
});

test.each(['email_codes', 'apple_nonces', 'sessions', 'rate_limits'])(
  'clean-up deletes expired %s',
  async (tableName) => {
    await auth.signUp();
    await auth.requestSignUpCode();
    await backend.database.query("INSERT INTO apple_nonces VALUES ('nonce', $1)", [backend.clock.getNow()]);
    await deleteExpiredCredentials(backend.database, new Date('2099-01-01'));
    expect((await backend.database.query(`SELECT * FROM ${tableName}`)).rows).toEqual([]);
  },
);
