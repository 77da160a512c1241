import { sumBy, uniq } from 'es-toolkit';
import MiniSearch, { type SearchResult } from 'minisearch';

import { LIMITS } from '../common';
import type { Food } from './schema';
import { normalizeText, type ParsedQuery, parseQuery, type QueryTerm, tokenizeText } from './searchTerms';

/** The id of a USDA reference row is this prefix and its NDB number. */
export const REFERENCE_FOOD_ID_PREFIX = 'sr28-';

/** The name or one alias of a food. */
interface Label {
  food: Food;
  text: string;
  terms: string[];
  isReference: boolean;
  /** The part of the score that does not depend on the query. */
  boost: number;
}

interface TermMatch {
  queryTerm: QueryTerm;
  /** 1 for an exact match, and less for a completed or corrected term. */
  quality: number;
}

const ALIAS_SCORE_FACTOR = 0.97;
const REFERENCE_SCORE_FACTOR = 0.6;
const RAW_MEAT_REFERENCE_SCORE_FACTOR = 0.5;
/** Separates labels that have the same terms, such as "milk chocolate" and "chocolate milk". */
const EXACT_TEXT_SCORE_FACTOR = 2;
/** Applies when a sauce matches only part of the query, so that "shrimp alfredo" is the pasta. */
const SAUCE_SCORE_FACTOR = 0.8;
const INEXACT_MATCH_QUALITY = { base: 0.6, maxFrequencyBonus: 0.15, halfBonusFrequency: 5 };
const MIN_TERM_LENGTH = { oneEdit: 4, twoEdits: 7 };

function getReferenceBoost(food: Food): number {
  const isRawMeat = food.category === 'protein' && food.name.includes(', raw');
  return isRawMeat ? RAW_MEAT_REFERENCE_SCORE_FACTOR : REFERENCE_SCORE_FACTOR;
}

function buildLabels(food: Food): Label[] {
  const isReference = food.id.startsWith(REFERENCE_FOOD_ID_PREFIX);
  const nameBoost = isReference ? getReferenceBoost(food) : 1;
  return [food.name, ...food.aliases].map((text, index) => ({
    food,
    text: normalizeText(text),
    terms: uniq(tokenizeText(text)),
    isReference,
    boost: index === 0 ? nameBoost : nameBoost * ALIAS_SCORE_FACTOR,
  }));
}

function countTermFrequencies(labels: readonly Label[]): Map<string, number> {
  const frequencies = new Map<string, number>();
  for (const term of labels.flatMap((label) => label.terms)) frequencies.set(term, (frequencies.get(term) ?? 0) + 1);
  return frequencies;
}

/** Returns `term` with each adjacent pair of letters swapped. MiniSearch counts such a swap as two edits. */
function listTranspositions(term: string): string[] {
  return Array.from(
    term.slice(1),
    (letter, index) => term.slice(0, index) + letter + term[index] + term.slice(index + 2),
  );
}

/** Returns the results of the strictest lookup that has any: exact, prefix, transposition, one edit, two edits. */
function lookUpTerm(index: MiniSearch, term: string, isLastTerm: boolean): SearchResult[] {
  const lookups = [
    { text: term, options: { prefix: isLastTerm } },
    { text: term, options: { prefix: true } },
    { text: listTranspositions(term).join(' '), options: {} },
    { text: term, options: { fuzzy: term.length >= MIN_TERM_LENGTH.oneEdit && 1 } },
    { text: term, options: { fuzzy: term.length >= MIN_TERM_LENGTH.twoEdits && 2 } },
  ];
  for (const { text, options } of lookups) {
    // Typos rarely change the first letter, and without this filter "fork" would match "pork".
    const results = index.search(text, { ...options, filter: (result) => result.terms[0].startsWith(term[0]) });
    if (results.length > 0) return results;
  }
  return [];
}

/** Favors frequent terms, so that "chi" completes to "chicken" before "chicory". */
function getInexactMatchQuality(termFrequency: number): number {
  const { base, maxFrequencyBonus, halfBonusFrequency } = INEXACT_MATCH_QUALITY;
  return base + (maxFrequencyBonus * termFrequency) / (termFrequency + halfBonusFrequency);
}

/** An everyday food must match one term that is not a modifier, and a reference row must match all such terms. */
function isRelevant(label: Label, matches: readonly TermMatch[], queryTerms: readonly QueryTerm[]): boolean {
  const keyTermCount = queryTerms.filter((term) => !term.isModifier).length;
  const matchedCount = matches.filter((match) => !match.queryTerm.isModifier).length;
  return matchedCount >= (label.isReference ? keyTermCount : Math.min(keyTermCount, 1));
}

/**
 * Scores by how much of the query and of the label matched. MiniSearch's BM25 score is not used, because it favors
 * rare terms and the plain foods have the most frequent ones.
 */
function scoreLabel(label: Label, matches: readonly TermMatch[], query: ParsedQuery): number {
  const matchedWeight = sumBy(matches, (match) => match.queryTerm.weight * match.quality);
  const labelCoverage = Math.min(matches.length / label.terms.length, 1);
  const exactTextFactor = label.text === query.text ? EXACT_TEXT_SCORE_FACTOR : 1;
  const sauceFactor = label.food.category === 'sauce' && matches.length < query.terms.length ? SAUCE_SCORE_FACTOR : 1;
  return matchedWeight * (1 + labelCoverage) * label.boost * exactTextFactor * sauceFactor;
}

/** Indexes `foods` and returns a search function. Results are best first, and ties keep the order of `foods`. */
export function createFoodSearch(foods: readonly Food[]): (query: string, limit: number) => Food[] {
  const labels = foods.flatMap(buildLabels);
  const termFrequencies = countTermFrequencies(labels.filter((label) => !label.isReference));
  const index = new MiniSearch({ fields: ['text'], tokenize: (text) => text.split(' ') });
  index.addAll(labels.map((label, labelIndex) => ({ id: labelIndex, text: label.terms.join(' ') })));

  function findMatchesByLabelIndex(queryTerms: readonly QueryTerm[]): Map<number, TermMatch[]> {
    const matchesByLabelIndex = new Map<number, TermMatch[]>();
    queryTerms.forEach((queryTerm, termIndex) => {
      for (const { id, terms } of lookUpTerm(index, queryTerm.text, termIndex === queryTerms.length - 1)) {
        const quality = terms.includes(queryTerm.text) ? 1 : getInexactMatchQuality(termFrequencies.get(terms[0]) ?? 0);
        matchesByLabelIndex.set(id, [...(matchesByLabelIndex.get(id) ?? []), { queryTerm, quality }]);
      }
    });
    return matchesByLabelIndex;
  }

  return (query, limit) => {
    const parsedQuery = parseQuery(query.slice(0, LIMITS.textLength), termFrequencies);
    const rankedFoods = [...findMatchesByLabelIndex(parsedQuery.terms)]
      .filter(([labelIndex, matches]) => isRelevant(labels[labelIndex], matches, parsedQuery.terms))
      .map(([labelIndex, matches]) => ({ labelIndex, score: scoreLabel(labels[labelIndex], matches, parsedQuery) }))
      .sort((first, second) => second.score - first.score || first.labelIndex - second.labelIndex)
      .map(({ labelIndex }) => labels[labelIndex].food);
    return uniq(rankedFoods).slice(0, limit);
  };
}
