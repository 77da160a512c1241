import { randomUUID } from 'node:crypto';

import {
  applyProfileUpdate,
  buildAthleteSnapshot,
  buildProfile,
  getTrustedDate,
  profileInputSchema,
  profileUpdateSchema,
  requiresRescoring,
} from '@hoopfed/core';

import { generateHandle } from '../../server/src/rank/handles';
import { MemoryPlayer } from './player';
import { getAccount, getPlayer, parseBody } from './requests';

function saveAthleteSnapshot(player, changedAt) {
  const changeDate = getTrustedDate(changedAt, player.profile, player.clock.getNow());
  const snapshots = player.listRecords('athleteSnapshots');
  player.saveRecords('athleteSnapshots', [buildAthleteSnapshot(player.profile, snapshots, randomUUID(), changeDate)]);
}

export function addProfileRoutes(app, state) {
  app.post('/profile', async (context) => {
    const account = getAccount(state, context);
    const input = await parseBody(context, profileInputSchema);
    const identity = { id: randomUUID(), authId: account.id, handle: generateHandle() };
    account.player ??= new MemoryPlayer(buildProfile(input, identity, state.clock.getNow()), state.clock);
    saveAthleteSnapshot(account.player);
    return context.json(account.player.profile);
  });

  app.patch('/profile', async (context) => {
    const player = getPlayer(state, context);
    const { changedAt, ...update } = await parseBody(context, profileUpdateSchema);
    const previousProfile = player.profile;
    const profile = player.updateProfile(applyProfileUpdate(previousProfile, update, state.clock.getNow()));
    if (requiresRescoring(previousProfile, profile)) {
      saveAthleteSnapshot(player, changedAt);
      player.rescoreMeals(changedAt);
    }
    return context.json(profile);
  });
}
