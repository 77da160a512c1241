import { difference, sumBy } from 'es-toolkit';

import CLASS_NAMES from '../../data/reader/classNames.json' with { type: 'json' };

/** Herbs and lemon wedges, which are detected so that they can be left out. Every other class name is a food id. */
export const GARNISH_CLASS = 'garnish';

/** Variants of one food. A plate lists at most one class of each family. */
const FAMILIES = [
  ['chicken-breast', 'roast-chicken', 'fried-chicken', 'chicken-wings', 'chicken-stir-fry'],
  ['steak', 'beef-stew', 'beef-stir-fry'],
  ['ground-beef', 'burger-patty', 'meatballs', 'meatloaf'],
  ['salmon', 'tilapia'],
  ['scrambled-eggs', 'fried-egg', 'boiled-egg', 'egg-whites', 'omelet'],
  ['white-rice', 'brown-rice', 'fried-rice'],
  ['pasta', 'spaghetti', 'pasta-with-tomato-sauce', 'macaroni-and-cheese', 'lo-mein'],
  ['white-bread', 'whole-wheat-bread'],
  ['turkey-sandwich', 'grilled-cheese'],
  ['cheese-pizza', 'pepperoni-pizza'],
  ['chicken-burrito', 'chicken-quesadilla', 'beef-tacos', 'flour-tortilla'],
  ['pancakes', 'crepes'],
  ['roasted-potatoes', 'baked-potato'],
  ['vegetable-soup', 'ramen'],
  ['green-salad', 'caesar-salad'],
  ['almonds', 'mixed-nuts'],
  ['vanilla-cake', 'chocolate-cake'],
];

/** Every class outside `FAMILIES`, except the background, forms a family of its own. */
const CLASS_INDICES_BY_FAMILY = [
  ...FAMILIES,
  ...difference(CLASS_NAMES.slice(1), FAMILIES.flat()).map((className) => [className]),
].map((family) => family.map((className) => CLASS_NAMES.indexOf(className)));

export interface Candidate {
  /** The most probable class of a family. */
  className: string;
  /** The probability of the whole family, given that the cells show food. */
  probability: number;
}

export function sumFamilyProbabilities(classProbabilities: readonly number[]): number[] {
  return CLASS_INDICES_BY_FAMILY.map((classIndices) => sumBy(classIndices, (index) => classProbabilities[index]));
}

/** Returns one candidate per family, most probable first. */
export function rankCandidates(classProbabilities: readonly number[]): Candidate[] {
  const foodProbability = 1 - classProbabilities[0];
  const candidates = sumFamilyProbabilities(classProbabilities).map((probability, familyIndex) => {
    const [classIndex] = CLASS_INDICES_BY_FAMILY[familyIndex].toSorted(
      (first, second) => classProbabilities[second] - classProbabilities[first],
    );
    return { className: CLASS_NAMES[classIndex], probability: probability / foodProbability };
  });
  return candidates.sort((first, second) => second.probability - first.probability);
}
