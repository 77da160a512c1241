import type { ReactElement } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { createStyleHook } from '@/theme';

const CORNERS = ['topLeft', 'topRight', 'bottomLeft', 'bottomRight'] as const;
const LINE_WIDTH = 4;
const CORNER_RADIUS = 22;

/** Four corner brackets around the box that `style` defines. */
export function FramingGuide({ style }: { style: StyleProp<ViewStyle> }): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={style}>
      {CORNERS.map((corner) => (
        <View key={corner} style={[styles.corner, styles[corner]]} />
      ))}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  corner: { position: 'absolute', width: 44, height: 44, borderColor: colors.onFill },
  topLeft: {
    top: 0,
    left: 0,
    borderTopWidth: LINE_WIDTH,
    borderLeftWidth: LINE_WIDTH,
    borderTopLeftRadius: CORNER_RADIUS,
  },
  topRight: {
    top: 0,
    right: 0,
    borderTopWidth: LINE_WIDTH,
    borderRightWidth: LINE_WIDTH,
    borderTopRightRadius: CORNER_RADIUS,
  },
  bottomLeft: {
    bottom: 0,
    left: 0,
    borderBottomWidth: LINE_WIDTH,
    borderLeftWidth: LINE_WIDTH,
    borderBottomLeftRadius: CORNER_RADIUS,
  },
  bottomRight: {
    bottom: 0,
    right: 0,
    borderBottomWidth: LINE_WIDTH,
    borderRightWidth: LINE_WIDTH,
    borderBottomRightRadius: CORNER_RADIUS,
  },
}));
