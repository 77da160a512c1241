import { deburr, uniq } from 'es-toolkit';

const LIKE_SEPARATOR_PATTERN = /[,;/]/;
const STOP_WORDS = new Set(['a', 'and', 'n', 'the', 'with', 'food', 'dish']);

/** Maps singular and plural forms to one stem: "tomatoes" and "tomato", "berries" and "berry". */
function stemWord(word: string): string {
  return word.replace(/s$/, '').replace(/e$/, '').replace(/y$/, 'i');
}

function listStems(text: string): string[] {
  const words =
    deburr(text)
      .toLowerCase()
      .match(/[a-z]+/g) ?? [];
  return words.filter((word) => !STOP_WORDS.has(word)).map(stemWord);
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
