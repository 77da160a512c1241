import { tokenizeText } from '@hoopfed/core';
import { uniq } from 'es-toolkit';

const LIKE_SEPARATOR_PATTERN = /[,;/]/;
const GENERIC_STEMS = ['food', 'dish'];

function listStems(text: string): string[] {
  return tokenizeText(text).filter((stem) => !GENERIC_STEMS.includes(stem));
}

/** Returns a function that lists the liked foods whose words all occur in a description. */
export function createLikeMatcher(likes: readonly string[]): (description: string) => string[] {
  const likedFoods = likes
    .flatMap((like) => like.split(LIKE_SEPARATOR_PATTERN))
    .map(listStems)
    .filter((stems) => stems.length > 0);
  return (description) => {
    const descriptionStems = new Set(listStems(description));
    const matches = likedFoods.filter((stems) => stems.every((stem) => descriptionStems.has(stem)));
    return uniq(matches.map((stems) => stems.join(' ')));
  };
}
