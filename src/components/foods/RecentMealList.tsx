import { formatMealCarbs, formatMealTitle, type Meal } from '@hoopfed/core';
import type { ReactElement } from 'react';

import { MealThumbnail } from '@/components/meals/MealThumbnail';
import { GroupLabel, ListGroup, ListRow, Text } from '@/components/ui';
import { formatRelativeDate } from '@/format';
import { useToday } from '@/hooks/useClock';

interface RecentMealListProps {
  meals: Meal[];
  actionTitle: string;
  onSelect(meal: Meal): void;
}

export function RecentMealList({ meals, actionTitle, onSelect }: RecentMealListProps): ReactElement | null {
  const today = useToday();
  if (meals.length === 0) return null;
  return (
    <>
      <GroupLabel text="Your recent meals" />
      <ListGroup>
        {meals.map((meal) => (
          <ListRow
            key={meal.id}
            title={formatMealTitle(meal)}
            subtitle={`${formatRelativeDate(meal.localDate, today)} · ${formatMealCarbs(meal)}`}
            label={`${actionTitle}: ${formatMealTitle(meal)}`}
            leading={<MealThumbnail meal={meal} />}
            trailing={
              <Text variant="captionStrong" color="brand" maxFontSizeMultiplier={1.3}>
                {actionTitle}
              </Text>
            }
            onPress={() => onSelect(meal)}
          />
        ))}
      </ListGroup>
    </>
  );
}
