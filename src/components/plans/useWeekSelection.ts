import { addLocalDays, DAYS_PER_WEEK, getWeekStart, type LocalDate } from '@hoopfed/core';
import { useState } from 'react';

interface WeekSelection<Plan> {
  weekStart: LocalDate;
  setWeekStart(weekStart: LocalDate): void;
  /** The plan of the selected week. */
  plan: Plan | undefined;
  /** The earlier of the oldest plan's week and the current week. */
  firstWeekStart: LocalDate;
  /** The week after the current one, which is the last that can be planned. */
  nextWeekStart: LocalDate;
  hasNextWeekPlan: boolean;
}

/** The week that a plan tab shows. It starts as the week of `today`. */
export function useWeekSelection<Plan extends { weekStart: LocalDate }>(
  plans: Plan[],
  today: LocalDate,
): WeekSelection<Plan> {
  const currentWeekStart = getWeekStart(today);
  const nextWeekStart = addLocalDays(currentWeekStart, DAYS_PER_WEEK);
  const [weekStart, setWeekStart] = useState(currentWeekStart);
  const plannedWeekStarts = plans.map((plan) => plan.weekStart);
  const [firstWeekStart] = [currentWeekStart, ...plannedWeekStarts].sort();
  return {
    weekStart,
    setWeekStart,
    plan: plans.find((plan) => plan.weekStart === weekStart),
    firstWeekStart,
    nextWeekStart,
    hasNextWeekPlan: plannedWeekStarts.includes(nextWeekStart),
  };
}
