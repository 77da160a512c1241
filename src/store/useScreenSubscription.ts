import { NavigationContext } from 'expo-router/react-navigation';
import { use, useCallback } from 'react';

import type { PlayerStore } from './playerStore';

/** Short enough that a screen is current when a back swipe uncovers it. */
const HIDDEN_SCREEN_DELAY_MS = 400;

type Listener = () => void;

const deferredListeners = new Set<Listener>();

/** Calls the listeners together, so that React renders once. */
function callDeferredListeners(): void {
  const listeners = [...deferredListeners];
  deferredListeners.clear();
  for (const listener of listeners) listener();
}

function deferListener(listener: Listener): void {
  if (deferredListeners.size === 0) setTimeout(callDeferredListeners, HIDDEN_SCREEN_DELAY_MS);
  deferredListeners.add(listener);
}

/**
 * Returns a `subscribe` function for `useSyncExternalStore`. Hidden tabs and covered screens stay mounted, so they are
 * notified after a delay or on focus. Their rendering then does not hold up the visible screen.
 */
export function useScreenSubscription(state: PlayerStore['state']): (listener: Listener) => () => void {
  const navigation = use(NavigationContext);
  return useCallback(
    (listener) => {
      if (!navigation) return state.subscribe(listener);
      const unsubscribeFromFocus = navigation.addListener('focus', listener);
      const unsubscribeFromState = state.subscribe(() =>
        navigation.isFocused() ? listener() : deferListener(listener),
      );
      return () => {
        unsubscribeFromFocus();
        unsubscribeFromState();
        deferredListeners.delete(listener);
      };
    },
    [navigation, state],
  );
}
