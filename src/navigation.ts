import { type NativeStackNavigationOptions, router } from 'expo-router';

import { useColors } from './theme';

/** Opens Home when the screen was the entry point and has nothing beneath it. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

/** The navigator's header is hidden because `Screen` draws it. */
export function useStackOptions(): NativeStackNavigationOptions {
  return { headerShown: false, contentStyle: { backgroundColor: useColors().page } };
}
