import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Row, Text } from '@/components/ui';

export function SessionHeading({
  title,
  subtitle,
  badge,
}: {
  title: string;
  subtitle: string;
  badge?: ReactNode;
}): ReactElement {
  return (
    <View>
      <Row>
        <Text role="heading" aria-level={2} variant="title" style={styles.title}>
          {title}
        </Text>
        {badge}
      </Row>
      <Text variant="caption" color="muted">
        {subtitle}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1 },
});
