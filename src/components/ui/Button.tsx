import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { type ColorName, RADIUS, SPACING, TOUCH_TARGET_SIZE, useColors } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { background: 'brandFill', foreground: 'onFill', isLarge: true },
  secondary: { background: 'slateFill', foreground: 'onFill', isLarge: true },
  destructive: { background: 'errorFill', foreground: 'onFill', isLarge: true },
  tinted: { background: 'brandTint', foreground: 'brand', isLarge: false },
  neutral: { background: 'mutedTint', foreground: 'ink', isLarge: false },
  text: { background: null, foreground: 'brand', isLarge: false },
} as const;

interface ButtonProps {
  title: string;
  onPress(): void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  isLoading?: boolean;
  disabled?: boolean;
  /** Replaces `title` as the accessible name. */
  label?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  title,
  onPress,
  variant = 'primary',
  icon,
  isLoading,
  disabled,
  label,
  style,
}: ButtonProps): ReactElement {
  const colors = useColors();
  const { background, foreground, isLarge } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={label ?? title}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      onPress={() => onPress()}
      style={[styles.button, isLarge && styles.large, background && { backgroundColor: colors[background] }, style]}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[foreground]} />}
      {icon && !isLoading && <Icon name={icon} color={foreground} size={isLarge ? 22 : 18} />}
      <Text variant={isLarge ? 'button' : 'strong'} color={foreground} align="center" style={styles.title}>
        {title}
      </Text>
    </Touchable>
  );
}

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress(): void;
  color?: ColorName;
  background?: ColorName;
  disabled?: boolean;
}

export function IconButton({ icon, label, onPress, color, background, disabled }: IconButtonProps): ReactElement {
  const colors = useColors();
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.iconButton, background && { backgroundColor: colors[background] }]}
    >
      <Icon name={icon} color={color} size={24} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: TOUCH_TARGET_SIZE,
    maxWidth: '100%',
    paddingHorizontal: SPACING.gutter,
    paddingVertical: 6,
    borderRadius: RADIUS.card,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
  },
  large: { minHeight: 50, paddingHorizontal: SPACING.inset },
  title: { flexShrink: 1 },
  iconButton: {
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    borderRadius: RADIUS.card,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
