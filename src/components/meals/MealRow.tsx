import { formatMealCarbs, formatMealTitle, getScoreBand, type Meal } from '@hoopfed/core';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Badge, RowCard, Text } from '@/components/ui';
import { formatTime } from '@/format';

import { MealThumbnail } from './MealThumbnail';
import { useMealRejection } from './useMealRejection';

const STATUS_MARKS = {
  scored: null,
  pending: { badge: 'Pending', tone: 'muted', detail: 'Score on its way' },
  failed: { badge: 'Not read', tone: 'fair', detail: 'Retake or add items' },
  rejected: { badge: 'Not saved', tone: 'error', detail: 'Tap to review' },
} as const;

/** A row card that opens the meal. */
export function MealRow({ meal }: { meal: Meal }): ReactElement {
  const mark = STATUS_MARKS[useMealRejection(meal.id) ? 'rejected' : meal.status];
  const fuelScore = meal.fuelScore ?? 0;
  const title = formatMealTitle(meal);
  const subtitle = `${formatTime(meal.takenAt, meal.timeZone)} · ${mark?.detail ?? formatMealCarbs(meal)}`;
  return (
    <RowCard
      title={title}
      subtitle={subtitle}
      label={`${title}, ${subtitle}, ${mark?.badge ?? `scored ${fuelScore}`}`}
      leading={<MealThumbnail meal={meal} />}
      trailing={
        mark ? (
          <Badge text={mark.badge} tone={mark.tone} />
        ) : (
          <Text variant="title" color={getScoreBand(fuelScore).tone}>
            {fuelScore}
          </Text>
        )
      }
      onPress={() => router.navigate(`/meals/${meal.id}`)}
    />
  );
}
