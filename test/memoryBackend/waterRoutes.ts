import { buildHydrationEntry, hydrationInputSchema } from '@hoopfed/core';

import { getPlayer, parseBody } from './requests';

export function addWaterRoutes(app, state) {
  app.post('/hydration', async (context) => {
    const player = getPlayer(state, context);
    const input = await parseBody(context, hydrationInputSchema);
    const entry = player.findRecord('hydrationEntries', input.id) ?? buildHydrationEntry(input, player.profile.id);
    player.saveRecords('hydrationEntries', [entry]);
    return context.json(entry);
  });

  app.delete('/hydration/:id', (context) => {
    getPlayer(state, context).deleteRecords('hydrationEntries', [context.req.param('id')]);
    return context.body(null, 204);
  });
}
