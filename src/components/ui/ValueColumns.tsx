import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from './Card';
import { Text } from './Text';

/** A card of large numbers, each above its label. */
export function ValueColumns({ columns }: { columns: { label: string; value: string }[] }): ReactElement {
  return (
    <Card style={styles.card}>
      {columns.map(({ label, value }) => (
        <View key={label} accessible role="group" aria-label={`${label} ${value}`} style={styles.column}>
          <Text variant="title">{value}</Text>
          <Text variant="label" color="muted" align="center">
            {label}
          </Text>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap' },
  column: { flexGrow: 1, minWidth: 56, alignItems: 'center' },
});
