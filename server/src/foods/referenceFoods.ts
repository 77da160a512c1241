import { type Food, type FoodCategory, type Portion, REFERENCE_FOOD_ID_PREFIX } from '@hoopfed/core';
import { uniqBy } from 'es-toolkit';
import pluralize from 'pluralize';

import { buildPortion } from './portion';
import { formatReferenceName } from './referenceName';
import type { Sr28Measure, Sr28Row } from './sr28';

/** Keyed by SR28 food group code. The other groups (soups, fast foods, entrees and so on) are dishes. */
const GROUP_CATEGORIES: Record<string, FoodCategory | undefined> = {
  '0100': 'dairy',
  '0200': 'sauce',
  '0400': 'fat',
  '0500': 'protein',
  '0700': 'protein',
  '0800': 'grain',
  '0900': 'fruit',
  '1000': 'protein',
  '1100': 'vegetable',
  '1200': 'nut_seed',
  '1300': 'protein',
  '1400': 'drink',
  '1500': 'protein',
  '1600': 'legume',
  '1700': 'protein',
  '1800': 'grain',
  '1900': 'sweet',
  '2000': 'grain',
  '2500': 'snack',
};

/** Exceptions to `GROUP_CATEGORIES`, matched against the description. The first match applies. */
const CATEGORY_OVERRIDES: { groupCode: string; pattern: RegExp; category: FoodCategory }[] = [
  { groupCode: '0100', pattern: /^eggs?\b/i, category: 'protein' },
  { groupCode: '0100', pattern: /ice cream|dessert|milk shake/i, category: 'sweet' },
  { groupCode: '0100', pattern: /^butter\b/i, category: 'fat' },
  { groupCode: '0400', pattern: /dressing/i, category: 'sauce' },
  { groupCode: '0600', pattern: /sauce|gravy|salsa|^dip/i, category: 'sauce' },
  { groupCode: '0900', pattern: /^[^,]*(?:juice|nectar)\b/i, category: 'drink' },
  { groupCode: '1100', pattern: /^[^,]*juice/i, category: 'drink' },
  { groupCode: '1100', pattern: /^(?:potato|sweet potato(?! leaves)|corn\b|yam\b)/i, category: 'starchy_vegetable' },
  { groupCode: '1400', pattern: /^alcoholic/i, category: 'alcohol' },
  { groupCode: '1400', pattern: /gatorade|powerade|sports drink/i, category: 'sports_drink' },
  { groupCode: '1400', pattern: /(?<!non-)carbonated|energy drink/i, category: 'soft_drink' },
  {
    groupCode: '1800',
    pattern: /\b(?:cookies?|cakes?|coffeecake|pies?|doughnuts?|brownies?|pastry|pastries|sweet rolls|fudge)\b/i,
    category: 'sweet',
  },
  { groupCode: '2100', pattern: /\b(?:sundae|shake|ice cream|mcflurry|cookies?)\b/i, category: 'sweet' },
];

/** USDA measures that are one person's portion, unlike "roast", "lb" or "recipe". */
const HOUSEHOLD_UNITS = new Set([
  'fl oz',
  ...[
    'bag bagel bar biscuit bottle bowl breast burger burrito cake can chip chop container cookie cracker cup doughnut',
    'drumstick ear egg fillet fruit jar leaf leg link muffin nugget order oz package packet pancake pastry patty pepper',
    'piece potato pouch rib roll sandwich scoop serving slice spear stalk steak stick strip taco tbsp thigh tortilla',
    'tsp waffle wing',
  ].flatMap((units) => units.split(' ')),
]);
const UNIT_SYNONYMS = new Map([
  ['tablespoon', 'tbsp'],
  ['teaspoon', 'tsp'],
  ['each', 'piece'],
  ['medium', 'piece'],
  ['item', 'serving'],
  ['portion', 'serving'],
  ['entree', 'serving'],
]);

const MEASURE_PATTERN = /^([\d.]+) (fl oz|[a-z]+)/;
const MAX_SERVING_GRAMS = 650;
/** Usual portions of rows that have no household measure. */
const CATEGORY_SERVING_GRAMS: Partial<Record<FoodCategory, number>> = {
  fat: 14,
  sauce: 14,
  nut_seed: 28,
  snack: 28,
  sweet: 28,
};
const DEFAULT_SERVING_GRAMS = 85;
const OUNCE_PORTION = buildPortion('oz', 28.35);

interface Serving {
  portion: Portion;
  grams: number;
}

/** Returns null when `measure` is not a household measure of one serving. */
function parseServing({ description, grams }: Sr28Measure): Serving | null {
  const match = MEASURE_PATTERN.exec(description.toLowerCase());
  if (!match || grams > MAX_SERVING_GRAMS) return null;
  const unitCount = Number(match[1]);
  const singularUnit = HOUSEHOLD_UNITS.has(match[2]) ? match[2] : pluralize.singular(match[2]);
  const unit = UNIT_SYNONYMS.get(singularUnit) ?? singularUnit;
  return unitCount > 0 && HOUSEHOLD_UNITS.has(unit) ? { portion: buildPortion(unit, grams / unitCount), grams } : null;
}

function getCategory({ groupCode, description }: Sr28Row): FoodCategory {
  const override = CATEGORY_OVERRIDES.find((rule) => rule.groupCode === groupCode && rule.pattern.test(description));
  return override?.category ?? GROUP_CATEGORIES[groupCode] ?? 'dish';
}

export function buildReferenceFood(row: Sr28Row): Food {
  const servings = row.measures.map(parseServing).filter((serving) => serving !== null);
  const category = getCategory(row);
  const servingGrams = servings.at(0)?.grams ?? CATEGORY_SERVING_GRAMS[category] ?? DEFAULT_SERVING_GRAMS;
  return {
    id: REFERENCE_FOOD_ID_PREFIX + row.ndbNumber,
    name: formatReferenceName(row.description),
    aliases: [],
    category,
    per100g: row.per100g,
    portions: uniqBy([...servings.map((serving) => serving.portion), OUNCE_PORTION], (portion) => portion.unit),
    usualGrams: Math.max(1, Math.round(servingGrams)),
    dietTags: null,
  };
}
