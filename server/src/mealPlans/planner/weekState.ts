import type { MealPlanDay, MealPlanSetup } from '@hoopfed/core';

import { allocateMealKcal, type DayMeals, type DayPenalty, getDayPenalty } from './dayPenalty';
import { isMealValid } from './mealRules';
import type { Plate, WeekMeal } from './plate';
import { type TallyWeights, WeekTally } from './weekTally';

export interface WeekGoals extends Pick<MealPlanSetup, 'cookEffort' | 'dietary'> {
  weightKg: number;
  days: Pick<MealPlanDay, 'targets'>[];
}

export interface PlateChange {
  meal: WeekMeal;
  plate: Plate;
}

/** A mutable week of meals whose penalty is updated incrementally. Lower is better. */
export class WeekState {
  readonly meals: WeekMeal[];
  private readonly days: DayMeals[];
  private readonly tally: WeekTally;
  private dayPenalties: DayPenalty[];

  /** Copies `meals`. */
  constructor(
    meals: readonly WeekMeal[],
    private readonly goals: WeekGoals,
    weights: TallyWeights,
  ) {
    this.meals = meals.map(({ time, plate, status }) => ({ time, plate, status }));
    this.days = goals.days.map(({ targets }, dayIndex) => {
      const dayMeals = this.meals.filter((meal) => meal.time.day === dayIndex);
      const dayTimes = dayMeals.map((meal) => meal.time);
      return { meals: dayMeals, targets, mealKcal: allocateMealKcal(dayTimes, targets.kcal) };
    });
    this.dayPenalties = this.days.map((day) => getDayPenalty(day, goals.weightKg));
    this.tally = new WeekTally(goals.cookEffort, weights);
    for (const meal of this.meals) this.tally.addPlate(meal.plate);
  }

  getDayViolation(dayIndex: number): number {
    return this.dayPenalties[dayIndex].violation;
  }

  getPenalty(violationWeight: number): number {
    let penalty = this.tally.penalty;
    for (const { violation, preference } of this.dayPenalties) penalty += violationWeight * violation + preference;
    return penalty;
  }

  /**
   * Applies `changes`, and keeps them if they violate no constraint and `shouldKeep` returns true.
   * `shouldKeep` observes the changed state and is not called for invalid changes.
   */
  tryChanges(changes: readonly PlateChange[], shouldKeep: () => boolean): void {
    const previousPlates = changes.map(({ meal }) => meal.plate);
    const previousDayPenalties = this.dayPenalties;
    for (const { meal, plate } of changes) meal.plate = plate;

    if (changes.every(({ meal }) => isMealValid(meal, this.meals, this.goals.dietary))) {
      this.dayPenalties = [...previousDayPenalties];
      changes.forEach(({ meal, plate }, index) => {
        this.tally.replacePlate(previousPlates[index], plate);
        this.dayPenalties[meal.time.day] = getDayPenalty(this.days[meal.time.day], this.goals.weightKg);
      });
      if (shouldKeep()) return;
      changes.forEach(({ plate }, index) => this.tally.replacePlate(plate, previousPlates[index]));
      this.dayPenalties = previousDayPenalties;
    }
    changes.forEach(({ meal }, index) => {
      meal.plate = previousPlates[index];
    });
  }
}
