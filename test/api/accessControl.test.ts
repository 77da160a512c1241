import { difference } from 'es-toolkit';
import { beforeAll, expect, test } from 'vitest';

import { createMemoryBackend } from '../memoryBackend';
import { createPlayer } from '../support/player';
import { buildSampleRequests, listRoutes, sendSampleRequest } from '../support/sampleRequests';
import { setUpBackend } from '../support/suites';

const OPERATIONS_ROUTES = ['GET /health', 'GET /ready', 'GET /openapi.json'];
const APP_ROUTES = difference(listRoutes(), OPERATIONS_ROUTES);
const PROTECTED_ROUTES = APP_ROUTES.filter((route) => !route.startsWith('POST /auth/'));

const backend = setUpBackend();
let owner;
let ownerRequests;

beforeAll(async () => {
  owner = await createPlayer(backend, { isPro: true });
  ownerRequests = await buildSampleRequests(owner);
});

test('the in-memory backend has the same app routes as the real server', () => {
  expect(listRoutes(createMemoryBackend().app).sort()).toEqual([...APP_ROUTES].sort());
});

test.each(PROTECTED_ROUTES)('%s refuses a request without a token', async (route) => {
  expect((await sendSampleRequest(backend, undefined, route, ownerRequests[route])).status).toBe(401);
});

test.each(PROTECTED_ROUTES)('%s gives no access to another player’s records', async (route) => {
  const otherPlayer = await createPlayer(backend, { isPro: true });
  const stateBefore = await owner.pullAll();
  const reply = await sendSampleRequest(backend, otherPlayer.session.token, route, ownerRequests[route]);

  // A 400 would mean that the sample request never reached the route's handler.
  expect([200, 204, 403, 404, 409]).toContain(reply.status);
  expect(reply.headers.get('Content-Type')).not.toBe('image/jpeg');
  expect(JSON.stringify(reply.body)).not.toContain(owner.profile.id);
  expect(await owner.pullAll()).toEqual(stateBefore);
});
