import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { createStyleHook, SPACING } from '@/theme';

/** A slate panel with rounded bottom corners, for `Screen`'s `cover`. */
export function CoverPanel(props: Pick<ViewProps, 'children' | 'onLayout'>): ReactElement {
  return <View {...props} style={useStyles().panel} />;
}

const useStyles = createStyleHook((colors) => ({
  panel: {
    gap: SPACING.gutter,
    padding: SPACING.inset,
    backgroundColor: colors.slateFill,
    borderBottomLeftRadius: 24,
    borderBottomRightRadius: 24,
  },
}));
