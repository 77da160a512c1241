import { addLocalDays, createNextMealAdvice, getMealContext, type LocalDate } from '@hoopfed/core';
import { sortBy } from 'es-toolkit';
import { type ReactElement, useMemo } from 'react';

import { AdviceLine } from '@/components/ui';
import { useNow } from '@/hooks/useClock';
import { useProfile, useRecordsBetween } from '@/store/hooks';

export function NextMealAdvice({ today }: { today: LocalDate }): ReactElement {
  const now = useNow().toISOString();
  const profile = useProfile();
  const yesterday = addLocalDays(today, -1);
  const events = useRecordsBetween('scheduleEvents', yesterday, addLocalDays(today, 1));
  const meals = useRecordsBetween('meals', yesterday, today);
  const hasDrills = useRecordsBetween('drills', today, today).length > 0;

  const advice = useMemo(() => {
    const eatenMeals = meals.filter((meal) => meal.status !== 'failed');
    const lastMeal = sortBy(eatenMeals, ['takenAt']).at(-1);
    return createNextMealAdvice({
      now,
      timeZone: profile.timeZone,
      context: getMealContext({ date: today, athlete: profile, events, hasDrills }, now),
      dietaryNeeds: profile.dietaryNeeds,
      lastMealAt: lastMeal?.takenAt ?? null,
      lastMealSlot: lastMeal?.slot,
    });
  }, [now, today, profile, events, meals, hasDrills]);

  return <AdviceLine text={advice} />;
}
