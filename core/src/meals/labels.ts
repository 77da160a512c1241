import { round, uniq } from 'es-toolkit';

import { formatPortion } from '../foods';
import { GRAMS_PER_OUNCE, type Units } from '../profile';
import { sumNutrients } from './items';
import type { Meal, MealItem } from './schema';

const MAX_TITLE_FOOD_COUNT = 3;
const WEIGHT_UNITS = ['g', 'oz'];
/** Matches a name that starts with an acronym or a proper noun. */
const CAPITALIZED_NAME_PATTERN =
  /^([A-Z]{2}|(American|Asian|Brazil|Brussels|Buffalo|Caesar|California|Canadian|Chinese|Cobb|Cuban|Danish|English|French|General|Greek|Hawaiian|Italian|Jamaican|Japanese|Korean|Mediterranean|Mexican|Mongolian|Philly|Spanish|Swiss|Thai)\b)/;

/** Returns a food's name as it is written in the middle of a sentence. */
export function formatInlineFoodName(name: string): string {
  return CAPITALIZED_NAME_PATTERN.test(name) ? name : name.charAt(0).toLowerCase() + name.slice(1);
}

/** Returns the recipe title, or text such as "White rice, chicken breast, broccoli +2". */
export function formatMealTitle({ title, items }: Pick<Meal, 'title' | 'items'>): string {
  if (title) return title;
  if (items.length === 0) return 'Meal photo';
  const names = uniq(items.map((item) => item.name));
  const [firstName, ...otherNames] = names.slice(0, MAX_TITLE_FOOD_COUNT);
  const nameList = [firstName, ...otherNames.map(formatInlineFoodName)].join(', ');
  return names.length > MAX_TITLE_FOOD_COUNT ? `${nameList} +${names.length - MAX_TITLE_FOOD_COUNT}` : nameList;
}

export function formatMealCarbs({ items }: Pick<Meal, 'items'>): string {
  return `${Math.round(sumNutrients(items).carbsG)} g carbs`;
}

export function formatFoodWeight(grams: number, units: Units): string {
  return units === 'metric' ? `${grams} g` : `${Math.max(round(grams / GRAMS_PER_OUNCE, 1), 0.1)} oz`;
}

/** Returns text such as "2 cups · 316 g". A household measure that is itself a weight is omitted. */
export function formatItemAmount({ grams, portion }: Pick<MealItem, 'grams' | 'portion'>, units: Units): string {
  const weight = formatFoodWeight(grams, units);
  return WEIGHT_UNITS.includes(portion.unit) ? weight : `${formatPortion(grams, portion)} · ${weight}`;
}
