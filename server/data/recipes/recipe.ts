import type { DishKind, MealSlot } from '@hoopfed/core';

import type { IngredientKey } from './ingredients';

/** Each quantity is in the unit of that ingredient's measure. Salt, pepper and water are not listed. */
type IngredientQuantities = Partial<Record<IngredientKey, number>>;

/**
 * How a dish can be made ahead. `reheat` dishes chill and freeze, `cold` dishes only chill, and
 * `overnight` dishes are cold dishes that must be made at least one night before.
 */
type MakeAhead = 'reheat' | 'cold' | 'overnight';

export interface RecipeDefinition {
  id: string;
  /** `title` and `steps` refer to a replaceable or optional ingredient as `{key}`. */
  title: string;
  kind: DishKind;
  slots: MealSlot[];
  minutes: number;
  servings: number;
  makeAhead?: MakeAhead;
  /** Extra space-separated terms that a liked food can match, such as the cuisine. */
  keywords?: string;
  ingredients: IngredientQuantities;
  /** Omitted, with every step that refers to them, when they violate a dietary need. */
  optional?: IngredientKey[];
  steps: string[];
}

export interface SideDefinition {
  id: string;
  title: string;
  category: 'food' | 'drink';
  /** The dish kinds that the side is served with. */
  pairsWith: DishKind[];
  slots: MealSlot[];
  ingredients: IngredientQuantities;
}
