import {
  DAYS_PER_WEEK,
  getLocalTime,
  getPlannedMealDate,
  getShoppingDay,
  listUpcomingMeals,
  type LocalDate,
  type MealPlan,
  type PlannedMeal,
  type ShoppingItem,
} from '@hoopfed/core';
import { clamp } from 'es-toolkit';

import { useCanEditWeek } from '@/components/plans/useCanEditWeek';
import { useNow, useToday } from '@/hooks/useClock';
import { useServices } from '@/services/services';
import { selectLoggedMealId } from '@/store/actions/mealPlans';
import { usePlayerState, useProfile, useRecordsBetween } from '@/store/hooks';

/** Meals before the plan's `shoppingDay` come from a previous build and are read-only. */
export function useCanEditDay({ weekStart, shoppingDay }: MealPlan, dayIndex: number): boolean {
  return useCanEditWeek(weekStart) && dayIndex >= shoppingDay;
}

/** Returns the index of the first day that a plan built now would cover. */
export function useFirstPlannableDay(weekStart: LocalDate): number {
  return clamp(getShoppingDay(weekStart, useNow(), useProfile().timeZone), 0, DAYS_PER_WEEK - 1);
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

/** Returns the first meal that is still due. A main meal is not due once any meal is logged in its slot. */
export function useNextPlannedMeal(plan: MealPlan): PlannedMeal | undefined {
  const today = useToday();
  const time = getLocalTime(useNow(), useServices().clock.getTimeZone());
  const findLoggedMealId = useLoggedMealLookup(plan);
  const loggedSlots = useRecordsBetween('meals', today, today).map((meal) => meal.slot);
  const isSlotLogged = (meal: PlannedMeal): boolean =>
    meal.slot !== 'snack' && getPlannedMealDate(plan, meal) === today && loggedSlots.includes(meal.slot);
  return listUpcomingMeals(plan, today, time).find((meal) => findLoggedMealId(meal) === null && !isSlotLogged(meal));
}
