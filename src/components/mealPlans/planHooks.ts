import { getWeekStart, type LocalDate, type MealPlan, type PlannedMeal, type ShoppingItem } from '@hoopfed/core';

import { useToday } from '@/hooks/useClock';
import { selectLoggedMealId } from '@/store/actions/mealPlans';
import { usePlayerState, useProfile, useRecordsBetween } from '@/store/hooks';

/** Whether the player can build or change the plan that starts on `weekStart`. Reading is always allowed. */
export function useCanEditWeek(weekStart: LocalDate): boolean {
  const { isPro } = useProfile();
  const currentWeekStart = getWeekStart(useToday());
  return isPro && weekStart >= currentWeekStart;
}

/** The result is unordered. */
export function useShoppingItems({ weekStart }: MealPlan): ShoppingItem[] {
  return useRecordsBetween('shoppingItems', weekStart, weekStart);
}

/** Returns a function that gives the id of the meal logged from a planned meal, or null if there is none. */
export function useLoggedMealLookup(plan: MealPlan): (meal: PlannedMeal) => string | null {
  const meals = usePlayerState((state) => state.view.records.meals);
  const scanCharges = usePlayerState((state) => state.view.records.scanCharges);
  return (meal) => {
    const id = selectLoggedMealId({ meals, scanCharges }, plan.id, meal);
    return meals.has(id) ? id : null;
  };
}
