import { getAge } from '@hoopfed/core';
import { beforeAll, expect, test } from 'vitest';

import { createApiClient, sendRequest } from '../../test/support/player';
import { setUpBackend } from '../../test/support/suites';
import { seedTestLogins, TEST_PASSWORD } from './testLogins';

const backend = setUpBackend();

async function pullLogin(email) {
  const { body: session } = await sendRequest(backend, 'POST', '/auth/login', {
    body: { email, password: TEST_PASSWORD },
  });
  return createApiClient(backend, session).pullAll();
}

beforeAll(async () => {
  backend.clock.setTime(new Date());
  await seedTestLogins(backend.dependencies);
});

test('the Pro login has records of every kind', async () => {
  const emptyKinds = Object.entries(await pullLogin('pro@hoopfed.test')).filter(([, value]) => value.length === 0);
  expect(emptyKinds).toEqual([]);
});

test('the teen login is 17', async () => {
  const { profile } = await pullLogin('teen@hoopfed.test');
  expect(getAge(profile.birthDate, new Date().toISOString().slice(0, 10))).toBe(17);
});

test('seeding again changes nothing', async () => {
  const stateBefore = await pullLogin('free@hoopfed.test');
  await seedTestLogins(backend.dependencies);
  expect(await pullLogin('free@hoopfed.test')).toEqual(stateBefore);
});
