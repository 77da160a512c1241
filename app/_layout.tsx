import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { BarlowCondensed_700Bold } from '@expo-google-fonts/barlow-condensed/700Bold';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { useFonts } from 'expo-font';
import { SplashScreen, Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useStore } from 'zustand';

import { OverlayHost } from '@/components/ui';
import { useStackOptions } from '@/navigation';
import { useServices } from '@/services/services';
import { SessionStoreContext } from '@/store/hooks';
import { SessionStore } from '@/store/sessionStore';

export { CrashView as ErrorBoundary } from '@/components/CrashView';

const FONT_SOURCES = {
  BarlowCondensed_700Bold,
  Inter_400Regular,
  Inter_600SemiBold,
  Inter_700Bold,
  ...MaterialCommunityIcons.font,
};

void SplashScreen.preventAutoHideAsync();

export default function AppLayout(): ReactElement | null {
  const services = useServices();
  const stackOptions = useStackOptions();
  const [sessionStore] = useState(() => new SessionStore(services));
  const { isLoading, playerStore } = useStore(sessionStore.state);
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);
  const isReady = !isLoading && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    void sessionStore.resumeSession();
    return () => sessionStore.stopSync();
  }, [sessionStore]);

  useEffect(() => {
    if (isReady) void SplashScreen.hideAsync();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <SessionStoreContext value={sessionStore}>
      <GestureHandlerRootView>
        <StatusBar style="light" />
        <OverlayHost>
          <Stack screenOptions={stackOptions}>
            <Stack.Protected guard={playerStore !== null}>
              <Stack.Screen name="(player)" />
            </Stack.Protected>
            <Stack.Protected guard={playerStore === null}>
              <Stack.Screen name="(auth)" />
            </Stack.Protected>
          </Stack>
        </OverlayHost>
      </GestureHandlerRootView>
    </SessionStoreContext>
  );
}
