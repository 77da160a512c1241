import type { FoodDefinition } from './definition';

// prettier-ignore
export const SPORTS_DRINKS: FoodDefinition[] = [
  { id: 'sports-drink', name: 'Sports drink', aliases: ['gatorade', 'powerade', 'lucozade', 'electrolyte drink', 'bodyarmor'], portions: { bottle: 610, cup: 244 }, usualGrams: 610, ndbNumber: '14460', dietTags: [] },
];
