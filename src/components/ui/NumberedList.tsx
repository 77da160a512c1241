import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/theme';

import { Text } from './Text';

export function NumberedList({ items }: { items: string[] }): ReactElement {
  return (
    <View role="list" style={styles.list}>
      {items.map((item, index) => (
        <View key={item} accessible role="listitem" style={styles.item}>
          <Text variant="strong" color="brand" align="center" style={styles.number}>
            {index + 1}
          </Text>
          <Text style={styles.text}>{item}</Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.gap },
  item: { flexDirection: 'row', gap: SPACING.gap },
  number: { minWidth: 20 },
  text: { flex: 1 },
});
