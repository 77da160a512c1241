import type { ReactElement } from 'react';

import { HeroCard, Screen, Text, type Topic, TopicList } from '@/components/ui';

interface TopicScreenProps {
  title: string;
  heading: string;
  summary: string;
  topics: Topic[];
}

export function TopicScreen({ title, heading, summary, topics }: TopicScreenProps): ReactElement {
  return (
    <Screen title={title}>
      <HeroCard>
        <Text role="heading" aria-level={2} variant="title">
          {heading}
        </Text>
        <Text color="muted">{summary}</Text>
      </HeroCard>
      <TopicList topics={topics} />
    </Screen>
  );
}
