import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { SPACING, useColors } from '@/theme';

import { CourtVignette } from './CourtVignette';
import type { IconName } from './Icon';
import { Text } from './Text';

interface StatusViewProps {
  title: string;
  message?: string;
  /** An icon name is drawn on a court. Pass an element for a drawing of its own. */
  art: IconName | ReactElement;
  isLoading?: boolean;
  /** The next step, usually buttons. */
  children?: ReactNode;
}

/** The loading, empty, error or offline state of a screen or a list. */
export function StatusView({ title, message, art, isLoading, children }: StatusViewProps): ReactElement {
  const colors = useColors();
  return (
    <View style={styles.container}>
      {typeof art === 'string' ? <CourtVignette icon={art} /> : art}
      <Text role="heading" aria-level={2} variant="heading" align="center" style={styles.title}>
        {title}
      </Text>
      {message ? (
        <Text color="muted" align="center">
          {message}
        </Text>
      ) : null}
      {isLoading && <ActivityIndicator accessibilityLabel={title} color={colors.brandFill} />}
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 6, padding: SPACING.inset },
  title: { marginTop: SPACING.gap },
  actions: { alignSelf: 'stretch', gap: SPACING.gap, marginTop: 10 },
});
