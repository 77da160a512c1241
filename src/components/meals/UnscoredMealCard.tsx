import { type Meal, UNREADABLE_PLATE_MESSAGE } from '@hoopfed/core';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Badge, Button, HeroCard, Row, Text } from '@/components/ui';
import { useToday } from '@/hooks/useClock';
import { navigateBack } from '@/navigation';
import { usePlayerState, useRecord } from '@/store/hooks';

import { useScansLeft } from './useScansLeft';

interface UnscoredMealCardProps {
  meal: Meal;
  /** Whether the server refused the photo, in which case no reading will follow. */
  isRejected: boolean;
  onRetake(): void;
  onAddItems(): void;
}

/** Explains why a meal has no score yet, and offers the ways to get one. */
export function UnscoredMealCard({ meal, isRejected, onRetake, onAddItems }: UnscoredMealCardProps): ReactElement {
  const isOffline = usePlayerState((state) => state.isOffline);
  const today = useToday();
  const scansLeft = useScansLeft();
  const hasScanCharge = useRecord('scanCharges', meal.id) !== undefined;
  const isOverLimit = meal.localDate === today && scansLeft === 0 && !hasScanCharge;
  const addItemsButton = isOverLimit ? (
    <Button title="Go Pro to add items" variant="secondary" onPress={() => router.navigate('/paywall')} />
  ) : (
    <Button title="Add items manually" icon="pencil-outline" variant="secondary" onPress={onAddItems} />
  );

  if (isRejected) return addItemsButton;
  if (meal.status === 'failed') {
    return (
      <HeroCard stripeColor="fair">
        <Text role="heading" aria-level={2} variant="heading">
          {UNREADABLE_PLATE_MESSAGE}
        </Text>
        <Text color="muted">
          Get the whole plate in the frame, in good light.{scansLeft !== null && ' This one didn’t use a scan.'}
        </Text>
        <Button title="Retake photo" icon="camera-retake-outline" onPress={onRetake} />
        {addItemsButton}
      </HeroCard>
    );
  }
  return (
    <HeroCard stripeColor="outline">
      <Row isSpread>
        <Text role="heading" aria-level={2} variant="title">
          Photo saved
        </Text>
        <Badge text="Pending" tone="muted" />
      </Row>
      <Text color="muted">
        {isOffline
          ? 'You’re offline. This meal gets its score as soon as you reconnect.'
          : 'Scoring is taking longer than usual. You can leave this screen, and we’ll keep trying.'}
      </Text>
      <Button title="Done" onPress={navigateBack} />
      {addItemsButton}
    </HeroCard>
  );
}
