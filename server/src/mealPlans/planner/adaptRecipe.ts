import { type DietaryNeed, type DietTag, meetsDietaryNeeds } from '@hoopfed/core';
import { uniq, upperFirst } from 'es-toolkit';

import { type IngredientKey, type RecipeDefinition, SUBSTITUTES } from '../../../data/recipes';
import { getIngredient, type IngredientAmount } from './ingredients';

type AdaptableRecipe = Pick<RecipeDefinition, 'title' | 'ingredients' | 'optional'> & { steps?: string[] };

export interface AdaptedRecipe {
  title: string;
  amounts: IngredientAmount[];
  steps: string[];
  substitutions: string[];
  dietTags: DietTag[];
}

const PLACEHOLDER_PATTERN = /\{(\w+)\}/g;

function getStepName(key: IngredientKey): string {
  const { name, stepName = name } = getIngredient(key);
  return stepName;
}

/** Replaces or omits the ingredients that violate `needs`. Returns null when the recipe cannot meet them. */
export function adaptRecipe(recipe: AdaptableRecipe, needs: readonly DietaryNeed[]): AdaptedRecipe | null {
  const entries = Object.entries(recipe.ingredients) as [IngredientKey, number][];
  // Each ingredient is checked together with the recipe's meat, so a kosher recipe loses its dairy, not its meat.
  const meatTags = entries.flatMap(([key]) => getIngredient(key).dietTags).filter((tag) => tag === 'meat');
  const isAllowed = (key: IngredientKey): boolean =>
    meetsDietaryNeeds([...meatTags, ...getIngredient(key).dietTags], needs);

  const amounts: IngredientAmount[] = [];
  const replacements = new Map<IngredientKey, IngredientKey>();
  const omittedKeys: IngredientKey[] = [];
  for (const [key, qty] of entries) {
    const substituteKey = SUBSTITUTES[key];
    if (isAllowed(key)) {
      amounts.push({ key, qty });
    } else if (substituteKey && isAllowed(substituteKey)) {
      amounts.push({ key: substituteKey, qty });
      replacements.set(key, substituteKey);
    } else if (recipe.optional?.includes(key)) {
      omittedKeys.push(key);
    } else {
      return null;
    }
  }

  const fillPlaceholders = (template: string): string =>
    template.replace(PLACEHOLDER_PATTERN, (_, key: IngredientKey) => getStepName(replacements.get(key) ?? key));
  return {
    title: upperFirst(fillPlaceholders(recipe.title)),
    amounts,
    steps: (recipe.steps ?? [])
      .filter((step) => !omittedKeys.some((key) => step.includes(`{${key}}`)))
      .map(fillPlaceholders),
    substitutions: [...replacements.values()].map((key) => `Made with ${getStepName(key)} to fit your dietary needs.`),
    dietTags: uniq(amounts.flatMap(({ key }) => getIngredient(key).dietTags)),
  };
}
