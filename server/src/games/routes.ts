import { createRoute } from '@hono/zod-openapi';
import {
  buildGameLog,
  type GameInput,
  gameInputSchema,
  type GameLog,
  gameLogSchema,
  gameUpdateSchema,
  idParamsSchema,
} from '@hoopfed/core';

import type { AppDependencies } from '../dependencies';
import { createRouter, defineJsonBody, defineJsonResponses, EMPTY_RESPONSES, type Router } from '../http/router';
import { awardXp, revokeXp } from '../rank/xp';
import { type PlayerTransaction, runPlayerTransaction } from '../sync/playerTransaction';
import { deleteRecords, findRecord, listRecords, saveRecords } from '../sync/records';

/** Throws `deleted` for a deleted id. In `create` mode a stored game is kept, so that a retry overwrites no later edit. */
async function saveGame(
  transaction: PlayerTransaction,
  input: GameInput,
  mode: 'create' | 'replace',
): Promise<GameLog> {
  const storedGame = await findRecord(transaction, 'gameLogs', input.id);
  if (storedGame && mode === 'create') return storedGame;

  const eventGames = await listRecords(transaction, 'gameLogs', 'event_id = $2', [input.eventId]);
  const game = buildGameLog(input, transaction.profile, eventGames, transaction.now);
  await saveRecords(transaction, 'gameLogs', [game]);
  await awardXp(transaction, 'game', game.id);
  return game;
}

export function createGameRoutes(dependencies: AppDependencies): Router {
  const router = createRouter();

  router.openapi(
    createRoute({
      method: 'post',
      path: '/games',
      summary: 'Log a box score',
      request: { body: defineJsonBody(gameInputSchema) },
      responses: defineJsonResponses(gameLogSchema),
    }),
    async (context) => {
      const game = await runPlayerTransaction(dependencies, context.get('profileId'), (transaction) =>
        saveGame(transaction, context.req.valid('json'), 'create'),
      );
      return context.json(game, 200);
    },
  );

  router.openapi(
    createRoute({
      method: 'put',
      path: '/games/{id}',
      summary: 'Correct a box score, or store one whose first version was refused',
      request: { params: idParamsSchema, body: defineJsonBody(gameUpdateSchema) },
      responses: defineJsonResponses(gameLogSchema),
    }),
    async (context) => {
      const input = { ...context.req.valid('json'), id: context.req.valid('param').id };
      const game = await runPlayerTransaction(dependencies, context.get('profileId'), (transaction) =>
        saveGame(transaction, input, 'replace'),
      );
      return context.json(game, 200);
    },
  );

  router.openapi(
    createRoute({
      method: 'delete',
      path: '/games/{id}',
      summary: 'Delete a box score and revoke its XP',
      request: { params: idParamsSchema },
      responses: EMPTY_RESPONSES,
    }),
    async (context) => {
      const { id } = context.req.valid('param');
      await runPlayerTransaction(dependencies, context.get('profileId'), async (transaction) => {
        await deleteRecords(transaction, 'gameLogs', [id]);
        await revokeXp(transaction, 'game', id);
      });
      return context.body(null, 204);
    },
  );

  return router;
}
