import { beforeEach, expect, test } from 'vitest';

import { createPlayerWithMealPlan, postMealPlan } from '../support/mealPlans';
import { createPlayer } from '../support/player';
import { describeContract } from '../support/suites';

const MEAL_ID = '5-dinner';

function getMealPath(plan, mealId = MEAL_ID) {
  return `/plans/fuel/${plan.id}/meals/${mealId}`;
}

async function swapForFirstOption(player, plan) {
  const [{ recipeId }] = (await player.request('GET', `${getMealPath(plan)}/swaps`)).body;
  const { body: swappedPlan } = await player.request('POST', `${getMealPath(plan)}/swap`, { recipeId });
  return { recipeId, swappedPlan };
}

function checkItem(player, item) {
  return player.request('PATCH', `/shopping-items/${item.id}`, { checked: true });
}

describeContract('building a meal plan', (backend) => {
  test('a free player is refused', async () => {
    const { body } = await postMealPlan(await createPlayer(backend));
    expect(body.code).toBe('pro_required');
  });

  test('the plan and its shopping items sync', async () => {
    const { player, plan } = await createPlayerWithMealPlan(backend, { budget: 60.5, stores: ['Sam’s "Club", {A}'] });
    const { shopping, ...expectedPlan } = plan;
    const state = await player.pullAll();
    expect(state.mealPlans).toEqual([expectedPlan]);
    expect(new Set(state.shoppingItems)).toEqual(new Set(shopping));
  });

  test.each([
    ['2027-01-11', 2],
    ['2027-01-18', 0],
  ])('built on Wednesday, January 13, the week of %s starts on day %d', async (weekStart, expectedDay) => {
    const { plan } = await createPlayerWithMealPlan(backend, { weekStart });
    expect(plan.meals[0].day).toBe(expectedDay);
  });

  test('next week is stored beside this week', async () => {
    const { player } = await createPlayerWithMealPlan(backend);
    await postMealPlan(player, { weekStart: '2027-01-18' });
    const { mealPlans } = await player.pullAll();
    expect(mealPlans.map((plan) => plan.weekStart).sort()).toEqual(['2027-01-11', '2027-01-18']);
  });

  test.each(['2027-01-04', '2027-01-12', '2027-01-25'])('weekStart %s is refused', async (weekStart) => {
    const { body } = await postMealPlan(await createPlayer(backend, { isPro: true }), { weekStart });
    expect(body.fieldErrors.weekStart).toContain('this week or next week');
  });

  test('a scheduled game sets its day’s load', async () => {
    const player = await createPlayer(backend, { isPro: true });
    await player.addEvent({ startsAt: '2027-01-15T19:00:00-05:00' });
    const { body: plan } = await postMealPlan(player);
    expect(plan.days[4].load).toBe('game');
  });

  test('Allergy: a profile need applies when the setup omits it', async () => {
    const player = await createPlayer(backend, { isPro: true, dietaryNeeds: ['nut_allergy'] });
    const { body: plan } = await postMealPlan(player, { likes: ['pesto', 'satay', 'peanut butter'] });
    expect(plan.meals.flatMap((meal) => meal.dietTags)).not.toContain('nuts');
  });

  test('a rebuild replaces the stored plan and its items', async () => {
    const { player, plan } = await createPlayerWithMealPlan(backend);
    const { body: rebuiltPlan } = await postMealPlan(player, { dietary: ['vegan'] });
    const state = await player.pullAll();
    expect(state.mealPlans).toMatchObject([{ id: plan.id, dietary: ['vegan'] }]);
    expect(new Set(state.shoppingItems)).toEqual(new Set(rebuiltPlan.shopping));
  });
});

describeContract('rebuilding Wednesday’s meal plan on Friday', (backend) => {
  const listEarlierMeals = (plan) => plan.meals.filter((meal) => meal.day < 4);
  let player, plan, rebuiltPlan;

  beforeEach(async () => {
    ({ player, plan } = await createPlayerWithMealPlan(backend));
    for (const item of plan.shopping) await checkItem(player, item);
    backend.clock.setTime('2027-01-15T08:00:00-05:00');
    rebuiltPlan = (await postMealPlan(player, { dietary: ['vegan'] })).body;
  });

  test('the earlier meals are unchanged', () => {
    expect(listEarlierMeals(rebuiltPlan)).toEqual(listEarlierMeals(plan));
  });

  test('the earlier meals survive a later swap', async () => {
    const { swappedPlan } = await swapForFirstOption(player, plan);
    expect(listEarlierMeals(swappedPlan)).toEqual(listEarlierMeals(plan));
  });

  test('the groceries are unchecked', () => {
    expect(rebuiltPlan.shopping.filter((item) => item.checked && !item.isPantry)).toEqual([]);
  });
});

