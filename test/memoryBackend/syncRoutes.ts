import { buildEmptySyncPage, parseInput, RECORD_KINDS, syncQuerySchema } from '@hoopfed/core';

import { getAccount } from './requests';

export function addSyncRoutes(app, state) {
  app.get('/sync', (context) => {
    const { player } = getAccount(state, context);
    const { since } = parseInput(syncQuerySchema, context.req.query());
    const revision = player?.revision ?? 0;
    const page = { ...buildEmptySyncPage(revision), isReset: since > revision };
    if (!player || since === revision) return context.json(page);

    for (const kind of RECORD_KINDS) {
      const changedRows = [...player.tables[kind].values()].filter((row) => page.isReset || row.revision > since);
      page.records[kind] = changedRows.filter((row) => row.record).map((row) => row.record);
      page.deletions.push(...changedRows.filter((row) => !row.record).map(({ id }) => ({ kind, id })));
    }
    return context.json({ ...page, profile: player.profile });
  });
}
