import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useAndroidBack } from '@/hooks/useAndroidBack';
import { createStyleHook, RADIUS, SPACING } from '@/theme';

import { Button } from './Button';
import type { PendingConfirmation } from './overlayStore';
import { Text } from './Text';

export function ConfirmationDialog({
  title,
  message,
  confirmTitle,
  cancelTitle = 'Cancel',
  isDestructive,
  resolve,
}: PendingConfirmation): ReactElement {
  const styles = useStyles();
  useAndroidBack(() => resolve(false));

  return (
    <ScrollView
      style={[StyleSheet.absoluteFill, styles.scrim]}
      contentContainerStyle={styles.content}
      alwaysBounceVertical={false}
    >
      <View
        role="alertdialog"
        aria-modal
        aria-label={title}
        onAccessibilityEscape={() => resolve(false)}
        style={styles.dialog}
      >
        <Text role="heading" aria-level={2} variant="title">
          {title}
        </Text>
        <Text color="muted" style={styles.message}>
          {message}
        </Text>
        <Button
          title={confirmTitle}
          variant={isDestructive ? 'destructive' : 'primary'}
          onPress={() => resolve(true)}
        />
        <Button title={cancelTitle} variant="neutral" onPress={() => resolve(false)} />
      </View>
    </ScrollView>
  );
}

const useStyles = createStyleHook((colors) => ({
  scrim: { backgroundColor: colors.scrim },
  content: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: 24, paddingVertical: 60 },
  dialog: { padding: 20, gap: SPACING.gap, borderRadius: RADIUS.hero, backgroundColor: colors.card },
  message: { marginBottom: SPACING.gap },
}));
