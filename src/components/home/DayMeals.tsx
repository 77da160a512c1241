import { type LocalDate, XP_POINTS } from '@hoopfed/core';
import { orderBy } from 'es-toolkit';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { MealRow } from '@/components/meals/MealRow';
import { useScansLeft } from '@/components/meals/useScansLeft';
import { Button, GroupLabel, IconTile, ListGroup, ListRow, RowCard, Text } from '@/components/ui';
import { formatCount } from '@/format';
import { usePlayerState, useRecordsBetween } from '@/store/hooks';

/** The meals of one day, newest first, including pending and failed ones. */
export function DayMeals({ date, isToday }: { date: LocalDate; isToday: boolean }): ReactElement {
  const meals = orderBy(useRecordsBetween('meals', date, date), ['takenAt'], ['desc']);
  const hasMeals = meals.length > 0;
  return (
    <>
      <GroupLabel text={isToday ? 'Today’s meals' : 'Meals'} trailing={isToday && <FreeScanCount />} />
      {meals.map((meal) => (
        <MealRow key={meal.id} meal={meal} />
      ))}
      {isToday && hasMeals && (
        <Button
          title="Type in a meal"
          variant="text"
          icon="pencil-plus-outline"
          onPress={() => router.navigate('/meals/new')}
        />
      )}
      {isToday && !hasMeals && <FirstMealPrompt />}
      {!isToday && !hasMeals && (
        <RowCard
          title="No meals logged"
          subtitle="Forgot one? Log it now, then set its time eaten."
          leading={<IconTile name="silverware-fork-knife" tone="muted" />}
        />
      )}
    </>
  );
}

function FreeScanCount(): ReactElement | null {
  const scansLeft = useScansLeft();
  if (scansLeft === null) return null;
  return (
    <Text variant="caption" color="muted">
      {scansLeft === 0 ? 'Scans reset at midnight' : `${formatCount(scansLeft, 'free scan')} left`}
    </Text>
  );
}

function FirstMealPrompt(): ReactElement {
  const isNewPlayer = usePlayerState((state) => state.view.profile?.xp === 0);
  return (
    <ListGroup>
      <ListRow
        title={isNewPlayer ? 'Snap your first plate' : 'Snap your next plate'}
        subtitle={`Get a score, a tip and +${XP_POINTS.meal} XP`}
        leading={<IconTile name="camera" />}
        onPress={() => router.navigate('/scan')}
      />
      <ListRow
        title="Type in a meal"
        subtitle="Already ate? Add it by name"
        leading={<IconTile name="pencil-plus-outline" tone="muted" />}
        onPress={() => router.navigate('/meals/new')}
      />
    </ListGroup>
  );
}
