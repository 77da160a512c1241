import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui';
import { SPACING } from '@/theme';

export type Action = Pick<ComponentProps<typeof Button>, 'title' | 'onPress' | 'icon' | 'label'>;

/** A slate button beside a wider main button. */
export function ActionBar({ secondary, primary }: { secondary: Action; primary: Action }): ReactElement {
  return (
    <View style={styles.bar}>
      <Button variant="secondary" {...secondary} style={styles.secondary} />
      <Button {...primary} style={styles.primary} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: SPACING.gap },
  secondary: { minWidth: '33%' },
  primary: { flex: 1 },
});
