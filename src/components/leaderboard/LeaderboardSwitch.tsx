import { ADULT_AGE, canJoinLeaderboard } from '@hoopfed/core';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { showErrorToast, SwitchRow } from '@/components/ui';
import { useNow } from '@/hooks/useClock';
import { setLeaderboardOptIn } from '@/store/actions/rank';
import { usePlayerStore, useProfile } from '@/store/hooks';

export function LeaderboardSwitch(): ReactElement {
  const store = usePlayerStore();
  const profile = useProfile();
  const canJoin = canJoinLeaderboard(profile, useNow());
  const mutation = useMutation({
    mutationFn: (optIn: boolean) => setLeaderboardOptIn(store, optIn),
    onError: showErrorToast,
  });
  return (
    <SwitchRow
      title="Show me on the leaderboard"
      subtitle={canJoin ? 'Others see only your handle and tier' : `Unlocks when you turn ${ADULT_AGE}`}
      value={mutation.isPending ? mutation.variables : profile.leaderboardOptIn}
      disabled={!canJoin || mutation.isPending}
      onChange={(optIn) => mutation.mutate(optIn)}
    />
  );
}
