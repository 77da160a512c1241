import { formatMealCarbs, formatMealTitle, getScoreBand, type Meal } from '@hoopfed/core';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { Badge, Icon, RowCard, Text } from '@/components/ui';
import { formatTime } from '@/format';

import { MealThumbnail } from './MealThumbnail';
import { useMealRejection } from './useMealRejection';

/** Above this font scale a badge leaves no room for the title, and an icon replaces it. */
const MAX_BADGE_FONT_SCALE = 1.3;

const STATUS_MARKS = {
  scored: null,
  pending: { badge: 'Pending', icon: 'clock-outline', tone: 'muted', detail: 'Score on its way' },
  failed: { badge: 'Not read', icon: 'help-circle-outline', tone: 'fair', detail: 'Retake or add items' },
  rejected: { badge: 'Not saved', icon: 'sync-alert', tone: 'error', detail: 'Tap to review' },
} as const;

/** A row card that opens the meal. */
export function MealRow({ meal }: { meal: Meal }): ReactElement {
  const { fontScale } = useWindowDimensions();
  const mark = STATUS_MARKS[useMealRejection(meal.id) ? 'rejected' : meal.status];
  const fuelScore = meal.fuelScore ?? 0;
  const title = formatMealTitle(meal);
  const subtitle = `${formatTime(meal.takenAt, meal.timeZone)} · ${mark?.detail ?? formatMealCarbs(meal)}`;

  function renderStatus(): ReactElement {
    if (mark && fontScale > MAX_BADGE_FONT_SCALE) return <Icon name={mark.icon} color={mark.tone} />;
    if (mark) return <Badge text={mark.badge} tone={mark.tone} />;
    return (
      <Text variant="title" color={getScoreBand(fuelScore).tone}>
        {fuelScore}
      </Text>
    );
  }

  return (
    <RowCard
      title={title}
      subtitle={subtitle}
      label={`${title}, ${subtitle}, ${mark?.badge ?? `scored ${fuelScore}`}`}
      leading={<MealThumbnail meal={meal} />}
      trailing={renderStatus()}
      onPress={() => router.navigate(`/meals/${meal.id}`)}
    />
  );
}
