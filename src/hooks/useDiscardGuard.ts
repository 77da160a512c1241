import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useCallback, useRef } from 'react';

import { requestConfirmation } from '../components/ui';

/**
 * Asks for confirmation before the screen is removed while `hasUnsavedChanges` is true.
 * Returns a function that disables the guard. Call it after saving and before navigating.
 */
export function useDiscardGuard(hasUnsavedChanges: boolean): () => void {
  const navigation = useNavigation();
  const isDisabled = useRef(false);

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    const canLeave =
      isDisabled.current ||
      (await requestConfirmation({
        title: 'Discard your changes?',
        message: 'What you entered here hasn’t been saved.',
        confirmTitle: 'Discard',
        cancelTitle: 'Keep editing',
        isDestructive: true,
      }));
    if (canLeave) navigation.dispatch(data.action);
  });

  return useCallback(() => {
    isDisabled.current = true;
  }, []);
}
