import { without } from 'es-toolkit';
import { type ReactElement, type ReactNode, useEffect, useId } from 'react';
import { StyleSheet, View } from 'react-native';

import { ConfirmationDialog } from './ConfirmationDialog';
import { useOverlayStore } from './overlayStore';
import { Toast } from './Toast';

/** Draws the current dialog and toast above `children`. A native Modal covers the root host, so each has its own. */
export function OverlayHost({ children }: { children: ReactNode }): ReactElement {
  const hostId = useId();
  const { hostIds, confirmation, toast } = useOverlayStore();
  const isTopmost = hostIds.at(-1) === hostId;

  useEffect(() => {
    useOverlayStore.setState((state) => ({ hostIds: [...state.hostIds, hostId] }));
    return () => useOverlayStore.setState((state) => ({ hostIds: without(state.hostIds, hostId) }));
  }, [hostId]);

  return (
    <View style={styles.fill}>
      {/* Without collapsable={false}, toggling aria-hidden would reparent the native screens. */}
      <View collapsable={false} aria-hidden={isTopmost && confirmation !== null} style={styles.fill}>
        {children}
      </View>
      {isTopmost && confirmation && <ConfirmationDialog {...confirmation} />}
      {isTopmost && toast && <Toast toast={toast} />}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
