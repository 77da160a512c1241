import { buildGameLog, gameInputSchema, gameUpdateSchema } from '@hoopfed/core';

import { getPlayer, parseBody } from './requests';

function saveGame(player, input, mode) {
  const storedGame = player.findRecord('gameLogs', input.id);
  if (storedGame && mode === 'create') return storedGame;
  const game = buildGameLog(input, player.profile, player.listRecords('gameLogs'), player.clock.getNow());
  player.saveRecords('gameLogs', [game]);
  player.awardXp('game', game.id);
  return game;
}

export function addGameRoutes(app, state) {
  app.post('/games', async (context) => {
    const player = getPlayer(state, context);
    return context.json(saveGame(player, await parseBody(context, gameInputSchema), 'create'));
  });

  app.put('/games/:id', async (context) => {
    const player = getPlayer(state, context);
    const input = { ...(await parseBody(context, gameUpdateSchema)), id: context.req.param('id') };
    return context.json(saveGame(player, input, 'replace'));
  });

  app.delete('/games/:id', (context) => {
    const player = getPlayer(state, context);
    player.deleteRecords('gameLogs', [context.req.param('id')]);
    player.revokeXp('game', context.req.param('id'));
    return context.body(null, 204);
  });
}
