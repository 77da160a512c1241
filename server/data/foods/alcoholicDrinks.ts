import type { FoodDefinition } from './definition';

// prettier-ignore
export const ALCOHOLIC_DRINKS: FoodDefinition[] = [
  { id: 'beer', name: 'Beer', aliases: ['lager', 'ale', 'ipa'], portions: { can: 356, pint: 473 }, usualGrams: 356, ndbNumber: '14003', dietTags: ['gluten', 'alcohol'] },
];
