import type { Aisle, AmountUnit, DietaryNeed, DietTag, Purchase } from '@hoopfed/core';

interface Measure {
  unit: AmountUnit;
  /** Edible grams in one `unit`. For a can of beans or tuna this is the drained weight. */
  unitGrams: number;
  /** Scaled quantities are rounded to a multiple of this value. */
  increment: number;
  gramsPerCup?: number;
}

export interface Ingredient {
  name: string;
  /** Required when the unit is `piece`. */
  pluralName?: string;
  /** Replaces a `{key}` placeholder in a recipe's title or steps. Defaults to `name`. */
  stepName?: string;
  /** Defaults to `pluralName`, then `name`. */
  shopName?: string;
  foodId: string;
  dietTags: DietTag[];
  aisle: Aisle;
  measure: Measure;
  /** `qty` is in the unit of `measure`. `priceUsd` is an estimate for an average US supermarket. */
  pack: { name: Purchase['packName']; qty: number; priceUsd: number };
  /** Needs that only some brands meet. The shopping item names the label to look for. */
  labelChecks?: DietaryNeed[];
  /** Refrigerated shelf life from the day of purchase. Set for meat and fish. */
  purchasedFridgeDays?: number;
  /** Upper bound on the refrigerated shelf life of a dish that contains this ingredient. */
  cookedFridgeDays?: number;
}

export function measureByWeight(gramsPerCup?: number): Measure {
  return { unit: 'g', unitGrams: 1, increment: 5, gramsPerCup };
}

export function measureByVolume(gramsPerMl: number): Measure {
  return { unit: 'ml', unitGrams: gramsPerMl, increment: 10 };
}

export function measureBySpoon(unit: 'tsp' | 'tbsp', unitGrams: number): Measure {
  return { unit, unitGrams, increment: unit === 'tsp' ? 0.25 : 0.5 };
}
