import { createPlayer } from './player';

export const NEXT_WEEK_START = '2027-01-18';
export const NEXT_MONDAY_NOON = '2027-01-18T17:00:00.000Z';
const TRAINING_SETUP = { days: 3, sessionMin: 60, location: 'court', focus: 'shooting' };

/** `fields` override TRAINING_SETUP. */
export function buildPlan(player, fields = {}) {
  return player.request('POST', '/plans/train', { ...TRAINING_SETUP, ...fields });
}

export async function createPlayerWithPlan(backend, fields = {}, playerOptions = {}) {
  const player = await createPlayer(backend, { isPro: true, ...playerOptions });
  const { status, body } = await buildPlan(player, fields);
  if (status !== 200) throw new Error(`POST /plans/train responded with ${status}: ${body.message}`);
  return { player, plan: body };
}

export async function completeDrills(player, drills) {
  for (const { id } of drills) await player.request('POST', `/drills/${id}/complete`);
}

/** Returns the first of `drills` that has a swap option, with those options. */
export async function findSwappableDrill(player, drills) {
  for (const drill of drills) {
    const { body: options } = await player.request('GET', `/drills/${drill.id}/swaps`);
    if (options.length > 0) return { drill, options };
  }
  throw new Error('No drill has a swap option');
}
