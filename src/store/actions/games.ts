import { buildXpEvent, type GameInput } from '@hoopfed/core';

import type { PlayerStore } from '../playerStore';

/** Creates the game, or replaces the one with `input.id`. */
export function saveGame(store: PlayerStore, input: GameInput): Promise<void> {
  const { id, ...fields } = input;
  const profileId = store.getProfile().id;
  const isCorrection = store.getRecords().gameLogs.has(id);
  return store.enqueueWrite({
    request: isCorrection
      ? { method: 'PUT', path: `/games/${id}`, body: fields }
      : { method: 'POST', path: '/games', body: input },
    recordKey: id,
    // A correction carries the inserts too, because it may replace a create that the server rejected.
    changes: [
      { type: 'insert', kind: 'gameLogs', record: { ...input, profileId } },
      { type: 'update', kind: 'gameLogs', id, fields },
      { type: 'insert', kind: 'xpEvents', record: buildXpEvent('game', id, profileId, store.services.clock.getNow()) },
    ],
    label: input.opponent ? `Box score vs ${input.opponent}` : 'Box score',
    fixPath: `/games/${id}`,
  });
}

export function deleteGame(store: PlayerStore, id: string): Promise<void> {
  return store.enqueueWrite({
    request: { method: 'DELETE', path: `/games/${id}` },
    recordKey: id,
    changes: [
      { type: 'delete', kind: 'gameLogs', id },
      { type: 'delete', kind: 'xpEvents', id },
    ],
    label: 'Delete box score',
  });
}
