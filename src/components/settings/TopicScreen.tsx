import type { ReactElement } from 'react';

import { HeroCard, Screen, Text } from '@/components/ui';

import { type Topic, TopicList } from './TopicList';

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
