import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName, Text } from '@/components/ui';
import { SPACING } from '@/theme';

export interface Benefit {
  icon: IconName;
  text: string;
}

export function BenefitList({ benefits }: { benefits: Benefit[] }): ReactElement {
  return (
    <View role="list" style={styles.list}>
      {benefits.map(({ icon, text }) => (
        <View key={text} role="listitem" style={styles.item}>
          <Icon name={icon} color="brandFill" size={20} />
          <Text style={styles.text}>{text}</Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.gap },
  item: { flexDirection: 'row', gap: 10 },
  text: { flex: 1 },
});
