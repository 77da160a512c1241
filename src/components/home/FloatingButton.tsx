import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button, type IconName } from '@/components/ui';

const BUTTON_HEIGHT = 56;

/** The main action of a tab, for `Screen`'s `floatingAction`. */
export function FloatingButton(props: {
  title: string;
  icon: IconName;
  label?: string;
  onPress(): void;
}): ReactElement {
  return <Button {...props} style={styles.button} />;
}

const styles = StyleSheet.create({
  button: {
    minHeight: BUTTON_HEIGHT,
    paddingHorizontal: 22,
    borderRadius: BUTTON_HEIGHT / 2,
    boxShadow: '0 4px 12px rgba(15, 23, 32, 0.3)',
  },
});
