import type { FoodDefinition } from './definition';

// prettier-ignore
export const DRINKS: FoodDefinition[] = [
  { id: 'water', name: 'Water', aliases: ['tap water', 'ice water', 'mineral water'], portions: { cup: 237, bottle: 500 }, usualGrams: 356, ndbNumber: '14411', dietTags: [] },
  { id: 'orange-juice', name: 'Orange juice', aliases: ['oj', 'juice'], portions: { cup: 249 }, usualGrams: 249, ndbNumber: '09209', dietTags: [] },
];
