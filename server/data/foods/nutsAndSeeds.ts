import type { FoodDefinition } from './definition';

// prettier-ignore
export const NUTS_AND_SEEDS: FoodDefinition[] = [
  { id: 'peanut-butter', name: 'Peanut butter', aliases: ['nut butter'], portions: { tbsp: 16 }, usualGrams: 32, ndbNumber: '16098', dietTags: ['nuts'] },
  { id: 'almond-butter', name: 'Almond butter', portions: { tbsp: 16 }, usualGrams: 32, ndbNumber: '12195', dietTags: ['nuts'] },
  { id: 'sunflower-seed-butter', name: 'Sunflower seed butter', aliases: ['sunbutter'], portions: { tbsp: 16 }, usualGrams: 32, ndbNumber: '12040', dietTags: [] },
  { id: 'tahini', name: 'Tahini', aliases: ['sesame paste'], portions: { tbsp: 15 }, usualGrams: 15, ndbNumber: '12166', dietTags: [] },
  { id: 'almonds', name: 'Almonds', portions: { handful: 28, cup: 143 }, usualGrams: 28, ndbNumber: '12061', dietTags: ['nuts'] },
  { id: 'walnuts', name: 'Walnuts', portions: { handful: 28, cup: 117 }, usualGrams: 28, ndbNumber: '12155', dietTags: ['nuts'] },
  { id: 'cashews', name: 'Cashews', aliases: ['cashew nuts'], portions: { handful: 28, cup: 137 }, usualGrams: 28, ndbNumber: '12085', dietTags: ['nuts'] },
  { id: 'peanuts', name: 'Peanuts', portions: { handful: 28, cup: 146 }, usualGrams: 28, ndbNumber: '16090', dietTags: ['nuts'] },
  { id: 'pumpkin-seeds', name: 'Pumpkin seeds', aliases: ['pepitas'], portions: { tbsp: 9, cup: 129 }, usualGrams: 18, ndbNumber: '12014', dietTags: [] },
  { id: 'sunflower-seeds', name: 'Sunflower seeds', portions: { tbsp: 9, cup: 140 }, usualGrams: 18, ndbNumber: '12036', dietTags: [] },
  { id: 'chia-seeds', name: 'Chia seeds', portions: { tbsp: 12 }, usualGrams: 12, ndbNumber: '12006', dietTags: [] },
  { id: 'flaxseed', name: 'Flaxseed', aliases: ['linseed', 'flax seeds'], portions: { tbsp: 7 }, usualGrams: 7, ndbNumber: '12220', dietTags: [] },
  { id: 'hemp-seeds', name: 'Hemp seeds', aliases: ['hemp hearts'], portions: { tbsp: 10 }, usualGrams: 20, ndbNumber: '12012', dietTags: [] },
  { id: 'sesame-seeds', name: 'Sesame seeds', portions: { tsp: 3, tbsp: 9 }, usualGrams: 3, ndbNumber: '12023', dietTags: [] },
];
