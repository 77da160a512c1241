import { groupBy, orderBy, sumBy } from 'es-toolkit';

import CLASS_NAMES from '../../data/reader/classNames.json';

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

const FAMILY_BY_CLASS = new Map(FAMILIES.flatMap((members) => members.map((className) => [className, members[0]])));

export interface Candidate {
  /** The most probable class of the family. */
  className: string;
  /** The family's first class. A class outside `FAMILIES` is its own family. */
  family: string;
  /** Summed over the family. */
  probability: number;
}

/** Converts class probabilities, with the background at index 0, to one candidate per family, most probable first. */
export function rankCandidates(probabilities: readonly number[]): Candidate[] {
  const foodFraction = 1 - probabilities[0];
  const classes = CLASS_NAMES.map((className, index) => ({
    className,
    family: FAMILY_BY_CLASS.get(className) ?? className,
    probability: probabilities[index] / foodFraction,
  })).slice(1);
  const families = Object.values(groupBy(orderBy(classes, ['probability'], ['desc']), ({ family }) => family));
  const candidates = families.map((members) => ({
    ...members[0],
    probability: sumBy(members, ({ probability }) => probability),
  }));
  return orderBy(candidates, ['probability'], ['desc']);
}
