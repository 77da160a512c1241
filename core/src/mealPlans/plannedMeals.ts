import { addLocalDays, countDaysBetween, type LocalDate } from '../common';
import { type DietaryNeed, findViolatedNeeds } from '../foods';
import type { MealPlan, MealPlanDay, PlannedMeal } from './schema';

const MINUTES_PER_HOUR = 60;
const MINUTES_PER_DAY = 24 * MINUTES_PER_HOUR;
/** A meal remains the next one for this long after its suggested time. */
const NEXT_MEAL_GRACE_MINUTES = 90;

export function getPlannedMealDate({ weekStart }: MealPlan, { day }: PlannedMeal): LocalDate {
  return addLocalDays(weekStart, day);
}

/** Returns the entries of `needs` that `meal` violates. A team meal or a meal eaten out violates none. */
export function findMealConflicts(meal: PlannedMeal, needs: readonly DietaryNeed[]): DietaryNeed[] {
  return meal.status === 'planned' ? findViolatedNeeds(meal.dietTags, needs) : [];
}

/** Returns the meals that are still due at `time` (`HH:mm`) on `date`, in order. */
export function listUpcomingMeals(plan: MealPlan, date: LocalDate, time: string): PlannedMeal[] {
  const [hours, minutes] = time.split(':').map(Number);
  const minuteOfWeek = countDaysBetween(plan.weekStart, date) * MINUTES_PER_DAY + hours * MINUTES_PER_HOUR + minutes;
  return plan.meals.filter(
    (meal) => meal.day * MINUTES_PER_DAY + meal.minuteOfDay + NEXT_MEAL_GRACE_MINUTES >= minuteOfWeek,
  );
}

/** Omits the days that had passed before the week's first build. */
export function listDaysWithMeals({ days, meals }: MealPlan): MealPlanDay[] {
  return days.filter((_, dayIndex) => meals.some((meal) => meal.day === dayIndex));
}
