import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { CARD_SHADOW, type ColorName, createStyleHook, RADIUS, SPACING, useColors } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface CardProps {
  children: ReactNode;
  /** Makes the whole card one button. It must then contain no other control. */
  onPress?(): void;
  label?: string;
  style?: StyleProp<ViewStyle>;
}

export function Card({ children, onPress, label, style }: CardProps): ReactElement {
  const styles = useStyles();
  if (!onPress) return <View style={[styles.card, style]}>{children}</View>;
  return (
    <Touchable aria-label={label} onPress={() => onPress()} style={[styles.card, style]}>
      {children}
    </Touchable>
  );
}

/** The card that opens a screen, with a stripe in its status color. */
export function HeroCard({
  stripeColor = 'brandFill',
  children,
}: {
  stripeColor?: ColorName;
  children: ReactNode;
}): ReactElement {
  const styles = useStyles();
  return <View style={[styles.card, styles.hero, { borderLeftColor: useColors()[stripeColor] }]}>{children}</View>;
}

/** The line of advice that closes a hero card. */
export function AdviceLine({ text, icon = 'lightning-bolt' }: { text: string; icon?: IconName }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.advice}>
      <Icon name={icon} color="brandFill" size={20} />
      <Text style={styles.adviceText}>{text}</Text>
    </View>
  );
}

export function Divider(): ReactElement {
  return <View style={useStyles().divider} />;
}

const useStyles = createStyleHook((colors) => ({
  card: {
    backgroundColor: colors.card,
    borderRadius: RADIUS.card,
    padding: SPACING.gutter,
    gap: SPACING.gap,
    boxShadow: CARD_SHADOW,
  },
  hero: { borderRadius: RADIUS.hero, borderLeftWidth: 5, padding: SPACING.inset, gap: 10 },
  advice: { flexDirection: 'row', gap: SPACING.gap, paddingTop: 10, borderTopWidth: 1, borderTopColor: colors.line },
  adviceText: { flex: 1 },
  divider: { height: 1, backgroundColor: colors.line },
}));
