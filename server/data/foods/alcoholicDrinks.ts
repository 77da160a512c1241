import type { FoodDefinition } from './definition';

// prettier-ignore
export const ALCOHOLIC_DRINKS: FoodDefinition[] = [
  { id: 'beer', name: 'Beer', aliases: ['lager', 'ale', 'ipa'], portions: { can: 356, pint: 473 }, usualGrams: 356, ndbNumber: '14003', dietTags: ['gluten', 'alcohol'] },
  { id: 'light-beer', name: 'Light beer', portions: { can: 354, pint: 473 }, usualGrams: 354, ndbNumber: '14006', dietTags: ['gluten', 'alcohol'] },
  { id: 'red-wine', name: 'Red wine', aliases: ['wine', 'sangria', 'mulled wine'], portions: { glass: 147 }, usualGrams: 147, ndbNumber: '14096', dietTags: ['alcohol'] },
  { id: 'white-wine', name: 'White wine', aliases: ['champagne', 'prosecco'], portions: { glass: 147 }, usualGrams: 147, ndbNumber: '14106', dietTags: ['alcohol'] },
  { id: 'rose-wine', name: 'Rosé wine', portions: { glass: 147 }, usualGrams: 147, ndbNumber: '14084', dietTags: ['alcohol'] },
  { id: 'liquor', name: 'Liquor', aliases: ['vodka', 'whiskey', 'tequila', 'rum', 'gin'], portions: { shot: 42 }, usualGrams: 42, ndbNumber: '14037', dietTags: ['alcohol'] },
  { id: 'cocktail', name: 'Cocktail', aliases: ['margarita', 'mojito', 'mixed drink'], portions: { glass: 205 }, usualGrams: 205, ingredients: { liquor: 50, 'lemon-lime-soda': 150, sugar: 5 } },
  { id: 'hard-seltzer', name: 'Hard seltzer', aliases: ['white claw'], portions: { can: 355 }, usualGrams: 355, ingredients: { liquor: 41, 'sparkling-water': 312, sugar: 2 } },
  { id: 'hard-cider', name: 'Hard cider', portions: { can: 355 }, usualGrams: 355, ingredients: { liquor: 41, 'apple-juice': 190, water: 124 } },
  { id: 'liqueur', name: 'Liqueur', aliases: ['limoncello'], portions: { shot: 52 }, usualGrams: 52, ndbNumber: '14414', dietTags: ['alcohol'] },
];
