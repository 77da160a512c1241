import { LIMITS } from '@hoopfed/core';
import { cloneDeep, isPlainObject } from 'es-toolkit';
import { set } from 'es-toolkit/compat';
import { expect, test } from 'vitest';

import { createPlayer } from '../support/player';
import { startRealBackend } from '../support/realBackend';
import { buildSampleRequests, listRoutes, sendSampleRequest } from '../support/sampleRequests';
import { setUpBackend } from '../support/suites';

// prettier-ignore
const MALFORMED_VALUES = [
  undefined, null, true, -1, 0.5, 1e308, 2 ** 31, [], [null], {}, '', '\u0000', '\ud800', 'x'.repeat(5000),
  "'; DROP TABLE meals; --", '__proto__', 'constructor', '0000-01-01', '2027-02-30', '1900-01-01T00:00:00+14:00',
  '9999-12-31T23:59:59Z',
];

const noRateLimit = async () => undefined;
const backend = setUpBackend(() =>
  startRealBackend({ rateLimiter: { countRequest: noRateLimit, resetCount: noRateLimit, refundRequest: noRateLimit } }),
);

function listFieldPaths(value, prefix = []) {
  if (!isPlainObject(value) && !Array.isArray(value)) return [];
  return Object.entries(value).flatMap(([key, child]) => [
    [...prefix, key],
    ...listFieldPaths(child, [...prefix, key]),
  ]);
}

/** Returns `sample` followed by one copy for each pair of a field and a malformed value. */
function generateVariants(sample) {
  const fieldPaths = listFieldPaths(sample).filter((path) => path.length > 1 || path[0] === 'body');
  return [
    sample,
    ...fieldPaths.flatMap((path) => MALFORMED_VALUES.map((value) => set(cloneDeep(sample), path, value))),
  ];
}

async function postRawBody(path, contentType, body) {
  const { session } = await createPlayer(backend);
  return backend.fetch(path, {
    method: 'POST',
    headers: { Authorization: `Bearer ${session.token}`, 'Content-Type': contentType },
    body,
  });
}

test.each(listRoutes())('%s never answers a malformed field with a 500', async (route) => {
  const player = await createPlayer(backend, { isPro: true });
  const samples = await buildSampleRequests(player);
  const failedRequests = [];
  for (const request of generateVariants(samples[route])) {
    const { status } = await sendSampleRequest(backend, player.session.token, route, request);
    if (status === 500) failedRequests.push(request);
  }
  expect(failedRequests).toEqual([]);
});

test.each([
  ['/hydration', 'application/json', '{"ml":'],
  ['/hydration', 'text/plain', 'ml=500'],
  ['/meals', 'multipart/form-data; boundary=x', '--x\r\ntruncated'],
  ['/meals', 'application/json', '{}'],
])('%s answers an unparsable %s body with a 400', async (path, contentType, body) => {
  expect((await postRawBody(path, contentType, body)).status).toBe(400);
});

test.each([
  ['/hydration', LIMITS.jsonBodyBytes + 1],
  ['/meals', 2 * LIMITS.photoBytes],
])('%s answers a body of %i bytes with a 413', async (path, byteCount) => {
  expect((await postRawBody(path, 'application/json', Buffer.alloc(byteCount))).status).toBe(413);
});
