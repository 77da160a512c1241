import { addLocalDays, type Meal } from '@hoopfed/core';
import { useMemo } from 'react';

import { useToday } from '@/hooks/useClock';
import { useRecordsBetween } from '@/store/hooks';

import { listRecentMeals } from './recents';

const RECENT_DAY_COUNT = 30;

/** Returns the distinct meals of the last 30 days, newest first, without the meal that is being edited. */
export function useRecentMeals(editedMealId: string): Meal[] {
  const today = useToday();
  const meals = useRecordsBetween('meals', addLocalDays(today, -RECENT_DAY_COUNT), today);
  return useMemo(() => listRecentMeals(meals.filter((meal) => meal.id !== editedMealId)), [meals, editedMealId]);
}
