import { type ReactElement, useEffect } from 'react';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyleHook, RADIUS, SPACING } from '@/theme';

import { Icon } from './Icon';
import { type ToastMessage, useOverlayStore } from './overlayStore';
import { Text } from './Text';

const BASE_DURATION_MS = 2000;
const DURATION_PER_CHARACTER_MS = 50;
const HEADER_HEIGHT = 56;

/** Appears below the header, where neither the keyboard nor a footer covers it. */
export function Toast({ toast }: { toast: ToastMessage }): ReactElement {
  const styles = useStyles();
  const top = useSafeAreaInsets().top + HEADER_HEIGHT + SPACING.gap;

  useEffect(() => {
    const durationMs = BASE_DURATION_MS + toast.message.length * DURATION_PER_CHARACTER_MS;
    const timer = setTimeout(() => useOverlayStore.setState({ toast: null }), durationMs);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <Animated.View
      role="status"
      entering={FadeInUp.duration(160)}
      style={[styles.toast, toast.isError && styles.error, { top }]}
    >
      <Icon name={toast.isError ? 'alert-circle' : 'basketball'} color="onFill" size={20} />
      <Text variant="strong" color="onFill" style={styles.message}>
        {toast.message}
      </Text>
    </Animated.View>
  );
}

const useStyles = createStyleHook((colors) => ({
  toast: {
    position: 'absolute',
    left: SPACING.gutter,
    right: SPACING.gutter,
    flexDirection: 'row',
    gap: SPACING.gap,
    padding: SPACING.gutter,
    borderRadius: RADIUS.card,
    backgroundColor: colors.slateFill,
    boxShadow: '0 4px 14px rgba(15, 23, 32, 0.3)',
    pointerEvents: 'none',
  },
  error: { backgroundColor: colors.errorFill },
  message: { flex: 1 },
}));
