import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { type ColorName, type Tone, TOUCH_TARGET_SIZE, useColors } from '@/theme';

export type IconName = ComponentProps<typeof MaterialCommunityIcons>['name'];

/** Decorative. The surrounding control carries the accessible name. */
export function Icon({
  name,
  size = 22,
  color = 'ink',
}: {
  name: IconName;
  size?: number;
  color?: ColorName;
}): ReactElement {
  return <MaterialCommunityIcons aria-hidden name={name} size={size} color={useColors()[color]} />;
}

export function IconTile({ name, tone = 'brand' }: { name: IconName; tone?: Tone }): ReactElement {
  return (
    <View style={[styles.tile, { backgroundColor: useColors()[`${tone}Tint`] }]}>
      <Icon name={name} color={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    borderRadius: 10,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
