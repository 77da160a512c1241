import type { FoodDefinition } from './definition';

// prettier-ignore
export const SPORTS_DRINKS: FoodDefinition[] = [
  { id: 'sports-drink', name: 'Sports drink', aliases: ['gatorade', 'powerade', 'lucozade', 'electrolyte drink', 'bodyarmor'], portions: { bottle: 610, cup: 244 }, usualGrams: 610, ndbNumber: '14460', dietTags: [] },
  { id: 'zero-sugar-sports-drink', name: 'Zero-sugar sports drink', aliases: ['gatorade zero', 'powerade zero', 'propel', 'prime hydration', 'electrolyte water', 'sugar-free gatorade'], portions: { bottle: 590, cup: 237 }, usualGrams: 590, ndbNumber: '14599', dietTags: [] },
  { id: 'electrolyte-mix', name: 'Electrolyte mix', aliases: ['liquid iv', 'pedialyte'], portions: { bottle: 485 }, usualGrams: 485, ingredients: { sugar: 11, salt: 1, water: 473 } },
  { id: 'energy-gel', name: 'Energy gel', aliases: ['gu', 'sports gel'], portions: { packet: 32 }, usualGrams: 32, ingredients: { sugar: 24, water: 8 } },
  { id: 'energy-chews', name: 'Energy chews', aliases: ['sports chews', 'clif bloks'], portions: { pack: 48 }, usualGrams: 48, ingredients: { sugar: 38, water: 10 }, extraDietTags: ['gelatin'] },
];
