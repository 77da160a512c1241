import {
  assertCanJoinLeaderboard,
  assertCanViewLeaderboard,
  celebratedTierSchema,
  LEADERBOARD_SIZE,
  leaderboardOptInSchema,
  raiseCelebratedTier,
} from '@hoopfed/core';
import { orderBy } from 'es-toolkit';

import { generateHandle } from '../../server/src/rank/handles';
import { getPlayer, parseBody } from './requests';

export function addRankRoutes(app, state) {
  app.get('/leaderboard', (context) => {
    const { profile } = getPlayer(state, context);
    assertCanViewLeaderboard(profile, state.clock.getNow());
    const listedProfiles = [...state.accounts.values()]
      .map((account) => account.player?.profile)
      .filter((candidate) => candidate?.leaderboardOptIn);
    const rows = orderBy(listedProfiles, ['xp', 'createdAt', 'id'], ['desc', 'asc', 'asc'])
      .map(({ id, handle, tier }, index) => ({ place: index + 1, handle, tier, isYou: id === profile.id }))
      .filter((row) => row.place <= LEADERBOARD_SIZE || row.isYou);
    return context.json({ rows });
  });

  app.put('/leaderboard', async (context) => {
    const player = getPlayer(state, context);
    const { optIn } = await parseBody(context, leaderboardOptInSchema);
    if (optIn) assertCanJoinLeaderboard(player.profile, state.clock.getNow());
    return context.json(player.updateProfile({ leaderboardOptIn: optIn }));
  });

  app.post('/rank/handle', (context) =>
    context.json(getPlayer(state, context).updateProfile({ handle: generateHandle() })),
  );

  app.put('/rank/celebrated-tier', async (context) => {
    const player = getPlayer(state, context);
    const { tier } = await parseBody(context, celebratedTierSchema);
    return context.json(player.updateProfile({ celebratedTier: raiseCelebratedTier(player.profile, tier) }));
  });
}
