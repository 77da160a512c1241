import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, type IconName, Text, Touchable } from '@/components/ui';
import { SPACING, TOUCH_TARGET_SIZE } from '@/theme';

interface InlineActionProps {
  title: string;
  icon: IconName;
  onPress(): void;
}

/** A text button beside a heading. Its touch target extends into the gaps above and below the heading's row. */
export function InlineAction({ title, icon, onPress }: InlineActionProps): ReactElement {
  return (
    <Touchable onPress={() => onPress()} style={styles.action}>
      <Text variant="captionStrong" color="brand">
        {title}
      </Text>
      <Icon name={icon} color="brand" size={18} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  action: {
    minHeight: TOUCH_TARGET_SIZE,
    marginVertical: -SPACING.gutter,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
  },
});
