import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { createStyleHook, SPACING } from '@/theme';

/** The slate panel below the header of the account and onboarding screens. */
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
