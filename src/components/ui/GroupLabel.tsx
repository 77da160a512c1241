import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Row } from './Row';
import { Text } from './Text';

export function GroupLabel({ text, trailing }: { text: string; trailing?: ReactNode }): ReactElement {
  return (
    <Row isSpread style={styles.row}>
      <Text role="heading" aria-level={2} variant="label" color="muted" style={styles.text}>
        {text}
      </Text>
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { marginTop: 6, paddingHorizontal: 4 },
  text: { flexShrink: 1 },
});
