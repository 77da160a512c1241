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
  { id: 'mocha', name: 'Mocha', aliases: ['caramel latte', 'vanilla latte', 'caramel macchiato'], portions: { cup: 240 }, usualGrams: 360, ingredients: { latte: 320, 'chocolate-syrup': 35 } },
  { id: 'blended-coffee', name: 'Blended coffee', aliases: ['frappuccino', 'frappé'], portions: { glass: 400 }, usualGrams: 400, ingredients: { coffee: 190, 'whole-milk': 150, sugar: 42, 'whipped-cream': 20 } },
  { id: 'chai-latte', name: 'Chai latte', aliases: ['chai', 'matcha latte'], portions: { cup: 245 }, usualGrams: 368, ingredients: { tea: 120, milk: 110, sugar: 15 } },
  { id: 'bubble-tea', name: 'Bubble tea', aliases: ['boba', 'milk tea'], portions: { glass: 480 }, usualGrams: 480, ingredients: { tea: 270, 'whole-milk': 120, sugar: 35, cornstarch: 30, water: 25 } },
  { id: 'sweet-tea', name: 'Sweet tea', aliases: ['iced tea', 'arnold palmer'], portions: { cup: 245, bottle: 500 }, usualGrams: 490, ingredients: { tea: 225, sugar: 20 } },
  { id: 'lemonade', name: 'Lemonade', aliases: ['lemonaid'], portions: { cup: 248 }, usualGrams: 372, ndbNumber: '14293', dietTags: [] },
  { id: 'fruit-punch', name: 'Fruit punch', aliases: ['capri sun', 'kool-aid', 'orange squash', 'juice drink'], portions: { cup: 248, pouch: 180 }, usualGrams: 248, ndbNumber: '14267', dietTags: [] },
  { id: 'horchata', name: 'Horchata', portions: { cup: 240 }, usualGrams: 360, ndbNumber: '14638', dietTags: ['dairy', 'nuts'] },
];
