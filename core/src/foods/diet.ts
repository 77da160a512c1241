import { z } from 'zod';

export const DIETARY_NEEDS = [
  'vegetarian',
  'vegan',
  'halal',
  'kosher',
  'gluten_free',
  'dairy_free',
  'nut_allergy',
] as const;
export const dietaryNeedSchema = z.enum(DIETARY_NEEDS);
export type DietaryNeed = z.infer<typeof dietaryNeedSchema>;

export const DIETARY_NEED_LABELS: Record<DietaryNeed, string> = {
  vegetarian: 'Vegetarian',
  vegan: 'Vegan',
  halal: 'Halal',
  kosher: 'Kosher',
  gluten_free: 'Gluten-free',
  dairy_free: 'Dairy-free',
  nut_allergy: 'Nut allergy',
};

/**
 * What a food contains or commonly contains. `meat` covers poultry and meat stock, and pork carries
 * both `meat` and `pork`. `shellfish` covers all seafood without fins and scales. `nuts` covers peanuts.
 */
export const DIET_TAGS = [
  'meat',
  'pork',
  'fish',
  'shellfish',
  'gelatin',
  'animal_rennet',
  'dairy',
  'egg',
  'honey',
  'gluten',
  'nuts',
  'alcohol',
] as const;
export const dietTagSchema = z.enum(DIET_TAGS);
export type DietTag = z.infer<typeof dietTagSchema>;

const NON_VEGETARIAN_TAGS: DietTag[] = ['meat', 'pork', 'fish', 'shellfish', 'gelatin', 'animal_rennet'];

const FORBIDDEN_TAGS: Record<DietaryNeed, DietTag[]> = {
  vegetarian: NON_VEGETARIAN_TAGS,
  vegan: [...NON_VEGETARIAN_TAGS, 'dairy', 'egg', 'honey'],
  halal: ['pork', 'alcohol', 'gelatin', 'animal_rennet'],
  kosher: ['pork', 'shellfish', 'gelatin', 'animal_rennet'],
  gluten_free: ['gluten'],
  dairy_free: ['dairy'],
  nut_allergy: ['nuts'],
};

function hasNonKosherCombination(tags: readonly DietTag[]): boolean {
  return tags.includes('meat') && (tags.includes('dairy') || tags.includes('fish'));
}

/** `tags` is the union of the tags of everything eaten together. */
export function findViolatedNeeds(tags: readonly DietTag[], needs: readonly DietaryNeed[]): DietaryNeed[] {
  return needs.filter(
    (need) =>
      FORBIDDEN_TAGS[need].some((tag) => tags.includes(tag)) || (need === 'kosher' && hasNonKosherCombination(tags)),
  );
}

export function meetsDietaryNeeds(tags: readonly DietTag[], needs: readonly DietaryNeed[]): boolean {
  return findViolatedNeeds(tags, needs).length === 0;
}
