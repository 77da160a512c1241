import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/theme';

import { Button } from './Button';
import type { IconName } from './Icon';

const BUTTON_HEIGHT = 56;

export interface FloatingButtonProps {
  title: string;
  icon: IconName;
  /** Replaces `title` as the accessible name. */
  label?: string;
  onPress(): void;
}

export function FloatingButton(props: FloatingButtonProps): ReactElement {
  return <Button {...props} style={styles.button} />;
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    right: SPACING.gutter,
    bottom: SPACING.gutter,
    minHeight: BUTTON_HEIGHT,
    paddingHorizontal: 22,
    borderRadius: BUTTON_HEIGHT / 2,
    boxShadow: '0 4px 12px rgba(15, 23, 32, 0.3)',
  },
});
