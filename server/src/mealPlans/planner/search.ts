import { minBy, sortBy } from 'es-toolkit';

import type { Random } from '../../random';
import type { Dish, Serving, SideOption } from './catalog';
import { allocateMealKcal } from './dayPenalty';
import type { MealGroup } from './mealGroups';
import { canServeSide, isMealValid, listMealsWithDish } from './mealRules';
import { buildPlate, type WeekMeal } from './plate';
import { type PlateChange, type WeekGoals, WeekState } from './weekState';

export interface SearchSpace {
  goals: WeekGoals;
  groups: MealGroup[];
  sides: SideOption[];
  dishBiases: ReadonlyMap<Dish, number>;
  random: Random;
}

/** Each range is interpolated geometrically from its first value to its second. */
interface AnnealingSchedule {
  iterationCount: number;
  temperature: [number, number];
  violationWeight: [number, number];
}

interface MealChoices {
  meal: WeekMeal;
  groupMeals: WeekMeal[];
  candidates: Dish[];
}

const REPAIR_SCHEDULE: AnnealingSchedule = {
  iterationCount: 1200,
  temperature: [2, 0.2],
  violationWeight: [600, 6000],
};
const MAX_REPAIR_ROUNDS = 8;
const MOVE_PROBABILITIES = { dish: 0.55, scale: 0.15 };
const SIDE_REMOVAL_PROBABILITY = 0.2;

/** A higher `costWeight` steepens the penalty, so the temperature and the violation weight scale with it. */
function buildMainSchedule(costWeight: number): AnnealingSchedule {
  const scale = Math.sqrt(1 + costWeight);
  return {
    iterationCount: 10_000,
    temperature: [2.1 * scale, 0.15 * scale],
    violationWeight: [9 * scale, 260 * scale],
  };
}

function findClosestServing({ servings }: Dish, kcal: number): Serving {
  return minBy(servings, (serving) => Math.abs(serving.nutrients.kcal - kcal)) ?? servings[0];
}

/** Gives every group a random dish that violates no constraint, starting with the most constrained groups. */
export function buildInitialMeals({ goals, groups, random }: SearchSpace): WeekMeal[] {
  const weekTimes = groups.flatMap((group) => group.times);
  const meals: WeekMeal[] = [];
  const countPreGameMeals = (group: MealGroup): number =>
    group.times.filter((time) => time.minutesUntilGame !== null).length;

  for (const { times, candidates } of sortBy(groups, [
    (group) => -countPreGameMeals(group),
    (group) => -group.times.length,
  ])) {
    const [firstTime] = times;
    const dayTimes = weekTimes.filter((time) => time.day === firstTime.day);
    const kcal = allocateMealKcal(dayTimes, goals.days[firstTime.day].targets.kcal)[dayTimes.indexOf(firstTime)];
    const options = candidates.flatMap((dish) =>
      dish.servings.map((serving) => ({
        dish,
        serving,
        rank: Math.abs(serving.nutrients.kcal / kcal - 1) + random.nextFraction(),
      })),
    );
    const buildMeals = ({ dish, serving }: (typeof options)[number]): WeekMeal[] =>
      times.map((time) => ({ time, plate: buildPlate(dish, serving, []), status: 'planned' }));
    const validOption = options
      .sort((a, b) => a.rank - b.rank)
      .find((option) => {
        const groupMeals = buildMeals(option);
        return groupMeals.every((meal) => isMealValid(meal, [...meals, ...groupMeals], goals.dietary));
      });
    if (!validOption) throw new Error(`No valid dish for meal "${firstTime.id}" with dietary=[${goals.dietary}].`);
    meals.push(...buildMeals(validOption));
  }
  return sortBy(meals, [(meal) => meal.time.day, (meal) => meal.time.minuteOfDay]);
}

