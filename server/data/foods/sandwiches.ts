import type { FoodDefinition } from './definition';

// prettier-ignore
export const SANDWICHES: FoodDefinition[] = [
  { id: 'double-cheeseburger', name: 'Double cheeseburger', aliases: ['double burger', 'mcdouble'], portions: { burger: 230 }, usualGrams: 230, ndbNumber: '21396', dietTags: ['meat', 'dairy', 'gluten'] },
];
