import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { SPACING } from '@/theme';

interface RowProps extends ViewProps {
  gap?: number;
  /** Pushes the first and last child to opposite ends, and wraps when they do not fit. */
  isSpread?: boolean;
}

export function Row({ gap = SPACING.gap, isSpread, style, ...props }: RowProps): ReactElement {
  return <View {...props} style={[styles.row, { columnGap: gap }, isSpread && styles.spread, style]} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  spread: { justifyContent: 'space-between', flexWrap: 'wrap' },
});
