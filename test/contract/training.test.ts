import { expect, test } from 'vitest';

import { completeDrill } from '../../src/store/actions/training';
import { TEST_START_TIME } from '../support/fakes';
import { launchApp } from '../support/launchApp';
import { createPhone } from '../support/phone';
import { createPlayer } from '../support/player';
import { describeContract } from '../support/suites';
import {
  buildPlan,
  completeDrills,
  createPlayerWithPlan,
  findSwappableDrill,
  NEXT_MONDAY_NOON,
  NEXT_WEEK_START,
} from '../support/training';

const SUNDAY_EVENING = '2027-01-18T01:00:00.000Z';

function sendCompletion(player, drill, body) {
  return player.request('POST', `/drills/${drill.id}/complete`, body);
}

describeContract('building a drill plan', (backend) => {
  test('a free player is refused', async () => {
    const { body } = await buildPlan(await createPlayer(backend));
    expect(body.code).toBe('pro_required');
  });

  test('the plan and its drills sync', async () => {
    const { player, plan } = await createPlayerWithPlan(backend);
    const { drills, ...expectedPlan } = plan;
    const state = await player.pullAll();
    expect(state.trainingPlans).toEqual([expectedPlan]);
    expect(new Set(state.drills)).toEqual(new Set(drills));
  });

  test('a plan built on Wednesday uses no earlier day', async () => {
    const { plan } = await createPlayerWithPlan(backend, { days: 6 });
    expect(plan.sessions.map((session) => session.dayIndex)).toEqual([2, 3, 4, 5, 6]);
  });

  test('next week gets all of its sessions', async () => {
    const { plan } = await createPlayerWithPlan(backend, { days: 6, weekStart: NEXT_WEEK_START });
    expect(plan.sessions).toHaveLength(6);
  });

  test.each(['2027-01-04', '2027-01-12', '2027-01-25'])('weekStart %s is refused', async (weekStart) => {
    const { body } = await buildPlan(await createPlayer(backend, { isPro: true }), { weekStart });
    expect(body.fieldErrors.weekStart).toContain('this week or next week');
  });

  test('a scheduled game keeps its day free', async () => {
    const player = await createPlayer(backend, { isPro: true });
    await player.addEvent({ startsAt: '2027-01-16T00:00:00Z' });
    const { body: plan } = await buildPlan(player);
    expect(plan.sessions.map((session) => session.dayIndex)).not.toContain(4);
  });

  test('a finished week advances the phase of the next one', async () => {
    const { player, plan } = await createPlayerWithPlan(backend, { days: 1 });
    await completeDrills(player, plan.drills);
    backend.clock.setTime(NEXT_MONDAY_NOON);
    expect((await buildPlan(player)).body.phase).toBe('build_2');
  });

  test('a session today re-scores today’s meals', async () => {
    const player = await createPlayer(backend, { isPro: true });
    const { body: meal } = await player.logMeal();
    await buildPlan(player, { days: 6, sessionMin: 90 });
    expect((await player.pullAll()).meals[0].context).not.toEqual(meal.context);
  });

  test('a rebuild keeps a completed drill and its XP', async () => {
    const { player, plan } = await createPlayerWithPlan(backend);
    const [{ id }] = plan.drills;
    await sendCompletion(player, { id });
    await buildPlan(player, { focus: 'defense' });
    const { drills, profile } = await player.pullAll();
    expect(drills).toContainEqual(expect.objectContaining({ id, completedAt: TEST_START_TIME }));
    expect(profile.xp).toBe(15);
  });

  test('a rebuild keeps past days', async () => {
    const { player, plan } = await createPlayerWithPlan(backend, { days: 6 });
    backend.clock.setTime('2027-01-14T17:00:00Z');
    const { body: rebuiltPlan } = await buildPlan(player, { focus: 'defense' });
    const isOnWednesday = (drill) => drill.dayIndex === 2;
    expect(rebuiltPlan.drills.filter(isOnWednesday)).toEqual(plan.drills.filter(isOnWednesday));
  });

  test('a rebuild deletes the drills that it replaces', async () => {
    const { player } = await createPlayerWithPlan(backend);
    const { body: rebuiltPlan } = await buildPlan(player, { focus: 'defense' });
    expect(new Set((await player.pullAll()).drills)).toEqual(new Set(rebuiltPlan.drills));
  });
});

