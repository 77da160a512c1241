import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Badge, Button, Divider, HeroCard, Row, Text } from '@/components/ui';

import { type Benefit, BenefitList } from './BenefitList';

interface ProPreviewProps {
  title: string;
  message: string;
  benefits: Benefit[];
  /** A sample of the feature, which must label itself as one. */
  children?: ReactNode;
}

/** The body of a Pro tab for a free player. */
export function ProPreview({ title, message, benefits, children }: ProPreviewProps): ReactElement {
  return (
    <>
      <HeroCard>
        <Row>
          <Text role="heading" aria-level={2} variant="title" style={styles.title}>
            {title}
          </Text>
          <Badge text="Pro" />
        </Row>
        <Text color="muted">{message}</Text>
        <Divider />
        <BenefitList benefits={benefits} />
        <Button title="See Pro plans" onPress={() => router.push('/paywall')} />
      </HeroCard>
      {children}
    </>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1 },
});
