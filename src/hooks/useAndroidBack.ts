import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Routes Android's back button to `onBack`. Without `onBack`, the button keeps its default behavior. */
export function useAndroidBack(onBack: (() => void) | undefined): void {
  const isEnabled = Platform.OS === 'android' && onBack !== undefined;
  const handleBackPress = useEffectEvent(() => {
    onBack?.();
    return true;
  });

  useEffect(() => {
    if (!isEnabled) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBackPress());
    return () => subscription.remove();
  }, [isEnabled]);
}