describeContract('completing a drill', (backend) => {
  test('concurrent completions award 15 XP once', async () => {
    const { player, plan } = await createPlayerWithPlan(backend);
    await Promise.all([1, 2, 3].map(() => sendCompletion(player, plan.drills[0])));
    expect((await player.pullAll()).profile.xp).toBe(15);
  });

  test('a repeated completion keeps the first completedAt', async () => {
    const { player, plan } = await createPlayerWithPlan(backend);
    await sendCompletion(player, plan.drills[0]);
    backend.clock.setTime(SUNDAY_EVENING);
    expect((await sendCompletion(player, plan.drills[0])).body.completedAt).toBe(TEST_START_TIME);
  });

  test('a completedAt in the future is replaced by the server’s time', async () => {
    const { player, plan } = await createPlayerWithPlan(backend);
    const { body } = await sendCompletion(player, plan.drills[0], { completedAt: SUNDAY_EVENING });
    expect(body.completedAt).toBe(TEST_START_TIME);
  });

  test('a completion queued on Sunday counts when it syncs on Monday', async () => {
    const { player, plan } = await createPlayerWithPlan(backend);
    const phone = createPhone(backend, player.session);
    const { store } = await launchApp(phone);
    backend.clock.setTime(SUNDAY_EVENING);
    phone.isOnline = false;
    await completeDrill(store, plan.drills[0].id);
    await store.sync();

    backend.clock.setTime(NEXT_MONDAY_NOON);
    phone.isOnline = true;
    await launchApp(phone);
    const { drills, profile } = await player.pullAll();
    expect(drills.find(({ id }) => id === plan.drills[0].id).completedAt).toBe(SUNDAY_EVENING);
    expect(profile.xp).toBe(15);
  });

  test('a drill of last week is refused', async () => {
    const { player, plan } = await createPlayerWithPlan(backend);
    backend.clock.setTime(NEXT_MONDAY_NOON);
    expect((await sendCompletion(player, plan.drills[0])).body.message).toContain('That week is over');
  });

  test('a drill of next week is refused', async () => {
    const { player, plan } = await createPlayerWithPlan(backend, { weekStart: NEXT_WEEK_START });
    const { body } = await sendCompletion(player, plan.drills[0], { completedAt: NEXT_MONDAY_NOON });
    expect(body.message).toContain('It opens on Monday');
  });

  test('a lapsed player is refused, whatever completedAt says', async () => {
    const { player, plan } = await createPlayerWithPlan(backend);
    await backend.setProfileFields(player.profile.id, { proUntil: '2027-01-14T00:00:00.000Z' });
    backend.clock.setTime(SUNDAY_EVENING);
    const { body } = await sendCompletion(player, plan.drills[0], { completedAt: TEST_START_TIME });
    expect(body.code).toBe('pro_required');
  });

  test('another player’s drill is not found', async () => {
    const { plan } = await createPlayerWithPlan(backend);
    const otherPlayer = await createPlayer(backend, { isPro: true });
    expect((await sendCompletion(otherPlayer, plan.drills[0])).status).toBe(404);
  });
});

describeContract('editing a drill plan', (backend) => {
  test('Equipment: at home nothing needs a hoop, and a swap keeps 15 XP and adds none', async () => {
    const { player, plan } = await createPlayerWithPlan(backend, { location: 'home', sessionMin: 30 });
    const [completedDrill, ...pendingDrills] = plan.drills.filter((drill) => drill.category === 'shooting');
    await sendCompletion(player, completedDrill);
    const { drill, options } = await findSwappableDrill(player, pendingDrills);
    await player.request('POST', `/drills/${drill.id}/swap`, { libraryId: options[0].libraryId });

    const { drills, profile } = await player.pullAll();
    expect(drills.find(({ id }) => id === drill.id)).toMatchObject(options[0]);
    expect([...drills, ...options].flatMap(({ equipment }) => equipment)).not.toContain('hoop');
    expect(profile.xp).toBe(15);
  });

  test('a completed drill cannot be swapped', async () => {
    const { player, plan } = await createPlayerWithPlan(backend);
    const { drill, options } = await findSwappableDrill(player, plan.drills);
    await sendCompletion(player, drill);
    const { status } = await player.request('POST', `/drills/${drill.id}/swap`, { libraryId: options[0].libraryId });
    expect(status).toBe(409);
  });

  test('a moved session takes its drills to the new day', async () => {
    const { player, plan } = await createPlayerWithPlan(backend, { days: 1 });
    const move = { fromDayIndex: plan.sessions[0].dayIndex, toDayIndex: 6 };
    await player.request('POST', `/plans/train/${plan.id}/move`, move);
    const { drills } = await player.pullAll();
    expect(new Set(drills.map((drill) => drill.localDate))).toEqual(new Set(['2027-01-17']));
  });

  test('a lapsed player cannot edit the plan', async () => {
    const { player, plan } = await createPlayerWithPlan(backend);
    await backend.setProfileFields(player.profile.id, { proUntil: TEST_START_TIME });
    const [{ id, dayIndex, libraryId }] = plan.drills;
    const replies = [
      await player.request('GET', `/drills/${id}/swaps`),
      await player.request('POST', `/drills/${id}/swap`, { libraryId }),
      await player.request('POST', `/plans/train/${plan.id}/move`, { fromDayIndex: dayIndex, toDayIndex: 3 }),
    ];
    expect(replies.map(({ body }) => body.code)).toEqual(['pro_required', 'pro_required', 'pro_required']);
  });
});
