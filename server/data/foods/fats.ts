import type { FoodDefinition } from './definition';

// prettier-ignore
export const FATS: FoodDefinition[] = [
  { id: 'olive-oil', name: 'Olive oil', aliases: ['oil', 'extra virgin olive oil', 'evoo'], portions: { tbsp: 13.5, tsp: 4.5 }, usualGrams: 14, ndbNumber: '04053', dietTags: [] },
  { id: 'vegetable-oil', name: 'Vegetable oil', aliases: ['canola oil', 'cooking oil', 'rapeseed oil'], portions: { tbsp: 14, tsp: 4.5 }, usualGrams: 14, ndbNumber: '04582', dietTags: [] },
  { id: 'sesame-oil', name: 'Sesame oil', portions: { tsp: 4.5, tbsp: 13.6 }, usualGrams: 5, ndbNumber: '04058', dietTags: [] },
  { id: 'butter', name: 'Butter', portions: { tbsp: 14.2, pat: 5 }, usualGrams: 14, ndbNumber: '01001', dietTags: ['dairy'] },
  { id: 'mayonnaise', name: 'Mayonnaise', aliases: ['mayo', 'aioli'], portions: { tbsp: 14 }, usualGrams: 14, ndbNumber: '04025', dietTags: ['egg'] },
  { id: 'coconut-milk', name: 'Coconut milk', aliases: ['canned coconut milk'], portions: { cup: 226, can: 400 }, usualGrams: 57, ndbNumber: '12118', dietTags: [] },
  { id: 'heavy-cream', name: 'Heavy cream', aliases: ['cream', 'double cream'], portions: { tbsp: 15, cup: 238 }, usualGrams: 30, ndbNumber: '01053', dietTags: ['dairy'] },
  { id: 'olives', name: 'Olives', aliases: ['black olives', 'kalamata olives'], portions: { olive: 4, cup: 135 }, usualGrams: 32, ndbNumber: '09193', dietTags: [] },
  { id: 'coconut-oil', name: 'Coconut oil', portions: { tbsp: 13.6, tsp: 4.5 }, usualGrams: 14, ndbNumber: '04047', dietTags: [] },
  { id: 'avocado-oil', name: 'Avocado oil', portions: { tbsp: 14, tsp: 4.5 }, usualGrams: 14, ndbNumber: '04581', dietTags: [] },
  { id: 'ghee', name: 'Ghee', portions: { tbsp: 13, tsp: 4.3 }, usualGrams: 13, ndbNumber: '01003', dietTags: ['dairy'] },
  { id: 'margarine', name: 'Margarine', portions: { tbsp: 14 }, usualGrams: 14, ndbNumber: '04611', dietTags: ['dairy'] },
  { id: 'half-and-half', name: 'Half and half', aliases: ['coffee creamer', 'creamer', 'single cream'], portions: { tbsp: 15 }, usualGrams: 30, ndbNumber: '01049', dietTags: ['dairy'] },
  { id: 'green-olives', name: 'Green olives', portions: { olive: 3.5 }, usualGrams: 28, ndbNumber: '09195', dietTags: [] },
  { id: 'guacamole', name: 'Guacamole', aliases: ['guac'], portions: { tbsp: 15, cup: 230 }, usualGrams: 60, ingredients: { avocado: 85, tomato: 8, onion: 5, 'lime-juice': 3 } },
];