describeContract('editing a meal plan', (backend) => {
  test('a swap stores the chosen recipe', async () => {
    const { player, plan } = await createPlayerWithMealPlan(backend);
    const { recipeId } = await swapForFirstOption(player, plan);
    const [storedPlan] = (await player.pullAll()).mealPlans;
    expect(storedPlan.meals.find((meal) => meal.id === MEAL_ID).recipe.id).toBe(recipeId);
  });

  test('a repeated swap returns the same plan', async () => {
    const { player, plan } = await createPlayerWithMealPlan(backend);
    const { recipeId, swappedPlan } = await swapForFirstOption(player, plan);
    const { body } = await player.request('POST', `${getMealPath(plan)}/swap`, { recipeId });
    expect(body).toEqual(swappedPlan);
  });

  test.each([
    ['a swap', async (player, plan) => (await swapForFirstOption(player, plan)).swappedPlan],
    ['a rebuild', async (player) => (await postMealPlan(player)).body],
  ])('a checked item stays checked after %s unless its amount rose', async (_title, changePlan) => {
    const { player, plan } = await createPlayerWithMealPlan(backend);
    for (const item of plan.shopping) await checkItem(player, item);
    const packCountsById = new Map(plan.shopping.map((item) => [item.id, item.purchase.packCount]));

    const { shopping } = await changePlan(player, plan);
    const expectedItems = shopping.filter((item) => item.purchase.packCount <= (packCountsById.get(item.id) ?? 0));
    expect(expectedItems).not.toEqual([]);
    expect(shopping.filter((item) => item.checked)).toEqual(expectedItems);
  });

  test('a team meal reduces the required amounts', async () => {
    const sumAmounts = (items) => items.reduce((total, item) => total + item.required.qty, 0);
    const { player, plan } = await createPlayerWithMealPlan(backend);
    await player.request('PATCH', getMealPath(plan), { status: 'team_meal' });
    expect(sumAmounts((await player.pullAll()).shoppingItems)).toBeLessThan(sumAmounts(plan.shopping));
  });

  test('an unknown meal id is not found', async () => {
    const { player, plan } = await createPlayerWithMealPlan(backend);
    const { status } = await player.request('PATCH', getMealPath(plan, '9-brunch'), { status: 'eaten_out' });
    expect(status).toBe(404);
  });

  test.each([
    ['GET', '/swaps', undefined],
    ['POST', '/swap', { recipeId: 'any-recipe' }],
    ['PATCH', '', { status: 'eaten_out' }],
  ])('a lapsed player is refused %s meal%s', async (method, pathSuffix, requestBody) => {
    const { player, plan } = await createPlayerWithMealPlan(backend);
    await backend.setProfileFields(player.profile.id, { proUntil: null });
    const { body } = await player.request(method, getMealPath(plan) + pathSuffix, requestBody);
    expect(body.code).toBe('pro_required');
  });

  test('a lapsed player can check an item', async () => {
    const { player, plan } = await createPlayerWithMealPlan(backend);
    await backend.setProfileFields(player.profile.id, { proUntil: null });
    expect((await checkItem(player, plan.shopping[0])).body.checked).toBe(true);
  });

  test('a repeated check leaves the item checked', async () => {
    const { player, plan } = await createPlayerWithMealPlan(backend);
    await checkItem(player, plan.shopping[0]);
    expect((await checkItem(player, plan.shopping[0])).body.checked).toBe(true);
  });

  test('another player’s plan and items are not found', async () => {
    const { plan } = await createPlayerWithMealPlan(backend);
    const otherPlayer = await createPlayer(backend, { isPro: true });
    expect((await otherPlayer.request('GET', `${getMealPath(plan)}/swaps`)).status).toBe(404);
    expect((await checkItem(otherPlayer, plan.shopping[0])).status).toBe(404);
  });
});
