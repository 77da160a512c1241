import type { Meal } from '@hoopfed/core';
import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useMealRejection } from '@/components/meals/useMealRejection';
import { playSuccessHaptic } from '@/haptics';
import { usePlayerState } from '@/store/hooks';

/** Prevents a fast response from making the animation flicker. */
const MIN_REVEAL_MS = 900;
/** After this timeout the screen shows the pending state, which offers manual entry. The request continues. */
const MAX_REVEAL_MS = 10_000;

function useHasElapsed(durationMs: number): boolean {
  const [hasElapsed, setHasElapsed] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setHasElapsed(true), durationMs);
    return () => clearTimeout(timer);
  }, [durationMs]);
  return hasElapsed;
}

/** Returns whether the reveal is playing. It plays once, for a meal whose first upload is under way at mount. */
export function useScanReveal(meal: Meal): boolean {
  const isOffline = usePlayerState((state) => state.isOffline);
  const rejection = useMealRejection(meal.id);
  // A pending meal has a `photoKey` once the server has stored the photo without scoring it.
  const isUploading = meal.status === 'pending' && meal.photoKey === null && !isOffline && !rejection;
  const [wasPending] = useState(meal.status === 'pending');
  const [isRevealing, setIsRevealing] = useState(isUploading);
  const hasMinElapsed = useHasElapsed(MIN_REVEAL_MS);
  const hasMaxElapsed = useHasElapsed(MAX_REVEAL_MS);
  if (isRevealing && (isUploading ? hasMaxElapsed : hasMinElapsed)) setIsRevealing(false);

  const hasNewScore = wasPending && !isRevealing && meal.status === 'scored';
  useEffect(() => {
    if (!hasNewScore) return;
    playSuccessHaptic();
    AccessibilityInfo.announceForAccessibility('Your meal is scored.');
  }, [hasNewScore]);

  return isRevealing;
}
