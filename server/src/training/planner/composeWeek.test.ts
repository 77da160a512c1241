import { isDrillCompleted } from '@hoopfed/core';
import { expect, test } from 'vitest';

import { startFakeModelServer } from '../../../../test/support/fakeModelServer';
import { createRequest, planWeek, storeWeek } from '../../../../test/support/trainingWeeks';
import { composeTrainingWeek } from '.';
import { listSessionDrills } from './drafts';

const MODEL_TEXT = { theme: 'Pull-ups off the screen', note: 'No game this week, so shoot at game speed.' };
const builtInWeek = planWeek();
const alternativeWeek = planWeek({ seed: 99 });

function createReply(week, changeSession = (_session) => ({})) {
  const sessions = week.sessions.map(({ dayIndex }) => {
    const pendingDrills = listSessionDrills(week.drills, dayIndex).filter((drill) => !isDrillCompleted(drill));
    const session = {
      dayIndex,
      ...MODEL_TEXT,
      drills: pendingDrills.map(({ libraryId, sets }) => ({ id: libraryId, sets })),
    };
    return { ...session, ...changeSession(session) };
  });
  return { sessions };
}

async function composeWithReply(reply, request = createRequest()) {
  const { modelServer } = await startFakeModelServer(() => reply);
  return composeTrainingWeek(request, modelServer);
}

test('uses the built-in planner without a model server', async () => {
  expect(await composeTrainingWeek(createRequest(), null)).toEqual(builtInWeek);
});

test('uses the drills of a valid reply', async () => {
  expect((await composeWithReply(createReply(alternativeWeek))).drills).toEqual(alternativeWeek.drills);
});

test('uses the theme and note of a valid reply', async () => {
  expect((await composeWithReply(createReply(alternativeWeek))).sessions[0]).toMatchObject(MODEL_TEXT);
});

test('keeps completed drills in a rebuild', async () => {
  const currentWeek = storeWeek(builtInWeek, (_, index) => index < 4);
  const expectedWeek = planWeek({ seed: 99 }, { currentWeek });
  const week = await composeWithReply(createReply(expectedWeek), createRequest({}, { currentWeek }));
  expect(week.drills).toEqual(expectedWeek.drills);
});

test.each([
  ['restriction wording', 'Skip dinner to lose weight before this session.'],
  ['a URL', 'See https://example.com for more.'],
  ['an identifier', 'Your three_point split is weak.'],
  ['no text', ''],
])('replaces a note that has %s', async (_description, note) => {
  const week = await composeWithReply(createReply(alternativeWeek, () => ({ note })));
  expect(week.sessions).toEqual(alternativeWeek.sessions);
});

test.each([
  ['has no warm-up', createReply(alternativeWeek, ({ drills }) => ({ drills: drills.slice(3) }))],
  ['repeats a drill', createReply(alternativeWeek, ({ drills }) => ({ drills: [drills[0], ...drills] }))],
  ['names an unknown drill', createReply(alternativeWeek, () => ({ drills: [{ id: 'unknown', sets: 3 }] }))],
  [
    'has 50 sets',
    createReply(alternativeWeek, ({ drills }) => ({ drills: drills.with(0, { ...drills[0], sets: 50 }) })),
  ],
  ['uses another position’s drills', createReply(planWeek({ position: 'C' }))],
  ['puts every session on one day', createReply(alternativeWeek, () => ({ dayIndex: 0 }))],
  ['is truncated JSON', '{"sessions": ['],
  ['is an HTTP error', new Response(null, { status: 500 })],
])('uses the built-in planner when the reply %s', async (_description, reply) => {
  expect(await composeWithReply(reply)).toEqual(builtInWeek);
});

test('uses the built-in planner after a timeout', async () => {
  const { modelServer } = await startFakeModelServer(() => new Promise(() => {}), { timeoutMs: 50 });
  expect(await composeTrainingWeek(createRequest(), modelServer)).toEqual(builtInWeek);
});

test('lists only eligible drills in the prompt', async () => {
  const { modelServer, requests } = await startFakeModelServer(() => ({ sessions: [] }));
  await composeTrainingWeek(createRequest({ location: 'home' }), modelServer);
  const prompt = requests[0].messages[0].content[0].text;
  expect(prompt).toContain('lying-form-shots');
  expect(prompt).not.toContain('swish-ladder');
});
