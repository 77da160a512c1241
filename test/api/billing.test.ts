import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { promisify } from 'node:util';

import { expect, test } from 'vitest';

import { createApp } from '../../server/src/app';
import { grantPro } from '../../server/src/billing/grants';
import { createApiClient, createPlayer } from '../support/player';
import { setUpBackend } from '../support/suites';

const PAID_UNTIL = '2027-02-13T17:30:00.000Z';
/** 30 June 2027, 23:59 in the test time zone. */
const END_OF_JUNE = '2027-07-01T03:59:00.000Z';

const backend = setUpBackend();

function sendValidProof(client) {
  return client.request('POST', '/purchases', { proof: `purchaseId=${randomUUID()}&proUntil=${PAID_UNTIL}` });
}

function runGrantCommand(...commandArguments) {
  return promisify(execFile)(
    process.execPath,
    ['--import', 'tsx', 'server/src/billing/grantPro.ts', ...commandArguments],
    {
      env: { ...process.env, DATABASE_URL: backend.databaseUrl },
    },
  );
}

test('a server without a verifier refuses a purchase', async () => {
  const { session } = await createPlayer(backend);
  const app = createApp({ ...backend.dependencies, purchaseVerifier: null });
  const { body } = await sendValidProof(createApiClient({ fetch: app.request }, session));
  expect(body).toEqual({ code: 'purchase_refused', message: 'Purchases aren’t available yet.' });
});

test('the command grants Pro through the end of the date in the player’s time zone', async () => {
  const player = await createPlayer(backend);
  await runGrantCommand(player.session.email, '2027-06-30');
  expect((await player.pullAll()).profile).toMatchObject({ isPro: true, proUntil: END_OF_JUNE });
});

test('the command prints its usage for an invalid date', async () => {
  await expect(runGrantCommand('player@example.com', '2027-02-30')).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringContaining('Usage'),
  });
});

test('a grant matches a handle regardless of case and outer spaces', async () => {
  const { profile } = await createPlayer(backend);
  const grantedProfile = await grantPro(backend.dependencies, ` ${profile.handle.toUpperCase()} `, '2027-06-30');
  expect(grantedProfile.id).toBe(profile.id);
});

test('a grant to an unknown player returns null', async () => {
  expect(await grantPro(backend.dependencies, 'unknown@example.com', '2027-06-30')).toBeNull();
});

test('a past date revokes a grant', async () => {
  const { session } = await createPlayer(backend);
  await grantPro(backend.dependencies, session.email, '2027-06-30');
  expect((await grantPro(backend.dependencies, session.email, '2027-01-01')).isPro).toBe(false);
});

test('a grant never shortens a paid period', async () => {
  const player = await createPlayer(backend);
  await sendValidProof(player);
  expect((await grantPro(backend.dependencies, player.session.email, '2027-01-01')).proUntil).toBe(PAID_UNTIL);
});
