import { randomUUID } from 'node:crypto';

import { getTier, RECORD_KINDS } from '@hoopfed/core';
import { once } from 'es-toolkit';

import { drawPlatePhoto } from '../../dev/server/drawnPlate';
import { TEST_TIME_ZONE } from './fakes';

export const PROFILE_INPUT = {
  position: 'PG',
  level: 'college',
  heightCm: 188,
  weightKg: 82,
  birthDate: '2005-04-12',
  trainingDays: [0, 2, 4],
  goals: ['skills'],
  dietaryNeeds: [],
  units: 'metric',
  timeZone: TEST_TIME_ZONE,
  remindersEnabled: true,
  disclaimerAccepted: true,
};

export const getPlatePhoto = once(drawPlatePhoto);

/** Resolves with `{ status, headers, body }` for every status. */
export async function sendRequest(backend, method, path, { token, body, headers } = {}) {
  const isJson = body !== undefined && !(body instanceof FormData);
  const response = await backend.fetch(path, {
    method,
    headers: {
      ...(token && { Authorization: `Bearer ${token}` }),
      ...(isJson && { 'Content-Type': 'application/json' }),
      ...headers,
    },
    body: isJson ? JSON.stringify(body) : body,
  });
  const hasJsonReply = response.headers.get('Content-Type')?.includes('json');
  const replyBody = hasJsonReply ? JSON.parse(await response.text()) : Buffer.from(await response.arrayBuffer());
  return { status: response.status, headers: response.headers, body: replyBody };
}

/** An API client for `session`. */
export function createApiClient(backend, session) {
  const request = (method, path, body) => sendRequest(backend, method, path, { token: session.token, body });
  const getNow = () => backend.clock.getNow().toISOString();
  const buildRecordInput = () => ({ id: randomUUID(), timeZone: TEST_TIME_ZONE });

  return {
    session,
    request,
    async scanMeal({ photo, contentType = 'image/jpeg', ...fields } = {}) {
      const form = new FormData();
      for (const [name, value] of Object.entries({ ...buildRecordInput(), takenAt: getNow(), ...fields }))
        form.append(name, value);
      form.append('photo', new File([photo ?? (await getPlatePhoto())], 'meal.jpg', { type: contentType }));
      return request('POST', '/meals', form);
    },
    logMeal: (fields = {}) =>
      request('POST', '/meals/manual', {
        ...buildRecordInput(),
        takenAt: getNow(),
        items: [
          { foodId: 'white-rice', grams: 300 },
          { foodId: 'chicken-breast', grams: 120 },
        ],
        ...fields,
      }),
    logWater: (fields = {}) =>
      request('POST', '/hydration', { ...buildRecordInput(), at: getNow(), ml: 500, ...fields }),
    /** Resolves with the stored event. */
    async addEvent(fields = {}) {
      const event = {
        ...buildRecordInput(),
        type: 'game',
        startsAt: getNow(),
        title: 'vs Northside',
        opponent: 'Northside',
        ...fields,
      };
      return (await request('POST', '/events', { events: [event] })).body[0];
    },
    /** Resolves with the profile and one array per record kind. */
    async pullAll() {
      const state = Object.fromEntries(RECORD_KINDS.map((kind) => [kind, []]));
      let page = { cursor: 0 };
      do {
        page = (await request('GET', `/sync?since=${page.cursor}`)).body;
        for (const [kind, records] of Object.entries(page.records)) state[kind].push(...records);
      } while (page.cursor < page.latestCursor);
      return { ...state, profile: page.profile, cursor: page.cursor };
    },
  };
}

/** Creates an onboarded player. Options other than `isPro` and `xp` override PROFILE_INPUT. */
export async function createPlayer(backend, { isPro = false, xp = 0, ...profileFields } = {}) {
  const client = createApiClient(backend, await backend.createAccount());
  const { status, body } = await client.request('POST', '/profile', { ...PROFILE_INPUT, ...profileFields });
  if (status !== 200) throw new Error(`POST /profile responded with ${status}: ${body.message}`);
  const tier = getTier(xp);
  const proUntil = isPro ? '2099-01-01T00:00:00.000Z' : null;
  const profile = await backend.setProfileFields(body.id, { xp, tier, celebratedTier: tier, proUntil });
  return { ...client, profile };
}
