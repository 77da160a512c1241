import type { FoodDefinition } from './definition';

// prettier-ignore
export const SOFT_DRINKS: FoodDefinition[] = [
  { id: 'cola', name: 'Cola', aliases: ['soda', 'coke', 'pepsi', 'pop', 'soft drink', 'fizzy drink', 'coca-cola', 'dr pepper'], portions: { can: 370, bottle: 615 }, usualGrams: 370, ndbNumber: '14148', dietTags: [] },
];
