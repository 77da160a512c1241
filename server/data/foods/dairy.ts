import type { FoodDefinition } from './definition';

// prettier-ignore
export const DAIRY: FoodDefinition[] = [
  { id: 'milk', name: 'Milk', aliases: ['2% milk', 'reduced fat milk', 'semi-skimmed milk'], portions: { cup: 244, glass: 300 }, usualGrams: 244, ndbNumber: '01079', dietTags: ['dairy'] },
  { id: 'whole-milk', name: 'Whole milk', aliases: ['full fat milk'], portions: { cup: 244, glass: 300 }, usualGrams: 244, ndbNumber: '01077', dietTags: ['dairy'] },
  { id: 'skim-milk', name: 'Skim milk', aliases: ['nonfat milk', 'skimmed milk', 'fat free milk'], portions: { cup: 245, glass: 300 }, usualGrams: 245, ndbNumber: '01085', dietTags: ['dairy'] },
  { id: 'chocolate-milk', name: 'Chocolate milk', portions: { cup: 250, bottle: 414 }, usualGrams: 375, ndbNumber: '01104', dietTags: ['dairy'] },
  { id: 'soy-milk', name: 'Soy milk', aliases: ['soya milk', 'soymilk'], portions: { cup: 243 }, usualGrams: 243, ndbNumber: '16139', dietTags: [] },
  { id: 'almond-milk', name: 'Almond milk', portions: { cup: 240 }, usualGrams: 240, ndbNumber: '14091', dietTags: ['nuts'] },
  { id: 'greek-yogurt', name: 'Greek yogurt', aliases: ['skyr'], portions: { cup: 245, container: 170 }, usualGrams: 184, ndbNumber: '01287', dietTags: ['dairy'] },
  { id: 'yogurt', name: 'Yogurt', aliases: ['plain yogurt', 'natural yogurt'], portions: { cup: 245, container: 170 }, usualGrams: 184, ndbNumber: '01117', dietTags: ['dairy'] },
  { id: 'soy-yogurt', name: 'Soy yogurt', aliases: ['dairy-free yogurt', 'vegan yogurt'], portions: { cup: 245, container: 150 }, usualGrams: 184, ndbNumber: '16252', dietTags: [] },
  { id: 'cottage-cheese', name: 'Cottage cheese', aliases: ['quark'], portions: { cup: 226 }, usualGrams: 170, ndbNumber: '01015', dietTags: ['dairy'] },
  { id: 'cheddar', name: 'Cheddar', aliases: ['cheese', 'cheddar cheese', 'shredded cheese', 'hard cheese'], portions: { slice: 28, cup: 113 }, usualGrams: 42, ndbNumber: '01009', dietTags: ['dairy'] },
  { id: 'mozzarella', name: 'Mozzarella', aliases: ['mozzarella cheese'], portions: { oz: 28.35, cup: 113 }, usualGrams: 43, ndbNumber: '01029', dietTags: ['dairy'] },
  { id: 'parmesan', name: 'Parmesan', aliases: ['parmesan cheese', 'parmigiano', 'pecorino'], portions: { tbsp: 5, oz: 28.35 }, usualGrams: 10, ndbNumber: '01033', dietTags: ['animal_rennet', 'dairy'] },
  { id: 'feta', name: 'Feta', aliases: ['feta cheese'], portions: { oz: 28.35, cup: 150 }, usualGrams: 28, ndbNumber: '01019', dietTags: ['dairy'] },
  { id: 'swiss-cheese', name: 'Swiss cheese', aliases: ['emmental'], portions: { slice: 28 }, usualGrams: 28, ndbNumber: '01040', dietTags: ['dairy'] },
  { id: 'ricotta', name: 'Ricotta', aliases: ['ricotta cheese'], portions: { cup: 246 }, usualGrams: 62, ndbNumber: '01037', dietTags: ['dairy'] },
  { id: 'cream-cheese', name: 'Cream cheese', portions: { tbsp: 14.5 }, usualGrams: 29, ndbNumber: '01017', dietTags: ['dairy'] },
  { id: 'sour-cream', name: 'Sour cream', aliases: ['crème fraîche', 'crema'], portions: { tbsp: 12 }, usualGrams: 24, ndbNumber: '01056', dietTags: ['dairy'] },
];
