import { capitalize, uniqBy, upperFirst } from 'es-toolkit';

/** A first segment that only names a USDA food group. */
const GROUP_PREFIX_PATTERN =
  /^(?:alcoholic beverages?|beverages|candies|crustaceans|fish|game meat|mollusks|nuts|seeds|snacks|spices|usda commodity), /i;

/** Segments about grading and sampling. */
const OMITTED_SEGMENT_PATTERN =
  /^(?:all grades|all classes|broilers? or fryers|composite of .*|domestic|imported|mature seeds|mixed species|nfs|variety meats and by-products|year round average)$/i;

const REPLACEMENTS: [RegExp, string][] = [
  [/\s*\((?:includes?|may |formerly)[^)]*\)/gi, ''],
  [/\bUSDA commodity\b/gi, ''],
  [/separable lean and fat/gi, 'with fat'],
  [/separable lean only/gi, 'lean'],
  [/separable /gi, ''],
  [/cereals ready-to-eat/gi, 'Cereal'],
  [/cooked, (?:dry|moist) heat/gi, 'cooked'],
  [/formulated bar/gi, 'Nutrition bar'],
  [/^carbonated(?: beverage)?,/i, 'Soda,'],
  [/babyfood/gi, 'Baby food'],
  [/\bw\/\s*/g, 'with '],
  [/\bAust\./g, 'Australian'],
  [/\bca prop\b/g, 'calcium propionate'],
];

const UPPERCASE_WORD_PATTERN = /[A-Z][A-Z']+(?![a-z])/g;
const ACRONYMS = new Set(['ARA', 'BBQ', 'BLT', 'DHA', 'EAS', 'KFC', 'NOS', 'TLC', 'US', 'USA']);

/** Converts an SR28 long description to a name for the screen. */
export function formatReferenceName(description: string): string {
  const plainText = REPLACEMENTS.reduce(
    (text, [pattern, replacement]) => text.replace(pattern, replacement),
    description.replace(GROUP_PREFIX_PATTERN, ''),
  );
  const segments = plainText
    .replace(UPPERCASE_WORD_PATTERN, (word) => (ACRONYMS.has(word) ? word : capitalize(word)))
    .replace(/\s+/g, ' ')
    .split(',')
    .map((segment) => segment.trim())
    .filter((segment) => segment !== '' && !OMITTED_SEGMENT_PATTERN.test(segment));
  return upperFirst(uniqBy(segments, (segment) => segment.toLowerCase()).join(', '));
}
