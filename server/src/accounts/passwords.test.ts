import { expect, test } from 'vitest';

import { hashPassword, verifyPassword } from './passwords';

test('composed and decomposed accents are the same password', async () => {
  const passwordHash = await hashPassword('café canasta'.normalize('NFC'));
  expect(await verifyPassword('café canasta'.normalize('NFD'), passwordHash)).toBe(true);
});

test('no password matches a null hash', async () => {
  expect(await verifyPassword('', null)).toBe(false);
});
