import type { ReactElement } from 'react';
import { FlatList, type FlatListProps, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '@/theme';

import { useRefreshControl } from './useRefreshControl';

interface RefreshableListProps<Item> extends Omit<FlatListProps<Item>, 'onRefresh'> {
  onRefresh(): Promise<unknown>;
}

/** A virtualized list with the padding and pull to refresh of a `Screen`, for one that is not scrollable itself. */
export function RefreshableList<Item>({ onRefresh, ...listProps }: RefreshableListProps<Item>): ReactElement {
  const insets = useSafeAreaInsets();
  const refreshControl = useRefreshControl(onRefresh);
  return (
    <FlatList
      {...listProps}
      ItemSeparatorComponent={RowSeparator}
      ListHeaderComponentStyle={styles.header}
      contentContainerStyle={[styles.content, { paddingBottom: SPACING.inset + insets.bottom }]}
      refreshControl={refreshControl}
    />
  );
}

function RowSeparator(): ReactElement {
  return <View style={styles.separator} />;
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, padding: SPACING.gutter },
  header: { gap: SPACING.gap, marginBottom: SPACING.gap },
  separator: { height: SPACING.gap },
});
