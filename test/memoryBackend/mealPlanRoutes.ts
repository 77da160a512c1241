import { randomUUID } from 'node:crypto';

import {
  mealPlanInputSchema,
  mealStatusInputSchema,
  mealSwapInputSchema,
  resolveWeekStart,
  shoppingItemUpdateSchema,
} from '@hoopfed/core';

import {
  buildPlayerWeek,
  changeMealStatus,
  listSwapOptions,
  mergeShoppingItems,
  swapMeal,
} from '../../server/src/mealPlans/planRecords';
import { getPlayer, parseBody } from './requests';

function savePlan(player, result) {
  const storedPlan = player.listRecords('mealPlans').find((plan) => plan.id === result.plan.id);
  const storedItems = player.listRecords('shoppingItems').filter((item) => item.planId === result.plan.id);
  const { items, changedItems, deletedItemIds } = mergeShoppingItems(result, storedPlan, storedItems, randomUUID);
  player.saveRecords('mealPlans', [result.plan]);
  player.deleteRecords('shoppingItems', deletedItemIds);
  player.saveRecords('shoppingItems', changedItems);
  return { ...result.plan, shopping: items };
}

function getEditTarget(state, context) {
  const player = getPlayer(state, context);
  const { id, mealId } = context.req.param();
  return { profile: player.profile, plan: player.getRecord('mealPlans', id), mealId, foodTable: state.foods };
}

export function addMealPlanRoutes(app, state) {
  app.post('/plans/fuel', async (context) => {
    const player = getPlayer(state, context);
    const { weekStart: requestedWeekStart, ...setup } = await parseBody(context, mealPlanInputSchema);
    const weekStart = resolveWeekStart(requestedWeekStart, player.profile, state.clock.getNow());
    const storedPlan = player.listRecords('mealPlans').find((plan) => plan.weekStart === weekStart);
    const result = buildPlayerWeek({
      history: player.getHistory(),
      planId: storedPlan?.id ?? randomUUID(),
      storedPlan,
      weekStart,
      now: state.clock.getNow(),
      setup,
      foodTable: state.foods,
      seed: player.revision,
    });
    return context.json(savePlan(player, result));
  });

  app.get('/plans/fuel/:id/meals/:mealId/swaps', (context) =>
    context.json(listSwapOptions(getEditTarget(state, context))),
  );

  app.post('/plans/fuel/:id/meals/:mealId/swap', async (context) => {
    const player = getPlayer(state, context);
    const { recipeId } = await parseBody(context, mealSwapInputSchema);
    return context.json(savePlan(player, swapMeal(getEditTarget(state, context), recipeId)));
  });

  app.patch('/plans/fuel/:id/meals/:mealId', async (context) => {
    const player = getPlayer(state, context);
    const { status } = await parseBody(context, mealStatusInputSchema);
    return context.json(savePlan(player, changeMealStatus(getEditTarget(state, context), status)));
  });

  app.patch('/shopping-items/:id', async (context) => {
    const player = getPlayer(state, context);
    const { checked } = await parseBody(context, shoppingItemUpdateSchema);
    const item = { ...player.getRecord('shoppingItems', context.req.param('id')), checked };
    player.saveRecords('shoppingItems', [item]);
    return context.json(item);
  });
}
