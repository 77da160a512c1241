import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING, type Tone, TOUCH_TARGET_SIZE, useColors } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useVoiceOverAnnouncement } from './useVoiceOverAnnouncement';

interface BannerProps {
  message: string;
  icon?: IconName;
  tone?: Tone;
  action?: { title: string; onPress(): void };
}

export function Banner({ message, icon = 'information-outline', tone = 'fair', action }: BannerProps): ReactElement {
  const colors = useColors();
  useVoiceOverAnnouncement(tone === 'error' ? message : undefined);
  return (
    <View
      aria-live="polite"
      style={[styles.banner, { backgroundColor: colors[`${tone}Tint`], borderColor: `${colors[tone]}40` }]}
    >
      <Icon name={icon} color={tone} size={20} />
      <Text variant="caption" style={styles.message}>
        {message}
      </Text>
      {action && (
        <Touchable onPress={() => action.onPress()} style={styles.action}>
          <Text variant="strong" color={tone}>
            {action.title}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.gap,
    paddingHorizontal: SPACING.gutter,
    borderRadius: RADIUS.card,
    borderWidth: 1,
  },
  message: { flex: 1, paddingVertical: 10 },
  action: { minHeight: TOUCH_TARGET_SIZE, minWidth: TOUCH_TARGET_SIZE, alignItems: 'center', justifyContent: 'center' },
});
