import type { FoodDefinition } from './definition';

// prettier-ignore
export const SOFT_DRINKS: FoodDefinition[] = [
  { id: 'cola', name: 'Cola', aliases: ['soda', 'coke', 'pepsi', 'pop', 'soft drink', 'fizzy drink', 'coca-cola', 'dr pepper'], portions: { can: 370, bottle: 615 }, usualGrams: 370, ndbNumber: '14148', dietTags: [] },
  { id: 'diet-cola', name: 'Diet cola', aliases: ['diet coke', 'coke zero', 'diet soda', 'diet pepsi'], portions: { can: 355, bottle: 590 }, usualGrams: 355, ndbNumber: '14146', dietTags: [] },
  { id: 'lemon-lime-soda', name: 'Lemon-lime soda', aliases: ['sprite', '7up', 'mountain dew'], portions: { can: 369, bottle: 615 }, usualGrams: 369, ndbNumber: '14145', dietTags: [] },
  { id: 'orange-soda', name: 'Orange soda', aliases: ['fanta'], portions: { can: 372, bottle: 620 }, usualGrams: 372, ndbNumber: '14150', dietTags: [] },
  { id: 'root-beer', name: 'Root beer', portions: { can: 370, bottle: 615 }, usualGrams: 370, ndbNumber: '14157', dietTags: [] },
  { id: 'ginger-ale', name: 'Ginger ale', portions: { can: 366, bottle: 610 }, usualGrams: 366, ndbNumber: '14136', dietTags: [] },
  { id: 'energy-drink', name: 'Energy drink', aliases: ['red bull', 'monster'], portions: { can: 258, 'large can': 480 }, usualGrams: 258, ndbNumber: '14154', dietTags: [] },
  { id: 'sugar-free-energy-drink', name: 'Sugar-free energy drink', aliases: ['celsius', 'bang'], portions: { can: 355 }, usualGrams: 355, ndbNumber: '14156', dietTags: [] },
  { id: 'slushie', name: 'Slushie', aliases: ['slurpee', 'icee'], portions: { cup: 240 }, usualGrams: 480, ingredients: { water: 88, sugar: 12 } },
];
