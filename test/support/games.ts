import { randomUUID } from 'node:crypto';

/** A consistent 20-point box score. */
export function buildGameInput(fields = {}) {
  return {
    id: randomUUID(),
    eventId: null,
    opponent: 'Northside',
    playedOn: '2027-01-12',
    minutes: 30,
    pts: 20,
    reb: 5,
    ast: 6,
    fgm: 7,
    fga: 15,
    tpm: 2,
    tpa: 5,
    ftm: 4,
    fta: 5,
    ...fields,
  };
}

export function logGame(player, fields) {
  return player.request('POST', '/games', buildGameInput(fields));
}

/** The accessible name of each Game Log input, in reading order. */
export const BOX_SCORE_LABELS = {
  minutes: 'Minutes',
  pts: 'Points',
  reb: 'Rebounds',
  ast: 'Assists',
  fgm: 'Field goals made',
  fga: 'Field goals attempted',
  tpm: 'Threes made',
  tpa: 'Threes attempted',
  ftm: 'Free throws made',
  fta: 'Free throws attempted',
};
