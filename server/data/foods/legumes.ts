import type { FoodDefinition } from './definition';

// prettier-ignore
export const LEGUMES: FoodDefinition[] = [
  { id: 'black-beans', name: 'Black beans', aliases: ['beans', 'frijoles'], portions: { cup: 172 }, usualGrams: 129, ndbNumber: '16015', dietTags: [] },
  { id: 'pinto-beans', name: 'Pinto beans', portions: { cup: 171 }, usualGrams: 128, ndbNumber: '16043', dietTags: [] },
  { id: 'kidney-beans', name: 'Kidney beans', aliases: ['red beans'], portions: { cup: 177 }, usualGrams: 133, ndbNumber: '16028', dietTags: [] },
  { id: 'white-beans', name: 'White beans', aliases: ['cannellini beans', 'navy beans'], portions: { cup: 179 }, usualGrams: 134, ndbNumber: '16050', dietTags: [] },
  { id: 'chickpeas', name: 'Chickpeas', aliases: ['garbanzo beans'], portions: { cup: 164 }, usualGrams: 123, ndbNumber: '16057', dietTags: [] },
  { id: 'lentils', name: 'Lentils', portions: { cup: 198 }, usualGrams: 198, ndbNumber: '16070', dietTags: [] },
  { id: 'edamame', name: 'Edamame', aliases: ['soybeans'], portions: { cup: 155 }, usualGrams: 116, ndbNumber: '11212', dietTags: [] },
  { id: 'tofu', name: 'Tofu', aliases: ['firm tofu', 'bean curd'], portions: { cup: 252, oz: 28.35, block: 396 }, usualGrams: 126, ndbNumber: '16426', dietTags: [] },
  { id: 'tempeh', name: 'Tempeh', portions: { oz: 28.35, cup: 166 }, usualGrams: 113, ndbNumber: '16114', dietTags: [] },
  { id: 'hummus', name: 'Hummus', aliases: ['houmous'], portions: { tbsp: 15, cup: 246 }, usualGrams: 60, ndbNumber: '16158', dietTags: [] },
  { id: 'black-beans-canned', name: 'Black beans, canned', portions: { cup: 172, can: 260 }, usualGrams: 129, ndbNumber: '16015', dietTags: [] },
  { id: 'kidney-beans-canned', name: 'Kidney beans, canned', portions: { cup: 158, can: 266 }, usualGrams: 119, ndbNumber: '16145', dietTags: [] },
  { id: 'pinto-beans-canned', name: 'Pinto beans, canned', portions: { cup: 169, can: 277 }, usualGrams: 127, ndbNumber: '16146', dietTags: [] },
  { id: 'white-beans-canned', name: 'White beans, canned', portions: { cup: 262 }, usualGrams: 131, ndbNumber: '16051', dietTags: [] },
  { id: 'chickpeas-canned', name: 'Chickpeas, canned', portions: { cup: 152, can: 253 }, usualGrams: 114, ndbNumber: '16358', dietTags: [] },
  { id: 'lentils-dry', name: 'Lentils, dry', portions: { cup: 192 }, usualGrams: 64, ndbNumber: '16069', dietTags: [] },
  { id: 'red-lentils-dry', name: 'Red lentils, dry', portions: { cup: 192 }, usualGrams: 64, ndbNumber: '16144', dietTags: [] },
];