function proposeDishChange({ meal, groupMeals, candidates }: MealChoices, random: Random): PlateChange[] {
  const dish = random.pickItem(candidates);
  const serving = findClosestServing(dish, meal.plate.serving.nutrients.kcal);
  return groupMeals.map((groupMeal) => {
    const sides = groupMeal.plate.sides.filter((side) => canServeSide(side, dish, groupMeal.time));
    return { meal: groupMeal, plate: buildPlate(dish, serving, sides) };
  });
}

function proposeScaleChange(meal: WeekMeal, weekMeals: WeekMeal[], random: Random): PlateChange[] {
  const { dish } = meal.plate;
  const serving: Serving | undefined =
    dish.servings[dish.servings.indexOf(meal.plate.serving) + random.pickItem([-1, 1])];
  if (!serving) return [];
  const affectedMeals = dish.definition.makeAhead ? listMealsWithDish(weekMeals, dish) : [meal];
  return affectedMeals.map((affected) => ({ meal: affected, plate: buildPlate(dish, serving, affected.plate.sides) }));
}

function proposeSideChange(meal: WeekMeal, { sides, random }: SearchSpace): PlateChange[] {
  const { dish, serving } = meal.plate;
  const side = random.pickItem(sides);
  const otherSides = meal.plate.sides.filter((other) => other.definition.category !== side.definition.category);
  if (random.nextFraction() < SIDE_REMOVAL_PROBABILITY) return [{ meal, plate: buildPlate(dish, serving, otherSides) }];
  return canServeSide(side, dish, meal.time) ? [{ meal, plate: buildPlate(dish, serving, [...otherSides, side]) }] : [];
}

function proposeChanges(choices: MealChoices, state: WeekState, space: SearchSpace): PlateChange[] {
  const draw = space.random.nextFraction();
  if (draw < MOVE_PROBABILITIES.dish) return proposeDishChange(choices, space.random);
  if (draw < MOVE_PROBABILITIES.dish + MOVE_PROBABILITIES.scale)
    return proposeScaleChange(choices.meal, state.meals, space.random);
  return proposeSideChange(choices.meal, space);
}

function interpolateGeometrically([start, end]: [number, number], progress: number): number {
  return start * (end / start) ** progress;
}

function annealMeals(
  state: WeekState,
  mealChoices: MealChoices[],
  space: SearchSpace,
  schedule: AnnealingSchedule,
): void {
  for (let iteration = 0; iteration < schedule.iterationCount; iteration++) {
    const changes = proposeChanges(space.random.pickItem(mealChoices), state, space);
    if (changes.length === 0) continue;
    const progress = iteration / schedule.iterationCount;
    const violationWeight = interpolateGeometrically(schedule.violationWeight, progress);
    const temperature = interpolateGeometrically(schedule.temperature, progress);
    // The Metropolis criterion, expressed as the highest penalty to accept.
    const maxPenalty = state.getPenalty(violationWeight) - temperature * Math.log(1 - space.random.nextFraction());
    state.tryChanges(changes, () => state.getPenalty(violationWeight) <= maxPenalty);
  }
}

/** Improves `initialMeals` by simulated annealing, then repairs any day that is outside its nutrition bounds. */
export function optimizeMeals(initialMeals: WeekMeal[], space: SearchSpace, costWeight: number): WeekMeal[] {
  const state = new WeekState(initialMeals, space.goals, { costWeight, dishBiases: space.dishBiases });
  const mealChoices = space.groups.flatMap(({ times, candidates }) => {
    const groupMeals = state.meals.filter((meal) => times.includes(meal.time));
    return groupMeals.map((meal) => ({ meal, groupMeals, candidates }));
  });

  annealMeals(state, mealChoices, space, buildMainSchedule(costWeight));
  for (let round = 0; round < MAX_REPAIR_ROUNDS; round++) {
    const repairChoices = mealChoices.filter(({ meal }) => state.getDayViolation(meal.time.day) > 0);
    if (repairChoices.length === 0) break;
    annealMeals(state, repairChoices, space, REPAIR_SCHEDULE);
  }
  return state.meals;
}
