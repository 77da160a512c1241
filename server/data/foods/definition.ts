import type { DietTag, FoodCategory } from '@hoopfed/core';

interface BaseFoodDefinition {
  /** Stored in meals, recipes and the plate reader's labels, so it must never change. */
  id: string;
  name: string;
  aliases?: string[];
  /** Grams per household measure, keyed by the singular unit. The first entry is the default measure. */
  portions: Record<string, number>;
  usualGrams: number;
}

/** A food whose nutrients are those of one USDA SR28 row. */
interface Sr28FoodDefinition extends BaseFoodDefinition {
  ndbNumber: string;
  dietTags: DietTag[];
}

/** A food whose nutrients and diet tags are computed from other everyday foods. */
export interface ComposedFoodDefinition extends BaseFoodDefinition {
  /** Grams keyed by food id. */
  ingredients: Record<string, number>;
  /** Weight after cooking, where it differs from the sum of `ingredients`. */
  cookedGrams?: number;
  /** Tags that the dish commonly has and that no entry of `ingredients` carries. */
  extraDietTags?: DietTag[];
}

export type FoodDefinition = Sr28FoodDefinition | ComposedFoodDefinition;

export interface FoodGroup {
  category: FoodCategory;
  definitions: FoodDefinition[];
}
