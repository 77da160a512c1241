import { createFoodSearch } from '@hoopfed/core';
import { describe, expect, it } from 'vitest';

import { loadFoodTable } from './foodTable';

const foodTable = loadFoodTable();

const EXPECTED_FIRST_RESULTS = {
  'a plain name': { chicken: 'chicken-breast', oats: 'oatmeal', pasta: 'pasta' },
  'a plural or singular': {
    strawberry: 'strawberries',
    tomatoes: 'tomato',
    cookies: 'chocolate-chip-cookie',
  },
  'a prefix': { chi: 'chicken-breast', blueb: 'blueberries', 'sweet pot': 'sweet-potato', courg: 'zucchini' },
  'a typo': { brocoli: 'broccoli', mlik: 'milk', 'chiken breast': 'chicken-breast', spagheti: 'spaghetti' },
  'accents, case and spaces': { jalapeno: 'jalapeno', phở: 'pho', '  BROWN   Rice ': 'brown-rice' },
  shorthand: {
    'pb&j': 'peanut-butter-and-jelly-sandwich',
    oj: 'orange-juice',
    'mac n cheese': 'macaroni-and-cheese',
    bec: 'bacon-egg-and-cheese-sandwich',
  },
  'a British name': { crisps: 'potato-chips', 'minced beef': 'ground-beef', 'wholemeal toast': 'whole-wheat-toast' },
  'an amount': { '2 slices of toast': 'toast', '200g chicken': 'chicken-breast', 'a bowl of rice': 'white-rice' },
  'a number in the name': { '1% milk': 'low-fat-milk', '7up': 'lemon-lime-soda' },
  'a compound': { hotdog: 'hot-dog', 'cheese burger': 'cheeseburger' },
  'a description': {
    'grilled chicken breast strips': 'chicken-breast',
    'garlic butter shrimp': 'shrimp',
    'scrambled eggs with chives': 'scrambled-eggs',
  },
  'an exclusion': { 'burger no cheese': 'hamburger' },
  'a sauce after the food': { 'shrimp alfredo': 'fettuccine-alfredo' },
  'an uncooked ingredient': { 'raw chicken breast': 'chicken-breast-raw', 'dry pasta': 'pasta-dry' },
};

describe.each([
  ['all foods', foodTable.searchFoods],
  ['everyday foods', createFoodSearch(foodTable.everydayFoods)],
])('search over %s', (_, searchFoods) => {
  describe.each(Object.entries(EXPECTED_FIRST_RESULTS))('given %s', (_, expectedIds) => {
    it.each(Object.entries(expectedIds))('resolves "%s" to %s', (query, expectedId) => {
      expect(searchFoods(query, 1)[0].id).toBe(expectedId);
    });
  });

  it.each([
    ['rice', 'white-rice'],
    ['milk', 'milk'],
    ['bananas', 'banana'],
  ])('Search: "%s" gives the plain food %s first', (query, expectedId) => {
    expect(searchFoods(query, 1)[0].id).toBe(expectedId);
  });

  it('ranks each everyday food first for its name and aliases', () => {
    const unresolvedLabels = foodTable.everydayFoods.flatMap((food) =>
      [food.name, ...food.aliases].filter((label) => searchFoods(label, 1)[0]?.id !== food.id),
    );
    expect(unresolvedLabels).toEqual([]);
  });

  it.each(['', '   ', '?!', '100', 'xyzzy', 'napkin'])('returns nothing for "%s"', (query) => {
    expect(searchFoods(query, 5)).toEqual([]);
  });

  it('does not correct the first letter of a term', () => {
    expect(searchFoods('fork', 5).map((food) => food.id)).not.toContain('roast-pork');
  });

  it('returns as many distinct foods as the limit', () => {
    expect(new Set(searchFoods('chicken', 7)).size).toBe(7);
  });
});

describe('search over reference rows', () => {
  it('finds a food that the everyday foods lack', () => {
    expect(foodTable.searchFoods('quince', 1)[0].id).toBe('sr28-09296');
  });

  it('ranks cooked meat above raw meat', () => {
    expect(foodTable.searchFoods('elk', 1)[0].name).toBe('Elk, cooked, roasted');
  });

  it('ranks everyday foods above reference rows', () => {
    expect(foodTable.searchFoods('rice', 10).filter((food) => food.id.startsWith('sr28-'))).toEqual([]);
  });
});
