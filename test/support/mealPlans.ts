import { createPlayer } from './player';

const MEAL_PLAN_SETUP = { stores: ['Aldi'], budget: 150, currency: 'USD', cookEffort: 'some', likes: [], dietary: [] };

/** `fields` override MEAL_PLAN_SETUP. */
export function postMealPlan(player, fields = {}) {
  return player.request('POST', '/plans/fuel', { ...MEAL_PLAN_SETUP, ...fields });
}

export async function createPlayerWithMealPlan(backend, fields = {}) {
  const player = await createPlayer(backend, { isPro: true });
  const { status, body } = await postMealPlan(player, fields);
  if (status !== 200) throw new Error(`POST /plans/fuel responded with ${status}: ${body.message}`);
  return { player, plan: body };
}
