import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/theme';

import { type IconName, IconTile } from './Icon';
import { ListGroup } from './ListRow';
import { Row } from './Row';
import { Text } from './Text';

export interface Topic {
  icon: IconName;
  title: string;
  text: string;
}

export function TopicList({ topics }: { topics: Topic[] }): ReactElement {
  return (
    <ListGroup>
      {topics.map(({ icon, title, text }) => (
        <Row key={title} gap={SPACING.gutter} style={styles.topic}>
          <IconTile name={icon} />
          <View style={styles.text}>
            <Text role="heading" aria-level={3} variant="strong">
              {title}
            </Text>
            <Text color="muted">{text}</Text>
          </View>
        </Row>
      ))}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  topic: { alignItems: 'flex-start', padding: SPACING.gutter },
  text: { flex: 1, gap: 2 },
});
