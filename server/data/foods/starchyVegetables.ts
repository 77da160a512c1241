import type { FoodDefinition } from './definition';

// prettier-ignore
export const STARCHY_VEGETABLES: FoodDefinition[] = [
  { id: 'baked-potato', name: 'Baked potato', aliases: ['potato', 'jacket potato'], portions: { potato: 173, cup: 122 }, usualGrams: 260, ndbNumber: '11674', dietTags: [] },
  { id: 'boiled-potatoes', name: 'Boiled potatoes', aliases: ['steamed potatoes', 'new potatoes', 'baby potatoes'], portions: { cup: 156, potato: 167 }, usualGrams: 234, ndbNumber: '11367', dietTags: [] },
  { id: 'sweet-potato', name: 'Sweet potato', aliases: ['baked sweet potato', 'roasted sweet potato'], portions: { 'sweet potato': 150, cup: 200 }, usualGrams: 150, ndbNumber: '11508', dietTags: [] },
  { id: 'french-fries', name: 'French fries', aliases: ['fries', 'hot chips'], portions: { 'medium order': 117, fry: 5 }, usualGrams: 117, ndbNumber: '21138', dietTags: [] },
  { id: 'corn', name: 'Corn', aliases: ['sweet corn', 'corn kernels', 'sweetcorn'], portions: { cup: 165 }, usualGrams: 124, ndbNumber: '11179', dietTags: [] },
  { id: 'peas', name: 'Peas', aliases: ['green peas', 'garden peas'], portions: { cup: 160 }, usualGrams: 80, ndbNumber: '11313', dietTags: [] },
  { id: 'butternut-squash', name: 'Butternut squash', aliases: ['squash', 'winter squash'], portions: { cup: 205 }, usualGrams: 154, ndbNumber: '11486', dietTags: [] },
  { id: 'potato-raw', name: 'Potato, raw', portions: { potato: 213 }, usualGrams: 213, ndbNumber: '11352', dietTags: [] },
  { id: 'sweet-potato-raw', name: 'Sweet potato, raw', portions: { 'sweet potato': 130 }, usualGrams: 130, ndbNumber: '11507', dietTags: [] },
  { id: 'butternut-squash-raw', name: 'Butternut squash, raw', portions: { cup: 140 }, usualGrams: 140, ndbNumber: '11485', dietTags: [] },
];
