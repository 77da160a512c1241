import { BREAKFASTS } from './breakfasts';
import { COOKED_MAINS } from './cookedMains';
import { QUICK_MAINS } from './quickMains';
import type { RecipeDefinition } from './recipe';
import { SNACKS } from './snacks';

export type { Ingredient } from './ingredient';
export * from './ingredients';
export * from './prices';
export type * from './recipe';
export * from './sides';

export const RECIPES: RecipeDefinition[] = [...BREAKFASTS, ...QUICK_MAINS, ...COOKED_MAINS, ...SNACKS];
