import type { FoodDefinition } from './definition';

// prettier-ignore
export const SWEETS: FoodDefinition[] = [
  { id: 'gummy-candy', name: 'Gummy candy', aliases: ['candy', 'gummy bears', 'gummies', 'sweets', 'gummy worms'], portions: { handful: 40, piece: 3 }, usualGrams: 40, ndbNumber: '19106', dietTags: ['gelatin'] },
];
