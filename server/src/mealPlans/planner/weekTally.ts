import type { CookEffort } from '@hoopfed/core';
import { memoize } from 'es-toolkit';

import type { IngredientKey } from '../../../data/recipes';
import type { Dish, Serving } from './catalog';
import { countPacks, getIngredient, isPantryStaple } from './ingredients';
import { QUICK_RECIPE_MINUTES } from './mealRules';
import type { Plate } from './plate';

type PenaltyFunction = (total: number) => number;

/** A weekly total, such as grams of rice or meals of one dish, and its current penalty. */
interface Counter {
  total: number;
  penalty: number;
  getPenalty: PenaltyFunction;
}

interface Contribution {
  counter: Counter;
  amount: number;
}

export interface TallyWeights {
  /** Penalty points per US dollar. */
  costWeight: number;
  /** Extra penalty points per meal of a dish. */
  dishBiases?: ReadonlyMap<Dish, number>;
}

const WEIGHTS = {
  listItem: 1.5,
  pantryItem: 1.1,
  unusedPack: 3.5,
  overWeeklyLimit: 25,
  repeatedMain: 3,
  repeatedOther: 0.8,
  repeatedKind: 0.3,
  like: 7,
  meatOrFish: 2,
};
const SLOW_RECIPE_BONUS: Record<CookEffort, { minMinutes: number; points: number }> = {
  minimal: { minMinutes: Infinity, points: 0 },
  some: { minMinutes: QUICK_RECIPE_MINUTES + 1, points: 1.5 },
  loves_cooking: { minMinutes: 30, points: 3 },
};
/** Using less than this fraction of a pack is penalized in proportion to the pack's price. */
const MIN_PACK_USE_RATIO = 0.4;
/** Blending prorated cost into whole-pack cost gives the search a gradient between pack boundaries. */
const PRORATED_COST_RATIO = 0.35;
/** Soft weekly limits, in each ingredient's unit. */
const WEEKLY_QTY_LIMITS: Partial<Record<IngredientKey, number>> = {
  banana: 14,
  egg: 18,
  tuna: 3,
  appleJuice: 3780,
  orangeJuice: 3000,
};

function countPairs(count: number): number {
  return (count * (count - 1)) / 2;
}

function createIngredientPenalty(key: IngredientKey, costWeight: number): PenaltyFunction {
  const ingredient = getIngredient(key);
  const { qty: packQty, priceUsd } = ingredient.pack;
  const weeklyLimit = WEEKLY_QTY_LIMITS[key] ?? Infinity;
  const isPantry = isPantryStaple(ingredient);
  return (qty) => {
    if (qty === 0) return 0;
    const usedPacks = qty / packQty;
    if (isPantry) return WEIGHTS.pantryItem + costWeight * priceUsd * Math.max(MIN_PACK_USE_RATIO, usedPacks);
    const chargedPacks = PRORATED_COST_RATIO * usedPacks + (1 - PRORATED_COST_RATIO) * countPacks(qty, packQty);
    return (
      WEIGHTS.listItem +
      costWeight * priceUsd * chargedPacks +
      WEIGHTS.unusedPack * priceUsd * Math.max(0, MIN_PACK_USE_RATIO - usedPacks) +
      WEIGHTS.overWeeklyLimit * Math.max(0, qty / weeklyLimit - 1)
    );
  };
}

function isLunchOrDinnerDish({ definition }: Dish): boolean {
  return definition.slots.includes('lunch') || definition.slots.includes('dinner');
}

function createDishPenalty(dish: Dish, cookEffort: CookEffort): PenaltyFunction {
  if (!isLunchOrDinnerDish(dish)) return (mealCount) => WEIGHTS.repeatedOther * countPairs(mealCount);
  const { minMinutes, points } = SLOW_RECIPE_BONUS[cookEffort];
  const effortBonus = dish.definition.minutes >= minMinutes ? points : 0;
  // Without this bonus, cost alone would give a player who eats meat a vegetarian week.
  const proteinBonus = dish.dietTags.some((tag) => ['meat', 'fish', 'shellfish'].includes(tag))
    ? WEIGHTS.meatOrFish
    : 0;
  return (mealCount) => WEIGHTS.repeatedMain * countPairs(mealCount) - (effortBonus + proteinBonus) * mealCount;
}

/** Incrementally tracks the penalties that span the week: cost, list length, waste, variety and liked foods. */
export class WeekTally {
  penalty = 0;
  private readonly counters = new Map<string, Counter>();

  constructor(
    private readonly cookEffort: CookEffort,
    private readonly weights: TallyWeights,
  ) {}

  addPlate(plate: Plate): void {
    this.applyDish(plate, 1);
    this.applySides(plate, 1);
  }

  replacePlate(previousPlate: Plate, nextPlate: Plate): void {
    if (previousPlate.serving !== nextPlate.serving) {
      this.applyDish(previousPlate, -1);
      this.applyDish(nextPlate, 1);
    }
    this.applySides(previousPlate, -1);
    this.applySides(nextPlate, 1);
  }

  private applyDish({ dish, serving }: Plate, sign: 1 | -1): void {
    this.applyContributions(this.listDishContributions(dish), sign);
    this.applyContributions(this.listServingContributions(serving), sign);
  }

  private applySides({ sides }: Plate, sign: 1 | -1): void {
    for (const side of sides) this.applyContributions(this.listServingContributions(side.serving), sign);
  }

  private applyContributions(contributions: Contribution[], sign: 1 | -1): void {
    for (const { counter, amount } of contributions) {
      counter.total += sign * amount;
      const penalty = counter.getPenalty(counter.total);
      this.penalty += penalty - counter.penalty;
      counter.penalty = penalty;
    }
  }

  private getCounter(name: string, getPenalty: PenaltyFunction): Counter {
    const counter = this.counters.get(name) ?? { total: 0, penalty: 0, getPenalty };
    this.counters.set(name, counter);
    return counter;
  }

  private readonly listServingContributions = memoize((serving: Serving): Contribution[] =>
    serving.amounts.map(({ key, qty }) => ({
      counter: this.getCounter(`ingredient:${key}`, createIngredientPenalty(key, this.weights.costWeight)),
      amount: qty,
    })),
  );

  private readonly listDishContributions = memoize((dish: Dish): Contribution[] => {
    const { id, kind, slots } = dish.definition;
    const bias = this.weights.dishBiases?.get(dish) ?? 0;
    const counters = [
      this.getCounter(`bias:${id}`, (mealCount) => bias * mealCount),
      this.getCounter(`dish:${id}`, createDishPenalty(dish, this.cookEffort)),
      this.getCounter(`kind:${slots[0]}:${kind}`, (mealCount) => WEIGHTS.repeatedKind * countPairs(mealCount)),
      // The square root spreads the meals across all liked foods.
      ...dish.matchedLikes.map((like) =>
        this.getCounter(`like:${like}`, (mealCount) => -WEIGHTS.like * Math.sqrt(mealCount)),
      ),
    ];
    return counters.map((counter) => ({ counter, amount: 1 }));
  });
}
