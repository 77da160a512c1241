import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { type ColorName, type Tone, TOUCH_TARGET_SIZE, useColors } from '@/theme';

/** The window width, divided by the font scale, below which a tile would break the words beside it. */
const MIN_TILE_WINDOW_WIDTH = 200;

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

/** Decorative. Renders nothing when the font scale leaves too little width for the adjacent text. */
export function IconTile({ name, tone = 'brand' }: { name: IconName; tone?: Tone }): ReactElement | null {
  const colors = useColors();
  const { width, fontScale } = useWindowDimensions();
  if (width / fontScale < MIN_TILE_WINDOW_WIDTH) return null;
  return (
    <View style={[styles.tile, { backgroundColor: colors[`${tone}Tint`] }]}>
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
