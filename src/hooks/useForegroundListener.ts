import { useEffect, useEffectEvent } from 'react';
import { AppState, type AppStateStatus } from 'react-native';

/** Calls `onForeground` each time the app becomes active. */
export function useForegroundListener(onForeground: () => void): void {
  const handleStateChange = useEffectEvent((appState: AppStateStatus) => {
    if (appState === 'active') onForeground();
  });

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => handleStateChange(appState));
    return () => subscription.remove();
  }, []);
}
