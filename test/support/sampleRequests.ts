import { randomUUID } from 'node:crypto';

import { omit, pick, uniq } from 'es-toolkit';

import { BOX_SCORES } from '../../dev/seed/sampleData';
import { createApp } from '../../server/src/app';
import { TEST_TIME_ZONE } from './fakes';
import { getPlatePhoto, PROFILE_INPUT, sendRequest } from './player';

const CREDENTIALS = { email: 'sample@example.com', password: 'long-enough-password' };
const CHALLENGE = { challengeToken: 'unknown', code: '123456' };
const TRAINING_SETUP = {
  days: 3,
  sessionMin: 45,
  location: 'court',
  focus: 'shooting',
  hasHoop: true,
  weekStart: '2027-01-11',
};
const MEAL_PLAN_SETUP = {
  stores: ['Aldi'],
  budget: 200,
  currency: 'USD',
  cookEffort: 'some',
  likes: ['rice'],
  dietary: [],
  weekStart: '2027-01-11',
};

/** Every route of the real router, as "METHOD /path". */
export function listRoutes(app = createApp({})) {
  return uniq(app.routes.filter(({ method }) => method !== 'ALL').map(({ method, path }) => `${method} ${path}`));
}

/** Gives `player` one record of each kind, and returns a well-formed request about them for each route. */
export async function buildSampleRequests(player) {
  const { body: meal } = await player.scanMeal();
  const { body: water } = await player.logWater();
  const event = omit(await player.addEvent({ startsAt: '2027-01-11T23:00:00Z' }), ['profileId']);
  const game = { ...BOX_SCORES[0], id: randomUUID(), eventId: event.id, opponent: 'Northside', playedOn: '2027-01-11' };
  await player.request('POST', '/games', game);
  const { body: trainingPlan } = await player.request('POST', '/plans/train', TRAINING_SETUP);
  const { body: mealPlan } = await player.request('POST', '/plans/fuel', MEAL_PLAN_SETUP);
  const drill = trainingPlan.drills.find(({ block }) => block === 'skill');
  const scanFields = pick(meal, ['id', 'takenAt', 'timeZone']);
  const items = [{ foodId: 'banana', grams: 120 }];
  const plannedMealParams = { id: mealPlan.id, mealId: mealPlan.meals.at(-1).id };

  return {
    'POST /auth/signup': { body: CREDENTIALS },
    'POST /auth/verify': { body: CHALLENGE },
    'POST /auth/login': { body: CREDENTIALS },
    'POST /auth/reset': { body: CREDENTIALS },
    'POST /auth/reset/confirm': { body: { ...CHALLENGE, ...CREDENTIALS } },
    'POST /auth/apple': { body: { identityToken: 'a.b.c', authorizationCode: 'code' } },
    'GET /sync': { query: { since: '0' } },
    'POST /profile': { body: PROFILE_INPUT },
    'PATCH /profile': { body: PROFILE_INPUT },
    'POST /meals': { form: { ...scanFields, photo: await getPlatePhoto() } },
    'POST /meals/manual': { body: { ...scanFields, items, slot: 'snack', title: 'Banana' } },
    'PATCH /meals/:id': { params: { id: meal.id }, body: { items, slot: 'snack', takenAt: meal.takenAt } },
    'DELETE /meals/:id': { params: { id: meal.id } },
    'GET /meals/:id/photo': { params: { id: meal.id }, query: { size: 'thumbnail' } },
    'GET /foods': { query: { query: 'rice' } },
    'POST /hydration': { body: { id: water.id, at: water.at, timeZone: TEST_TIME_ZONE, ml: 1 } },
    'DELETE /hydration/:id': { params: { id: water.id } },
    'POST /events': { body: { events: [event] } },
    'PUT /events': { body: { events: [{ ...event, title: 'Renamed' }] } },
    'POST /events/delete': { body: { ids: [event.id] } },
    'POST /games': { body: game },
    'PUT /games/:id': { params: { id: game.id }, body: { ...game, reb: 1 } },
    'DELETE /games/:id': { params: { id: game.id } },
    'PUT /leaderboard': { body: { optIn: true } },
    'PUT /rank/celebrated-tier': { body: { tier: 0 } },
    'POST /purchases': { body: { proof: 'unknown' } },
    'POST /plans/train': { body: TRAINING_SETUP },
    'POST /plans/train/:id/move': {
      params: { id: trainingPlan.id },
      body: { fromDayIndex: drill.dayIndex, toDayIndex: 5 },
    },
    'POST /drills/:id/complete': { params: { id: drill.id }, body: { completedAt: meal.takenAt } },
    'GET /drills/:id/swaps': { params: { id: drill.id } },
    'POST /drills/:id/swap': { params: { id: drill.id }, body: { libraryId: drill.libraryId } },
    'POST /plans/fuel': { body: MEAL_PLAN_SETUP },
    'GET /plans/fuel/:id/meals/:mealId/swaps': { params: plannedMealParams },
    'POST /plans/fuel/:id/meals/:mealId/swap': { params: plannedMealParams, body: { recipeId: 'unknown' } },
    'PATCH /plans/fuel/:id/meals/:mealId': { params: plannedMealParams, body: { status: 'team_meal' } },
    'PATCH /shopping-items/:id': { params: { id: mealPlan.shopping[0].id }, body: { checked: true } },
  };
}

function buildForm(fields) {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields))
    form.append(name, Buffer.isBuffer(value) ? new Blob([value]) : value);
  return form;
}

export function sendSampleRequest(backend, token, route, { params, query, form, body } = {}) {
  const [method, pathPattern] = route.split(' ');
  const path = pathPattern.replace(/:(\w+)/g, (_match, name) =>
    encodeURIComponent(String(params[name]).toWellFormed()),
  );
  return sendRequest(backend, method, `${path}?${new URLSearchParams(query)}`, {
    token,
    body: form ? buildForm(form) : body,
  });
}
