import {
  buildCompletedDrill,
  drillCompletionInputSchema,
  drillSwapInputSchema,
  sessionMoveInputSchema,
  trainingPlanInputSchema,
} from '@hoopfed/core';
import { min } from 'date-fns';

import { planTrainingWeek } from '../../server/src/training/planner';
import {
  buildMoveUpdate,
  buildSwapUpdate,
  buildWeekRequest,
  buildWeekUpdate,
  listSwapOptions,
} from '../../server/src/training/weekRecords';
import { getPlayer, parseBody } from './requests';

function getTrainingHistory(player) {
  return { ...player.getHistory(), now: player.clock.getNow() };
}

function getPlanOfDrill(player, drillId) {
  return player.getRecord('trainingPlans', player.getRecord('drills', drillId).planId);
}

function saveWeekUpdate(player, { plan, drills, changedDrills, deletedDrillIds }) {
  player.saveRecords('trainingPlans', [plan]);
  player.deleteRecords('drills', deletedDrillIds);
  player.saveRecords('drills', changedDrills);
  player.rescoreMeals();
  return { ...plan, drills };
}

export function addTrainingRoutes(app, state) {
  app.post('/plans/train', async (context) => {
    const player = getPlayer(state, context);
    const input = await parseBody(context, trainingPlanInputSchema);
    const history = getTrainingHistory(player);
    const request = buildWeekRequest(history, input, player.revision);
    return context.json(saveWeekUpdate(player, buildWeekUpdate(history, request, planTrainingWeek(request))));
  });

  app.post('/plans/train/:id/move', async (context) => {
    const player = getPlayer(state, context);
    const input = await parseBody(context, sessionMoveInputSchema);
    const plan = player.getRecord('trainingPlans', context.req.param('id'));
    return context.json(saveWeekUpdate(player, buildMoveUpdate(getTrainingHistory(player), plan, input)));
  });

  app.post('/drills/:id/complete', async (context) => {
    const player = getPlayer(state, context);
    const input = context.req.header('Content-Type') ? await parseBody(context, drillCompletionInputSchema) : {};
    const drill = player.getRecord('drills', context.req.param('id'));
    if (drill.completedAt) return context.json(drill);
    const now = state.clock.getNow();
    const completedDrill = buildCompletedDrill(drill, player.profile, min([input.completedAt ?? now, now]));
    player.saveRecords('drills', [completedDrill]);
    player.awardXp('drill', drill.id);
    return context.json(completedDrill);
  });

  app.get('/drills/:id/swaps', (context) => {
    const player = getPlayer(state, context);
    const drillId = context.req.param('id');
    return context.json(listSwapOptions(getTrainingHistory(player), getPlanOfDrill(player, drillId), drillId));
  });

  app.post('/drills/:id/swap', async (context) => {
    const player = getPlayer(state, context);
    const drillId = context.req.param('id');
    const { libraryId } = await parseBody(context, drillSwapInputSchema);
    const update = buildSwapUpdate(getTrainingHistory(player), getPlanOfDrill(player, drillId), drillId, libraryId);
    return context.json(saveWeekUpdate(player, update));
  });
}
