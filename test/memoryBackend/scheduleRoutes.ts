import { buildScheduleEvent, eventBatchSchema, eventIdsSchema } from '@hoopfed/core';

import { getPlayer, parseBody } from './requests';

export function addScheduleRoutes(app, state) {
  app.on(['POST', 'PUT'], '/events', async (context) => {
    const player = getPlayer(state, context);
    const { events: inputs, changedAt } = await parseBody(context, eventBatchSchema);
    const events = inputs
      .filter((input) => !player.isDeleted('scheduleEvents', input.id))
      .map((input) => {
        const keptEvent = context.req.method === 'POST' ? player.findRecord('scheduleEvents', input.id) : undefined;
        return keptEvent ?? buildScheduleEvent(input, player.profile.id);
      });
    player.saveRecords('scheduleEvents', events);
    player.rescoreMeals(changedAt);
    return context.json(events);
  });

  app.post('/events/delete', async (context) => {
    const player = getPlayer(state, context);
    const { ids, changedAt } = await parseBody(context, eventIdsSchema);
    player.deleteRecords('scheduleEvents', ids);
    player.rescoreMeals(changedAt);
    return context.body(null, 204);
  });
}
