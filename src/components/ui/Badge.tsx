import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING, type Tone, useColors } from '@/theme';

import { Text } from './Text';

export function Badge({ text, tone = 'brand' }: { text: string; tone?: Tone }): ReactElement {
  return (
    <View style={[styles.badge, { backgroundColor: useColors()[`${tone}Tint`] }]}>
      <Text variant="label" color={tone}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { flexShrink: 1, maxWidth: '100%', paddingHorizontal: SPACING.gap, paddingVertical: 3, borderRadius: 6 },
});
