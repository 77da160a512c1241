import { createPlayer } from './player';

export const NEXT_WEEK_START = '2027-01-18';
export const NEXT_MONDAY_NOON = '2027-01-18T17:00:00.000Z';
const TRAINING_SETUP = { days: 3, sessionMin: 60, location: 'court', focus: 'shooting' };

/** `fields` override TRAINING_SETUP. */
export function buildPlan(player, fields = {}) {
  return player.request('POST', '/plans/train', { ...TRAINING_SETUP, ...fields });
}

export async function createPlayerWithPlan(backend, fields = {}) {
  const player = await createPlayer(backend, { isPro: true });
  const { status, body } = await buildPlan(player, fields);
  if (status !== 200) throw new Error(`POST /plans/train responded with ${status}: ${body.message}`);
  return { player, plan: body };
}
